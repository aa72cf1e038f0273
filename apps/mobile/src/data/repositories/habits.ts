import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { buildPastSchedules } from '@longarc/core/habits/schedule';
import type { Habit } from '@longarc/core/rows/habit';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { translate } from '@/i18n/translate';

import type { ReadContext, TableName, Transaction } from '../db/localStore';
import { habits } from '../db/syncedTables';
import { UserError } from '../userError';
import { getNextOrder, reorderRows } from './rowOrder';
import { insertRow, updateRow, type NewRow, type RowPatch } from './rows';

export const HABIT_TABLES: TableName[] = ['habit', 'habitLog'];

/** The stored start, moved back by an earlier manual check-in. Without one, the first log's date. */
const EFFECTIVE_START_DATE = sql<CalendarDate | null>`coalesce(
  (SELECT log.date FROM habitLog AS log
    WHERE log.habitId = habit.id AND NOT log.deleted AND log.date < coalesce(habit.startDate, '9999')
      AND (habit.startDate IS NULL OR (log.source = 'manual' AND NOT log.skipped))
    ORDER BY log.date LIMIT 1),
  habit.startDate)`;

/** Lists build habits and then reduce habits in the user's order, archived ones included. */
export function listHabits(context: ReadContext): Promise<Habit[]> {
  return selectHabits(context).orderBy(habits.kind, habits.order, habits.name);
}

export async function listActiveHabits(context: ReadContext): Promise<Habit[]> {
  return (await listHabits(context)).filter(({ archived }) => !archived);
}

export async function findHabit(context: ReadContext, habitId: string): Promise<Habit | null> {
  return (await selectHabits(context, eq(habits.id, habitId)).get()) ?? null;
}

export async function getHabit(context: ReadContext, habitId: string): Promise<Habit> {
  const habit = await findHabit(context, habitId);
  if (!habit) throw new UserError(translate('common.errors.rowMissing'));
  return habit;
}

/** Adds a habit at the end of the list. */
export async function createHabit(
  transaction: Transaction,
  values: NewRow<'habit'>,
): Promise<Habit> {
  return insertRow(transaction, 'habit', {
    ...values,
    order: await getNextOrder(transaction, 'habit'),
  });
}

/** Applies `patch`. A new target or new weekdays apply from `today`. */
export async function updateHabit(
  transaction: Transaction,
  { id, patch, today }: { id: string; patch: RowPatch<'habit'>; today: CalendarDate },
): Promise<Habit> {
  const habit = await getHabit(transaction, id);
  const pastSchedules = buildPastSchedules(habit, { ...habit, ...patch }, today);
  return updateRow(transaction, 'habit', id, { ...patch, pastSchedules });
}

/** Reorders `habitIds` among their own indexes. The other habits keep theirs. */
export async function reorderHabits(transaction: Transaction, habitIds: string[]): Promise<void> {
  const remainingIds = [...habitIds];
  const allIds = (await listHabits(transaction)).map(({ id }) =>
    habitIds.includes(id) ? (remainingIds.shift() ?? id) : id,
  );
  await reorderRows(transaction, 'habit', allIds);
}

function selectHabits({ db }: ReadContext, condition?: SQL) {
  return db
    .select({ ...getTableColumns(habits), startDate: EFFECTIVE_START_DATE })
    .from(habits)
    .where(and(eq(habits.deleted, false), condition));
}
