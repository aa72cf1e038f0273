/** Returns `max(now, previousTimestamp + 1 ms)`, which outranks `previousTimestamp` on a slow clock. */
export function getNextTimestamp(previousTimestamp: string, now: Date): Date {
  return new Date(Math.max(now.getTime(), Date.parse(previousTimestamp) + 1));
}
