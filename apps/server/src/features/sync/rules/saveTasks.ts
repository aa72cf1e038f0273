import { isDeepStrictEqual } from 'node:util';

import type { Task } from '@longarc/core/rows/task';

import { updateAssignmentNotices } from '../../inbox/assignmentNotices';
import { updateSessionGoals } from '../../sessions/resolvedGoals';
import { getWriteTime, type RowWrite, type StoredRow } from '../merge';
import type { SyncTransaction } from '../syncTransaction';
import { upsertRecords } from '../writeRows';

const PLAN_FIELDS = ['plannedDate', 'order', 'goalId', 'lifeAreaId'];

/** Stores each task as a shared part, logged for all who see it, and the writer's personal plan. */
export async function saveTasks(
  transaction: SyncTransaction,
  writes: RowWrite<Task>[],
  listViewerIds: (task: Task) => string[],
): Promise<void> {
  const { db, userId, logChange } = transaction;
  const sharedRecords = [];
  const planRecords = [];
  for (const { previous, next } of writes) {
    const { id, updatedAt } = next.row;
    const previousParts = previous && splitTask(previous);
    const { shared, plan } = splitTask(next);

    if (!isDeepStrictEqual(shared, previousParts?.shared)) {
      if (previous) logChange(listViewerIds(previous.row), 'task', id);
      logChange(listViewerIds(next.row), 'task', id);
      sharedRecords.push({ ...shared, updatedAt });
    }
    if (!isDeepStrictEqual(plan, previousParts?.plan)) {
      logChange([userId], 'task', id);
      planRecords.push({ ...plan, taskId: id, userId, updatedAt });
    }
  }
  await upsertRecords(db, 'task', sharedRecords);
  await upsertRecords(db, 'taskPlan', planRecords);
  await updateAssignmentNotices(transaction, writes);

  const goalChanges = writes.filter(
    ({ previous, next }) => previous?.row.goalId !== next.row.goalId,
  );
  await updateSessionGoals(
    transaction,
    goalChanges.map(({ next }) => next.row),
  );
}

function splitTask({ row, writeTimes }: StoredRow<Task>) {
  const { plannedDate, order, goalId, lifeAreaId, updatedAt, ...sharedFields } = row;
  const sharedTimes = Object.entries(writeTimes).filter(([field]) => !PLAN_FIELDS.includes(field));
  const planTimes = PLAN_FIELDS.map((field) => [field, getWriteTime(writeTimes, field)] as const);
  return {
    shared: { ...sharedFields, writeTimes: Object.fromEntries(sharedTimes) },
    plan: { plannedDate, order, goalId, lifeAreaId, writeTimes: Object.fromEntries(planTimes) },
  };
}
