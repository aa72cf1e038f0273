import type { FocusSession } from '@longarc/core/rows/focusSession';
import type { Task } from '@longarc/core/rows/task';

import type { SyncTransaction } from '../sync/syncTransaction';
import { selectVisibleRows } from '../sync/visibility';

/** Loads the goals of the sessions' tasks, and returns a function that gives a session's `resolvedGoalId`. */
export async function createGoalResolver(
  { db, userId }: SyncTransaction,
  sessions: FocusSession[],
) {
  const taskIds = sessions.flatMap(({ taskId }) => taskId ?? []);
  // A plan outlives the user's access to a task that has left the team, and takes no more edits.
  const plans = await db.$queryRaw<{ taskId: string; goalId: string | null }[]>`
    SELECT plan."taskId", plan."goalId"
    FROM (${selectVisibleRows('task', userId)}) AS task
    JOIN "TaskPlan" AS plan ON plan."taskId" = task.id AND plan."userId" = ${userId}::uuid
    WHERE task.id = ANY(${taskIds}::uuid[])`;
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
  const goalIdsByTaskId = JSON.stringify(
    Object.fromEntries(tasks.map(({ id, goalId }) => [id, goalId])),
  );
  const sessions = await db.$queryRaw<{ id: string }[]>`
    UPDATE "FocusSession" SET "resolvedGoalId" = (goals ->> "taskId"::text)::uuid
    FROM CAST(${goalIdsByTaskId} AS jsonb) AS goals
    WHERE "ownerId" = ${userId}::uuid AND "taskId" = ANY(${tasks.map(({ id }) => id)}::uuid[])
      AND "goalId" IS NULL AND "resolvedGoalId" IS DISTINCT FROM (goals ->> "taskId"::text)::uuid
    RETURNING id`;
  for (const { id } of sessions) logChange([userId], 'focusSession', id);
}
