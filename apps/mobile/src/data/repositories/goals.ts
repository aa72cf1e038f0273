import type { Goal } from '@longarc/core/rows/goal';
import { count, eq } from 'drizzle-orm';

import { translate } from '@/i18n/translate';

import type { ReadContext, Transaction } from '../db/localStore';
import { goals } from '../db/syncedTables';
import { UserError } from '../userError';
import { findRow, insertRow, updateRow, type RowPatch } from './rows';

export type GoalValues = Pick<Goal, 'title' | 'lifeAreaId' | 'targetMinutes' | 'dueDate'>;

export interface GoalCount extends Pick<Goal, 'lifeAreaId' | 'status'> {
  goalCount: number;
}

/** Counts the goals of each life area and status. */
export function listGoalCounts({ db }: ReadContext): Promise<GoalCount[]> {
  return db
    .select({ lifeAreaId: goals.lifeAreaId, status: goals.status, goalCount: count() })
    .from(goals)
    .where(eq(goals.deleted, false))
    .groupBy(goals.lifeAreaId, goals.status);
}

/** Throws a `UserError` when the goal is absent or deleted. */
export async function getGoal(context: ReadContext, id: string): Promise<Goal> {
  const goal = await findRow(context, 'goal', id);
  if (!goal) throw new UserError(translate('goals.missing.title'));
  return goal;
}

export function createGoal(transaction: Transaction, values: GoalValues): Promise<Goal> {
  return insertRow(transaction, 'goal', { ...values, createdAt: transaction.now.toISOString() });
}

/** Applies `patch`. A raised target can be reached again, so its achievement is offered again. */
export async function updateGoal(
  transaction: Transaction,
  { id, ...patch }: Pick<Goal, 'id'> & RowPatch<'goal'>,
): Promise<Goal> {
  const goal = await getGoal(transaction, id);
  const isTargetRaised = (patch.targetMinutes ?? 0) > goal.targetMinutes;
  return updateRow(transaction, 'goal', id, {
    ...(isTargetRaised && { achievementOffered: false }),
    ...patch,
  });
}
