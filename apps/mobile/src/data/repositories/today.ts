import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { getInstantRange } from '@longarc/core/dates/timeZone';
import { and, desc, eq, gte, isNull, lt, lte, or, sql, type SQL } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { focusSessions, goals, lifeAreas, tasks } from '../db/syncedTables';
import { IS_COUNTED_SESSION, isStartedWithin } from './focusTotals';
import { IS_SESSION_GOAL } from './joins';
import { hasTaskStatus, listTaskSummariesByIds, type TaskSummary } from './taskSummaries';

export const DAY_PAGE_ROW_COUNT = 50;

export interface DayTasks {
  planned: TaskSummary[];
  /** The first `unplannedLimit` tasks of `unplannedCount`. */
  unplanned: TaskSummary[];
  unplannedCount: number;
  openUnplannedIds: string[];
}

/** The time focused on one day toward one goal. `goalId` is null for sessions without a goal. */
export interface GoalGain {
  goalId: string | null;
  goalTitle: string | null;
  color: string | null;
  focusedSec: number;
}

/** Lists the tasks that Today shows on `date`. Those completed on `date` stay, ticked. */
export async function listDayTasks(
  context: ReadContext,
  date: CalendarDate,
  timeZone: string,
  unplannedLimit = DAY_PAGE_ROW_COUNT,
): Promise<DayTasks> {
  const dayRows = await context.db
    .select({ id: tasks.id, status: tasks.status, plannedDate: tasks.plannedDate })
    .from(tasks)
    .where(isShownOnDay(context.userId, date, timeZone))
    .orderBy(tasks.order, tasks.id);
  const isPlanned = ({ plannedDate }: { plannedDate: string | null }) => plannedDate === date;
  const unplannedRows = dayRows.filter((row) => !isPlanned(row));

  const loadedIds = [...dayRows.filter(isPlanned), ...unplannedRows.slice(0, unplannedLimit)].map(
    ({ id }) => id,
  );
  const summaries = await listTaskSummariesByIds(context, loadedIds);
  return {
    planned: summaries.filter(isPlanned),
    unplanned: summaries.filter((task) => !isPlanned(task)),
    unplannedCount: unplannedRows.length,
    openUnplannedIds: unplannedRows.filter(({ status }) => status === 'open').map(({ id }) => id),
  };
}

/** Lists the time focused on `date` by goal, the largest first. */
export function listGoalGains(
  { db }: ReadContext,
  date: CalendarDate,
  timeZone: string,
): Promise<GoalGain[]> {
  const focusedSec = sql<number>`sum(${focusSessions.focusedSec})`;
  return db
    .select({ goalId: goals.id, goalTitle: goals.title, color: lifeAreas.color, focusedSec })
    .from(focusSessions)
    .leftJoin(goals, IS_SESSION_GOAL)
    .leftJoin(lifeAreas, eq(lifeAreas.id, goals.lifeAreaId))
    .where(and(IS_COUNTED_SESSION, isStartedWithin(getInstantRange(date, date, timeZone))))
    .groupBy(goals.id)
    .orderBy(desc(focusedSec), goals.title);
}

export async function hasActiveGoal({ db }: ReadContext): Promise<boolean> {
  const goal = await db
    .select({ id: goals.id })
    .from(goals)
    .where(and(eq(goals.deleted, false), eq(goals.status, 'active')))
    .limit(1)
    .get();
  return goal !== undefined;
}

/** Each alternative repeats `deleted` and `status`, so that SQLite can search an index for it. */
function isShownOnDay(userId: string, date: CalendarDate, timeZone: string): SQL | undefined {
  const { start, end } = getInstantRange(date, date, timeZone);
  const isAssignedToUser = eq(tasks.assigneeId, userId);
  const conditions = [
    lte(tasks.plannedDate, date),
    and(lte(tasks.dueDate, date), or(isNull(tasks.assigneeId), isAssignedToUser)),
    and(isAssignedToUser, isNull(tasks.plannedDate)),
  ];
  return or(
    ...conditions.map((condition) => and(hasTaskStatus('open'), condition)),
    and(
      hasTaskStatus('done'),
      gte(tasks.completedAt, start),
      lt(tasks.completedAt, end),
      or(...conditions),
    ),
  );
}
