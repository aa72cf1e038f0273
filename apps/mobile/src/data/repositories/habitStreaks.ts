import { addCalendarDays, type CalendarDate } from '@longarc/core/dates/calendarDate';
import type { HabitDay } from '@longarc/core/habits/habitDay';
import { calculateStreaks, isStreakBreak, type Streaks } from '@longarc/core/habits/streaks';
import type { Habit } from '@longarc/core/rows/habit';

import type { ReadContext } from '../db/localStore';
import { readHabitDays } from './habitDays';

const FIRST_PAGE_DAY_COUNT = 16;

/**
 * Measures the streaks that include or follow `sinceDate`. It reads backwards in growing pages and
 * stops at the first break on or before that date, so older history costs nothing.
 */
export async function readStreaks(
  context: ReadContext,
  habit: Habit,
  sinceDate: CalendarDate,
  today: CalendarDate,
): Promise<Streaks> {
  let days: HabitDay[] = [];
  let endDate = today;
  for (let dayCount = FIRST_PAGE_DAY_COUNT; endDate >= (habit.startDate ?? today); dayCount *= 2) {
    const startDate = addCalendarDays(sinceDate, -dayCount);
    const page = await readHabitDays(context, [habit], startDate, endDate, today);
    days = [...page, ...days];
    if (page.some((day) => day.date <= sinceDate && isStreakBreak(day, today))) break;
    endDate = addCalendarDays(startDate, -1);
  }
  return calculateStreaks(days, today);
}
