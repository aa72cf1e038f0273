import { authReplySchema, type SignInRequest, type SignUpRequest } from '@longarc/core/api/auth';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient } from '@/data/api/apiClient';
import { emptyReplySchema, sendRequest } from '@/data/api/sendRequest';
import { getDatabaseFileName, openLocalStore, type LocalStore } from '@/data/db/localStore';
import { replaceStoredRows } from '@/data/db/storedRows';
import { findRow } from '@/data/repositories/rows';
import type { Dependencies } from '@/platform/dependencies';
import type { Credentials } from '@/platform/tokenStore';

import { createSyncClient } from '../sync/syncClient';
import type { Account, AccountService } from './account';
import { startAccountServices } from './accountServices';

const SIGN_OUT_TIMEOUT_MS = 5_000;

interface AuthState {
  account: Account | null;
  /** Whether the server ended the last sign-in. Its unsynced edits wait for the next one. */
  isSignInExpired: boolean;
}

export interface AuthService {
  state: StoreApi<AuthState>;
  /** Opens the stored account unless one is open. Screens and background tasks both start here. */
  restoreAccount: () => Promise<Account | null>;
  signUp: (request: SignUpRequest) => Promise<void>;
  signIn: (request: SignInRequest) => Promise<void>;
  /** Revokes the sign-in and erases the account's data from the device, unsynced edits included. */
  signOut: () => Promise<void>;
}

export function createAuthService(dependencies: Dependencies): AuthService {
  const { network, tokenStore, sqliteStorage, reportError } = dependencies;
  const state = createStore<AuthState>(() => ({ account: null, isSignInExpired: false }));
  // Opening and closing an account never overlap.
  const mutex = new Mutex();
  let services: AccountService[] = [];

  function openAccount(credentials: Credentials, store: LocalStore): Account {
    const api = createApiClient(dependencies, credentials, () => {
      mutex.runExclusive(() => closeAccount({ isSignInExpired: true })).catch(reportError);
    });
    const sync = createSyncClient(dependencies, store, api);
    const account = { userId: credentials.userId, store, api, sync, dependencies };
    services = startAccountServices(account);
    state.setState({ account, isSignInExpired: false });
    return account;
  }

  async function closeAccount({
    isSignInExpired,
  }: Pick<AuthState, 'isSignInExpired'>): Promise<void> {
    const { account } = state.getState();
    if (!account) return;

    account.api.close();
    account.sync.stop();
    await tokenStore.deleteCredentials();
    state.setState({ account: null, isSignInExpired });
    for (const service of services) {
      await service.stop();
      await service.clear?.({ isSignInExpired }).catch(reportError);
    }
    await account.store.close();
  }

  async function restoreAccount(): Promise<Account | null> {
    const { account } = state.getState();
    if (account) return account;
    const credentials = await tokenStore.loadCredentials();
    if (!credentials) return null;

    const store = await openLocalStore(dependencies, credentials.userId);
    if (await hasProfile(store)) return openAccount(credentials, store);

    // The iOS keychain outlives an uninstall, and the local store does not.
    await store.close();
    await tokenStore.deleteCredentials();
    return null;
  }

  async function authenticate(path: string, body: SignUpRequest | SignInRequest): Promise<void> {
    if (state.getState().account) return;
    const { profile, ...tokens } = await sendRequest(network, {
      method: 'POST',
      path,
      body,
      replySchema: authReplySchema,
    });
    const store = await openLocalStore(dependencies, profile.id);
    if (!(await hasProfile(store))) {
      await store.write((transaction) => replaceStoredRows(transaction, 'profile', [profile]));
    }
    const credentials = { ...tokens, userId: profile.id };
    await tokenStore.saveCredentials(credentials);
    openAccount(credentials, store);
  }

  async function signOut(): Promise<void> {
    const { account } = state.getState();
    if (!account) return;

    // Signing out works offline too, so a failed revocation does not stop it.
    await account.api
      .send({
        method: 'POST',
        path: '/auth/signout',
        replySchema: emptyReplySchema,
        timeoutMs: SIGN_OUT_TIMEOUT_MS,
      })
      .catch(() => {});
    await closeAccount({ isSignInExpired: false });
    await sqliteStorage.deleteDatabase(getDatabaseFileName(account.userId));
  }

  return {
    state,
    restoreAccount: () => mutex.runExclusive(restoreAccount),
    signUp: (request) => mutex.runExclusive(() => authenticate('/auth/signup', request)),
    signIn: (request) => mutex.runExclusive(() => authenticate('/auth/signin', request)),
    signOut: () => mutex.runExclusive(signOut),
  };
}

async function hasProfile(store: LocalStore): Promise<boolean> {
  return (await store.read((context) => findRow(context, 'profile', context.userId))) !== null;
}
