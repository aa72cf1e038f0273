import type { DeleteAccountRequest } from '@longarc/core/api/account';
import { authReplySchema, type SignInRequest, type SignUpRequest } from '@longarc/core/api/auth';
import { createReceivedProfileSchema } from '@longarc/core/rows/profile';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { requestAccountDeletion } from '@/data/api/accountRequests';
import { createApiClient } from '@/data/api/apiClient';
import { sendRequest } from '@/data/api/sendRequest';
import { getDatabaseFileName, openLocalStore, type LocalStore } from '@/data/db/localStore';
import { replaceStoredRows } from '@/data/db/storedRows';
import { findRow } from '@/data/repositories/rows';
import type { Dependencies } from '@/platform/dependencies';
import type { Credentials } from '@/platform/tokenStore';

import { createSyncClient } from '../sync/syncClient';
import type { Account, AccountService } from './account';
import { startAccountServices } from './accountServices';
import { createRevocationQueue } from './revocations';

/** `expired` means that the server ended the sign-in. Its unsynced edits wait for the next one. */
type SignOutReason = 'requested' | 'expired' | 'accountDeleted';

interface AuthState {
  account: Account | null;
  /** Why the last account was closed, until the next one opens. */
  signOutReason: SignOutReason | null;
}

export interface AuthService {
  state: StoreApi<AuthState>;
  /** Opens the stored account unless one is open. Screens and background tasks both start here. */
  restoreAccount: () => Promise<Account | null>;
  signUp: (request: SignUpRequest) => Promise<void>;
  signIn: (request: SignInRequest) => Promise<void>;
  /** Erases the account's data from the device, unsynced edits included, and revokes the sign-in. */
  signOut: () => Promise<void>;
  /** Erases the account on the server, and then on the device. */
  deleteAccount: (request: DeleteAccountRequest) => Promise<void>;
}

export function createAuthService(dependencies: Dependencies): AuthService {
  const { network, tokenStore, sqliteStorage, fileSharing, reportError } = dependencies;
  const state = createStore<AuthState>(() => ({ account: null, signOutReason: null }));
  const revocations = createRevocationQueue(dependencies);
  // Opening and closing an account never overlap.
  const mutex = new Mutex();
  let services: AccountService[] = [];

  function openAccount(credentials: Credentials, store: LocalStore): Account {
    const api = createApiClient(dependencies, credentials, ({ code }) => {
      const signOutReason = code === 'account_deleted' ? 'accountDeleted' : 'expired';
      mutex.runExclusive(() => closeAccount(signOutReason)).catch(reportError);
    });
    const sync = createSyncClient(dependencies, store, api);
    const account = { userId: credentials.userId, store, api, sync, dependencies };
    services = startAccountServices(account);
    state.setState({ account, signOutReason: null });
    return account;
  }

  async function closeAccount(signOutReason: SignOutReason): Promise<void> {
    const { account } = state.getState();
    if (!account) return;

    account.api.close();
    account.sync.stop();
    await tokenStore.deleteCredentials();
    state.setState({ account: null, signOutReason });
    const isSignInExpired = signOutReason === 'expired';
    for (const service of services) {
      await service.stop();
      await service.clear?.({ isSignInExpired }).catch(reportError);
    }
    await account.store.close();
    if (!isSignInExpired) {
      await sqliteStorage.deleteDatabase(getDatabaseFileName(account.userId));
    }
    fileSharing.deleteFiles();
  }

  async function restoreAccount(): Promise<Account | null> {
    const { account } = state.getState();
    if (account) return account;
    void revocations.sendRevocations();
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
      replySchema: authReplySchema.extend({
        profile: createReceivedProfileSchema(dependencies.clock.getTimeZone()),
      }),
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
    const credentials = await tokenStore.loadCredentials();
    if (credentials) await revocations.addToken(credentials.refreshToken);
    await closeAccount('requested');
  }

  async function deleteAccount(request: DeleteAccountRequest): Promise<void> {
    const { account } = state.getState();
    if (!account) return;
    await requestAccountDeletion(account.api, request);
    await closeAccount('accountDeleted');
  }

  return {
    state,
    restoreAccount: () => mutex.runExclusive(restoreAccount),
    signUp: (request) => mutex.runExclusive(() => authenticate('/auth/signup', request)),
    signIn: (request) => mutex.runExclusive(() => authenticate('/auth/signin', request)),
    signOut: () => mutex.runExclusive(signOut).then(revocations.sendRevocations),
    deleteAccount: (request) => mutex.runExclusive(() => deleteAccount(request)),
  };
}

async function hasProfile(store: LocalStore): Promise<boolean> {
  return (await store.read((context) => findRow(context, 'profile', context.userId))) !== null;
}
