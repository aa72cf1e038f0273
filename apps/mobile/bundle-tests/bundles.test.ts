import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { describe, expect, it } from 'vitest';

const EXPORT_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));
const MAX_IOS_BUNDLE_BYTES = 8_000_000;

/** Packages that throw at import without their native module. */
const OTHER_PLATFORM_PACKAGES = {
  ios: /\/node_modules\/react-native-(health-connect|android-widget)\//,
  android: /\/node_modules\/@kingstinct\/react-native-healthkit\//,
};

function getBundlePath(platform: 'ios' | 'android'): string {
  const metadata = JSON.parse(readFileSync(join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'));
  return join(EXPORT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

describe.each(['ios', 'android'] as const)('the %s bundle', (platform) => {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${getBundlePath(platform)}.map`, 'utf8'),
  );
  const projectSources = sources.filter((source) => !source.includes('/node_modules/'));

  it('contains the device entry point', () => {
    expect(projectSources).toContain('/apps/mobile/index.ts');
  });

  it('contains no development or test module', () => {
    expect(projectSources.filter((source) => /\/(dev|e2e|test|__tests__)\//.test(source))).toEqual(
      [],
    );
  });

  it("contains none of the other platform's packages", () => {
    expect(sources.filter((source) => OTHER_PLATFORM_PACKAGES[platform].test(source))).toEqual([]);
  });
});

it('keeps the iOS Hermes bundle within 8 MB', () => {
  expect(statSync(getBundlePath('ios')).size).toBeLessThanOrEqual(MAX_IOS_BUNDLE_BYTES);
});
