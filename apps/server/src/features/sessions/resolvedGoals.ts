import type { FocusSession } from '@longarc/core/rows/focusSession';
import type { Task } from '@longarc/core/rows/task';

import { toIdArray } from '../../database/idArray';
import { Prisma } from '../../generated/client';
import type { SyncTransaction } from '../sync/syncTransaction';
import { selectVisibleRows } from '../sync/visibility';

/** Loads the goals of the sessions' tasks, and returns a function that gives a session's `resolvedGoalId`. */
export async function createGoalResolver(
  { db, userId }: SyncTransaction,
  sessions: FocusSession[],
) {
  const taskIds = sessions.flatMap(({ taskId }) => taskId ?? []);
  const isLinkedTask = Prisma.sql`id = ANY(${toIdArray(taskIds)})`;
  // A plan outlives the user's access to a task that has left the team, and takes no more edits.
  const plans = await db.$queryRaw<{ taskId: string; goalId: string | null }[]>`
    SELECT plan."taskId", plan."goalId"
    FROM (${selectVisibleRows('task', userId, isLinkedTask)}) AS task,
      LATERAL (SELECT * FROM "TaskPlan" WHERE "taskId" = task.id AND "userId" = ${userId}::uuid LIMIT 1) AS plan`;
  const plansByTaskId = new Map(plans.map((plan) => [plan.taskId, plan]));

  return function resolveGoalId(session: FocusSession): string | null {
    if (session.goalId || !session.taskId) return session.goalId;
    const plan = plansByTaskId.get(session.taskId);
    // Without a plan the task has not synced yet or is gone, and the device's value stands.
    return plan ? plan.goalId : session.resolvedGoalId;
  };
}

/** Points the user's sessions that have no goal of their own at the current goal of their task. */
export async function updateSessionGoals(
  { db, userId, logChange }: SyncTransaction,
  tasks: Task[],
): Promise<void> {
  if (tasks.length === 0) return;
  const links = JSON.stringify(tasks.map(({ id, goalId }) => ({ id, goalId })));
  const sessions = await db.$queryRaw<{ id: string }[]>`
    UPDATE "FocusSession" AS session SET "resolvedGoalId" = task."goalId"
    FROM json_to_recordset(${links}::json) AS task (id uuid, "goalId" uuid)
    WHERE session."ownerId" = ${userId}::uuid AND session."taskId" = task.id
      AND session."taskId" = ANY(${toIdArray(tasks.map(({ id }) => id))})
      AND session."goalId" IS NULL AND session."resolvedGoalId" IS DISTINCT FROM task."goalId"
    RETURNING session.id`;
  for (const { id } of sessions) logChange([userId], 'focusSession', id);
}
