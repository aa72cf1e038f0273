const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'LongarcComplications',
  displayName: 'Longarc',
  bundleIdentifier: '.watchkitapp.complications',
  deploymentTarget: '10.0',
  colors: { $accent: '#74DCC4', $widgetBackground: '#142123' },
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
