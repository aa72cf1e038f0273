import { startTestServer } from '@longarc/server/test/testServer';
import { describe, expect, it, vi } from 'vitest';
import { trimToPlannedLength } from '@longarc/core/sessions/overtime';
import { getSessionPeriod } from '@longarc/core/sessions/pastSessions';

import {
  acknowledgeAutoFinish,
  findUnacknowledgedAutoFinish,
} from '@/data/repositories/autoFinishedSessions';
import { updateSession } from '@/data/repositories/sessionEdits';

import { listSessions, runActionAt, setDeviceTime, startSessionAt } from './sessionActions';
import { signInTwoDevices } from './testDevice';

const api = await startTestServer();

const findNotice = ({ store }) =>
  store.read((context) => findUnacknowledgedAutoFinish(context, '2027-01-14'));

async function syncInOrder(...devices) {
  for (const device of devices) await device.reconnect();
}

describe('a start while another device has a session', () => {
  async function startOnPhone() {
    const devices = await signInTwoDevices(api);
    await startSessionAt(devices.phone, '09:00');
    await devices.phone.syncNow();
    return devices;
  }

  it('names that session in the prompt', async () => {
    const { tablet } = await startOnPhone();
    const confirmFinish = vi.fn(async () => false);

    await startSessionAt(tablet, '09:20', confirmFinish);

    expect(confirmFinish.mock.calls).toMatchObject([
      [{ name: 'Focus session', startedAt: '2027-01-14T09:00:00.000Z' }],
    ]);
  });

  it('is not pushed while the prompt is open', async () => {
    const { user, tablet } = await startOnPhone();
    let sessionsDuringPrompt;

    await startSessionAt(tablet, '09:20', async () => {
      await tablet.syncNow();
      sessionsDuringPrompt = await user.pullRows('focusSession');
      return false;
    });

    expect(sessionsDuringPrompt).toMatchObject([{ state: 'running' }]);
  });

  it('is discarded by Keep going', async () => {
    const { phone, tablet } = await startOnPhone();

    await startSessionAt(tablet, '09:20', async () => false);
    await syncInOrder(tablet, phone);

    const expected = [{ state: 'running', startedAt: '2027-01-14T09:00:00.000Z' }];
    expect(await listSessions(phone)).toMatchObject(expected);
    expect(await listSessions(tablet)).toMatchObject(expected);
  });

  it('ends that session at its own start, however late the answer comes', async () => {
    const { phone, tablet } = await startOnPhone();

    await startSessionAt(tablet, '09:20', async () => {
      setDeviceTime(tablet, '09:23');
      return true;
    });
    await syncInOrder(tablet, phone);

    expect(await listSessions(phone)).toMatchObject([
      { focusedSec: 1_200, autoFinished: false },
      { state: 'running' },
    ]);
  });

  it('keeps a trim of that session that ends it before its last pause', async () => {
    const { phone, tablet } = await startOnPhone();
    await runActionAt(phone, '15:00', 'pause');
    await phone.syncNow();

    await startSessionAt(tablet, '16:00', async (session) => {
      const period = trimToPlannedLength(getSessionPeriod(session), 25);
      await tablet.store.write((transaction) =>
        updateSession(transaction, { id: session.id, period }),
      );
      return true;
    });
    await syncInOrder(tablet, phone);

    expect(await listSessions(phone)).toMatchObject([
      { focusedSec: 1_500, autoFinished: false },
      { state: 'running' },
    ]);
  });

  it('survives Keep going when that session has ended meanwhile', async () => {
    const { phone, tablet } = await startOnPhone();

    await startSessionAt(tablet, '09:20', async () => {
      await runActionAt(phone, '09:21', 'finish');
      await syncInOrder(phone, tablet);
      return false;
    });

    expect(await listSessions(tablet)).toMatchObject([{ focusedSec: 1_260 }, { state: 'running' }]);
  });
});

