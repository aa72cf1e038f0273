import { BUILT_IN_PRESETS } from '@longarc/core/presets/builtInPresets';
import { choosePreset } from '@longarc/core/presets/choosePreset';
import type { Preset } from '@longarc/core/rows/preset';
import { and, desc, eq, isNotNull, type SQL } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { focusSessions } from '../db/syncedTables';
import { listPresets } from './presets';
import { findRow } from './rows';
import type { SessionSetup } from './sessionCommands';
import { IS_ENDED_SESSION } from './sessionSummaries';

/** What the user chose. Ids that name no row are ignored. */
export interface SetupSelection {
  taskId?: string;
  goalId?: string;
  presetId?: string;
}

/** Returns what the play button of a task starts. */
export function resolveTaskSetup(context: ReadContext, taskId: string): Promise<SessionSetup> {
  return resolveSetup(context, { taskId });
}

/** Completes `selection` with the preset that suits its task or goal. */
export async function resolveSetup(
  context: ReadContext,
  { taskId, goalId, presetId }: SetupSelection,
): Promise<SessionSetup> {
  const task = taskId ? await findRow(context, 'task', taskId) : null;
  const goal = goalId ? await findRow(context, 'goal', goalId) : null;
  const isSameWork = task
    ? eq(focusSessions.taskId, task.id)
    : goal && eq(focusSessions.resolvedGoalId, goal.id);
  const preset = choosePreset(await listPresets(context), {
    preferredPresetId: presetId ?? (isSameWork && (await findLastPresetId(context, isSameWork))),
    estimateMin: task?.estimateMin,
    lastUsedPresetId: await findLastPresetId(context),
  });
  return { ...toPresetSetup(preset), taskId: task?.id ?? null, goalId: goal?.id ?? null };
}

/** `preset` is undefined only before the first pull has delivered the built-in presets. */
export function toPresetSetup(
  preset: Preset | undefined,
): Pick<SessionSetup, 'presetId' | 'plannedMin'> {
  return { presetId: preset?.id ?? null, plannedMin: (preset ?? BUILT_IN_PRESETS[0]).durationMin };
}

async function findLastPresetId({ db }: ReadContext, condition?: SQL): Promise<string | null> {
  const [session] = await db
    .select({ presetId: focusSessions.presetId })
    .from(focusSessions)
    .where(and(IS_ENDED_SESSION, isNotNull(focusSessions.presetId), condition))
    .orderBy(desc(focusSessions.startedAt))
    .limit(1);
  return session?.presetId ?? null;
}
