import { randomUUID } from 'node:crypto';

import {
  buildFinishedSession,
  buildGoal,
  buildTask,
  TEST_USER_ID,
} from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';

import { listDayTasks, listGoalGains } from '../today';

const [YESTERDAY, TODAY, TOMORROW] = ['2027-01-13', '2027-01-14', '2027-01-15'];
const TIME_ZONE = 'America/Chicago';
const TEAMMATE_ID = randomUUID();
const DONE_TODAY = { status: 'done', completedAt: '2027-01-15T05:59:00.000Z' };
const DONE_YESTERDAY = { status: 'done', completedAt: '2027-01-14T05:59:00.000Z' };

async function readDayTasks(tasks, unplannedLimit?) {
  const { store } = await createSignedInApp({ rows: { task: tasks.map(buildTask) } });
  return store.read((context) => listDayTasks(context, TODAY, TIME_ZONE, unplannedLimit));
}

describe('listDayTasks', () => {
  it.each([
    ['planned for today', { plannedDate: TODAY }],
    ['planned for and completed today', { plannedDate: TODAY, ...DONE_TODAY }],
    [
      'of a teammate that the user planned for today',
      { plannedDate: TODAY, assigneeId: TEAMMATE_ID },
    ],
  ])('lists a task %s as planned', async (_, values) => {
    expect(await readDayTasks([values])).toMatchObject({ planned: [values], unplanned: [] });
  });

  it.each([
    ['due today', { dueDate: TODAY }],
    ['due yesterday', { dueDate: YESTERDAY }],
    ['due today and planned for tomorrow', { dueDate: TODAY, plannedDate: TOMORROW }],
    ['planned for yesterday', { plannedDate: YESTERDAY }],
    ['assigned to the user', { assigneeId: TEST_USER_ID }],
    ['due and completed today', { dueDate: TODAY, ...DONE_TODAY }],
  ])('lists a task %s as unplanned', async (_, values) => {
    expect(await readDayTasks([values])).toMatchObject({ planned: [], unplanned: [values] });
  });

  it.each([
    ['without dates', {}],
    ['due tomorrow', { dueDate: TOMORROW }],
    ['that is deleted', { plannedDate: TODAY, deleted: true }],
    ['completed yesterday', { plannedDate: YESTERDAY, ...DONE_YESTERDAY }],
    [
      'assigned to the user and planned for tomorrow',
      { assigneeId: TEST_USER_ID, plannedDate: TOMORROW },
    ],
    ['due today and assigned to a teammate', { dueDate: TODAY, assigneeId: TEAMMATE_ID }],
    ['completed today by its assigned teammate', { assigneeId: TEAMMATE_ID, ...DONE_TODAY }],
  ])('omits a task %s', async (_, values) => {
    expect(await readDayTasks([values])).toMatchObject({ planned: [], unplanned: [] });
  });

  it('counts the tasks beyond unplannedLimit', async () => {
    const dayTasks = await readDayTasks(
      [3, 1, 2].map((order) => ({ dueDate: TODAY, order })),
      2,
    );

    expect(dayTasks).toMatchObject({ unplanned: [{ order: 1 }, { order: 2 }], unplannedCount: 3 });
    expect(dayTasks.openUnplannedIds).toHaveLength(3);
  });
});

describe('listGoalGains', () => {
  const goal = buildGoal();

  async function readGains(sessions, date) {
    const rows = { goal: [goal], focusSession: sessions.map(buildFinishedSession) };
    const { store } = await createSignedInApp({ rows });
    return store.read((context) => listGoalGains(context, date, TIME_ZONE));
  }

  it('sums the sessions of each goal, the largest sum first', async () => {
    const sessions = [
      { goalId: null, focusedSec: 900 },
      { goalId: goal.id, focusedSec: 600 },
      { goalId: goal.id, focusedSec: 600 },
    ];

    expect(await readGains(sessions, TODAY)).toMatchObject([
      { goalTitle: goal.title, focusedSec: 1_200 },
      { goalId: null, focusedSec: 900 },
    ]);
  });

  it('counts a session that crosses midnight on the local date of its start', async () => {
    const session = { startedAt: '2027-01-11T05:50:00.000Z', focusedSec: 1_800 };

    expect(await readGains([session], '2027-01-10')).toMatchObject([{ focusedSec: 1_800 }]);
  });
});
