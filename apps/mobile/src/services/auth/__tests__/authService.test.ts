import { createErrorReply, TEST_LOGIN } from '@test/inMemoryServer';
import { createSignedInApp, createSignedOutApp } from '@test/testApp';

import { emptyReplySchema } from '@/data/api/sendRequest';
import { insertRow } from '@/data/repositories/rows';

const DEVICE_REQUEST = { method: 'PUT', path: '/devices', replySchema: emptyReplySchema };

/** Creates an app whose current access token the server refuses on `PUT /devices`. */
async function createAppWithExpiredToken() {
  const app = await createSignedInApp();
  const { accessToken } = await app.dependencies.tokenStore.loadCredentials();
  app.server.routes['PUT /devices'] = ({ headers }) =>
    headers.authorization === `Bearer ${accessToken}`
      ? createErrorReply(401, 'unauthorized')
      : { status: 204 };
  return app;
}

it('refreshes once for concurrent 401 replies', async () => {
  const { account, server } = await createAppWithExpiredToken();

  await Promise.all([account.api.send(DEVICE_REQUEST), account.api.send(DEVICE_REQUEST)]);

  expect(server.requests.filter(({ route }) => route === 'POST /auth/refresh')).toHaveLength(1);
});

it('stays signed in when the refresh fails with a server error', async () => {
  const { auth, account, server } = await createAppWithExpiredToken();
  server.routes['POST /auth/refresh'] = () => createErrorReply(500, 'server_error');

  await expect(account.api.send(DEVICE_REQUEST)).rejects.toMatchObject({ status: 500 });

  expect(await auth.restoreAccount()).toBe(account);
});

it('keeps unsynced edits for the next sign-in when the refresh is refused', async () => {
  const { auth, account, server, store } = await createAppWithExpiredToken();
  server.routes['POST /auth/refresh'] = () => createErrorReply(401, 'unauthorized');
  await store.write(async (transaction) =>
    account.sync.holdRow((await insertRow(transaction, 'task', { title: 'Unsynced' })).id),
  );
  await expect(account.api.send(DEVICE_REQUEST)).rejects.toMatchObject({ status: 401 });

  await auth.signIn(TEST_LOGIN);
  await auth.state.getState().account.sync.syncNow();

  expect(server.pushedChanges).toMatchObject([{ row: { title: 'Unsynced' } }]);
});

it('deletes the account’s database at sign-out', async () => {
  const { auth, dependencies } = await createSignedInApp();

  await auth.signOut();

  expect(dependencies.sqliteStorage.listFileNames()).toEqual([]);
});

it('ignores credentials that outlived an uninstall', async () => {
  const { auth, dependencies } = createSignedOutApp();
  await dependencies.tokenStore.saveCredentials({
    userId: dependencies.createId(),
    accessToken: 'old',
    refreshToken: 'old',
  });

  expect(await auth.restoreAccount()).toBeNull();
});
