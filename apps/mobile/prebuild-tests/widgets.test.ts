import { describe, expect, it } from 'vitest';

import { widgets } from '../src/i18n/en/widgets';
import { WIDGET_KINDS } from '../src/platform/companion';
import { createLinkUrl } from '../src/platform/links';
import { readAliasUrl, readProjectFile } from './project';

const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';

const manifest = readProjectFile(`${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`);

describe.each(WIDGET_KINDS)('Android widget %s', (kind) => {
  const resourceName = kind.toLowerCase();

  it('has a receiver in the manifest', () => {
    expect(manifest).toContain(`<receiver android:name=".widget.${kind}"`);
  });

  it('has a provider class', () => {
    expect(
      readProjectFile(`${ANDROID_MAIN_DIRECTORY}/java/app/longarc/widget/${kind}.java`),
    ).toContain(`class ${kind} extends RNWidgetProvider`);
  });

  it.each([
    'resizeMode="horizontal|vertical"',
    'updatePeriodMillis="1800000"',
    `previewImage="@drawable/${resourceName}_preview"`,
  ])('declares %s', (attribute) => {
    expect(
      readProjectFile(`${ANDROID_MAIN_DIRECTORY}/res/xml/widgetprovider_${resourceName}.xml`),
    ).toContain(attribute);
  });

  it('has its picker image', () => {
    expect(
      readProjectFile(`${ANDROID_MAIN_DIRECTORY}/res/drawable/${resourceName}_preview.png`),
    ).toContain('PNG');
  });
});

it('keeps other apps from reading the Android widgets’ bitmaps', () => {
  expect(manifest).toMatch(
    /RNWidgetImageProvider"[^>]*readPermission="android.permission.BIND_APPWIDGET"/,
  );
});

describe.each(['FocusSessionWidget', 'TodayTasksWidget', 'HabitsWidget', 'SavedStartsWidget'])(
  'iOS widget %s',
  (typeName) => {
    it('is in the widget bundle', () => {
      expect(readProjectFile('targets/widget/LongarcWidgetBundle.swift')).toContain(
        `${typeName}()`,
      );
    });

    it('supports the Home Screen and the Lock Screen', () => {
      expect(readProjectFile(`targets/widget/${typeName}.swift`)).toMatch(
        /supportedFamilies\(\[\s*\.systemSmall, \.systemMedium,[^\]]*\.accessoryRectangular/,
      );
    });
  },
);

describe('links and app icon shortcuts', () => {
  it('registers the URL scheme on Android', () => {
    expect(manifest).toContain('android:scheme="longarc"');
  });

  it('registers the URL scheme on iOS', () => {
    expect(readProjectFile('ios/Longarc/Info.plist')).toMatch(
      /CFBundleURLSchemes<\/key>\s*<array>\s*<string>longarc</,
    );
  });

  it('handles a shortcut in AppDelegate', () => {
    expect(readProjectFile('ios/Longarc/AppDelegate.swift')).toMatch(
      /class AppDelegate[^}]*performActionFor shortcutItem/,
    );
  });

  it('attaches the Android shortcuts to MainActivity', () => {
    const activity = manifest
      .split('<activity')
      .find((element) => element.includes('.MainActivity'));

    expect(activity).toContain('"android.app.shortcuts" android:resource="@xml/shortcuts"');
  });
});

describe.each([
  ['shortcut_focus', '/focus', widgets.shortcuts.startFocus],
  ['shortcut_task', '/task/new', widgets.shortcuts.addTask],
  ['shortcut_journal', '/journal/new', widgets.shortcuts.newEntry],
])('Android shortcut %s', (name, path, label) => {
  it('starts its alias', () => {
    expect(readProjectFile(`${ANDROID_MAIN_DIRECTORY}/res/xml/shortcuts.xml`)).toContain(
      `android:targetClass="app.longarc.${name}"`,
    );
  });

  it(`opens ${path}`, () => {
    expect(readAliasUrl(`".${name}"`)).toBe(createLinkUrl(path));
  });

  it('has the same label as on iOS', () => {
    expect(readProjectFile(`${ANDROID_MAIN_DIRECTORY}/res/values/strings.xml`)).toContain(
      `<string name="${name}">${label}</string>`,
    );
  });

  it('has an icon', () => {
    expect(
      readProjectFile(`${ANDROID_MAIN_DIRECTORY}/res/mipmap-anydpi-v26/${name}.xml`),
    ).toContain('<adaptive-icon');
  });
});
