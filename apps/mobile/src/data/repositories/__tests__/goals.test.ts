import { listGoalsNeedingTime } from '@longarc/core/goals/dayPlan';
import {
  buildFinishedSession,
  buildGoal,
  buildLifeArea,
  buildRunningSession,
  buildTask,
} from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';

import { listGoalActions } from '../goalActions';
import { findGoalDetail } from '../goalDetail';
import { planGoalActions, saveDailyAction } from '../goalPlanning';
import { updateGoal } from '../goals';
import { findGoalSummary, listGoalSummaries } from '../goalSummaries';
import { listDayTasks } from '../today';

const TODAY = '2027-01-14';
const ZONED_TODAY = { today: TODAY, timeZone: 'America/Chicago' };

const goal = buildGoal({ targetMinutes: 300, dueDate: '2027-01-23', achievementOffered: true });
const goalId = goal.id;

async function createStore(rows = {}) {
  return (await createSignedInApp({ rows: { goal: [goal], ...rows } })).store;
}

async function readSummary(rows) {
  return (await createStore(rows)).read((context) => findGoalSummary(context, goalId, ZONED_TODAY));
}

async function readDetail(rows) {
  return (await createStore(rows)).read((context) => findGoalDetail(context, goalId, ZONED_TODAY));
}

const buildSession = (startedAt, focusedSec) =>
  buildFinishedSession({ goalId, startedAt, focusedSec });

describe('goal summaries', () => {
  it('counts only the finished, undeleted sessions of the goal', async () => {
    const summary = await readSummary({
      focusSession: [
        buildFinishedSession({ goalId, focusedSec: 600 }),
        buildFinishedSession({ goalId, deleted: true }),
        buildFinishedSession({ goalId, state: 'abandoned', focusedSec: 40 }),
        buildRunningSession({ resolvedGoalId: goalId }),
        buildFinishedSession(),
      ],
    });

    expect(summary).toMatchObject({ focusedSec: 600, sessionCount: 1 });
  });

  it('starts the week on Monday in the time zone', async () => {
    const summary = await readSummary({
      focusSession: [
        buildSession('2027-01-10T23:50:00-06:00', 1_800),
        buildSession('2027-01-11T00:30:00-06:00', 600),
      ],
    });

    expect(summary.weekFocusedSec).toBe(600);
  });

  it('leaves sessions older than 28 days out of the average', async () => {
    const summary = await readSummary({
      focusSession: [
        buildSession('2026-12-17T12:00:00-06:00', 9_000),
        buildSession('2026-12-18T12:00:00-06:00', 56 * 60),
      ],
    });

    expect(summary.pace.averageMinPerDay).toBe(2);
  });

  it('takes the open task with the earliest date as the next action', async () => {
    const summary = await readSummary({
      task: [
        buildTask({ goalId, title: 'Undated' }),
        buildTask({ goalId, title: 'Planned later', plannedDate: '2027-01-20' }),
        buildTask({ goalId, title: 'Due first', dueDate: '2027-01-15' }),
        buildTask({ goalId, title: 'Done', plannedDate: TODAY, status: 'done' }),
        buildTask({ goalId, title: 'Deleted', plannedDate: TODAY, deleted: true }),
        buildTask({ title: 'Without a goal', plannedDate: TODAY }),
      ],
    });

    expect(summary.nextAction.title).toBe('Due first');
  });

  it('filters by status and life area', async () => {
    const { lifeAreaId } = goal;
    const store = await createStore({
      goal: [
        goal,
        buildGoal({ lifeAreaId, status: 'archived' }),
        buildGoal({ lifeAreaId: buildLifeArea().id }),
      ],
    });

    const summaries = await store.read((context) =>
      listGoalSummaries(context, { status: 'active', lifeAreaId }, ZONED_TODAY),
    );

    expect(summaries).toMatchObject([{ id: goalId }]);
  });
});

