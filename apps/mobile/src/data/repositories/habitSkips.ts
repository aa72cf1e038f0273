import { addCalendarDays, type CalendarDate } from '@longarc/core/dates/calendarDate';
import { getZonedDate } from '@longarc/core/dates/timeZone';
import { isCheckInDue, type HabitDay } from '@longarc/core/habits/habitDay';
import { getArchiveDate } from '@longarc/core/habits/schedule';
import type { HabitLog } from '@longarc/core/rows/habitLog';
import { and, countDistinct, eq, gte, max, min } from 'drizzle-orm';

import { isAnyOf } from '../db/conditions';
import type { ReadContext, Transaction } from '../db/localStore';
import { habitLogs } from '../db/syncedTables';
import { readHabitDays } from './habitDays';
import { clearManualLog, writeManualLog } from './habitLogs';
import { getHabit, listActiveHabits } from './habits';
import { updateRow } from './rows';

export interface SkipRange {
  /** Null selects every unarchived habit. */
  habitId: string | null;
  startDate: CalendarDate;
  endDate: CalendarDate;
  today: CalendarDate;
}

export interface UpcomingSkips {
  habitCount: number;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Skips a day. A number that was typed for it is kept, and applies again when the skip ends. */
export function skipHabitDay(transaction: Transaction, day: HabitDay): Promise<HabitLog[]> {
  const { habit, date, source } = day;
  const value = habit.type === 'numeric' && source === 'manual' ? day.value : 0;
  return writeManualLog(transaction, { habitId: habit.id, date, value, skipped: true });
}

export function unskipHabitDay(transaction: Transaction, day: HabitDay): Promise<HabitLog[]> {
  const key = { habitId: day.habit.id, date: day.date };
  if (day.value === 0) return clearManualLog(transaction, key);
  return writeManualLog(transaction, { ...key, value: day.value, skipped: false });
}

/** Skips the scheduled days of `range`, except those that a log has met. Returns the previous logs. */
export async function skipHabitRange(
  transaction: Transaction,
  range: SkipRange,
): Promise<HabitLog[]> {
  const previousLogs: HabitLog[] = [];
  for (const day of await readRangeDays(transaction, range)) {
    const isMetByLog = day.status === 'met' && day.source !== null;
    if (isCheckInDue(day) && !isMetByLog)
      previousLogs.push(...(await skipHabitDay(transaction, day)));
  }
  return previousLogs;
}

export async function unskipHabitRange(
  transaction: Transaction,
  range: SkipRange,
): Promise<HabitLog[]> {
  const previousLogs: HabitLog[] = [];
  for (const day of await readRangeDays(transaction, range)) {
    if (day.status === 'skipped') previousLogs.push(...(await unskipHabitDay(transaction, day)));
  }
  return previousLogs;
}

/** Summarizes the skipped days of `habitIds` from `today` on. Returns null when none is after `today`. */
export async function findUpcomingSkips(
  { db }: ReadContext,
  habitIds: string[],
  today: CalendarDate,
): Promise<UpcomingSkips | null> {
  const { habitId, date, skipped, deleted } = habitLogs;
  const row = await db
    .select({ habitCount: countDistinct(habitId), startDate: min(date), endDate: max(date) })
    .from(habitLogs)
    .where(and(isAnyOf(habitId, habitIds), gte(date, today), eq(skipped, true), eq(deleted, false)))
    .get();
  if (!row?.startDate || !row.endDate || row.endDate === today) return null;
  return { habitCount: row.habitCount, startDate: row.startDate, endDate: row.endDate };
}

/** Unarchives a habit, and skips the days that it spent archived so that they count neither way. */
export async function unarchiveHabit(
  transaction: Transaction,
  { id, timeZone }: { id: string; timeZone: string },
): Promise<void> {
  const habit = await getHabit(transaction, id);
  const archiveDate = getArchiveDate(habit, timeZone);
  if (!archiveDate) return;

  const today = getZonedDate(transaction.now, timeZone);
  const days = await readHabitDays(
    transaction,
    [habit],
    archiveDate,
    addCalendarDays(today, -1),
    today,
  );
  for (const day of days) {
    if (day.isScheduled && day.source === null) await skipHabitDay(transaction, day);
  }
  await updateRow(transaction, 'habit', id, { archived: false });
}

async function readRangeDays(
  context: ReadContext,
  { habitId, startDate, endDate, today }: SkipRange,
) {
  const habits = habitId ? [await getHabit(context, habitId)] : await listActiveHabits(context);
  return readHabitDays(context, habits, startDate, endDate, today);
}
