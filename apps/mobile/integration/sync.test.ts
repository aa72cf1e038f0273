import { randomUUID } from 'node:crypto';

import { startTestServer } from '@longarc/server/test/testServer';
import { expect, it } from 'vitest';

import { signInTwoDevices } from './testDevice';

const api = await startTestServer();

it('delivers a task that was created offline', async () => {
  const { phone, tablet } = await signInTwoDevices(api);
  phone.disconnect();
  const task = await phone.insertRow('task', {
    title: 'Call the bank',
    tags: ['admin'],
    order: 0.1,
  });

  await phone.reconnect();
  await tablet.syncNow();

  expect(await tablet.findRow('task', task.id)).toEqual(task);
});

it('delivers an edit without being asked to sync', async () => {
  const { phone, tablet } = await signInTwoDevices(api, { hasEventSocket: true });

  const task = await phone.insertRow('task', { title: 'Call the bank' });

  await expect.poll(() => tablet.findRow('task', task.id)).toEqual(task);
});

it('keeps offline edits of different fields from two devices', async () => {
  const { phone, tablet } = await signInTwoDevices(api);
  const task = await phone.insertRow('task', { title: 'Call the bank' });
  await phone.syncNow();
  await tablet.syncNow();
  tablet.disconnect();

  await tablet.updateRow('task', task.id, { status: 'done' });
  await phone.updateRow('task', task.id, { title: 'Visit the bank' });
  await phone.syncNow();
  await tablet.reconnect();

  expect(await tablet.findRow('task', task.id)).toMatchObject({
    title: 'Visit the bank',
    status: 'done',
  });
});

it('keeps an offline edit when the clock is set forward before it syncs', async () => {
  const { user, phone } = await signInTwoDevices(api);
  const task = await phone.insertRow('task', { title: 'Call the bank' });
  await phone.syncNow();
  phone.disconnect();
  await phone.updateRow('task', task.id, { status: 'done' });

  phone.clock.advanceSeconds(86_400);
  await phone.reconnect();

  expect((await user.pullRow('task', task.id)).status).toBe('done');
});

it('keeps the text and reason of a rejected change', async () => {
  const { phone } = await signInTwoDevices(api);

  await phone.insertRow('task', { title: 'Orphan', projectId: randomUUID() });
  await phone.syncNow();

  expect(await phone.listRejectedChanges()).toMatchObject([
    { row: { title: 'Orphan' }, message: 'Its project isn’t available to you.' },
  ]);
});

it('syncs after the access token has expired', async () => {
  const { phone, tablet } = await signInTwoDevices(api);
  api.clock.advanceSeconds(3_600);

  const task = await phone.insertRow('task', { title: 'Call the bank' });
  await phone.syncNow();
  await tablet.syncNow();

  expect(await tablet.findRow('task', task.id)).toEqual(task);
});