describe('goal history', () => {
  const focusSession = [
    buildSession('2027-01-11T23:50:00-06:00', 1_800),
    buildSession('2027-01-13T08:00:00-06:00', 600),
    buildFinishedSession(),
  ];

  it('totals each local day from the first session through today', async () => {
    const { history } = await readDetail({ focusSession });

    expect(history.buckets).toEqual([
      { endDate: '2027-01-11', focusedSec: 1_800 },
      { endDate: '2027-01-12', focusedSec: 0 },
      { endDate: '2027-01-13', focusedSec: 600 },
      { endDate: TODAY, focusedSec: 0 },
    ]);
  });

  it('ends with the last session of an achieved goal', async () => {
    const { history } = await readDetail({ focusSession, goal: [{ ...goal, status: 'achieved' }] });

    expect(history.endDate).toBe('2027-01-13');
  });
});

describe('updateGoal', () => {
  it.each([
    [600, false],
    [120, true],
  ])(
    'with a target of %i minutes leaves achievementOffered %s',
    async (targetMinutes, expectedValue) => {
      const store = await createStore();

      const savedGoal = await store.write((transaction) =>
        updateGoal(transaction, { id: goalId, targetMinutes }),
      );

      expect(savedGoal.achievementOffered).toBe(expectedValue);
    },
  );

  it('refuses a deleted goal', async () => {
    const store = await createStore({ goal: [{ ...goal, deleted: true }] });

    const result = store.write((transaction) =>
      updateGoal(transaction, { id: goalId, title: 'Thesis' }),
    );

    await expect(result).rejects.toThrow('This goal was deleted');
  });
});

describe('planning', () => {
  async function planDay(rows) {
    return (await createStore(rows)).write(async (transaction) => {
      const goals = await listGoalSummaries(transaction, { status: 'active' }, ZONED_TODAY);
      await planGoalActions(transaction, {
        items: listGoalsNeedingTime(goals, TODAY),
        plannedDate: TODAY,
      });
      return (await listDayTasks(transaction, TODAY, 'UTC')).planned;
    });
  }

  it('plans a daily action for its first scheduled day', async () => {
    const store = await createStore();
    const values = { goalId, title: 'Write', estimateMin: 45, weekdays: [1, 3], today: TODAY };

    await store.write((transaction) => saveDailyAction(transaction, values));

    expect(await store.read((context) => listGoalActions(context, goalId, 5))).toMatchObject([
      { plannedDate: '2027-01-18', repeat: { type: 'weekly', weekdays: [1, 3] } },
    ]);
  });

  it('reschedules the daily action of the same title without returning it to today', async () => {
    const repeat = { type: 'weekly', weekdays: [1] };
    const task = buildTask({ goalId, title: 'Write', plannedDate: '2027-01-18', repeat });
    const store = await createStore({ task: [task] });
    const values = { goalId, title: 'Write', estimateMin: 45, weekdays: [4, 5], today: TODAY };

    await store.write((transaction) => saveDailyAction(transaction, values));

    expect(await store.read((context) => listGoalActions(context, goalId, 5))).toMatchObject([
      { id: task.id, estimateMin: 45, plannedDate: '2027-01-15' },
    ]);
  });

  it('turns a single action of the same title into the daily action', async () => {
    const task = buildTask({ goalId, title: 'Write', plannedDate: TODAY });
    const store = await createStore({ task: [task] });
    const values = { goalId, title: 'Write', estimateMin: 45, weekdays: [4, 5], today: TODAY };

    await store.write((transaction) => saveDailyAction(transaction, values));

    expect(await store.read((context) => listGoalActions(context, goalId, 5))).toMatchObject([
      { id: task.id, plannedDate: TODAY, repeat: { weekdays: [4, 5] } },
    ]);
  });

  it('moves the next action of a goal to today', async () => {
    const task = buildTask({ goalId, plannedDate: '2027-01-20' });

    expect(await planDay({ task: [task] })).toMatchObject([{ id: task.id }]);
  });

  it('creates a task of the daily share for a goal without an action', async () => {
    expect(await planDay({})).toMatchObject([
      { title: 'Work on Thesis draft', goalId, estimateMin: 30 },
    ]);
  });
});
