const { CodeGenerator, withAppDelegate, withPlugins } = require('expo/config-plugins');

const ANDROID_ICON_NAMES = ['focus', 'task', 'journal'];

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
function withShortcutLinks(config) {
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

module.exports = function withIconShortcuts(config) {
  const androidIcons = Object.fromEntries(
    ANDROID_ICON_NAMES.map((name) => [
      `shortcut_${name}`,
      { foregroundImage: `./assets/shortcuts/${name}.png`, backgroundColor: '#DCF0EB' },
    ]),
  );
  return withPlugins(config, [['expo-quick-actions', { androidIcons }], withShortcutLinks]);
};
