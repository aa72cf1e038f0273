import { buildTask } from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';

import { findRow, insertRow, updateRow } from '../../repositories/rows';
import { applySessionAction, insertRunningSession } from '../../repositories/sessionCommands';
import { applyPulledPage } from '../applyPulledPage';
import { readOutboxBatch } from '../outbox';

async function createOfflineStore(rows = {}) {
  const { store, dependencies } = await createSignedInApp({ rows });
  dependencies.network.setConnected(false);
  return store;
}

const readBatch = (store, heldRowIds = []) =>
  store.read((context) => readOutboxBatch(context, heldRowIds));

it('keeps a pending edit on top of a pulled row', async () => {
  const task = buildTask();
  const store = await createOfflineStore({ task: [task] });
  await store.write((transaction) => updateRow(transaction, 'task', task.id, { title: 'Pending' }));
  const page = {
    changes: [{ table: 'task', row: { ...task, status: 'done' } }],
    removed: [],
    cursor: '9',
    hasMore: false,
  };

  await store.write((transaction) => applyPulledPage(transaction, page));

  expect(await store.read((context) => findRow(context, 'task', task.id))).toMatchObject({
    title: 'Pending',
    status: 'done',
  });
});

it('splits a batch by bytes', async () => {
  const store = await createOfflineStore();
  await store.write(async (transaction) => {
    for (let index = 0; index < 40; index += 1)
      await insertRow(transaction, 'task', { title: 'Long', notes: '語'.repeat(50_000) });
  });

  expect(await readBatch(store)).toHaveLength(7);
});

it('leaves a held row out of the batch', async () => {
  const store = await createOfflineStore();
  const task = await store.write((transaction) =>
    insertRow(transaction, 'task', { title: 'Held' }),
  );

  expect(await readBatch(store, [task.id])).toEqual([]);
});

it('never sends a session that ended offline as a start', async () => {
  const store = await createOfflineStore();
  await store.write(async (transaction) => {
    const session = await insertRunningSession(transaction, { plannedMin: 25, source: 'phone' });
    await applySessionAction(transaction, session, 'finish', new Date('2027-01-14T09:25:00.000Z'));
  });

  expect((await readBatch(store)).map(({ row }) => row.state)).toEqual(['finished', 'finished']);
});
