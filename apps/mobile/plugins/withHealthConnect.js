const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} = require('expo/config-plugins');

const READ_PERMISSIONS = [
  'android.permission.health.READ_STEPS',
  'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
  'android.permission.health.READ_MINDFULNESS',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
];

/** A framework activity that starts the intent in its XML resource, and then finishes. */
const FORWARDING_ACTIVITY = 'android.app.AliasActivity';
const INTENT_RESOURCE_NAME = 'health_rationale';
const INTENT_METADATA = {
  $: { 'android:name': 'android.app.alias', 'android:resource': `@xml/${INTENT_RESOURCE_NAME}` },
};

const createNamedElement = (name) => ({ $: { 'android:name': name } });

function withRationaleActivity(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    // Android 13 and earlier.
    application.activity = upsertElement(application.activity, {
      $: {
        'android:name': FORWARDING_ACTIVITY,
        'android:exported': 'true',
        'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
      },
      'meta-data': [INTENT_METADATA],
      'intent-filter': [
        { action: [createNamedElement('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')] },
      ],
    });
    // Android 14 and later.
    application['activity-alias'] = upsertElement(application['activity-alias'], {
      $: {
        'android:name': 'ViewPermissionUsageActivity',
        'android:exported': 'true',
        'android:targetActivity': FORWARDING_ACTIVITY,
        'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
      },
      'meta-data': [INTENT_METADATA],
      'intent-filter': [
        {
          action: [createNamedElement('android.intent.action.VIEW_PERMISSION_USAGE')],
          category: [createNamedElement('android.intent.category.HEALTH_PERMISSIONS')],
        },
      ],
    });
    return manifestConfig;
  });
}

function upsertElement(elements = [], element) {
  return [...elements.filter(({ $ }) => $['android:name'] !== element.$['android:name']), element];
}

function withRationaleIntent(config) {
  async function writeIntentResource(modConfig) {
    const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
      modConfig.modRequest.projectRoot,
    );
    const attributes = {
      'android:action': 'android.intent.action.VIEW',
      'android:data': `${config.scheme}://health-privacy`,
      'android:targetPackage': config.android.package,
      'android:targetClass': `${config.android.package}.MainActivity`,
    };
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, 'xml', `${INTENT_RESOURCE_NAME}.xml`),
      xml: {
        alias: {
          $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
          intent: [{ $: attributes }],
        },
      },
    });
    return modConfig;
  }
  return withDangerousMod(config, ['android', writeIntentResource]);
}

/**
 * Declares the read permissions, and routes Health Connect's privacy link to /health-privacy. The
 * library's own plugin sends that link to MainActivity without a URL, which would only open Today.
 */
module.exports = function withHealthConnect(config) {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withPermissions, READ_PERMISSIONS],
    withRationaleActivity,
    withRationaleIntent,
  ]);
};
