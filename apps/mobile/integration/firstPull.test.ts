import { buildTask } from '@longarc/core/test/builders';
import { startTestServer, TEST_PASSWORD } from '@longarc/server/test/testServer';
import { createTestDependencies } from '@test/testDependencies';
import { expect, it, onTestFinished } from 'vitest';

import { tasks } from '@/data/db/syncedTables';
import { getSetupStage } from '@/data/repositories/onboarding';
import { createAuthService } from '@/services/auth/authService';

const api = await startTestServer();

/** Signs in to an account of 1,500 tasks on a connection that fails after the first page. */
async function interruptFirstPull() {
  const user = await api.signUp();
  for (let batchIndex = 0; batchIndex < 3; batchIndex += 1) {
    await user.push(Array.from({ length: 500 }, () => ({ table: 'task', row: buildTask() })));
  }
  const dependencies = createTestDependencies({
    apiUrl: api.url,
    async fetch(url, init) {
      if (url.includes('since=')) throw new TypeError('Network request failed');
      return fetch(url, init);
    },
  });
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
