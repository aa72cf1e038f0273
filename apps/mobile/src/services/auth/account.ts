import type { ApiClient } from '@/data/api/apiClient';
import type { LocalStore } from '@/data/db/localStore';
import type { Dependencies } from '@/platform/dependencies';

import type { SyncClient } from '../sync/syncClient';

/** Everything that exists once for the signed-in user. Services take it as their first parameter. */
export interface Account {
  userId: string;
  store: LocalStore;
  api: ApiClient;
  sync: SyncClient;
  dependencies: Dependencies;
}

/** Background work that runs for as long as an account is signed in. */
export interface AccountService {
  /** Ends the subscriptions and timers of the service, and waits for its work in progress. */
  stop(): void | Promise<void>;
  /** Runs after `stop`. Erases what the service has put outside the local store. */
  clear?(reason: { isSignInExpired: boolean }): Promise<void>;
}
