import { describe, expect, it } from 'vitest';

import { readAliasUrl, readProjectFile } from './project';

describe('iOS', () => {
  it('has the HealthKit entitlement and none of its extensions', () => {
    const entitlements = readProjectFile('ios/Longarc/Longarc.entitlements');

    expect(entitlements.match(/com\.apple\.developer\.healthkit[^<]*/g)).toEqual([
      'com.apple.developer.healthkit',
    ]);
  });

  it('permits the background refresh task', () => {
    expect(readProjectFile('ios/Longarc/Info.plist')).toContain(
      'com.expo.modules.backgroundtask.processing',
    );
  });
});

describe('Android', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  it('requests the four metrics and background reads only', () => {
    expect(manifest.match(/(?<=android\.permission\.health\.)\w+/g).sort()).toEqual([
      'READ_ACTIVE_CALORIES_BURNED',
      'READ_HEALTH_DATA_IN_BACKGROUND',
      'READ_MINDFULNESS',
      'READ_SLEEP',
      'READ_STEPS',
    ]);
  });

  it.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('opens the health privacy screen for %s', (action) => {
    expect(readAliasUrl(action)).toBe('longarc:///health-privacy');
  });
});
