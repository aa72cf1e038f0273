const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'LongarcWatch',
  displayName: 'Longarc',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#74DCC4' },
  entitlements: {
    [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY],
    'com.apple.developer.usernotifications.time-sensitive': true,
  },
});
