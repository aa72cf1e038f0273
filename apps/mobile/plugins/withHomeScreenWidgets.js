const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

/** Android's shortest period. These updates roll the widgets over to a new day. */
const UPDATE_PERIOD_MS = 30 * 60_000;

const IMAGE_PROVIDER_CLASS = 'com.reactnativeandroidwidget.RNWidgetImageProvider';

/** Each `name` is one of `WIDGET_KINDS`. Renaming one removes that widget from users' launchers. */
const WIDGETS = [
  {
    name: 'Focus',
    label: 'Focus',
    description: 'Start a session, then pause or finish it.',
    targetCellWidth: 2,
  },
  {
    name: 'Today',
    label: 'Today',
    description: 'Your next three tasks, ready to tick or start.',
    targetCellWidth: 4,
  },
  {
    name: 'Habits',
    label: 'Habits',
    description: 'Today’s check-ins, one tap each.',
    targetCellWidth: 4,
  },
  {
    name: 'SavedStarts',
    label: 'Saved Starts',
    description: 'Your first four Saved Starts.',
    targetCellWidth: 4,
  },
];

/**
 * The library exports the provider of the widgets' bitmaps to every app. The merged manifest limits
 * it to holders of BIND_APPWIDGET, which the system grants to the phone's own launcher.
 */
function withProtectedImageProvider(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherProviders = (application.provider ?? []).filter(
      (provider) => provider.$['android:name'] !== IMAGE_PROVIDER_CLASS,
    );
    const attributes = {
      'android:name': IMAGE_PROVIDER_CLASS,
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'true',
      'android:readPermission': 'android.permission.BIND_APPWIDGET',
    };
    application.provider = [...otherProviders, { $: attributes }];
    return manifestConfig;
  });
}

/** Registers the Android widgets. The iOS ones are in targets/widget. */
module.exports = function withHomeScreenWidgets(config) {
  const widgets = WIDGETS.map((widget) => ({
    ...widget,
    targetCellHeight: 2,
    minWidth: '140dp',
    minHeight: '140dp',
    resizeMode: 'horizontal|vertical',
    previewImage: `./assets/widgets/${widget.name}-light.png`,
    updatePeriodMillis: UPDATE_PERIOD_MS,
  }));
  return withPlugins(config, [
    ['react-native-android-widget', { widgets }],
    withProtectedImageProvider,
  ]);
};
