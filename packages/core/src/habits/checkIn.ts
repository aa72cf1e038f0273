import type { Habit } from '../rows/habit';
import type { HabitDay } from './habitDay';

const MAX_TAP_TARGET = 12;

/** A check habit's target: one tick to build, and no slip to reduce. */
export const CHECK_TARGETS: Record<Habit['kind'], number> = { build: 1, reduce: 0 };

/** Whether a tap on the check-in opens a number field instead of changing the value. */
export function requiresNumberEntry({ habit, target, source }: HabitDay): boolean {
  // A manual value overrides Health for the whole day, so that takes more than a stray tap.
  const isFilledByHealth = habit.healthMetric !== null || source === 'health';
  return habit.type === 'numeric' && (target > MAX_TAP_TARGET || isFilledByHealth);
}

export function getValueAfterTap({ habit, value }: HabitDay): number {
  return habit.type === 'check' && value > 0 ? 0 : value + 1;
}
