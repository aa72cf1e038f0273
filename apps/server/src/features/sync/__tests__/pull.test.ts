import { randomUUID } from 'node:crypto';

import { buildTask } from '@longarc/core/test/builders';
import { expect, it } from 'vitest';

import { startTestServer } from '../../../../test/testServer';

const api = await startTestServer();

function pushTasks(user, taskCount, overrides = {}) {
  return user.push(
    Array.from({ length: taskCount }, () => ({ table: 'task', row: buildTask(overrides) })),
  );
}

it('continues a long history on the next page', async () => {
  const user = await api.signUp();
  await pushTasks(user, 500);
  await pushTasks(user, 500);

  const firstPage = await user.pull();
  const secondPage = await user.pull(firstPage.cursor);

  expect([firstPage, secondPage].map(({ changes, hasMore }) => [changes.length, hasMore])).toEqual([
    [1_000, true],
    [4, false],
  ]);
});

it('ends a page of long notes early', async () => {
  const user = await api.signUp();
  await pushTasks(user, 30, { notes: 'x'.repeat(50_000) });

  expect((await user.pull()).hasMore).toBe(true);
});

it('misses no row that concurrent writers commit between pulls', async () => {
  const user = await api.signUp();
  let { cursor } = await user.pull();
  const pulledIds = new Set();
  async function pullNextPage() {
    const page = await user.pull(cursor);
    for (const { row } of page.changes) pulledIds.add(row.id);
    cursor = page.cursor;
  }

  const pushes = Array.from({ length: 24 }, () => pushTasks(user, 5));
  for (const push of pushes) await Promise.all([push, pullNextPage()]);
  await pullNextPage();

  expect(pulledIds.size).toBe(120);
});

it('refuses a cursor of another database epoch', async () => {
  const user = await api.signUp();

  const reply = await user.request('GET', `/sync/pull?since=${randomUUID()}.4`);

  expect(reply).toMatchObject({ status: 409, body: { code: 'invalid_cursor' } });
});
