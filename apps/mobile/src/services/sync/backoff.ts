const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Returns an exponential delay with jitter, so that devices do not all retry at the same moment. */
export function calculateBackoffMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}
