import { listHealthConsents } from '@/data/repositories/healthConsents';

import type { AuthService } from './auth/authService';
import { refreshHealthLogs } from './health/refreshHealth';

/** Syncs, reads health values and pushes them. The first sync delivers a revoked consent before any read. */
export async function runBackgroundRefresh(auth: AuthService): Promise<void> {
  const account = await auth.restoreAccount();
  if (!account) return;
  // The sync client records and retries its own failures.
  const attemptSync = () => account.sync.syncNow().catch(() => {});

  await attemptSync();
  const consents = await account.store.read(listHealthConsents);
  if (consents.length > 0 && (await account.dependencies.healthSource.canReadInBackground())) {
    await refreshHealthLogs(account);
    await attemptSync();
  }
}
