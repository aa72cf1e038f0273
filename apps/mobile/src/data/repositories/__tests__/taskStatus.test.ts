import { deriveNextOccurrenceId } from '@longarc/core/sync/derivedIds';
import { buildTask } from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';

import { findRow } from '../rows';
import { reopenTask, setTaskStatus } from '../taskStatus';
import { hasTaskStatus, selectTaskSummaries } from '../taskSummaries';

const task = buildTask({
  plannedDate: '2027-01-14',
  estimateMin: 30,
  tags: ['writing'],
  repeat: { type: 'weekly', weekdays: [1, 2, 3, 4, 5, 6, 7] },
});
const secondId = deriveNextOccurrenceId(task.id);

async function createAppWithTask(overrides = {}, profile = {}) {
  const app = await createSignedInApp({ profile, rows: { task: [{ ...task, ...overrides }] } });
  const { store } = app;
  return {
    ...app,
    setStatus: (status, id = task.id) =>
      store.write((transaction) => setTaskStatus(transaction, { id, status })),
    listOpenTasks: () =>
      store.read((context) => selectTaskSummaries(context, hasTaskStatus('open'))),
  };
}

it('creates the next occurrence as a copy when a repeating task is completed', async () => {
  const { setStatus, listOpenTasks } = await createAppWithTask();

  await setStatus('done');

  expect(await listOpenTasks()).toMatchObject([
    {
      id: secondId,
      seriesId: task.id,
      plannedDate: '2027-01-15',
      title: task.title,
      estimateMin: 30,
      tags: ['writing'],
      repeat: task.repeat,
      completedAt: null,
    },
  ]);
});

it('creates nothing for a task that does not repeat', async () => {
  const { setStatus, listOpenTasks } = await createAppWithTask({ repeat: null });

  await setStatus('done');

  expect(await listOpenTasks()).toEqual([]);
});

it('takes today from the time zone of the profile', async () => {
  const { setStatus, clock } = await createAppWithTask({}, { timezone: 'Pacific/Auckland' });
  clock.setTime('2027-01-14T12:00:00.000Z');

  expect(await setStatus('done')).toMatchObject({ plannedDate: '2027-01-16' });
});

it('replaces a skipped occurrence with the next one', async () => {
  const { store, setStatus, listOpenTasks } = await createAppWithTask();

  await setStatus('skipped');

  expect(await store.read((context) => findRow(context, 'task', task.id))).toBeNull();
  expect(await listOpenTasks()).toMatchObject([{ id: secondId }]);
});

it.each(['done', 'skipped'])('deletes the next occurrence when %s is undone', async (status) => {
  const { store, setStatus, listOpenTasks } = await createAppWithTask();
  await setStatus(status);

  await store.write((transaction) => reopenTask(transaction, task.id));

  expect(await listOpenTasks()).toMatchObject([{ id: task.id, completedAt: null }]);
});

it('creates the next occurrence again after reopening', async () => {
  const { setStatus, listOpenTasks } = await createAppWithTask();
  await setStatus('done');
  await setStatus('open');

  await setStatus('done');

  expect(await listOpenTasks()).toMatchObject([{ id: secondId }]);
});

it.each(['done', 'skipped'])(
  'keeps one open occurrence when an earlier one is completed again after its successor is %s',
  async (successorStatus) => {
    const { setStatus, listOpenTasks } = await createAppWithTask();
    await setStatus('done');
    await setStatus(successorStatus, secondId);

    await setStatus('open');
    await setStatus('done');

    expect(await listOpenTasks()).toMatchObject([{ plannedDate: '2027-01-16', seriesId: task.id }]);
  },
);

it('ignores a command for a deleted task', async () => {
  const { setStatus, listOpenTasks } = await createAppWithTask({ deleted: true });

  await setStatus('done');

  expect(await listOpenTasks()).toEqual([]);
});
