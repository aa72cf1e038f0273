const MIN_BREAK_MIN = 3;
const MAX_BREAK_MIN = 15;

/** Returns a fifth of `plannedMin`, within 3 to 15 minutes. */
export function calculateBreakMin(plannedMin: number): number {
  return Math.min(MAX_BREAK_MIN, Math.max(MIN_BREAK_MIN, Math.round(plannedMin / 5)));
}
