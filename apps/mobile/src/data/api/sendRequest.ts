import { errorReplySchema } from '@longarc/core/api/errors';
import { z } from 'zod';

import type { Network } from '@/platform/network';

import { ApiError, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Keeps extra fields, such as the `session` of a 409. */
const detailedErrorSchema = errorReplySchema.loose();

/** The `replySchema` of a route that answers 204. */
export const emptyReplySchema = z.undefined();

export interface ApiRequest<Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
  replySchema: z.ZodType<Reply>;
  timeoutMs?: number;
}

/** Sends one request and returns its validated reply. Throws an `ApiError` or a `NetworkError`. */
export async function sendRequest<Reply>(
  network: Network,
  request: ApiRequest<Reply>,
  accessToken?: string,
): Promise<Reply> {
  const abortController = new AbortController();
  const timeout = setTimeout(
    () => abortController.abort(),
    request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
  );
  let response: Response | undefined;
  try {
    response = await network.fetch(network.apiUrl + request.path, {
      method: request.method,
      headers: {
        ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
        ...(request.body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(request.body),
      signal: abortController.signal,
    });
    const text = await response.text();
    const body: unknown = response.status === 204 ? undefined : JSON.parse(text);
    if (response.ok) return request.replySchema.parse(body);

    throw new ApiError(response.status, detailedErrorSchema.parse(body), getRetryAfterMs(response));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new NetworkError(error, response?.status, getRetryAfterMs(response));
  } finally {
    clearTimeout(timeout);
  }
}

function getRetryAfterMs(response: Response | undefined): number {
  return (Number(response?.headers.get('retry-after')) || 0) * 1_000;
}
