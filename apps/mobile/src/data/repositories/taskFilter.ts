import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import type { Task } from '@longarc/core/rows/task';
import { normalizeName } from '@longarc/core/text/names';
import { and, eq, gte, lte, or, sql, type Column, type SQL } from 'drizzle-orm';

import { containsSearchTerm } from '../db/conditions';
import { goals, projects, tasks } from '../db/syncedTables';
import { IS_TASK_GOAL, IS_TASK_PROJECT } from './joins';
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
export function buildFilterCondition({
  status,
  searchTerm,
  projectId,
  lifeAreaId,
  tag,
  startDate,
  endDate,
}: TaskFilter): SQL | undefined {
  const isInDateRange = (column: Column) =>
    and(startDate ? gte(column, startDate) : undefined, endDate ? lte(column, endDate) : undefined);
  return and(
    hasTaskStatus(status),
    containsSearchTerm(tasks.searchText, searchTerm),
    or(isInDateRange(tasks.plannedDate), isInDateRange(tasks.dueDate)),
    projectId ? eq(tasks.projectId, projectId) : undefined,
    lifeAreaId ? isInLifeArea(lifeAreaId) : undefined,
    tag ? hasTag(tag) : undefined,
  );
}

/** Compares what `EFFECTIVE_LIFE_AREA_ID` gives, without the joins that it needs. */
function isInLifeArea(lifeAreaId: string): SQL {
  return sql`${lifeAreaId} = coalesce(
    (SELECT ${goals.lifeAreaId} FROM ${goals} WHERE ${IS_TASK_GOAL}),
    ${tasks.lifeAreaId},
    (SELECT ${projects.lifeAreaId} FROM ${projects} WHERE ${IS_TASK_PROJECT}))`;
}

function hasTag(tag: string): SQL {
  return sql`EXISTS (SELECT 1 FROM json_each(${tasks.tagKeys}) WHERE value = ${normalizeName(tag)})`;
}
