/** Returns `focusedSec` as a share of `targetMinutes`, from 0 to 1. */
export function calculateProgressFraction(focusedSec: number, targetMinutes: number): number {
  return Math.min(1, focusedSec / (targetMinutes * 60));
}

/** Returns the percentage to display: rounded down and capped at 100. */
export function calculateProgressPercent(focusedSec: number, targetMinutes: number): number {
  return Math.min(100, Math.floor((focusedSec * 100) / (targetMinutes * 60)));
}
