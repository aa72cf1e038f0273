import {
  buildHabit,
  buildHabitLog,
  buildPreset,
  buildRunningSession,
  buildSavedStart,
  buildTask,
} from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';
import { AppRegistry, NativeModules } from 'react-native';

import { WIDGET_KINDS } from '@/platform/companion';
import { loadSnapshot } from '@/services/companion/loadSnapshot';
import { publishSnapshot } from '@/services/companion/publishSnapshot';
import { runSurfaceAction } from '@/services/companion/runSurfaceAction';

import { androidWidgets } from '../androidWidgets';
import { deviceClock } from '../deviceClock';

// Only the native module is replaced, so every tree passes through the library's own builder.
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName) => [{ widgetName, width: 324, height: 160 }],
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

const MONDAY_EVENING = '2027-01-18T20:00:00.000Z';
const TUESDAY_MORNING = '2027-01-19T07:00:00.000Z';
const USER_TEXT_PATTERN = /Call the bank|Stretch|Morning pages|Reading/;

const { drawWidgetById } = NativeModules.AndroidWidget;
const task = buildTask({ title: 'Call the bank', plannedDate: '2027-01-18' });
const preset = buildPreset({ name: 'Reading' });
const habits = ['Stretch', 'Walk', 'Floss'].map((name) => buildHabit({ name }));

/** Creates an app on Monday evening, with its three habits done and all four widgets drawn. */
async function createApp(extraRows = {}) {
  const app = await createSignedInApp({
    rows: {
      task: [task],
      preset: [preset],
      savedStart: [buildSavedStart({ label: 'Morning pages', presetId: preset.id })],
      habit: habits,
      habitLog: habits.map(({ id }) => buildHabitLog({ habitId: id, date: '2027-01-18' })),
      ...extraRows,
    },
    dependencies: { companion: { bridge: null, surfaces: [androidWidgets] } },
  });
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  jest.spyOn(deviceClock, 'now').mockImplementation(app.clock.now);
  androidWidgets.registerActionHandler(
    (action) => runSurfaceAction(app.auth, action),
    () => loadSnapshot(app.auth),
  );
  app.clock.setTime(MONDAY_EVENING);
  await publishSnapshot(app.account);
  return app;
}

function runHeadlessTask(widgetName, widgetAction, overrides = {}) {
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  return getTask()({ widgetName, widgetAction, width: 324, height: 160, ...overrides });
}

function getDrawnTrees(kind) {
  return drawWidgetById.mock.calls.findLast(([, widgetName]) => widgetName === kind)[0];
}

function listNodeProps({ props, children }) {
  return [props, ...children.flatMap(listNodeProps)];
}

function listTexts(kind) {
  return listNodeProps(getDrawnTrees(kind).light).flatMap(({ text }) => text ?? []);
}

function tapButton(kind, labelPrefix) {
  const { clickAction, clickActionData } = listNodeProps(getDrawnTrees(kind).light).find(
    ({ accessibilityLabel }) => accessibilityLabel?.startsWith(labelPrefix),
  );
  return runHeadlessTask(kind, 'WIDGET_CLICK', {
    clickAction,
    clickActionData: JSON.stringify(clickActionData),
  });
}

it('draws a light and a dark tree', async () => {
  await createApp();

  expect(getDrawnTrees('Today')).toMatchObject({
    light: { props: { backgroundColor: '#FFFFFF' } },
    dark: { props: { backgroundColor: '#142123' } },
  });
});

it('shows fewer habits after a resize to the smallest size', async () => {
  await createApp();

  await runHeadlessTask('Habits', 'WIDGET_RESIZED', { width: 140, height: 140 });

  expect(listTexts('Habits').filter((text) => text === 'Done')).toHaveLength(2);
});

it('shows a ticked task, and pushes it once with the time of the tap', async () => {
  const { server } = await createApp();

  await tapButton('Today', 'Complete Call the bank');

  expect(listTexts('Today')).toContain('All done');
  expect(server.pushedChanges).toMatchObject([
    { row: { id: task.id, completedAt: MONDAY_EVENING } },
  ]);
});

it('shows a started session, and pushes it once with the source widget', async () => {
  const { server } = await createApp();

  await tapButton('SavedStarts', 'Start Morning pages');

  expect(listTexts('SavedStarts')).toContain('In focus');
  expect(server.pushedChanges).toMatchObject([
    { row: { source: 'widget', startedAt: MONDAY_EVENING } },
  ]);
});

it('shows 0 of 3 on Tuesday morning after 3 of 3 on Monday', async () => {
  const { clock } = await createApp();
  expect(listTexts('Habits')).toContain('3 of 3');
  clock.setTime(TUESDAY_MORNING);

  await runHeadlessTask('Habits', 'WIDGET_UPDATE');

  expect(listTexts('Habits')).toContain('0 of 3');
});

it('writes the log of Tuesday for a tap on Tuesday', async () => {
  const { clock, server } = await createApp();
  clock.setTime(TUESDAY_MORNING);
  await runHeadlessTask('Habits', 'WIDGET_UPDATE');

  await tapButton('Habits', 'Stretch');

  expect(server.pushedChanges).toMatchObject([{ row: { date: '2027-01-19', value: 1 } }]);
});

it('only redraws for a tap on a widget that still shows Monday', async () => {
  const { clock, server } = await createApp();
  clock.setTime(TUESDAY_MORNING);

  await tapButton('Habits', 'Stretch');

  expect(server.pushedChanges).toEqual([]);
  expect(listTexts('Habits')).toContain('0 of 3');
});

it.each(WIDGET_KINDS)('leaves no user text in %s after a sign-out', async (kind) => {
  const session = buildRunningSession({ taskId: task.id });
  const { auth } = await createApp({ focusSession: [session] });
  expect(JSON.stringify(getDrawnTrees(kind))).toMatch(USER_TEXT_PATTERN);

  await auth.signOut();

  expect(JSON.stringify(getDrawnTrees(kind))).not.toMatch(USER_TEXT_PATTERN);
});
