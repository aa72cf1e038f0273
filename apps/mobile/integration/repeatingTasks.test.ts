import { startTestServer } from '@longarc/server/test/testServer';
import { expect, it } from 'vitest';

import { setTaskStatus } from '@/data/repositories/taskStatus';
import { hasTaskStatus, selectTaskSummaries } from '@/data/repositories/taskSummaries';

import { signInTwoDevices } from './testDevice';

const api = await startTestServer();

async function createOfflineDevicesWithTask() {
  const { phone, tablet } = await signInTwoDevices(api);
  const { id } = await phone.insertRow('task', {
    title: 'Read one paper',
    plannedDate: '2027-01-13',
    repeat: { type: 'weekly', weekdays: [1, 3, 5] },
  });
  await phone.syncNow();
  await tablet.syncNow();
  phone.disconnect();
  tablet.disconnect();

  return {
    phone,
    tablet,
    setStatus: (device, status) =>
      device.store.write((transaction) => setTaskStatus(transaction, { id, status })),
    async reconnectDevices() {
      await phone.reconnect();
      await tablet.reconnect();
      await phone.syncNow();
    },
  };
}

function listOpenTasks(device) {
  return device.store.read((context) => selectTaskSummaries(context, hasTaskStatus('open')));
}

it('creates one next occurrence when two offline devices complete the task', async () => {
  const { phone, tablet, setStatus, reconnectDevices } = await createOfflineDevicesWithTask();

  await setStatus(phone, 'done');
  await setStatus(tablet, 'done');
  await reconnectDevices();

  expect(await listOpenTasks(phone)).toMatchObject([{ plannedDate: '2027-01-15' }]);
  expect(await listOpenTasks(tablet)).toEqual(await listOpenTasks(phone));
});

it('keeps an edit of the next occurrence when another device generates it later', async () => {
  const { phone, tablet, setStatus, reconnectDevices } = await createOfflineDevicesWithTask();
  const nextOccurrence = await setStatus(phone, 'done');
  await phone.updateRow('task', nextOccurrence.id, { title: 'Read two papers' });

  tablet.clock.advanceSeconds(30);
  await setStatus(tablet, 'done');
  await reconnectDevices();

  expect(await listOpenTasks(tablet)).toMatchObject([{ title: 'Read two papers' }]);
});

it('deletes the next occurrence on every device when the completion is undone', async () => {
  const { phone, tablet, setStatus, reconnectDevices } = await createOfflineDevicesWithTask();
  await setStatus(phone, 'done');
  await reconnectDevices();

  await setStatus(tablet, 'open');
  await reconnectDevices();

  expect(await listOpenTasks(phone)).toMatchObject([{ plannedDate: '2027-01-13' }]);
});

it('continues the series when one device undoes its completion before another completes the task', async () => {
  const { phone, tablet, setStatus, reconnectDevices } = await createOfflineDevicesWithTask();
  await setStatus(phone, 'done');
  await setStatus(phone, 'open');

  api.clock.advanceSeconds(30);
  tablet.clock.advanceSeconds(30);
  await setStatus(tablet, 'done');
  await reconnectDevices();

  expect(await listOpenTasks(phone)).toMatchObject([{ plannedDate: '2027-01-15' }]);
});
