import { createMemoryCompanionBridge } from '@longarc/dev/standIns/memoryCompanionBridge';
import { startTestServer } from '@longarc/server/test/testServer';
import { buildCommand, buildStartAction } from '@test/companionCommands';
import { describe, expect, it } from 'vitest';

import { findGoalProgress } from '@/data/repositories/goalProgress';
import { findActiveSession } from '@/data/repositories/sessionSummaries';
import { runSurfaceAction } from '@/services/companion/runSurfaceAction';

import { listSessions, setDeviceTime, startSessionAt } from './sessionActions';
import { signInDevice, signInTwoDevices } from './testDevice';

const api = await startTestServer();

/** Creates a phone with a goal, and the commands of a 30-minute watch session on a task of that goal. */
async function createPhoneAndWatchSession() {
  const user = await api.signUp();
  const userId = user.profile.id;
  const bridge = createMemoryCompanionBridge();
  const phone = await signInDevice(api, user, {
    dependencies: { companion: { bridge, surfaces: [] } },
  });
  const lifeArea = await phone.insertRow('lifeArea', { name: 'Study', color: 'indigo' });
  const goal = await phone.insertRow('goal', {
    lifeAreaId: lifeArea.id,
    title: 'Thesis',
    targetMinutes: 60,
  });
  const task = await phone.insertRow('task', { title: 'Write', goalId: goal.id });
  await phone.syncNow();

  const start = buildCommand('09:00', { ...buildStartAction({ taskId: task.id }), userId });
  const finish = buildCommand('09:30', {
    type: 'finishSession',
    sessionId: start.commandId,
    userId,
  });
  return {
    user,
    phone,
    start,
    async deliverCommands() {
      bridge.enqueueCommands(start, finish);
      await phone.syncNow();
    },
    async getGoalSec(device) {
      return (await device.store.read((context) => findGoalProgress(context, goal.id))).focusedSec;
    },
  };
}

it('adds a session from an offline watch to its goal on every device', async () => {
  const { user, deliverCommands, getGoalSec } = await createPhoneAndWatchSession();

  await deliverCommands();

  expect(await getGoalSec(await signInDevice(api, user))).toBe(1_800);
});

it('counts a session that arrives by both routes once', async () => {
  const { user, phone, start, deliverCommands, getGoalSec } = await createPhoneAndWatchSession();
  await user.request('POST', '/sessions/start', {
    ...start.setup,
    id: start.commandId,
    startedAt: '2027-01-14T09:00:00Z',
    source: 'watch',
  });
  await user.request('POST', `/sessions/${start.commandId}/finish`, {
    occurredAt: '2027-01-14T09:30:00Z',
    energy: 4,
  });

  await deliverCommands();

  expect(await getGoalSec(phone)).toBe(1_800);
  expect((await phone.findRow('focusSession', start.commandId)).energy).toBe(4);
});

it('leaves the session on the phone running when an ended one arrives', async () => {
  const { phone, deliverCommands } = await createPhoneAndWatchSession();
  const phoneSession = await phone.insertRow('focusSession', {
    plannedMin: 50,
    state: 'running',
    startedAt: '2027-01-14T08:50:00Z',
    source: 'phone',
  });
  await phone.syncNow();

  await deliverCommands();

  expect((await phone.store.read(findActiveSession)).id).toBe(phoneSession.id);
});

describe('a start from an Android widget', () => {
  function tapStart({ auth, account: { userId } }) {
    return runSurfaceAction(auth, { ...buildStartAction(), userId, source: 'widget' });
  }

  it('is discarded while another device has an active session', async () => {
    const { phone, tablet } = await signInTwoDevices(api);
    await startSessionAt(tablet, '08:40');
    setDeviceTime(phone, '09:00');

    await tapStart(phone);

    expect(await listSessions(phone)).toMatchObject([{ source: 'phone', state: 'running' }]);
  });

  it('keeps running offline', async () => {
    const phone = await signInDevice(api, await api.signUp());
    phone.disconnect();

    await tapStart(phone);

    expect(await listSessions(phone)).toMatchObject([{ source: 'widget', state: 'running' }]);
  });
});
