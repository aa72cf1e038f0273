import {
  addCalendarDays,
  getWeekEnd,
  getWeekStart,
  type CalendarDate,
} from '@longarc/core/dates/calendarDate';
import type { HabitDay } from '@longarc/core/habits/habitDay';
import { getArchiveDate } from '@longarc/core/habits/schedule';
import type { Streaks } from '@longarc/core/habits/streaks';
import type { Habit } from '@longarc/core/rows/habit';

import type { ReadContext } from '../db/localStore';
import { readHabitDays } from './habitDays';
import { findHabit, listHabits } from './habits';
import { findUpcomingSkips, type UpcomingSkips } from './habitSkips';
import { readStreaks } from './habitStreaks';

const GRID_DAY_COUNT = 7 * 7;
const BEST_STREAK_DAY_COUNT = 365;

export interface HabitSummary {
  id: string;
  day: HabitDay;
  /** Monday to Sunday of the week of `day`. */
  weekDays: HabitDay[];
  currentStreak: number;
}

export interface HabitOverview {
  summaries: HabitSummary[];
  archivedHabits: Habit[];
  upcomingSkips: UpcomingSkips | null;
}

export interface HabitHistory extends Streaks {
  habit: Habit;
  /** The last seven whole weeks, or the first seven while `isInFirstWeeks`. */
  days: HabitDay[];
  isInFirstWeeks: boolean;
  /** Whether the habit is older than the year over which `bestStreak` is measured. */
  hasOlderHistory: boolean;
  upcomingSkips: UpcomingSkips | null;
}

export async function readHabitOverview(
  context: ReadContext,
  date: CalendarDate,
  today: CalendarDate,
): Promise<HabitOverview> {
  const habits = await listHabits(context);
  const activeHabits = habits.filter(({ archived }) => !archived);
  const weekStart = getWeekStart(date);
  const days = await readHabitDays(context, activeHabits, weekStart, getWeekEnd(weekStart), today);

  const summaries: HabitSummary[] = [];
  for (const day of days.filter((weekDay) => weekDay.date === date)) {
    const { currentStreak } = await readStreaks(context, day.habit, today, today);
    const weekDays = days.filter(({ habit }) => habit === day.habit);
    summaries.push({ id: day.habit.id, day, weekDays, currentStreak });
  }
  const habitIds = activeHabits.map(({ id }) => id);
  return {
    summaries,
    archivedHabits: habits.filter(({ archived }) => archived),
    upcomingSkips: await findUpcomingSkips(context, habitIds, today),
  };
}

/** An archived habit's history is shown as it stood on the day of archiving. */
export async function findHabitHistory(
  context: ReadContext,
  habitId: string,
  currentDate: CalendarDate,
  timeZone: string,
): Promise<HabitHistory | null> {
  const habit = await findHabit(context, habitId);
  if (!habit) return null;

  const today = getArchiveDate(habit, timeZone) ?? currentDate;
  const recentStartDate = addCalendarDays(getWeekEnd(getWeekStart(today)), 1 - GRID_DAY_COUNT);
  const firstWeekStart = getWeekStart(habit.startDate ?? today);
  const isInFirstWeeks = firstWeekStart > recentStartDate && firstWeekStart <= today;
  const startDate = isInFirstWeeks ? firstWeekStart : recentStartDate;
  const endDate = addCalendarDays(startDate, GRID_DAY_COUNT - 1);
  const streakSinceDate = addCalendarDays(today, -BEST_STREAK_DAY_COUNT);
  return {
    habit,
    days: await readHabitDays(context, [habit], startDate, endDate, today),
    isInFirstWeeks,
    ...(await readStreaks(context, habit, streakSinceDate, today)),
    hasOlderHistory: (habit.startDate ?? today) < streakSinceDate,
    upcomingSkips: await findUpcomingSkips(context, [habitId], today),
  };
}
