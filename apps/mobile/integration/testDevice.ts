import { createTestClock } from '@longarc/core/test/testClock';
import { SERVER_TIME, TEST_PASSWORD } from '@longarc/server/test/testServer';
import { createTestDependencies } from '@test/testDependencies';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { rejectedChanges } from '@/data/db/localTables';
import { findRow, insertRow, updateRow } from '@/data/repositories/rows';
import { createAuthService } from '@/services/auth/authService';

/**
 * Signs the app's real services in as `user` on the test server `api`. The device hears of other
 * devices' changes at its next sync, or at once with `hasEventSocket`.
 */
export async function signInDevice(
  api,
  user,
  { hasEventSocket = false, dependencies: overrides = {} } = {},
) {
  const transport = {
    apiUrl: api.url,
    fetch,
    openSocket: hasEventSocket
      ? (url, protocols) => new WebSocket(url, protocols).on('error', () => {})
      : undefined,
  };
  const clock = { ...createTestClock(SERVER_TIME), getTimeZone: () => 'UTC' };
  const dependencies = createTestDependencies(transport, { clock, ...overrides });
  const auth = createAuthService(dependencies);
  onTestFinished(async () => {
    await auth.signOut();
    expect(dependencies.reportedErrors).toEqual([]);
  });

  await auth.signIn({ email: user.profile.email, password: TEST_PASSWORD });
  const { account } = auth.state.getState();
  const { store, sync } = account;
  await sync.syncNow();

  return {
    auth,
    account,
    store,
    dependencies,
    /** A test replaces `transport.fetch` to inject a fault. */
    transport,
    clock: dependencies.clock,
    syncNow: sync.syncNow,
    disconnect: () => dependencies.network.setConnected(false),
    reconnect() {
      dependencies.network.setConnected(true);
      return sync.syncNow();
    },
    listRejectedChanges: () => store.read(({ db }) => db.select().from(rejectedChanges)),
    findRow: (table, id) => store.read((context) => findRow(context, table, id)),
    insertRow: (table, values) =>
      store.write((transaction) => insertRow(transaction, table, values)),
    updateRow: (table, id, patch) =>
      store.write((transaction) => updateRow(transaction, table, id, patch)),
  };
}

export async function signInTwoDevices(api, options?) {
  const user = await api.signUp();
  return {
    user,
    phone: await signInDevice(api, user, options),
    tablet: await signInDevice(api, user, options),
  };
}
