import { tokenPairSchema } from '@longarc/core/api/auth';

import type { CompanionBridge } from '@/platform/companion';

import type { Account } from '../auth/account';
import { runAfterEachSync } from '../runAfterEachSync';

/**
 * After each successful sync, gives `bridge` a token family of its own unless it has one. Returns
 * a function that stops this.
 */
export function provideCredentials(account: Account, bridge: CompanionBridge): () => void {
  const { api, userId, dependencies } = account;
  let isStopped = false;

  async function createMissingCredentials(): Promise<void> {
    if (isStopped || (await bridge.hasCredentials(userId))) return;
    const tokens = await api.send({
      method: 'POST',
      path: '/auth/companion-tokens',
      replySchema: tokenPairSchema,
    });
    if (!isStopped) {
      await bridge.saveCredentials({ apiUrl: dependencies.network.apiUrl, userId, tokens });
    }
  }

  const unsubscribe = runAfterEachSync(account, createMissingCredentials);

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
