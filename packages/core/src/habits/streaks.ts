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

/** Counts met days in a row, continuing `earlierStreak`. `days` are consecutive, oldest first. */
export function calculateStreaks(
  days: HabitDay[],
  today: CalendarDate,
  earlierStreak = 0,
): Streaks {
  let currentStreak = earlierStreak;
  let bestStreak = 0;
  for (const day of days) {
    if (day.status === 'met') currentStreak += 1;
    if (isStreakBreak(day, today)) currentStreak = 0;
    bestStreak = Math.max(bestStreak, currentStreak);
  }
  return { currentStreak, bestStreak };
}
