import type { Goal } from '@longarc/core/rows/goal';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../db/conditions';
import type { ReadContext } from '../db/localStore';
import { focusSessions, goals, lifeAreas } from '../db/syncedTables';
import { selectFocusedSec } from './focusTotals';

export interface GoalProgress extends Goal {
  focusedSec: number;
  lifeAreaName: string | null;
  color: string | null;
}

export const GOAL_PROGRESS_COLUMNS = {
  ...getTableColumns(goals),
  focusedSec: selectFocusedSec(eq(focusSessions.resolvedGoalId, goals.id)),
  lifeAreaName: lifeAreas.name,
  color: lifeAreas.color,
};

export const GOAL_ORDER = [lifeAreas.order, goals.createdAt, goals.title];

export function listGoalProgress(
  context: ReadContext,
  status: Goal['status'],
): Promise<GoalProgress[]> {
  return selectGoalProgress(context, eq(goals.status, status)).orderBy(...GOAL_ORDER);
}

export function listGoalProgressByIds(
  context: ReadContext,
  ids: string[],
): Promise<GoalProgress[]> {
  return selectGoalProgress(context, isAnyOf(goals.id, ids)).orderBy(goals.id);
}

export async function findGoalProgress(
  context: ReadContext,
  goalId: string,
): Promise<GoalProgress | null> {
  return (await selectGoalProgress(context, eq(goals.id, goalId)).get()) ?? null;
}

function selectGoalProgress({ db }: ReadContext, condition: SQL) {
  return db
    .select(GOAL_PROGRESS_COLUMNS)
    .from(goals)
    .leftJoin(lifeAreas, eq(lifeAreas.id, goals.lifeAreaId))
    .where(and(eq(goals.deleted, false), condition));
}
