import { listHealthConsents } from '@/data/repositories/healthConsents';

import { attemptSync } from './attemptSync';
import type { AuthService } from './auth/authService';
import { refreshHealthLogs } from './health/refreshHealth';

/** Syncs, reads health values and pushes them. The first sync delivers a revoked consent before any read. */
export async function runBackgroundRefresh(auth: AuthService): Promise<void> {
  const account = await auth.restoreAccount();
  if (!account) return;
  await attemptSync(account);
  const consents = await account.store.read(listHealthConsents);
  if (consents.length > 0 && (await account.dependencies.healthSource.canReadInBackground())) {
    await refreshHealthLogs(account);
    await attemptSync(account);
  }
}