describe('on one device', () => {
  it('does not prompt for a session whose finish is not pushed yet', async () => {
    const { user, phone } = await signInTwoDevices(api);
    await startSessionAt(phone, '09:00');
    await phone.syncNow();
    const [{ id }] = await listSessions(phone);
    const releaseRow = phone.account.sync.holdRow(id);
    await runActionAt(phone, '09:25', 'finish');

    await startSessionAt(phone, '09:30');
    releaseRow();
    await phone.syncNow();

    expect(await user.pullRow('focusSession', id)).toMatchObject({
      focusedSec: 1_500,
      autoFinished: false,
    });
  });

  it('ignores the second tap of a double tap', async () => {
    const { phone } = await signInTwoDevices(api);
    await startSessionAt(phone, '09:00');

    await startSessionAt(phone, '09:00');

    expect(await listSessions(phone)).toHaveLength(1);
  });

  it('creates one session for two concurrent starts', async () => {
    const { phone } = await signInTwoDevices(api);

    await Promise.all([startSessionAt(phone, '09:00'), startSessionAt(phone, '09:00')]);

    expect(await listSessions(phone)).toHaveLength(1);
  });

  it('runs the timer before the server answers', async () => {
    const { phone } = await signInTwoDevices(api);
    let sessionsAtRequest;
    phone.transport.fetch = async (url, init) => {
      if (url.endsWith('/sessions/start')) sessionsAtRequest = await listSessions(phone);
      return fetch(url, init);
    };

    await startSessionAt(phone, '09:00');

    expect(sessionsAtRequest).toMatchObject([{ state: 'running' }]);
  });
});

describe('two offline starts', () => {
  async function startOffline(tabletTime) {
    const { phone, tablet } = await signInTwoDevices(api);
    phone.disconnect();
    tablet.disconnect();
    await startSessionAt(phone, '09:00');
    await startSessionAt(tablet, tabletTime);
    return { phone, tablet };
  }

  it('finish the earlier session at the start of the later one', async () => {
    const { phone, tablet } = await startOffline('09:20');

    await syncInOrder(tablet, phone);

    expect(await listSessions(phone)).toMatchObject([{ focusedSec: 1_200 }, { state: 'running' }]);
  });

  it('give a notice until it is acknowledged', async () => {
    const { phone, tablet } = await startOffline('09:20');
    await syncInOrder(phone, tablet, phone);
    const notice = await findNotice(phone);

    await phone.store.write((transaction) => acknowledgeAutoFinish(transaction, notice.id));

    expect([notice.focusedSec, await findNotice(phone)]).toEqual([1_200, null]);
  });

  it('keep an offline finish that syncs after the later start', async () => {
    const { phone, tablet } = await startOffline('17:00');
    await phone.reconnect();
    phone.disconnect();
    await runActionAt(phone, '09:25', 'finish');

    await syncInOrder(tablet, phone, tablet);

    expect(await listSessions(tablet)).toMatchObject([{ focusedSec: 1_500 }, { state: 'running' }]);
  });

  it('are both kept when both have ended', async () => {
    const { phone, tablet } = await startOffline('09:20');
    await runActionAt(phone, '09:30', 'finish');
    await runActionAt(tablet, '09:45', 'finish');

    await syncInOrder(tablet, phone);

    expect(await listSessions(phone)).toMatchObject([{ focusedSec: 1_800 }, { focusedSec: 1_500 }]);
  });
});

it('keeps one session when two devices finish it', async () => {
  const { phone, tablet } = await signInTwoDevices(api);
  await startSessionAt(phone, '09:00');
  await syncInOrder(phone, tablet);
  tablet.disconnect();

  await runActionAt(phone, '09:25', 'finish');
  await runActionAt(tablet, '09:25', 'finish');
  await syncInOrder(phone, tablet, phone);

  expect(await listSessions(phone)).toMatchObject([{ focusedSec: 1_500 }]);
});

it('shows a pause on another device without being asked to sync', async () => {
  const { phone, tablet } = await signInTwoDevices(api, { hasEventSocket: true });
  await startSessionAt(phone, '09:00');

  await runActionAt(phone, '09:05', 'pause');

  await expect.poll(() => listSessions(tablet)).toMatchObject([{ state: 'paused' }]);
});
