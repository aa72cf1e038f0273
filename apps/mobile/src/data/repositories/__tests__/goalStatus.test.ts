import { buildFinishedSession, buildGoal, buildTask } from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';

import { revertGoalStatus, setGoalStatus } from '../goalStatus';
import { findRow } from '../rows';

const goal = buildGoal();
const repeat = { type: 'weekly', weekdays: [1, 2, 3, 4, 5] };
const dailyAction = buildTask({ goalId: goal.id, plannedDate: '2027-01-14', repeat });

async function findTaskAfterStatusChange(status, task, sessions = []) {
  const { store } = await createSignedInApp({
    rows: { goal: [goal], task: [task], focusSession: sessions },
  });
  await store.write((transaction) => setGoalStatus(transaction, { id: goal.id, status }));
  return store.read((context) => findRow(context, 'task', task.id));
}

it.each(['achieved', 'archived', 'deleted'])(
  'deletes the daily action of a goal that is %s',
  async (status) => {
    expect(await findTaskAfterStatusChange(status, dailyAction)).toBeNull();
  },
);

it('keeps an occurrence with focus time as a single task', async () => {
  const sessions = [buildFinishedSession({ taskId: dailyAction.id })];

  const task = await findTaskAfterStatusChange('achieved', dailyAction, sessions);

  expect(task).toMatchObject({ status: 'open', repeat: null });
});

it('keeps an occurrence with notes as a single task', async () => {
  const task = await findTaskAfterStatusChange('archived', { ...dailyAction, notes: 'Page 40' });

  expect(task).toMatchObject({ notes: 'Page 40', repeat: null });
});

it('keeps the single tasks of the goal', async () => {
  expect(await findTaskAfterStatusChange('deleted', buildTask({ goalId: goal.id }))).not.toBeNull();
});

it('restores a deleted goal and its daily action on undo', async () => {
  const { store } = await createSignedInApp({ rows: { goal: [goal], task: [dailyAction] } });
  const previousRows = await store.write((transaction) =>
    setGoalStatus(transaction, { id: goal.id, status: 'deleted' }),
  );

  await store.write((transaction) => revertGoalStatus(transaction, previousRows));

  expect(await store.read((context) => findRow(context, 'goal', goal.id))).not.toBeNull();
  expect(await store.read((context) => findRow(context, 'task', dailyAction.id))).toMatchObject({
    repeat,
  });
});
