import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const APP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** A copy of the app, so that the test leaves a developer's `ios/` and `android/` alone. */
export const PROJECT_DIRECTORY = join(APP_DIRECTORY, '.expo/prebuild-test');

/** Reads a file of the prebuilt project, such as `android/app/src/main/AndroidManifest.xml`. */
export function readProjectFile(path: string): string {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
}

/** Returns the URL that is opened by the Android activity alias whose element contains `text`. */
export function readAliasUrl(text: string): string | undefined {
  const alias = readProjectFile('android/app/src/main/AndroidManifest.xml')
    .match(/<activity-alias.*?<\/activity-alias>/gs)
    ?.find((element) => element.includes(text));
  const resourceName = alias?.match(/@xml\/(\w+)/)?.[1];
  const resource = readProjectFile(`android/app/src/main/res/xml/${resourceName}.xml`);
  return resource.match(/android:data="(.*?)"/)?.[1];
}

/** Runs the binary of an installed package in the project, and returns its standard output. */
export function runProjectCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      APPLE_TEAM_ID: 'TESTTEAMID',
    },
  });
}
