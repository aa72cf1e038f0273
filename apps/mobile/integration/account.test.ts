import { startTestServer, TEST_PASSWORD } from '@longarc/server/test/testServer';
import { sendRequest } from '@longarc/server/test/testUser';
import { createTestDependencies } from '@test/testDependencies';
import { describe, expect, it } from 'vitest';

import { createAuthService } from '@/services/auth/authService';

import { signInDevice, signInTwoDevices } from './testDevice';

const api = await startTestServer();

const POLL_OPTIONS = { timeout: 15_000 };

async function getRefreshStatus({ refreshToken }) {
  return (await api.request('POST', '/auth/refresh', { refreshToken })).status;
}

async function signInPhone() {
  const phone = await signInDevice(api, await api.signUp());
  return { ...phone, credentials: await phone.dependencies.tokenStore.loadCredentials() };
}

describe('signing out', () => {
  it('revokes the sign-in', async () => {
    const phone = await signInPhone();

    await phone.auth.signOut();

    expect(await getRefreshStatus(phone.credentials)).toBe(401);
  });

  it('offline revokes the phone’s and the watch’s tokens on reconnect', async () => {
    const phone = await signInPhone();
    const companionReply = await sendRequest(
      api.server,
      'POST',
      '/auth/companion-tokens',
      undefined,
      phone.credentials.accessToken,
    );
    phone.disconnect();
    await phone.auth.signOut();

    phone.dependencies.network.setConnected(true);

    await expect.poll(() => getRefreshStatus(phone.credentials), POLL_OPTIONS).toBe(401);
    expect(await getRefreshStatus(companionReply.body)).toBe(401);
  });

  it('offline revokes the sign-in at the next launch', async () => {
    const phone = await signInPhone();
    phone.disconnect();
    await phone.auth.signOut();
    const { tokenStore } = phone.dependencies;

    await createAuthService(
      createTestDependencies(phone.transport, { tokenStore }),
    ).restoreAccount();

    await expect.poll(() => getRefreshStatus(phone.credentials), POLL_OPTIONS).toBe(401);
  });

  it('drops a pending token that the server no longer knows', async () => {
    const { auth, dependencies } = await signInPhone();
    await dependencies.tokenStore.savePendingRevocations(['revoked-elsewhere']);

    await auth.signOut();

    expect(await dependencies.tokenStore.loadPendingRevocations()).toEqual([]);
  });
});

describe('deleting the account', () => {
  it('erases the local store', async () => {
    const { auth, dependencies } = await signInPhone();

    await auth.deleteAccount({ password: TEST_PASSWORD });

    expect(dependencies.sqliteStorage.listFileNames()).toEqual([]);
  });

  it('offline fails and keeps the account open', async () => {
    const phone = await signInPhone();
    phone.disconnect();

    await expect(phone.auth.deleteAccount({ password: TEST_PASSWORD })).rejects.toThrow(
      'can’t connect',
    );

    expect(phone.auth.state.getState().account).toBe(phone.account);
  });

  it('signs another connected device out', async () => {
    const { phone, tablet } = await signInTwoDevices(api, { hasEventSocket: true });

    await phone.auth.deleteAccount({ password: TEST_PASSWORD });

    await expect
      .poll(() => tablet.auth.state.getState().signOutReason, POLL_OPTIONS)
      .toBe('accountDeleted');
  });

  it('erases the local store of another device', async () => {
    const { phone, tablet } = await signInTwoDevices(api, { hasEventSocket: true });

    await phone.auth.deleteAccount({ password: TEST_PASSWORD });

    await expect
      .poll(() => tablet.dependencies.sqliteStorage.listFileNames(), POLL_OPTIONS)
      .toEqual([]);
  });
});
