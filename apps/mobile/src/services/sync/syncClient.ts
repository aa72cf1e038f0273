import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/data/api/apiClient';
import { isRequestError, NetworkError } from '@/data/api/errors';
import type { LocalStore } from '@/data/db/localStore';
import type { Dependencies } from '@/platform/dependencies';

import { coalesceRuns } from '../coalesceRuns';
import { getErrorMessage, isExpectedError } from '../errorMessage';
import { calculateBackoffMs } from './backoff';
import { exchangeChanges } from './exchange';

export interface SyncStatus {
  isSyncing: boolean;
  isOffline: boolean;
  /** Why the last run failed, or null when it succeeded. */
  errorMessage: string | null;
  lastSyncedAt: Date | null;
  /** The rows that the current or last run has pulled. */
  pulledRowCount: number;
}

export interface SyncClient {
  status: StoreApi<SyncStatus>;
  /** Resolves after a run that began after the call, and rejects when that run fails. */
  syncNow: () => Promise<void>;
  /**
   * Starts a run without waiting for it, but not before a `Retry-After` has passed. A failure shows
   * in `status` and is retried with backoff.
   */
  requestSync: () => void;
  /** Keeps the edits of a row out of pushes until the returned function is called. */
  holdRow: (rowId: string) => () => void;
  /** Runs `task` at the start of every run, before the push. */
  addPreSyncTask: (task: () => Promise<void>) => void;
  stop: () => void;
}

export function createSyncClient(
  { clock, appLifecycle, reportError }: Dependencies,
  store: LocalStore,
  api: ApiClient,
): SyncClient {
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    isOffline: false,
    errorMessage: null,
    lastSyncedAt: null,
    pulledRowCount: 0,
  }));
  const heldRowIds = new Set<string>();
  const preSyncTasks: (() => Promise<void>)[] = [];
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isThrottled = false;
  let isRunAwaited = false;
  let isStopped = false;

  const queueRun = coalesceRuns(async () => {
    if (isStopped || (isThrottled && !isRunAwaited)) return;
    isRunAwaited = false;
    clearTimeout(retryTimer);
    isThrottled = false;
    status.setState({ isSyncing: true, pulledRowCount: 0 });
    try {
      for (const task of preSyncTasks) await task().catch(reportError);
      await exchangeChanges({
        store,
        api,
        clock,
        heldRowIds,
        onPagePulled: ({ changes }) =>
          status.setState(({ pulledRowCount }) => ({
            pulledRowCount: pulledRowCount + changes.length,
          })),
      });
      failureCount = 0;
      status.setState({
        isSyncing: false,
        isOffline: false,
        errorMessage: null,
        lastSyncedAt: clock.now(),
      });
    } catch (error) {
      if (!isStopped) handleFailure(error);
      throw error;
    }
  });

  function handleFailure(error: unknown) {
    status.setState({
      isSyncing: false,
      isOffline: error instanceof NetworkError && error.isOffline,
      errorMessage: getErrorMessage(error),
    });
    if (!isExpectedError(error)) reportError(error);

    const retryAfterMs = isRequestError(error) ? error.retryAfterMs : 0;
    isThrottled = retryAfterMs > 0;
    retryTimer = setTimeout(
      () => {
        isThrottled = false;
        // A return to the foreground starts a run by itself.
        if (appLifecycle.isForeground()) requestSync();
      },
      Math.max(retryAfterMs, calculateBackoffMs(failureCount)),
    );
    failureCount += 1;
  }

  function requestSync() {
    // handleFailure has recorded the error and scheduled the retry.
    queueRun().catch(() => {});
  }

  return {
    status,
    syncNow() {
      isRunAwaited = true;
      return queueRun();
    },
    requestSync,
    holdRow(rowId) {
      heldRowIds.add(rowId);
      return () => {
        heldRowIds.delete(rowId);
        requestSync();
      };
    },
    addPreSyncTask: (task) => preSyncTasks.push(task),
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
