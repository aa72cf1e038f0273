import type { Task } from '@longarc/core/rows/task';

import type { Transaction } from '../db/localStore';
import { findRow, updateRow } from './rows';

/** Completes or reopens a task. A missing task, or one that has `status` already, is left alone. */
export async function setTaskStatus(
  transaction: Transaction,
  { id, status }: Pick<Task, 'id' | 'status'>,
): Promise<void> {
  const task = await findRow(transaction, 'task', id);
  if (!task || task.status === status) return;

  const completedAt = status === 'done' ? transaction.now.toISOString() : null;
  await updateRow(transaction, 'task', id, { status, completedAt });
}
