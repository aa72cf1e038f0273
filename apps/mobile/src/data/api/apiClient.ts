import { tokenPairSchema } from '@longarc/core/api/auth';

import type { Dependencies } from '@/platform/dependencies';
import type { Credentials } from '@/platform/tokenStore';

import { isApiError, isRefreshRefusal, type ApiError } from './errors';
import { sendRequest, type ApiRequest } from './sendRequest';

/** Sends the requests of one signed-in account. */
export interface ApiClient {
  /** Sends `request` with the access token. A 401 causes one refresh and one repeat. */
  send<Reply>(request: ApiRequest<Reply>): Promise<Reply>;
  openSocket(path: string): WebSocket;
  /** Keeps a refresh that is still in flight from touching the credentials of the next account. */
  close(): void;
}

export function createApiClient(
  { network, tokenStore }: Pick<Dependencies, 'network' | 'tokenStore'>,
  initialCredentials: Credentials,
  onRefreshRefused: (error: ApiError) => void,
): ApiClient {
  let credentials = initialCredentials;
  let pendingRefresh: Promise<void> | null = null;
  let isClosed = false;

  async function refreshTokens(): Promise<void> {
    try {
      const body = { refreshToken: credentials.refreshToken };
      const tokens = await sendRequest(network, {
        method: 'POST',
        path: '/auth/refresh',
        body,
        replySchema: tokenPairSchema,
      });
      // Using a successor revokes the stored token, so the successor is stored before its first use.
      if (!isClosed) await tokenStore.saveCredentials({ ...credentials, ...tokens });
      credentials = { ...credentials, ...tokens };
    } catch (error) {
      if (isRefreshRefusal(error) && !isClosed) onRefreshRefused(error);
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    async send(request) {
      const { accessToken } = credentials;
      try {
        return await sendRequest(network, request, accessToken);
      } catch (error) {
        if (!isApiError(error, 'unauthorized')) throw error;
      }
      if (accessToken === credentials.accessToken) {
        pendingRefresh ??= refreshTokens();
        await pendingRefresh;
      }
      return sendRequest(network, request, credentials.accessToken);
    },
    openSocket: (path) =>
      network.openSocket(network.apiUrl.replace(/^http/, 'ws') + path, [
        'bearer',
        credentials.accessToken,
      ]),
    close() {
      isClosed = true;
    },
  };
}
