import { listHealthConsents } from '@/data/repositories/healthConsents';

import { attemptSync } from '../attemptSync';
import type { Account, AccountService } from '../auth/account';
import { coalesceRuns } from '../coalesceRuns';
import { refreshHealthLogs } from './refreshHealth';

/** Reads health values at start-up, on foreground, and when a habit or a consent changes. */
export function startHealthTriggers(account: Account): AccountService {
  const { store, dependencies } = account;
  const { appLifecycle, reportError } = dependencies;
  let latestRun = Promise.resolve();
  let isStopped = false;

  const refreshLogs = coalesceRuns(async () => {
    if (isStopped || (await store.read(listHealthConsents)).length === 0) return;
    // The sync delivers a revocation from another device. Offline, the stored consent applies.
    await attemptSync(account);
    if (!isStopped && appLifecycle.isForeground()) await refreshHealthLogs(account);
  });

  function requestRefresh() {
    if (appLifecycle.isForeground()) latestRun = refreshLogs().catch(reportError);
  }

  const unsubscribeFromLifecycle = appLifecycle.subscribe(requestRefresh);
  const unsubscribeFromStore = store.subscribe((changedTables) => {
    if (changedTables.has('habit') || changedTables.has('healthConsent')) requestRefresh();
  });
  requestRefresh();

  return {
    stop() {
      isStopped = true;
      unsubscribeFromLifecycle();
      unsubscribeFromStore();
      return latestRun;
    },
  };
}
