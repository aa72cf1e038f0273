const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withPlugins,
  withStringsXml,
} = require('expo/config-plugins');

const { upsertElement, withLinkAlias, withXmlResource } = require('./androidLinks');

/** Each `name` is that of a label, an icon and an alias. useIconShortcuts.ts has the iOS list. */
const ANDROID_SHORTCUTS = [
  { name: 'shortcut_focus', image: 'focus.png', label: 'Start focus', routePath: '/focus' },
  { name: 'shortcut_task', image: 'task.png', label: 'Add task', routePath: '/task/new' },
  {
    name: 'shortcut_journal',
    image: 'journal.png',
    label: 'New journal entry',
    routePath: '/journal/new',
  },
];

const SHORTCUT_HANDLER = `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    guard let url = URL(string: shortcutItem.type) else { return completionHandler(false) }
    completionHandler(self.application(application, open: url, options: [:]))
  }`;

/**
 * Opens a shortcut's id as a link. With the scene lifecycle, a shortcut that launches the app is
 * missing from `launchOptions`, and expo-quick-actions emits it before JavaScript listens.
 */
function withIosShortcutLinks(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'icon-shortcut-links',
      anchor: /^class AppDelegate\b/,
      offset: 1,
      newSrc: SHORTCUT_HANDLER,
      src: modConfig.modResults.contents,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

function withAndroidLabels(config) {
  return withStringsXml(config, (modConfig) => {
    const items = ANDROID_SHORTCUTS.map(({ name, label }) => ({ $: { name }, _: label }));
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });
}

/**
 * Declares static shortcuts, which arrive as links. A dynamic one from expo-quick-actions is lost
 * when Android has to recreate the activity, because JavaScript is not listening yet.
 */
function withAndroidShortcuts(config) {
  const shortcuts = ANDROID_SHORTCUTS.map(({ name }) => ({
    $: {
      'android:shortcutId': name,
      'android:icon': `@mipmap/${name}`,
      'android:shortcutShortLabel': `@string/${name}`,
    },
    intent: [
      {
        $: {
          'android:action': 'android.intent.action.VIEW',
          'android:targetPackage': config.android.package,
          'android:targetClass': `${config.android.package}.${name}`,
        },
      },
    ],
  }));
  const resource = { name: 'shortcuts', rootTag: 'shortcuts', children: { shortcut: shortcuts } };

  return withAndroidManifest(withXmlResource(config, resource), (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity['meta-data'] = upsertElement(activity['meta-data'], {
      $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' },
    });
    return manifestConfig;
  });
}

module.exports = function withIconShortcuts(config) {
  const androidIcons = Object.fromEntries(
    ANDROID_SHORTCUTS.map(({ name, image }) => [
      name,
      { foregroundImage: `./assets/shortcuts/${image}`, backgroundColor: '#DCF0EB' },
    ]),
  );
  return withPlugins(config, [
    ['expo-quick-actions', { androidIcons }],
    withIosShortcutLinks,
    withAndroidLabels,
    withAndroidShortcuts,
    ...ANDROID_SHORTCUTS.map((shortcut) => [withLinkAlias, shortcut]),
  ]);
};
