import {
  addCalendarDays,
  countDaysBetween,
  type CalendarDate,
} from '@longarc/core/dates/calendarDate';
import { calculateStreaks, isStreakBreak, type Streaks } from '@longarc/core/habits/streaks';
import type { Habit } from '@longarc/core/rows/habit';

import type { ReadContext } from '../db/localStore';
import { findStreakCheckpoint, saveStreakCheckpoint } from '../db/streakCheckpoints';
import { readHabitDays } from './habitDays';

const FIRST_PAGE_DAY_COUNT = 16;

/** Measures the streaks that include or follow `sinceDate`. */
export async function readStreaks(
  context: ReadContext,
  habit: Habit,
  sinceDate: CalendarDate,
  today: CalendarDate,
): Promise<Streaks> {
  const days = await readHabitDays(context, [habit], sinceDate, today, today);
  return calculateStreaks(days, today, await readStreakBefore(context, habit, sinceDate));
}

/**
 * Returns the streak at the start of `date`, and saves it as a checkpoint. It reads backwards in
 * growing pages until it reaches a break, an earlier checkpoint or the start of the habit.
 */
async function readStreakBefore(
  context: ReadContext,
  habit: Habit,
  date: CalendarDate,
): Promise<number> {
  const checkpoint = await findStreakCheckpoint(context, habit.id, date);
  const origin = checkpoint ?? { date: habit.startDate ?? date, streak: 0 };
  if (origin.date >= date) return origin.streak;

  async function countStreakThrough(endDate: CalendarDate, maxDayCount: number): Promise<number> {
    if (endDate < origin.date) return origin.streak;
    const dayCount = Math.min(maxDayCount, countDaysBetween(origin.date, endDate) + 1);
    const days = await readHabitDays(
      context,
      [habit],
      addCalendarDays(endDate, 1 - dayCount),
      endDate,
      date,
    );
    const earlierStreak = days.some((day) => isStreakBreak(day, date))
      ? 0
      : await countStreakThrough(addCalendarDays(endDate, -dayCount), maxDayCount * 2);
    return calculateStreaks(days, date, earlierStreak).currentStreak;
  }

  const streak = await countStreakThrough(addCalendarDays(date, -1), FIRST_PAGE_DAY_COUNT);
  await saveStreakCheckpoint(context, { habitId: habit.id, date, streak });
  return streak;
}
