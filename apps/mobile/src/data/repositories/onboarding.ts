import type { LifeArea } from '@longarc/core/rows/lifeArea';
import type { Profile } from '@longarc/core/rows/profile';

import type { ReadContext, Transaction } from '../db/localStore';
import { FIRST_PULL_COMPLETE_SETTING } from '../sync/syncSettings';
import { createGoal, type GoalValues } from './goals';
import { createLifeArea, listLifeAreas } from './lifeAreas';
import { updateProfile } from './profile';
import { readSetting } from './settings';

export type LifeAreaDraft = Pick<LifeArea, 'id' | 'name' | 'color'>;

interface OnboardingValues extends Pick<Profile, 'mode'> {
  lifeAreas: LifeAreaDraft[];
  goal: GoalValues | null;
}

/** An account needs onboarding only when a complete pull has brought no life area. */
export async function getSetupStage(
  context: ReadContext,
): Promise<'firstSync' | 'onboarding' | 'complete'> {
  if (!(await readSetting(context, FIRST_PULL_COMPLETE_SETTING))) return 'firstSync';
  return (await listLifeAreas(context)).length === 0 ? 'onboarding' : 'complete';
}

export async function saveOnboarding(
  transaction: Transaction,
  { mode, lifeAreas, goal }: OnboardingValues,
): Promise<void> {
  await updateProfile(transaction, { mode });
  for (const lifeArea of lifeAreas) await createLifeArea(transaction, lifeArea);
  if (goal) await createGoal(transaction, goal);
}
