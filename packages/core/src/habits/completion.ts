import type { HabitDay } from './habitDay';

export interface Completion {
  metCount: number;
  /** The scheduled days that are decided. Skipped, future and pending days are left out. */
  scheduledCount: number;
  /** The rate, rounded down, or null when `scheduledCount` is 0. */
  percent: number | null;
}

export function calculateCompletion(days: HabitDay[]): Completion {
  const metCount = days.filter(({ status }) => status === 'met').length;
  const scheduledCount = metCount + days.filter(({ status }) => status === 'missed').length;
  const percent = scheduledCount === 0 ? null : Math.floor((metCount * 100) / scheduledCount);
  return { metCount, scheduledCount, percent };
}
