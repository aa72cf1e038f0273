import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { getZonedDate } from '@longarc/core/dates/timeZone';
import { and, desc, eq, isNotNull, lte, or, sql, type SQL } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { tasks } from '../db/syncedTables';
import { buildFilterCondition, type TaskFilter } from './taskFilter';
import { listTaskSummariesByIds, selectTaskSummaries, type TaskSummary } from './taskSummaries';

/** As text, these two group keys sort before and after every date. */
export const OVERDUE_GROUP_KEY = '0';
export const NO_DATE_GROUP_KEY = '9';

export interface GroupedTask {
  id: string;
  task: TaskSummary;
  /** A date, `OVERDUE_GROUP_KEY` or `NO_DATE_GROUP_KEY`. */
  groupKey: string;
  /** The number of open tasks in the group, those beyond the limit included. */
  groupTaskCount?: number;
}

interface TaskListOptions {
  filter: TaskFilter;
  today: CalendarDate;
  timeZone: string;
  limit: number;
}

/** Lists open tasks by their nearest date, or completed tasks by day of completion, the latest first. */
export function listGroupedTasks(
  context: ReadContext,
  options: TaskListOptions,
): Promise<GroupedTask[]> {
  const condition = buildFilterCondition(options.filter);
  const listTasks = options.filter.status === 'open' ? listOpenTasks : listCompletedTasks;
  return listTasks(context, condition, options);
}

async function listOpenTasks(
  context: ReadContext,
  condition: SQL | undefined,
  options: TaskListOptions,
): Promise<GroupedTask[]> {
  const { db, userId } = context;
  const { today, limit } = options;
  const groupKey = sql<string>`CASE
    WHEN ${tasks.dueDate} < ${today} THEN ${OVERDUE_GROUP_KEY}
    WHEN ${tasks.plannedDate} IS NULL AND ${tasks.assigneeId} = ${userId} THEN ${today}
    ELSE max(${today}, min(
      coalesce(${tasks.plannedDate}, ${NO_DATE_GROUP_KEY}),
      coalesce(${tasks.dueDate}, ${NO_DATE_GROUP_KEY})))
    END`;
  const rows = await db
    .select({
      id: tasks.id,
      groupKey,
      groupTaskCount: sql<number>`count(*) OVER (PARTITION BY ${groupKey})`,
    })
    .from(tasks)
    .where(await narrowToFirstGroups(context, condition, options))
    .orderBy(groupKey, tasks.order, tasks.id)
    .limit(limit);

  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const summaries = await listTaskSummariesByIds(context, [...rowsById.keys()]);
  return summaries.flatMap((task) => {
    const row = rowsById.get(task.id);
    return row ? { ...row, task } : [];
  });
}

/**
 * Narrows `condition` to the groups that can hold the first `limit` tasks, so that the others are
 * not sorted. No such group is later than the `plannedDate` of the `limit`-th planned task.
 */
async function narrowToFirstGroups(
  { db, userId }: ReadContext,
  condition: SQL | undefined,
  { filter, today, limit }: TaskListOptions,
): Promise<SQL | undefined> {
  // The index on `projectId` is more selective than those on dates.
  if (filter.projectId) return condition;

  const boundaryTask = await db
    .select({ date: sql<CalendarDate>`max(${today}, ${tasks.plannedDate})` })
    .from(tasks)
    .where(and(condition, isNotNull(tasks.plannedDate)))
    .orderBy(tasks.plannedDate)
    .limit(1)
    .offset(limit - 1)
    .get();
  if (!boundaryTask) return condition;
  return or(
    and(condition, lte(tasks.plannedDate, boundaryTask.date)),
    and(condition, lte(tasks.dueDate, boundaryTask.date)),
    and(condition, eq(tasks.assigneeId, userId)),
  );
}

async function listCompletedTasks(
  context: ReadContext,
  condition: SQL | undefined,
  { timeZone, limit }: TaskListOptions,
): Promise<GroupedTask[]> {
  const summaries = await selectTaskSummaries(context, condition)
    .orderBy(desc(tasks.completedAt))
    .limit(limit);
  return summaries.map((task) => ({
    id: task.id,
    task,
    groupKey: task.completedAt ? getZonedDate(task.completedAt, timeZone) : NO_DATE_GROUP_KEY,
  }));
}
