import { translate } from '@/i18n/translate';

import { UserError } from '../userError';

/** The server answered with an error reply. */
export class ApiError extends UserError {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly body: { code: string; message: string },
    /** The value of `Retry-After`, or 0. */
    readonly retryAfterMs = 0,
  ) {
    super(body.message);
    this.code = body.code;
  }
}

/** No reply of the API arrived: no connection, a timeout, or a page of a proxy or captive portal. */
export class NetworkError extends UserError {
  /** False when a proxy answered that the server is down. */
  readonly isOffline: boolean;

  constructor(
    cause: unknown,
    /** The status of the page that arrived instead, if one did. */
    readonly status?: number,
    /** The value of that page's `Retry-After`, or 0. */
    readonly retryAfterMs = 0,
  ) {
    const isOffline = status === undefined || status < 500;
    super(translate(isOffline ? 'common.errors.network' : 'common.errors.serverDown'), { cause });
    this.isOffline = isOffline;
  }
}

export function isRequestError(error: unknown): error is ApiError | NetworkError {
  return error instanceof ApiError || error instanceof NetworkError;
}

/** Whether the server refused a refresh token for good. */
export function isRefreshRefusal(error: unknown): error is ApiError {
  return isApiError(error, 'unauthorized') || isApiError(error, 'account_deleted');
}

export function isApiError(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
