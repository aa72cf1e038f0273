import { buildProfile, buildTask } from '@longarc/core/test/builders';
import { addCleanup } from '@test/cleanup';
import { createErrorReply, TEST_LOGIN } from '@test/inMemoryServer';
import { createSignedInApp, createSignedOutApp } from '@test/testApp';

import { getProfile } from '@/data/repositories/profile';
import { findRow, insertRow } from '@/data/repositories/rows';

describe('a Retry-After of two minutes', () => {
  /** Makes one edit that is answered with a 429, and another a second later. Returns the route's mock. */
  async function editTwice() {
    const { server, store } = await createSignedInApp();
    jest.useFakeTimers();
    addCleanup(() => jest.useRealTimers());
    const handlePush = jest.fn(() => ({
      ...createErrorReply(429, 'rate_limited'),
      headers: { 'retry-after': '120' },
    }));
    server.routes['POST /sync/push'] = handlePush;
    for (const title of ['First', 'Second']) {
      await store.write((transaction) => insertRow(transaction, 'task', { title }));
      await jest.advanceTimersByTimeAsync(1_000);
    }
    return handlePush;
  }

  it('holds back the sync that an edit triggers', async () => {
    const handlePush = await editTwice();

    await jest.advanceTimersByTimeAsync(110_000);

    expect(handlePush).toHaveBeenCalledTimes(1);
  });

  it('is followed by a retry', async () => {
    const handlePush = await editTwice();

    await jest.advanceTimersByTimeAsync(120_000);

    expect(handlePush).toHaveBeenCalledTimes(2);
  });
});

it('does not report a proxy’s 503 as being offline', async () => {
  const { server, account } = await createSignedInApp();
  server.routes['GET /sync/pull'] = () => ({ status: 503, body: 'Service Unavailable' });

  await expect(account.sync.syncNow()).rejects.toThrow('server isn’t answering');

  expect(account.sync.status.getState().isOffline).toBe(false);
});

describe('data from a newer server', () => {
  const profileInUnknownZone = { ...buildProfile(), displayName: 'Ada', timezone: 'Mars/Gale' };

  it.each([
    ['an unknown table', 'milestone', { id: 'unknown' }],
    ['an unknown value', 'task', { ...buildTask(), status: 'blocked' }],
  ])('with %s does not block the rows after it', async (_description, table, row) => {
    const { server, store, account } = await createSignedInApp();
    const task = buildTask();
    server.addChange(table, row);
    server.addChange('task', task);

    await account.sync.syncNow();

    expect(await store.read((context) => findRow(context, 'task', task.id))).toEqual(task);
  });

  it('with an unknown time zone updates the rest of the profile', async () => {
    const { server, store, account } = await createSignedInApp();
    server.addChange('profile', profileInUnknownZone);

    await account.sync.syncNow();

    expect(await store.read(getProfile)).toMatchObject({ displayName: 'Ada', timezone: 'UTC' });
  });

  it('with an unknown time zone signs in with the zone of the device', async () => {
    const { server, auth } = createSignedOutApp();
    server.routes['POST /auth/signin'] = () => ({
      status: 200,
      body: { accessToken: 'access', refreshToken: 'refresh', profile: profileInUnknownZone },
    });

    await auth.signIn(TEST_LOGIN);

    const { store } = auth.state.getState().account;
    expect((await store.read(getProfile)).timezone).toBe('UTC');
  });
});
