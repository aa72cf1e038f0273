import type { Goal } from '@longarc/core/rows/goal';

import { translate } from '@/i18n/translate';

import type { Transaction } from '../db/localStore';
import { UserError } from '../userError';
import { findRow, insertRow, updateRow, type RowPatch } from './rows';

export type GoalValues = Pick<Goal, 'title' | 'lifeAreaId' | 'targetMinutes' | 'dueDate'>;

export function createGoal(transaction: Transaction, values: GoalValues): Promise<Goal> {
  return insertRow(transaction, 'goal', { ...values, createdAt: transaction.now.toISOString() });
}

/** Applies `patch`. A raised target can be reached again, so its achievement is offered again. */
export async function updateGoal(
  transaction: Transaction,
  { id, ...patch }: Pick<Goal, 'id'> & RowPatch<'goal'>,
): Promise<Goal> {
  const goal = await findRow(transaction, 'goal', id);
  if (!goal) throw new UserError(translate('goals.missing.title'));

  const isTargetRaised = (patch.targetMinutes ?? 0) > goal.targetMinutes;
  return updateRow(transaction, 'goal', id, {
    ...(isTargetRaised && { achievementOffered: false }),
    ...patch,
  });
}

export function setGoalStatus(
  transaction: Transaction,
  { id, status }: Pick<Goal, 'id' | 'status'>,
): Promise<Goal> {
  return updateGoal(transaction, { id, status });
}
