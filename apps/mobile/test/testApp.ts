import { buildProfile } from '@longarc/core/test/builders';

import { findRow } from '@/data/repositories/rows';
import { createAuthService } from '@/services/auth/authService';

import { addCleanup } from './cleanup';
import { createInMemoryServer, TEST_LOGIN } from './inMemoryServer';
import { createTestDependencies } from './testDependencies';

/** Creates the app's services, signed out, on fakes. An error reported by background work fails the test. */
export function createSignedOutApp({ profile = {}, dependencies: overrides = {} } = {}) {
  const server = createInMemoryServer(buildProfile(profile));
  const dependencies = createTestDependencies(server, overrides);
  const auth = createAuthService(dependencies);
  addCleanup(async () => {
    await auth.signOut();
    expect(dependencies.reportedErrors).toEqual([]);
  });
  return { server, dependencies, auth, clock: dependencies.clock };
}

/** Signs in to an account that has the built-in presets and `rows`, an object of row arrays by table. */
export async function createSignedInApp({ rows = {}, ...options } = {}) {
  const app = createSignedOutApp(options);
  for (const [table, tableRows] of Object.entries(rows)) {
    for (const row of tableRows) app.server.addChange(table, row);
  }
  await app.auth.signIn(TEST_LOGIN);
  const { account } = app.auth.state.getState();
  await account.sync.syncNow();
  const { store } = account;
  return {
    ...app,
    account,
    store,
    findRow: (table, id) => store.read((context) => findRow(context, table, id)),
    runRead: (query, ...parameters) => store.read((context) => query(context, ...parameters)),
    runWrite: (operation, ...parameters) =>
      store.write((transaction) => operation(transaction, ...parameters)),
  };
}
