import { companionSnapshotSchema, findSessionGoal } from '@longarc/core/companion/snapshot';
import {
  buildFinishedSession,
  buildGoal,
  buildHabit,
  buildHabitLog,
  buildLifeArea,
  buildRunningSession,
  buildSavedStart,
  buildTask,
} from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';

import { buildCompanionSnapshot } from '../buildSnapshot';

const TODAY = '2027-01-14';
const lifeArea = buildLifeArea();
const goal = buildGoal({ lifeAreaId: lifeArea.id });
const task = buildTask({ goalId: goal.id, plannedDate: TODAY });
const sessionRows = {
  lifeArea: [lifeArea],
  goal: [goal],
  task: [task],
  focusSession: [
    buildFinishedSession({ goalId: goal.id }),
    buildRunningSession({ taskId: task.id, resolvedGoalId: goal.id }),
  ],
};

async function buildSnapshot(rows = {}, profile = {}) {
  const { store, clock } = await createSignedInApp({ rows, profile });
  return store.read((context) => buildCompanionSnapshot(context, clock.now()));
}

it('has exactly the fields of its schema', async () => {
  const snapshot = await buildSnapshot({
    ...sessionRows,
    habit: [buildHabit()],
    savedStart: [buildSavedStart({ taskId: task.id })],
  });

  expect(companionSnapshotSchema.parse(snapshot)).toEqual(snapshot);
});

it('includes the goal of the active session with its progress', async () => {
  const snapshot = await buildSnapshot(sessionRows);

  expect(findSessionGoal(snapshot)).toMatchObject({
    color: 'indigo',
    targetMin: 60,
    focusedSec: 1_800,
  });
});

it('sums the finished sessions of each day', async () => {
  const { days } = await buildSnapshot(sessionRows);

  expect(days.map(({ focusedSec }) => focusedSec)).toEqual([1_800, 0, 0]);
});

it('starts Deep work by default in a new account', async () => {
  expect((await buildSnapshot()).defaultSetup).toMatchObject({ name: 'Deep work', plannedMin: 50 });
});

it('gives a task the preset nearest its estimate', async () => {
  const { days } = await buildSnapshot({ task: [{ ...task, estimateMin: 10 }] });

  expect(days[0].tasks[0].setup).toMatchObject({ taskId: task.id, plannedMin: 15 });
});

it('bounds each day in the time zone of the profile', async () => {
  const { days } = await buildSnapshot({}, { timezone: 'Pacific/Honolulu' });

  expect(days[0]).toMatchObject({
    date: '2027-01-13',
    endsAtMs: Date.parse('2027-01-14T10:00:00Z'),
  });
});

it('lists a completed task last, and only on the day of its completion', async () => {
  const doneTask = buildTask({
    status: 'done',
    completedAt: '2027-01-14T08:00:00.000Z',
    plannedDate: TODAY,
    order: -1,
  });

  const { days } = await buildSnapshot({ task: [doneTask, task] });

  expect(days.map(({ tasks }) => tasks.map(({ id }) => id))).toEqual([
    [task.id, doneTask.id],
    [task.id],
    [task.id],
  ]);
});

it('lists a habit with the state of each scheduled day', async () => {
  const habit = buildHabit({ weekdays: [4, 6] });

  const { days } = await buildSnapshot({
    habit: [habit],
    habitLog: [buildHabitLog({ habitId: habit.id })],
  });

  expect(days.map(({ habits }) => habits.map(({ isMet }) => isMet))).toEqual([[true], [], [false]]);
});

it.each([
  ['toggle', {}],
  ['increment', { type: 'numeric', target: 8 }],
  ['number', { type: 'numeric', target: 20 }],
])('gives a habit the input %s', async (expected, values) => {
  const { days } = await buildSnapshot({ habit: [buildHabit(values)] });

  expect(days[0].habits[0].input).toBe(expected);
});

describe('with many long titles', () => {
  const rows = {
    task: Array.from({ length: 100 }, () =>
      buildTask({ title: '論'.repeat(200), plannedDate: TODAY }),
    ),
    habit: Array.from({ length: 30 }, () => buildHabit({ name: '論'.repeat(100) })),
  };

  it('stays under 60 KB', async () => {
    expect(Buffer.byteLength(JSON.stringify(await buildSnapshot(rows)))).toBeLessThan(60_000);
  });

  it('counts the open tasks that it omits', async () => {
    const { days } = await buildSnapshot(rows);

    expect(days.map((day) => day.tasks.length + day.omittedTaskCount)).toEqual([100, 100, 100]);
  });
});
