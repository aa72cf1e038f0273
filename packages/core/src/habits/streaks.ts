import type { CalendarDate } from '../dates/calendarDate';
import type { HabitDay } from './habitDay';

export interface Streaks {
  currentStreak: number;
  bestStreak: number;
}

/** Only a missed day that has ended breaks a streak. */
export function isStreakBreak(day: HabitDay, today: CalendarDate): boolean {
  return day.status === 'missed' && day.date < today;
}

/** Counts met days in a row. `days` are consecutive, oldest first, and end with `today`. */
export function calculateStreaks(days: HabitDay[], today: CalendarDate): Streaks {
  let currentStreak = 0;
  let bestStreak = 0;
  for (const day of days) {
    if (day.status === 'met') currentStreak += 1;
    if (isStreakBreak(day, today)) currentStreak = 0;
    bestStreak = Math.max(bestStreak, currentStreak);
  }
  return { currentStreak, bestStreak };
}
