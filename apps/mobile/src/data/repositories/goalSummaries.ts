import { addCalendarDays, getWeekStart, type CalendarDate } from '@longarc/core/dates/calendarDate';
import { getInstantRange, getZonedDate } from '@longarc/core/dates/timeZone';
import {
  AVERAGE_DAY_COUNT,
  calculatePace,
  type GoalPace,
  type PaceInput,
} from '@longarc/core/goals/pace';
import type { Goal } from '@longarc/core/rows/goal';
import type { Task } from '@longarc/core/rows/task';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { ReadContext, TableName } from '../db/localStore';
import { focusSessions, goals, lifeAreas, tasks } from '../db/syncedTables';
import { IS_COUNTED_SESSION, isStartedWithin, selectFocusedSec } from './focusTotals';
import { GOAL_ACTION_ORDER, isOpenActionOf } from './goalActions';
import { GOAL_ORDER, GOAL_PROGRESS_COLUMNS, type GoalProgress } from './goalProgress';

/** A goal with everything that its card shows. */
export interface GoalSummary extends GoalProgress, PaceInput {
  weekFocusedSec: number;
  todayFocusedSec: number;
  pace: GoalPace;
  nextAction: Pick<Task, 'id' | 'title' | 'plannedDate' | 'repeat'> | null;
}

export interface ZonedToday {
  today: CalendarDate;
  timeZone: string;
}

export interface GoalFilter {
  status: Goal['status'];
  lifeAreaId?: string;
}

export const GOAL_SUMMARY_TABLES: TableName[] = ['goal', 'lifeArea', 'focusSession', 'task'];

export function listGoalSummaries(
  context: ReadContext,
  { status, lifeAreaId }: GoalFilter,
  zonedToday: ZonedToday,
  limit?: number,
): Promise<GoalSummary[]> {
  const isInLifeArea = lifeAreaId ? eq(goals.lifeAreaId, lifeAreaId) : undefined;
  return readGoalSummaries(context, and(eq(goals.status, status), isInLifeArea), zonedToday, limit);
}

export async function findGoalSummary(
  context: ReadContext,
  goalId: string,
  zonedToday: ZonedToday,
): Promise<GoalSummary | null> {
  const [goal] = await readGoalSummaries(context, eq(goals.id, goalId), zonedToday);
  return goal ?? null;
}

async function readGoalSummaries(
  { db }: ReadContext,
  condition: SQL | undefined,
  { today, timeZone }: ZonedToday,
  limit?: number,
): Promise<GoalSummary[]> {
  const isGoalSession = eq(focusSessions.resolvedGoalId, goals.id);
  const fromCountedSessions = sql`FROM ${focusSessions} WHERE ${and(isGoalSession, IS_COUNTED_SESSION)}`;
  const selectFocusedSecSince = (startDate: CalendarDate) =>
    selectFocusedSec(
      and(isGoalSession, isStartedWithin(getInstantRange(startDate, today, timeZone))),
    );
  const nextActions = alias(tasks, 'nextAction');
  const nextActionId = db
    .select({ id: tasks.id })
    .from(tasks)
    .where(isOpenActionOf(goals.id))
    .orderBy(...GOAL_ACTION_ORDER)
    .limit(1);

  const query = db
    .select({
      ...GOAL_PROGRESS_COLUMNS,
      recentFocusedSec: selectFocusedSecSince(addCalendarDays(today, 1 - AVERAGE_DAY_COUNT)),
      weekFocusedSec: selectFocusedSecSince(getWeekStart(today)),
      todayFocusedSec: selectFocusedSecSince(today),
      sessionCount: sql<number>`(SELECT count(*) ${fromCountedSessions})`,
      firstStartedAt: sql<
        string | null
      >`(SELECT min(${focusSessions.startedAt}) ${fromCountedSessions})`,
      nextAction: {
        id: nextActions.id,
        title: nextActions.title,
        plannedDate: nextActions.plannedDate,
        repeat: nextActions.repeat,
      },
    })
    .from(goals)
    .leftJoin(lifeAreas, eq(lifeAreas.id, goals.lifeAreaId))
    .leftJoin(nextActions, eq(nextActions.id, nextActionId))
    .where(and(eq(goals.deleted, false), condition))
    .orderBy(...GOAL_ORDER);

  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map(({ firstStartedAt, ...row }) => {
    const firstSessionDate = firstStartedAt && getZonedDate(firstStartedAt, timeZone);
    const goal = { ...row, firstSessionDate };
    return { ...goal, pace: calculatePace(goal, today) };
  });
}
