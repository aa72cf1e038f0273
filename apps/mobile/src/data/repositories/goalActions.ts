import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { tasks } from '../db/syncedTables';
import { hasTaskStatus, selectTaskSummaries, type TaskSummary } from './taskSummaries';

/** Sorts by planned date, else due date, with undated tasks last. The first task is the next action. */
export const GOAL_ACTION_ORDER = [
  sql`coalesce(${tasks.plannedDate}, ${tasks.dueDate}) NULLS LAST`,
  tasks.order,
  tasks.id,
];

export function isOpenActionOf(goalId: string | SQLWrapper): SQL | undefined {
  return and(eq(tasks.goalId, goalId), hasTaskStatus('open'));
}

export function listGoalActions(
  context: ReadContext,
  goalId: string,
  limit: number,
): Promise<TaskSummary[]> {
  return selectTaskSummaries(context, isOpenActionOf(goalId))
    .orderBy(...GOAL_ACTION_ORDER)
    .limit(limit);
}
