import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import type { Task } from '@longarc/core/rows/task';
import { normalizeName } from '@longarc/core/text/names';
import { and, eq, gte, lte, or, sql, type Column, type SQL } from 'drizzle-orm';

import { containsSearchTerm, isAnyOf } from '../db/conditions';
import type { ReadContext } from '../db/localStore';
import { goals, projects, tasks } from '../db/syncedTables';
import { EFFECTIVE_LIFE_AREA_ID, IS_TASK_GOAL, IS_TASK_PROJECT } from './joins';
import { listTagSpellings } from './taskSuggestions';
import { hasTaskStatus } from './taskSummaries';

export interface TaskFilter {
  status: Task['status'];
  searchTerm: string;
  projectId: string | null;
  lifeAreaId: string | null;
  tag: string | null;
  /** With `endDate`, an inclusive range that must hold the `plannedDate` or the `dueDate`. */
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

export const DEFAULT_TASK_FILTER: TaskFilter = {
  status: 'open',
  searchTerm: '',
  projectId: null,
  lifeAreaId: null,
  tag: null,
  startDate: null,
  endDate: null,
};

/** Returns the condition on the `task` table that matches every part of `filter`. */
export async function buildFilterCondition(
  context: ReadContext,
  { status, searchTerm, projectId, lifeAreaId, tag, startDate, endDate }: TaskFilter,
): Promise<SQL | undefined> {
  const isInDateRange = (column: Column) =>
    and(startDate ? gte(column, startDate) : undefined, endDate ? lte(column, endDate) : undefined);
  const condition = and(
    hasTaskStatus(status),
    containsSearchTerm(tasks.searchText, searchTerm),
    or(isInDateRange(tasks.plannedDate), isInDateRange(tasks.dueDate)),
    projectId ? eq(tasks.projectId, projectId) : undefined,
    lifeAreaId ? isInLifeArea(lifeAreaId) : undefined,
  );
  return tag ? and(condition, await buildTagCondition(context, tag, condition)) : condition;
}

function isInLifeArea(lifeAreaId: string): SQL {
  return sql`(
    SELECT ${EFFECTIVE_LIFE_AREA_ID} FROM (SELECT 1)
    LEFT JOIN ${goals} ON ${IS_TASK_GOAL}
    LEFT JOIN ${projects} ON ${IS_TASK_PROJECT}) = ${lifeAreaId}`;
}

/** SQLite folds only ASCII case, so the spellings of `tag` among the candidates are found first. */
async function buildTagCondition(
  context: ReadContext,
  tag: string,
  candidateCondition: SQL | undefined,
): Promise<SQL> {
  const candidates = context.db
    .select({ tags: tasks.tags })
    .from(tasks)
    .where(and(candidateCondition, containsSearchTerm(tasks.searchText, tag)));
  const spellings = (await listTagSpellings(context, candidates)).filter(
    (spelling) => normalizeName(spelling) === normalizeName(tag),
  );
  return sql`EXISTS (
    SELECT 1 FROM json_each(${tasks.tags}) AS tag WHERE ${isAnyOf(sql`tag.value`, spellings)})`;
}
