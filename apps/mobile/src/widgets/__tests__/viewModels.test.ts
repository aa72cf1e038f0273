import { companionSnapshotSchema } from '@longarc/core/companion/snapshot';
import snapshotFixture from '@longarc/core/test/fixtures/companionSnapshot.json';
import { createTestClock, TEST_NOW } from '@longarc/core/test/testClock';

import { buildFocusViewModel } from '../viewModels/focusViewModel';
import { buildHabitsViewModel } from '../viewModels/habitsViewModel';
import { buildSavedStartsViewModel } from '../viewModels/savedStartsViewModel';
import { buildTodayViewModel } from '../viewModels/todayViewModel';
import { parseTapAction } from '../viewModels/widgetTap';

const now = new Date(TEST_NOW);
const pausedSnapshot = companionSnapshotSchema.parse(snapshotFixture);
const idleSnapshot = { ...pausedSnapshot, session: null };
const runningSession = { ...pausedSnapshot.session, state: 'running', pausedAtMs: null };
const runningSnapshot = { ...pausedSnapshot, session: runningSession };
const presetSessionSnapshot = {
  ...pausedSnapshot,
  session: { ...runningSession, setup: pausedSnapshot.defaultSetup },
};
const [day] = idleSnapshot.days;
const [task] = day.tasks;
const [checkHabit, numberHabit] = day.habits;
const [savedStart] = idleSnapshot.savedStarts;

function createClock(instant = TEST_NOW) {
  return { ...createTestClock(instant), getTimeZone: () => 'Europe/Berlin' };
}

function buildDaySnapshot(overrides) {
  return { ...idleSnapshot, days: [{ ...day, ...overrides }] };
}

describe.each([
  ['Focus', buildFocusViewModel],
  ['Today', (snapshot, clock) => buildTodayViewModel(snapshot, clock.now())],
  ['Habits', (snapshot, clock) => buildHabitsViewModel(snapshot, clock.now(), 4)],
  ['Saved Starts', (snapshot, clock) => buildSavedStartsViewModel(snapshot, clock.now())],
])('%s', (_name, buildViewModel) => {
  it('shows only a notice while signed out', () => {
    expect(buildViewModel(null, createClock())).toEqual({ type: 'notice', reason: 'signedOut' });
  });

  it('is out of date after the last day of the snapshot', () => {
    expect(buildViewModel(idleSnapshot, createClock('2027-01-16T00:00:00Z')).reason).toBe(
      'outOfDate',
    );
  });
});

describe('buildFocusViewModel', () => {
  it('shows the time focused today and the default set-up', () => {
    expect(buildFocusViewModel(idleSnapshot, createClock())).toMatchObject({
      headline: '20 min',
      setupText: 'Deep work · 50 min',
    });
  });

  it('shows the planned end in the time zone of the device', () => {
    expect(buildFocusViewModel(runningSnapshot, createClock()).headline).toMatch(/^Ends 10:21/);
  });

  it('shows overtime after the planned end', () => {
    const clock = createClock('2027-01-14T09:30:00Z');

    expect(buildFocusViewModel(runningSnapshot, clock).phase).toBe('overtime');
  });

  it('offers to resume a paused session, also after the last day', () => {
    const { toggleTap } = buildFocusViewModel(pausedSnapshot, createClock('2027-02-01T00:00:00Z'));

    expect(parseTapAction(toggleTap.clickActionData).type).toBe('resumeSession');
  });
});

describe('buildTodayViewModel', () => {
  it.each([
    ['noTasks', []],
    ['tasksDone', [{ ...task, completedAtMs: now.getTime() }]],
  ])('shows the notice %s', (expectedReason, tasks) => {
    expect(buildTodayViewModel(buildDaySnapshot({ tasks }), now).reason).toBe(expectedReason);
  });

  it('lists three tasks and counts all open ones', () => {
    const snapshot = buildDaySnapshot({ tasks: Array(5).fill(task), omittedTaskCount: 2 });

    const { tasks, summary } = buildTodayViewModel(snapshot, now);

    expect([tasks.length, summary]).toEqual([3, '7 left']);
  });

  it('links a start during a session to the finish-first prompt', () => {
    const [{ startTap }] = buildTodayViewModel(presetSessionSnapshot, now).tasks;

    expect(startTap.clickActionData.uri).toBe(
      `longarc:///focus?taskId=${task.id}&prompt=finishFirst`,
    );
  });

  it('links the task in focus to its session', () => {
    const [{ startTap }] = buildTodayViewModel(runningSnapshot, now).tasks;

    expect(startTap.clickActionData.uri).toBe('longarc:///focus');
  });
});

describe('buildHabitsViewModel', () => {
  const doneHabit = { ...checkHabit, name: 'Walk', value: 1, isMet: true };
  const limitHabit = {
    ...checkHabit,
    name: 'Coffee',
    kind: 'reduce',
    input: 'increment',
    target: 2,
  };

  function buildViewModel(habits, maxCount = 4) {
    return buildHabitsViewModel(buildDaySnapshot({ habits }), now, maxCount);
  }

  it('shows a notice when no habit is due', () => {
    expect(buildViewModel([]).reason).toBe('noHabits');
  });

  it('is all done once every build habit is met', () => {
    expect(buildViewModel([doneHabit, limitHabit])).toMatchObject({
      title: 'All done',
      summary: '1 of 1',
    });
  });

  it('leaves out done habits first', () => {
    const { habits } = buildViewModel([doneHabit, checkHabit, numberHabit], 2);

    expect(habits.map(({ name }) => name)).toEqual(['Stretch', 'Sleep']);
  });

  it.each([
    ['clears a ticked habit', doneHabit, 0],
    ['adds one to a counted habit', { ...limitHabit, value: 2 }, 3],
  ])('%s on a tap', (_behavior, habit, expectedValue) => {
    const [{ tap }] = buildViewModel([habit]).habits;

    expect(parseTapAction(tap.clickActionData).value).toBe(expectedValue);
  });

  it('links a habit that needs a number to its screen', () => {
    const [{ tap }] = buildViewModel([numberHabit]).habits;

    expect(tap.clickActionData.uri).toBe(`longarc:///habit/${numberHabit.id}`);
  });

  it('marks an exceeded limit', () => {
    expect(buildViewModel([{ ...limitHabit, value: 3 }]).habits).toMatchObject([
      { icon: 'alert', fraction: 1, detail: '3 · max 2' },
    ]);
  });
});

describe('buildSavedStartsViewModel', () => {
  it('shows a notice without Saved Starts', () => {
    const snapshot = { ...idleSnapshot, savedStarts: [] };

    expect(buildSavedStartsViewModel(snapshot, now).reason).toBe('noSavedStarts');
  });

  it('lists at most four', () => {
    const snapshot = { ...idleSnapshot, savedStarts: Array(6).fill(savedStart) };

    expect(buildSavedStartsViewModel(snapshot, now).savedStarts).toHaveLength(4);
  });

  it('links a start during a session to the finish-first prompt', () => {
    const [{ tap }] = buildSavedStartsViewModel(presetSessionSnapshot, now).savedStarts;

    expect(tap.clickActionData.uri).toBe(
      `longarc:///focus?savedStartId=${savedStart.id}&prompt=finishFirst`,
    );
  });
});
