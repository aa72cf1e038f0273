import { buildTask } from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';

import { countUnsyncedRows } from '../../sync/outbox';
import { findRow, insertRow, updateRow } from '../rows';

const task = buildTask({ updatedAt: '2027-01-14T08:00:00.000Z' });

async function createAppWithTask(overrides = {}) {
  const app = await createSignedInApp({ rows: { task: [{ ...task, ...overrides }] } });
  const updateTask = (patch) =>
    app.store.write((transaction) => updateRow(transaction, 'task', task.id, patch));
  return { ...app, updateTask };
}

it('pushes only the fields whose values changed', async () => {
  const { updateTask, account, server } = await createAppWithTask();

  await updateTask({ title: 'Renamed', notes: task.notes });
  await account.sync.syncNow();

  expect(server.pushedChanges).toMatchObject([{ changedFields: ['title'] }]);
});

it('stamps an edit after the stored one on a slow clock', async () => {
  const { updateTask, clock } = await createAppWithTask();
  clock.setTime('2027-01-14T07:00:00.000Z');

  expect((await updateTask({ title: 'Renamed' })).updatedAt).toBe('2027-01-14T08:00:00.001Z');
});

it('refuses an invalid value', async () => {
  const { updateTask } = await createAppWithTask();

  await expect(updateTask({ title: '' })).rejects.toThrow('Give the task a title.');
});

it('rolls back the row and its outbox entry together', async () => {
  const { store } = await createAppWithTask();

  const failingWrite = store.write(async (transaction) => {
    await updateRow(transaction, 'task', task.id, { title: 'Renamed' });
    throw new Error('Simulated failure');
  });

  await expect(failingWrite).rejects.toThrow('Simulated failure');
  expect(await store.read((context) => findRow(context, 'task', task.id))).toEqual(task);
  expect(await store.read(countUnsyncedRows)).toBe(0);
});

it('treats a generated row whose id is stored as deleted as an edit of every field', async () => {
  const { store, account, server } = await createAppWithTask({ deleted: true });

  await store.write((transaction) =>
    insertRow(transaction, 'task', { id: task.id, title: 'Again' }, { isGenerated: true }),
  );
  await account.sync.syncNow();

  expect(server.pushedChanges).toMatchObject([{ row: { deleted: false }, changedFields: null }]);
});
