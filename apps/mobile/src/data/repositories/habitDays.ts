import { groupBy } from '@longarc/core/collections';
import { listDates, type CalendarDate } from '@longarc/core/dates/calendarDate';
import { calculateCompletion, type Completion } from '@longarc/core/habits/completion';
import { evaluateHabitDays, type HabitDay } from '@longarc/core/habits/habitDay';
import { getArchiveDate } from '@longarc/core/habits/schedule';
import type { Habit } from '@longarc/core/rows/habit';
import { and, between, eq } from 'drizzle-orm';

import { isAnyOf } from '../db/conditions';
import type { ReadContext } from '../db/localStore';
import { habitLogs } from '../db/syncedTables';
import { listActiveHabits, listHabits } from './habits';

export interface HabitCompletion extends Completion {
  habit: Habit;
  hasSkippedDays: boolean;
}

/** Lists the unarchived habits as they stand on `date`. */
export async function listHabitDays(
  context: ReadContext,
  date: CalendarDate,
  today: CalendarDate,
): Promise<HabitDay[]> {
  return readHabitDays(context, await listActiveHabits(context), date, date, today);
}

/** Lists the completion of the habits that are scheduled between the dates, and not archived by `endDate`. */
export async function listHabitCompletion(
  context: ReadContext,
  startDate: CalendarDate,
  endDate: CalendarDate,
  today: CalendarDate,
  timeZone: string,
): Promise<HabitCompletion[]> {
  const habits = (await listHabits(context)).filter((habit) => {
    const archiveDate = getArchiveDate(habit, timeZone);
    return archiveDate === null || archiveDate > endDate;
  });
  const days = await readHabitDays(context, habits, startDate, endDate, today);
  const scheduledDays = days.filter(({ isScheduled }) => isScheduled);
  return [...groupBy(scheduledDays, ({ habit }) => habit)].map(([habit, habitDays]) => ({
    habit,
    hasSkippedDays: habitDays.some(({ status }) => status === 'skipped'),
    ...calculateCompletion(habitDays),
  }));
}

/** Evaluates `habits` from `startDate` to `endDate`, ordered by habit and then by date. */
export async function readHabitDays(
  { db }: ReadContext,
  habits: Habit[],
  startDate: CalendarDate,
  endDate: CalendarDate,
  today: CalendarDate,
): Promise<HabitDay[]> {
  const { habitId, date, value, source, skipped, deleted } = habitLogs;
  const habitIds = habits.map(({ id }) => id);
  const logs = await db
    .select({ habitId, date, value, source, skipped })
    .from(habitLogs)
    .where(and(isAnyOf(habitId, habitIds), between(date, startDate, endDate), eq(deleted, false)));

  const logsByHabitId = groupBy(logs, (log) => log.habitId);
  const dates = listDates(startDate, endDate);
  return habits.flatMap((habit) =>
    evaluateHabitDays(habit, dates, logsByHabitId.get(habit.id) ?? [], today),
  );
}
