import { buildTask } from '@longarc/core/test/builders';
import { startTestServer, TEST_PASSWORD } from '@longarc/server/test/testServer';
import { createTestDependencies } from '@test/testDependencies';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { tasks } from '@/data/db/syncedTables';
import { getSetupStage } from '@/data/repositories/onboarding';
import { createAuthService } from '@/services/auth/authService';

import { signInDevice } from './testDevice';

const api = await startTestServer();

async function pushTwoPagesOfTasks(user) {
  for (let batchIndex = 0; batchIndex < 3; batchIndex += 1) {
    await user.push(Array.from({ length: 500 }, () => ({ table: 'task', row: buildTask() })));
  }
}

/** A cursor after a full page has a four-digit sequence number. */
async function fetchFirstPageOnly(url, init) {
  if (/since=.*\.\d{4}$/.test(url)) throw new TypeError('Network request failed');
  return fetch(url, init);
}

/** Signs in to an account of 1,500 tasks on a connection that fails after the first page. */
async function interruptFirstPull() {
  const user = await api.signUp();
  await pushTwoPagesOfTasks(user);
  const dependencies = createTestDependencies({ apiUrl: api.url, fetch: fetchFirstPageOnly });
  const auth = createAuthService(dependencies);
  onTestFinished(auth.signOut);
  await auth.signIn({ email: user.profile.email, password: TEST_PASSWORD });
  const { account } = auth.state.getState();
  await expect(account.sync.syncNow()).rejects.toThrow();
  account.sync.stop();
  return account;
}

it('does not mistake a partial download for a new account', async () => {
  const { store } = await interruptFirstPull();

  expect(await store.read(getSetupStage)).toBe('firstSync');
});

it('downloads only the remaining page at the next launch', async () => {
  const { sqliteStorage, tokenStore } = (await interruptFirstPull()).dependencies;
  let pulledRowCount = 0;
  const transport = {
    apiUrl: api.url,
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (url.includes('/sync/pull'))
        pulledRowCount += (await response.clone().json()).changes.length;
      return response;
    },
  };
  const auth = createAuthService(createTestDependencies(transport, { sqliteStorage, tokenStore }));
  onTestFinished(auth.signOut);

  const { store, sync } = await auth.restoreAccount();
  await sync.syncNow();

  // The first page also held the profile and three presets.
  expect(pulledRowCount).toBe(504);
  expect(await store.read(({ db }) => db.$count(tasks))).toBe(1_500);
});

describe('a pull of several pages', () => {
  async function subscribeBeforePull() {
    const user = await api.signUp();
    const device = await signInDevice(api, user);
    await pushTwoPagesOfTasks(user);
    const listener = vi.fn();
    device.store.subscribe(listener);
    const countTaskNotifications = () =>
      listener.mock.calls.filter(([tables]) => tables.has('task')).length;
    return { ...device, countTaskNotifications };
  }

  it('notifies the subscribers once', async () => {
    const { syncNow, countTaskNotifications } = await subscribeBeforePull();

    await syncNow();

    expect(countTaskNotifications()).toBe(1);
  });

  it('notifies the subscribers of the stored pages when a later one fails', async () => {
    const { syncNow, transport, countTaskNotifications } = await subscribeBeforePull();
    transport.fetch = fetchFirstPageOnly;

    await expect(syncNow()).rejects.toThrow();

    expect(countTaskNotifications()).toBe(1);
  });
});
