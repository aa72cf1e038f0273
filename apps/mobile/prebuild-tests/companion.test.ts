import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import { describe, expect, it } from 'vitest';

import { PROJECT_DIRECTORY, readProjectFile, runProjectCommand } from './project';

const TARGET_NAMES = ['Longarc', 'LongarcWidgets', 'LongarcWatch', 'LongarcComplications'];

const project = XcodeProject.open(join(PROJECT_DIRECTORY, 'ios/Longarc.xcodeproj/project.pbxproj'));

function getTarget(name) {
  return project.rootObject.props.targets.find(({ props }) => props.name === name);
}

function getBuildSettings(name) {
  return getTarget(name).getDefaultConfiguration().props.buildSettings;
}

function getSourceGroup(name, path) {
  return getTarget(name).props.fileSystemSynchronizedGroups.find(
    ({ props }) => props.path === path,
  );
}

function resolveAutolinking(command, platform) {
  return JSON.parse(
    runProjectCommand('expo-modules-autolinking', [command, '--platform', platform, '--json']),
  );
}

describe('Xcode project', () => {
  it.each([
    ['Longarc', 'app.longarc'],
    ['LongarcWidgets', 'app.longarc.widgets'],
    ['LongarcWatch', 'app.longarc.watchkitapp'],
    ['LongarcComplications', 'app.longarc.watchkitapp.complications'],
  ])('gives %s the bundle id %s', (name, bundleId) => {
    expect(getBuildSettings(name).PRODUCT_BUNDLE_IDENTIFIER).toBe(bundleId);
  });

  it.each([
    ['Longarc', 'IPHONEOS_DEPLOYMENT_TARGET', 17],
    ['LongarcWidgets', 'IPHONEOS_DEPLOYMENT_TARGET', 17],
    ['LongarcWatch', 'WATCHOS_DEPLOYMENT_TARGET', 10],
    ['LongarcComplications', 'WATCHOS_DEPLOYMENT_TARGET', 10],
  ])('builds %s with %s %d', (name, setting, version) => {
    expect(Number(getBuildSettings(name)[setting])).toBe(version);
  });

  it.each([
    ['Longarc', ['LongarcWatch.app', 'LongarcWidgets.appex']],
    ['LongarcWatch', ['LongarcComplications.appex']],
  ])('embeds in %s the products %j', (name, expected) => {
    const embeddedPaths = getTarget(name)
      .props.buildPhases.filter(({ props }) => props.isa === 'PBXCopyFilesBuildPhase')
      .flatMap(({ props }) => props.files.map((file) => file.props.fileRef.props.path));

    expect(embeddedPaths.sort()).toEqual(expected);
  });

  it('pairs the watch app with the phone app', () => {
    expect(getBuildSettings('LongarcWatch').INFOPLIST_KEY_WKCompanionAppBundleIdentifier).toBe(
      'app.longarc',
    );
  });

  it('gives the watch app an icon', () => {
    expect(
      readProjectFile('targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json'),
    ).toContain('watchos');
  });

  it.each(TARGET_NAMES)('compiles targets/_shared into %s', (name) => {
    expect(getSourceGroup(name, '_shared')).toBeDefined();
  });

  // An exception removes a file from a target that has its group. The plugin's exceptions have no
  // effect, because their paths are relative to `targets` instead of the group.
  it('excludes no file of targets/_shared from a target', () => {
    const { exceptions } = getSourceGroup('Longarc', '_shared').props;

    const excludedPaths = exceptions
      .flatMap(({ props }) => props.membershipExceptions)
      .filter((path) => existsSync(join(PROJECT_DIRECTORY, 'targets/_shared', path)));

    expect(excludedPaths).toEqual([]);
  });

  it('compiles the widget intent into the app too', () => {
    const { exceptions } = getSourceGroup('LongarcWidgets', 'widget').props;
    const appException = exceptions.find(({ props }) => props.target === getTarget('Longarc'));

    expect(appException.props.membershipExceptions).toContain(
      '_shared/CompanionActionIntent.swift',
    );
  });

  it.each(TARGET_NAMES)('entitles %s to the app group that Swift opens', (name) => {
    const [, appGroupId] = readProjectFile('targets/_shared/AppGroup.swift').match(
      /appGroupId = "(.+)"/,
    );

    const entitlements = readProjectFile(`ios/${getBuildSettings(name).CODE_SIGN_ENTITLEMENTS}`);

    expect(entitlements).toMatch(
      new RegExp(`application-groups</key>\\s*<array>\\s*<string>${appGroupId}<`),
    );
  });
});

describe('iOS app', () => {
  const appDelegate = readProjectFile('ios/Longarc/AppDelegate.swift');

  it('declares Live Activities', () => {
    expect(readProjectFile('ios/Longarc/Info.plist')).toMatch(
      /NSSupportsLiveActivities<\/key>\s*<true\/>/,
    );
  });

  it('adopts the scene lifecycle', () => {
    expect(readProjectFile('ios/Longarc/Info.plist')).toContain('UIApplicationSceneManifest');
  });

  it('conforms PhoneCompanion to the bridge protocol', () => {
    expect(appDelegate).toContain('internal import CompanionBridge');
    expect(appDelegate).toContain('extension PhoneCompanion: CompanionBridgeHost {}');
  });

  it('excludes the SQLite directory from backups', () => {
    expect(appDelegate).toMatch(/createBackupExcludedDirectory\(at: .*"SQLite"/);
  });

  it('connects the bridge and the watch first on launch', () => {
    expect(appDelegate).toMatch(
      /-> Bool \{\s*\/\/.*\s*CompanionBridgeRegistry\.host = .*\s*WatchSessionDelegate\.shared\.activate/,
    );
  });
});

describe('autolinking', () => {
  it('links the bridge module on iOS', () => {
    const { modules } = resolveAutolinking('resolve', 'apple');

    expect(modules.flatMap(({ pods }) => pods.map(({ podName }) => podName))).toContain(
      'CompanionBridge',
    );
  });

  it.each([
    ['android', true],
    ['ios', false],
  ])('links react-native-notify-kit on %s: %s', (platform, expected) => {
    const { dependencies } = resolveAutolinking('react-native-config', platform);

    expect('react-native-notify-kit' in dependencies).toBe(expected);
  });
});

it('generates the icon of the ongoing notification', () => {
  expect(
    readProjectFile('android/app/src/main/res/drawable-xhdpi/notification_icon.png'),
  ).toContain('PNG');
});
