const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'LongarcWidgets',
  displayName: 'Longarc',
  bundleIdentifier: '.widgets',
  deploymentTarget: '17.0',
  colors: {
    $accent: { light: '#0C6B62', dark: '#74DCC4' },
    $widgetBackground: { light: '#FFFFFF', dark: '#142123' },
  },
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
