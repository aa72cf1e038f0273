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
  constructor(cause: unknown) {
    super(translate('common.errors.network'), { cause });
  }
}

export function isApiError(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
