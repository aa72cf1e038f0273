import type { Goal } from '@longarc/core/rows/goal';
import type { Task } from '@longarc/core/rows/task';
import { and, eq, isNotNull } from 'drizzle-orm';

import type { Transaction } from '../db/localStore';
import { focusSessions, tasks } from '../db/syncedTables';
import { readFocusedSec } from './focusTotals';
import { isOpenActionOf } from './goalActions';
import { getGoal } from './goals';
import { updateRow } from './rows';

interface GoalStatusChange {
  id: string;
  status: Goal['status'] | 'deleted';
}

/** The rows that `setGoalStatus` edited, with their previous values. */
interface PreviousRows {
  goal: Goal;
  repeatingTasks: Task[];
}

/** Achieves, archives, deletes or reopens a goal. Every status but `active` ends its repeating tasks. */
export async function setGoalStatus(
  transaction: Transaction,
  { id, status }: GoalStatusChange,
): Promise<PreviousRows> {
  const goal = await getGoal(transaction, id);
  await updateRow(transaction, 'goal', id, status === 'deleted' ? { deleted: true } : { status });
  const repeatingTasks = status === 'active' ? [] : await endRepeatingTasks(transaction, id);
  return { goal, repeatingTasks };
}

export async function revertGoalStatus(
  transaction: Transaction,
  { goal, repeatingTasks }: PreviousRows,
): Promise<void> {
  await updateRow(transaction, 'goal', goal.id, { status: goal.status, deleted: false });
  for (const { id, repeat } of repeatingTasks)
    await updateRow(transaction, 'task', id, { repeat, deleted: false });
}

/** An open occurrence with notes or focus time becomes a single task. Any other is deleted. */
async function endRepeatingTasks(transaction: Transaction, goalId: string): Promise<Task[]> {
  const repeatingTasks = await transaction.db
    .select()
    .from(tasks)
    .where(and(isOpenActionOf(goalId), isNotNull(tasks.repeat)));

  for (const { id, notes } of repeatingTasks) {
    const focusedSec = await readFocusedSec(transaction, eq(focusSessions.taskId, id));
    const isEmpty = notes === '' && focusedSec === 0;
    await updateRow(transaction, 'task', id, { repeat: null, deleted: isEmpty });
  }
  return repeatingTasks;
}
