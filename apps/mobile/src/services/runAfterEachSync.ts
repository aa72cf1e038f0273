import type { Account } from './auth/account';
import { coalesceRuns } from './coalesceRuns';
import { isExpectedError } from './errorMessage';

/** Runs `task` after each successful sync, and reports its unexpected errors. Returns a function that stops. */
export function runAfterEachSync(
  { sync, dependencies }: Account,
  task: () => Promise<void>,
): () => void {
  const runTask = coalesceRuns(task);
  return sync.status.subscribe((status, previousStatus) => {
    if (status.lastSyncedAt === previousStatus.lastSyncedAt) return;
    runTask().catch((error: unknown) => {
      if (!isExpectedError(error)) dependencies.reportError(error);
    });
  });
}
