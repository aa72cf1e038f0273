import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { getValueAfterTap } from '@longarc/core/habits/checkIn';
import type { HabitDay } from '@longarc/core/habits/habitDay';
import type { HabitLog } from '@longarc/core/rows/habitLog';

import type { ReadContext, Transaction } from '../db/localStore';
import { readHabitDays } from './habitDays';
import { clearManualLog, setHabitValue, type HabitDayKey } from './habitLogs';
import { getHabit } from './habits';
import { skipHabitDay, unskipHabitDay } from './habitSkips';

/** `tap` starts from the stored value, so that quick taps all count. */
export type HabitDayEdit =
  { type: 'tap' | 'clear' | 'skip' | 'unskip' } | { type: 'setValue'; value: number };

/** Applies `edit`, and returns the resulting day together with the logs that Undo restores. */
export async function editHabitDay(
  transaction: Transaction,
  key: HabitDayKey,
  edit: HabitDayEdit,
  today: CalendarDate,
): Promise<{ day: HabitDay; previousLogs: HabitLog[] }> {
  const previousLogs = await applyEdit(
    transaction,
    await getHabitDay(transaction, key, today),
    edit,
  );
  return { day: await getHabitDay(transaction, key, today), previousLogs };
}

function applyEdit(transaction: Transaction, day: HabitDay, edit: HabitDayEdit) {
  const key = { habitId: day.habit.id, date: day.date };
  switch (edit.type) {
    case 'tap':
      return setHabitValue(transaction, { ...key, value: getValueAfterTap(day) });
    case 'setValue':
      return setHabitValue(transaction, { ...key, value: edit.value });
    case 'clear':
      return clearManualLog(transaction, key);
    case 'skip':
      return skipHabitDay(transaction, day);
    case 'unskip':
      return unskipHabitDay(transaction, day);
  }
}

async function getHabitDay(
  context: ReadContext,
  { habitId, date }: HabitDayKey,
  today: CalendarDate,
) {
  const [day] = await readHabitDays(context, [await getHabit(context, habitId)], date, date, today);
  if (!day) throw new RangeError(`date must be a calendar date, received ${date}`);
  return day;
}
