const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

/** A framework activity that starts the intent in its XML resource, and then finishes. */
const FORWARDING_ACTIVITY = {
  $: {
    'android:name': 'android.app.AliasActivity',
    'android:exported': 'false',
    // A launcher clears the task of a shortcut's activity, which must not be MainActivity's task.
    'android:taskAffinity': '',
    'android:excludeFromRecents': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
};

/** Writes res/xml/`name`.xml, with `children` inside the element `rootTag`. */
function withXmlResource(config, { name, rootTag, children }) {
  async function writeResource(modConfig) {
    const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
      modConfig.modRequest.projectRoot,
    );
    const attributes = { 'xmlns:android': 'http://schemas.android.com/apk/res/android' };
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, 'xml', `${name}.xml`),
      xml: { [rootTag]: { $: attributes, ...children } },
    });
    return modConfig;
  }
  return withDangerousMod(config, ['android', writeResource]);
}

/** Declares the Android activity alias `.name`, which opens the route `routePath` as a link. */
function withLinkAlias(config, { name, routePath, attributes, intentFilters = [] }) {
  const intent = {
    'android:action': 'android.intent.action.VIEW',
    'android:data': `${config.scheme}://${routePath}`,
    'android:targetPackage': config.android.package,
    'android:targetClass': `${config.android.package}.MainActivity`,
  };
  const alias = {
    $: {
      'android:name': `.${name}`,
      'android:exported': String(intentFilters.length > 0),
      'android:targetActivity': FORWARDING_ACTIVITY.$['android:name'],
      ...attributes,
    },
    'meta-data': [
      { $: { 'android:name': 'android.app.alias', 'android:resource': `@xml/${name}` } },
    ],
    'intent-filter': intentFilters,
  };
  const resource = { name, rootTag: 'alias', children: { intent: [{ $: intent }] } };

  return withAndroidManifest(withXmlResource(config, resource), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.activity = upsertElement(application.activity, FORWARDING_ACTIVITY);
    application['activity-alias'] = upsertElement(application['activity-alias'], alias);
    return manifestConfig;
  });
}

function upsertElement(elements = [], element) {
  return [...elements.filter(({ $ }) => $['android:name'] !== element.$['android:name']), element];
}

module.exports = { upsertElement, withLinkAlias, withXmlResource };
