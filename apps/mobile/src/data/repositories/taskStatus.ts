import { getZonedDate } from '@longarc/core/dates/timeZone';
import type { Task } from '@longarc/core/rows/task';
import { deriveNextOccurrenceId } from '@longarc/core/sync/derivedIds';
import { getNextOccurrenceDates } from '@longarc/core/tasks/repeat';

import type { ReadContext, Transaction } from '../db/localStore';
import { findStoredRows } from '../db/storedRows';
import { getProfile } from './profile';
import { deleteRow, findRow, insertRow, updateRow } from './rows';

interface TaskStatusChange {
  id: string;
  /** `skipped` deletes one occurrence of a repeating task. */
  status: Task['status'] | 'skipped';
}

/**
 * Completes, skips or reopens a task, and returns the next occurrence if that created one.
 * A missing task, or one that has `status` already, is left alone.
 */
export async function setTaskStatus(
  transaction: Transaction,
  { id, status }: TaskStatusChange,
): Promise<Task | null> {
  const task = await findRow(transaction, 'task', id);
  if (!task || task.status === status) return null;

  switch (status) {
    case 'open':
      await reopenTask(transaction, id);
      return null;
    case 'done':
      await updateRow(transaction, 'task', id, {
        status,
        completedAt: transaction.now.toISOString(),
      });
      return createNextOccurrence(transaction, task);
    case 'skipped':
      await deleteRow(transaction, 'task', id);
      return createNextOccurrence(transaction, task);
  }
}

/** Undoes a completion or a skip. The next occurrence is deleted, unless it has been completed. */
export async function reopenTask(transaction: Transaction, id: string): Promise<void> {
  await updateRow(transaction, 'task', id, { status: 'open', completedAt: null, deleted: false });
  const nextOccurrence = await findRow(transaction, 'task', deriveNextOccurrenceId(id));
  if (nextOccurrence?.status === 'open') await deleteRow(transaction, 'task', nextOccurrence.id);
}

async function createNextOccurrence(transaction: Transaction, task: Task): Promise<Task | null> {
  if (!task.repeat || (await hasLaterOccurrence(transaction, task.id))) return null;

  const { timezone } = await getProfile(transaction);
  const today = getZonedDate(transaction.now, timezone);
  const { id } = await insertRow(
    transaction,
    'task',
    {
      ...task,
      ...getNextOccurrenceDates(task.repeat, task, today),
      id: deriveNextOccurrenceId(task.id),
      seriesId: task.seriesId ?? task.id,
      status: 'open',
      completedAt: null,
      deleted: true,
    },
    { isGenerated: true },
  );
  // A generated row outranks no edit. Restoring it makes `deleted` the exception, so that an
  // earlier undo on another device cannot end the series.
  return updateRow(transaction, 'task', id, { deleted: false });
}

/** Whether an undeleted occurrence follows `taskId`, directly or after skipped ones. */
async function hasLaterOccurrence(context: ReadContext, taskId: string): Promise<boolean> {
  const [nextOccurrence] = await findStoredRows(context, 'task', [deriveNextOccurrenceId(taskId)]);
  if (!nextOccurrence) return false;
  return !nextOccurrence.deleted || hasLaterOccurrence(context, nextOccurrence.id);
}
