interface HttpErrorOptions {
  /** Further fields of the reply body. */
  details?: Record<string, unknown>;
  headers?: Record<string, string>;
}

/** An expected failure. `message` is sent to the app, which shows it to the user. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly options: HttpErrorOptions = {},
  ) {
    super(message);
  }
}

export function createRateLimitError(retryAfterMs: number, message?: string): HttpError {
  const minuteCount = Math.max(1, Math.ceil(retryAfterMs / 60_000));
  const delay = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
  return new HttpError(429, 'rate_limited', message ?? `Too many tries. Try again in ${delay}.`, {
    headers: { 'retry-after': String(Math.max(1, Math.ceil(retryAfterMs / 1_000))) },
  });
}
