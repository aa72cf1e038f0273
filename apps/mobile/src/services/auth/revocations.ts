import { tokenPairSchema } from '@longarc/core/api/auth';
import { Mutex } from 'async-mutex';

import { isRefreshRefusal } from '@/data/api/errors';
import { emptyReplySchema, sendRequest } from '@/data/api/sendRequest';
import type { Dependencies } from '@/platform/dependencies';
import type { Network } from '@/platform/network';

import { coalesceRuns } from '../coalesceRuns';

/**
 * Revokes ended sign-ins on the server, companion tokens included. Signing out works offline, so
 * each refresh token stays in the token store until the server has answered.
 */
export function createRevocationQueue({
  network,
  appLifecycle,
  tokenStore,
  reportError,
}: Dependencies) {
  const mutex = new Mutex();

  function updateTokens(update: (refreshTokens: string[]) => string[]): Promise<void> {
    return mutex.runExclusive(async () =>
      tokenStore.savePendingRevocations(update(await tokenStore.loadPendingRevocations())),
    );
  }

  async function revokeStoredTokens(): Promise<void> {
    for (const refreshToken of await tokenStore.loadPendingRevocations()) {
      if (await revokeSignIn(network, refreshToken)) {
        await updateTokens((tokens) => tokens.filter((token) => token !== refreshToken));
      }
    }
  }

  const sendRevocations = coalesceRuns(() => revokeStoredTokens().catch(reportError));
  network.subscribe((isConnected) => {
    if (isConnected) void sendRevocations();
  });
  appLifecycle.subscribe((isForeground) => {
    if (isForeground) void sendRevocations();
  });

  return {
    addToken: (refreshToken: string) => updateTokens((tokens) => [...tokens, refreshToken]),
    /** Never rejects. A token that could not be revoked waits for the next call. */
    sendRevocations,
  };
}

/** Returns whether the sign-in of `refreshToken` no longer exists on the server. */
async function revokeSignIn(network: Network, refreshToken: string): Promise<boolean> {
  try {
    const { accessToken } = await sendRequest(network, {
      method: 'POST',
      path: '/auth/refresh',
      body: { refreshToken },
      replySchema: tokenPairSchema,
    });
    await sendRequest(
      network,
      { method: 'POST', path: '/auth/signout', replySchema: emptyReplySchema },
      accessToken,
    );
    return true;
  } catch (error) {
    return isRefreshRefusal(error);
  }
}
