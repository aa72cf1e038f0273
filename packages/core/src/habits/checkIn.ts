import type { Habit } from '../rows/habit';
import type { HabitDay } from './habitDay';

const MAX_TAP_TARGET = 12;

/** A check habit's target: one tick to build, and no slip to reduce. */
export const CHECK_TARGETS: Record<Habit['kind'], number> = { build: 1, reduce: 0 };

/** Returns the value after one tap on a check-in, or null when a tap opens a number field instead. */
export function getValueAfterTap({ habit, value, target }: HabitDay): number | null {
  if (habit.type === 'check') return value > 0 ? 0 : 1;
  // A manual value overrides Health for the rest of the day, so it takes more than a stray tap.
  if (habit.healthMetric !== null || target > MAX_TAP_TARGET) return null;
  return value + 1;
}
