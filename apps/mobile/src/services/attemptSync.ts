import type { Account } from './auth/account';

/** Waits for a sync and never rejects, because the sync client records and retries its own failures. */
export function attemptSync({ sync }: Account): Promise<void> {
  return sync.syncNow().catch(() => {});
}
