import { tokenPairSchema } from '@longarc/core/api/auth';

import type { CompanionBridge } from '@/platform/companion';

import type { Account } from '../auth/account';
import { coalesceRuns } from '../coalesceRuns';
import { isExpectedError } from '../errorMessage';

/**
 * After each successful sync, gives `bridge` a token family of its own unless it has one. Returns
 * a function that stops this.
 */
export function provideCredentials(account: Account, bridge: CompanionBridge): () => void {
  const { api, sync, userId, dependencies } = account;
  let isStopped = false;

  const createMissingCredentials = coalesceRuns(async () => {
    if (isStopped || (await bridge.hasCredentials(userId))) return;
    const tokens = await api.send({
      method: 'POST',
      path: '/auth/companion-tokens',
      replySchema: tokenPairSchema,
    });
    if (!isStopped) {
      await bridge.saveCredentials({ apiUrl: dependencies.network.apiUrl, userId, tokens });
    }
  });

  const unsubscribe = sync.status.subscribe((status, previousStatus) => {
    if (status.lastSyncedAt === previousStatus.lastSyncedAt) return;
    createMissingCredentials().catch((error: unknown) => {
      if (!isExpectedError(error)) dependencies.reportError(error);
    });
  });

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
