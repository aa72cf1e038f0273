import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../../test/testServer';

const api = await startTestServer();

const toInstant = (time) => `2027-01-14T${time}.000Z`;

function postStart(user, id = randomUUID()) {
  return user.request('POST', '/sessions/start', {
    id,
    plannedMin: 25,
    startedAt: toInstant('09:00:00'),
    source: 'watch',
  });
}

async function createRunningSession() {
  const user = await api.signUp();
  const { session } = (await postStart(user)).body;
  async function sendCommand(action, time, values = {}) {
    const reply = await user.request('POST', `/sessions/${session.id}/${action}`, {
      occurredAt: toInstant(time),
      ...values,
    });
    return reply.body.session;
  }
  return { user, session, sendCommand };
}

describe('start', () => {
  it('makes the session the active one', async () => {
    const { user, session } = await createRunningSession();

    expect((await user.request('GET', '/sessions/active')).body.session).toMatchObject({
      id: session.id,
      state: 'running',
      source: 'watch',
    });
  });

  it('answers 200 for a known id', async () => {
    const { user, session } = await createRunningSession();

    expect((await postStart(user, session.id)).status).toBe(200);
  });

  it('answers 409 with the active session', async () => {
    const { user, session } = await createRunningSession();

    expect(await postStart(user)).toMatchObject({
      status: 409,
      body: { code: 'session_active', session },
    });
  });

  it('gives one session and nineteen conflicts for twenty concurrent starts', async () => {
    const user = await api.signUp();

    const replies = await Promise.all(Array.from({ length: 20 }, () => postStart(user)));

    expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
  });

  it('answers 404 for the id of another account’s session', async () => {
    const { session } = await createRunningSession();

    expect((await postStart(await api.signUp(), session.id)).status).toBe(404);
  });
});

describe('commands', () => {
  it('subtract a pause from focusedSec', async () => {
    const { sendCommand } = await createRunningSession();
    await sendCommand('pause', '09:10:00');
    await sendCommand('resume', '09:15:00');

    expect(await sendCommand('finish', '09:25:00')).toMatchObject({
      state: 'finished',
      focusedSec: 1_200,
    });
  });

  it('ignore a pause that arrives again after its resume', async () => {
    const { sendCommand } = await createRunningSession();
    await sendCommand('pause', '09:10:00');
    await sendCommand('resume', '09:15:00');

    expect((await sendCommand('pause', '09:10:00')).state).toBe('running');
  });

  it('abandon a session of 40 seconds', async () => {
    const { sendCommand } = await createRunningSession();

    expect((await sendCommand('finish', '09:00:40')).state).toBe('abandoned');
  });

  it('save only energy and note on a repeated finish', async () => {
    const { sendCommand } = await createRunningSession();
    await sendCommand('finish', '09:25:00');

    const session = await sendCommand('finish', '09:40:00', { energy: 4, note: 'Good run' });

    expect(session).toMatchObject({ focusedSec: 1_500, energy: 4, note: 'Good run' });
  });

  it('cannot reach another account’s session', async () => {
    const { session } = await createRunningSession();
    const stranger = await api.signUp();

    const reply = await stranger.request('POST', `/sessions/${session.id}/finish`, {
      occurredAt: toInstant('09:25:00'),
    });

    expect(reply.status).toBe(404);
  });
});

describe('reading one session', () => {
  it('returns an ended session', async () => {
    const { user, session, sendCommand } = await createRunningSession();
    await sendCommand('finish', '09:25:00');

    const reply = await user.request('GET', `/sessions/${session.id}`);

    expect(reply.body.session).toMatchObject({ state: 'finished', focusedSec: 1_500 });
  });

  it('answers 404 for the session of another user', async () => {
    const { session } = await createRunningSession();
    const otherUser = await api.signUp();

    expect((await otherUser.request('GET', `/sessions/${session.id}`)).status).toBe(404);
  });
});
