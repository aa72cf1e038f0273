import type { HabitLog } from '@longarc/core/rows/habitLog';
import { deriveHabitLogId } from '@longarc/core/sync/derivedIds';

import type { Transaction } from '../db/localStore';
import { deleteRow, findRow, insertRow, updateRow } from './rows';

// Each edit returns the manual logs as they were before it, which `restoreHabitLogs` takes for Undo.

export type HabitDayKey = Pick<HabitLog, 'habitId' | 'date'>;

/** Sets the manual value of a day, and ends its skip. A missing habit is left alone. */
export async function setHabitValue(
  transaction: Transaction,
  { habitId, date, value }: HabitDayKey & Pick<HabitLog, 'value'>,
): Promise<HabitLog[]> {
  const habit = await findRow(transaction, 'habit', habitId);
  if (!habit) return [];
  // A logged 0 would make an unticked reduce habit met before the day has ended.
  if (habit.type === 'check' && value === 0) return clearManualLog(transaction, { habitId, date });
  return writeManualLog(transaction, { habitId, date, value, skipped: false });
}

export async function writeManualLog(
  transaction: Transaction,
  values: HabitDayKey & Pick<HabitLog, 'value' | 'skipped'>,
): Promise<HabitLog[]> {
  const id = getManualLogId(values);
  const previousLog = await findRow(transaction, 'habitLog', id);
  const log = await insertRow(transaction, 'habitLog', { ...values, id, source: 'manual' });
  return [previousLog ?? { ...log, deleted: true }];
}

/** Removes the manual value or skip of a day, so that its health value, if any, applies again. */
export async function clearManualLog(
  transaction: Transaction,
  key: HabitDayKey,
): Promise<HabitLog[]> {
  const previousLog = await findRow(transaction, 'habitLog', getManualLogId(key));
  if (!previousLog) return [];
  await deleteRow(transaction, 'habitLog', previousLog.id);
  return [previousLog];
}

export async function restoreHabitLogs(transaction: Transaction, logs: HabitLog[]): Promise<void> {
  for (const { id, value, skipped, deleted } of logs) {
    await updateRow(transaction, 'habitLog', id, { value, skipped, deleted });
  }
}

function getManualLogId({ habitId, date }: HabitDayKey): string {
  return deriveHabitLogId({ habitId, date, source: 'manual' });
}
