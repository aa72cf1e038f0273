const { withPlugins } = require('expo/config-plugins');

/** Android's shortest period. These updates roll the widgets over to a new day. */
const UPDATE_PERIOD_MS = 30 * 60_000;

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
  return withPlugins(config, [['react-native-android-widget', { widgets }]]);
};
