const { AndroidConfig, withPlugins } = require('expo/config-plugins');

const { withLinkAlias } = require('./androidLinks');

const READ_PERMISSIONS = [
  'android.permission.health.READ_STEPS',
  'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
  'android.permission.health.READ_MINDFULNESS',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
];

const createNamedElement = (name) => ({ $: { 'android:name': name } });

const RATIONALE_ALIASES = [
  // Android 13 and earlier.
  {
    name: 'health_rationale',
    intentFilters: [
      { action: [createNamedElement('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')] },
    ],
  },
  // Android 14 and later.
  {
    name: 'health_permission_usage',
    attributes: { 'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE' },
    intentFilters: [
      {
        action: [createNamedElement('android.intent.action.VIEW_PERMISSION_USAGE')],
        category: [createNamedElement('android.intent.category.HEALTH_PERMISSIONS')],
      },
    ],
  },
];

/**
 * Declares the read permissions, and routes Health Connect's privacy link to /health-privacy. The
 * library's own plugin sends that link to MainActivity without a URL, which would only open Today.
 */
module.exports = function withHealthConnect(config) {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withPermissions, READ_PERMISSIONS],
    ...RATIONALE_ALIASES.map((alias) => [
      withLinkAlias,
      { ...alias, routePath: '/health-privacy' },
    ]),
  ]);
};
