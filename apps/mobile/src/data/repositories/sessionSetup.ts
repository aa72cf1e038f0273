import { BUILT_IN_PRESETS } from '@longarc/core/presets/builtInPresets';
import { choosePreset } from '@longarc/core/presets/choosePreset';
import type { Preset } from '@longarc/core/rows/preset';
import type { Task } from '@longarc/core/rows/task';
import { and, desc, eq, isNotNull, type SQL } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { focusSessions } from '../db/syncedTables';
import { listPresets } from './presets';
import { findRow } from './rows';
import type { SessionSetup } from './sessionCommands';
import { resolveCurrentLinks } from './sessionLinks';
import { IS_ENDED_SESSION } from './sessionSummaries';

/** What the user chose. Ids that name no row are ignored. */
export type SetupSelection = Partial<SessionSetup>;

interface LoadedSelection extends Pick<SetupSelection, 'presetId'> {
  task: Pick<Task, 'id' | 'estimateMin'> | null;
  goal?: { id: string } | null;
}

/** Returns what the play button of a task starts. */
export function resolveTaskSetup(context: ReadContext, taskId: string): Promise<SessionSetup> {
  return resolveSetup(context, { taskId });
}

/** Completes `selection` with the preset that suits its task or goal. */
export async function resolveSetup(
  context: ReadContext,
  { taskId, goalId, presetId, plannedMin }: SetupSelection,
): Promise<SessionSetup> {
  const task = taskId ? await findRow(context, 'task', taskId) : null;
  const goal = goalId ? await findRow(context, 'goal', goalId) : null;
  const completeSetup = await createSetupResolver(context);
  const setup = await completeSetup({ task, goal, presetId });
  return plannedMin ? { ...setup, plannedMin } : setup;
}

/** Loads what every set-up needs, so that the returned function takes one query for each. */
export async function createSetupResolver(context: ReadContext) {
  const presets = await listPresets(context);
  const lastUsedPresetId = await findLastPresetId(context);

  return async function completeSetup({
    task,
    goal,
    presetId,
  }: LoadedSelection): Promise<SessionSetup> {
    const hasSameLink = task
      ? eq(focusSessions.taskId, task.id)
      : goal && eq(focusSessions.resolvedGoalId, goal.id);
    const preset = choosePreset(presets, {
      preferredPresetId:
        presetId ?? (hasSameLink && (await findLastPresetId(context, hasSameLink))),
      estimateMin: task?.estimateMin,
      lastUsedPresetId,
    });
    return { ...toPresetSetup(preset), taskId: task?.id ?? null, goalId: goal?.id ?? null };
  };
}

/** Returns the set-up with which the latest ended session is worked again. */
export async function resolveRepeatSetup(context: ReadContext): Promise<SessionSetup> {
  const [session] = await context.db
    .select()
    .from(focusSessions)
    .where(IS_ENDED_SESSION)
    .orderBy(desc(focusSessions.startedAt))
    .limit(1);
  if (!session) return resolveSetup(context, {});
  return resolveSetup(context, { ...session, ...(await resolveCurrentLinks(context, session)) });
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
