import type { Task } from '@longarc/core/rows/task';
import { and, eq, getTableColumns, ne, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { isAnyOf } from '../db/conditions';
import type { ReadContext, TableName } from '../db/localStore';
import { focusSessions, goals, lifeAreas, projects, tasks, teamMembers } from '../db/syncedTables';
import { selectFocusedSec } from './focusTotals';
import { EFFECTIVE_LIFE_AREA_ID, IS_TASK_GOAL, IS_TASK_PROJECT } from './joins';

/** A task with everything that a list row shows. */
export interface TaskSummary extends Omit<Task, 'notes'> {
  goalTitle: string | null;
  projectName: string | null;
  /** The colour of its goal's life area, else of its own, else of its project's. */
  color: string | null;
  focusedSec: number;
  /** Null when the user is the assignee. */
  assigneeName: string | null;
  /** Null when the user made the assignment. */
  assignerName: string | null;
}

export const TASK_SUMMARY_TABLES: TableName[] = [
  'task',
  'goal',
  'project',
  'lifeArea',
  'focusSession',
  'teamMember',
];

/** Matches the undeleted tasks that have `status`. */
export function hasTaskStatus(status: Task['status']): SQL | undefined {
  return and(eq(tasks.deleted, false), eq(tasks.status, status));
}

/** Selects the undeleted tasks that match `condition`. The caller adds the order and the limit. */
export function selectTaskSummaries(context: ReadContext, condition: SQL | undefined) {
  return selectAllSummaries(context).where(and(eq(tasks.deleted, false), condition));
}

function selectAllSummaries({ db, userId }: ReadContext) {
  const { notes, searchText, tagKeys, ...taskColumns } = getTableColumns(tasks);
  const selectTeammateName = (teammateId: SQLWrapper) => sql<string | null>`(
    SELECT ${teamMembers.displayName} FROM ${teamMembers}
    WHERE ${and(eq(teamMembers.userId, teammateId), ne(teamMembers.userId, userId))})`;

  return db
    .select({
      ...taskColumns,
      goalTitle: goals.title,
      projectName: projects.name,
      color: lifeAreas.color,
      focusedSec: selectFocusedSec(eq(focusSessions.taskId, tasks.id)),
      assigneeName: selectTeammateName(tasks.assigneeId),
      assignerName: selectTeammateName(tasks.assignedById),
    })
    .from(tasks)
    .leftJoin(goals, IS_TASK_GOAL)
    .leftJoin(projects, IS_TASK_PROJECT)
    .leftJoin(lifeAreas, eq(lifeAreas.id, EFFECTIVE_LIFE_AREA_ID));
}

/** Lists the summaries of the undeleted tasks among `ids`, in the order of `ids`. */
export async function listTaskSummariesByIds(
  context: ReadContext,
  ids: string[],
): Promise<TaskSummary[]> {
  // With `deleted = 0`, SQLite would scan an index on `deleted` in place of the primary key.
  const summaries = await selectAllSummaries(context).where(
    and(isAnyOf(tasks.id, ids), not(tasks.deleted)),
  );
  const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
  return ids.flatMap((id) => summariesById.get(id) ?? []);
}
