import {
  SNAPSHOT_VERSION,
  type CompanionGoal,
  type CompanionSession,
  type CompanionSetup,
  type CompanionSnapshot,
} from '@longarc/core/companion/snapshot';
import type { Preset } from '@longarc/core/rows/preset';
import { getStateChangedAt } from '@longarc/core/sessions/timing';

import type { ReadContext, TableName } from '@/data/db/localStore';
import { listGoalProgressByIds, type GoalProgress } from '@/data/repositories/goalProgress';
import { HABIT_TABLES } from '@/data/repositories/habits';
import { listPresets } from '@/data/repositories/presets';
import { listSavedStarts, type SavedStartSummary } from '@/data/repositories/savedStarts';
import { resolveSetup, toPresetSetup } from '@/data/repositories/sessionSetup';
import {
  findActiveSession,
  listEndedSessionIds,
  SESSION_SUMMARY_TABLES,
  type SessionSummary,
} from '@/data/repositories/sessionSummaries';

import { buildSnapshotDays } from './buildSnapshotDays';

/** A WatchConnectivity message holds 65 KB, which the snapshot shares with command ids and tokens. */
const MAX_BYTE_COUNT = 55_000;
const MAX_LIST_LENGTH = 20;

export const SNAPSHOT_TABLES: TableName[] = [
  ...SESSION_SUMMARY_TABLES,
  ...HABIT_TABLES,
  'profile',
  'savedStart',
];

/** Builds the snapshot for `now`. Its lists are shortened until it fits in `MAX_BYTE_COUNT`. */
export async function buildCompanionSnapshot(
  context: ReadContext,
  now: Date,
  maxListLength = MAX_LIST_LENGTH,
): Promise<CompanionSnapshot> {
  const snapshot = await readSnapshot(context, now, maxListLength);
  const byteCount = new TextEncoder().encode(JSON.stringify(snapshot)).length;
  return byteCount <= MAX_BYTE_COUNT
    ? snapshot
    : buildCompanionSnapshot(context, now, Math.floor(maxListLength / 2));
}

async function readSnapshot(
  context: ReadContext,
  now: Date,
  maxListLength: number,
): Promise<CompanionSnapshot> {
  const activeSession = await findActiveSession(context);
  const session = activeSession && toSessionEntry(activeSession);
  const presets = (await listPresets(context)).map(toPresetEntry);
  const { presetId: defaultPresetId } = await resolveSetup(context, {});
  const savedStarts = (await listSavedStarts(context))
    .slice(0, maxListLength)
    .map(toSavedStartEntry);
  const days = await buildSnapshotDays(context, now, maxListLength);
  const goalIds = [session, ...savedStarts, ...days.flatMap(({ tasks }) => tasks)].flatMap(
    (entry) => entry?.setup.resolvedGoalId ?? [],
  );

  return {
    version: SNAPSHOT_VERSION,
    userId: context.userId,
    session,
    endedSessionIds: await listEndedSessionIds(context, MAX_LIST_LENGTH),
    defaultSetup: presets.find(({ id }) => id === defaultPresetId)?.setup ?? null,
    presets: presets.slice(0, maxListLength),
    savedStarts,
    goals: (await listGoalProgressByIds(context, goalIds)).map(toGoalEntry),
    days,
  };
}

function toGoalEntry({ id, title, color, targetMinutes, focusedSec }: GoalProgress): CompanionGoal {
  return { id, title, color, targetMin: targetMinutes, focusedSec };
}

function toSessionEntry(session: SessionSummary): CompanionSession {
  const { name, plannedMin, presetId, taskId, goalId, resolvedGoalId } = session;
  return {
    id: session.id,
    setup: { name, plannedMin, presetId, taskId, goalId, resolvedGoalId },
    state: session.state === 'paused' ? 'paused' : 'running',
    startedAtMs: Date.parse(session.startedAt),
    pausedAtMs: session.pausedAt ? Date.parse(session.pausedAt) : null,
    pausedTotalSec: session.pausedTotalSec,
    stateChangedAtMs: Date.parse(getStateChangedAt(session)),
  };
}

function toPresetEntry(preset: Preset) {
  const { id, kind, name } = preset;
  const links = { taskId: null, goalId: null, resolvedGoalId: null };
  return { id, kind, setup: { ...toPresetSetup(preset), ...links, name } };
}

function toSavedStartEntry(savedStart: SavedStartSummary) {
  const { id, label, color, taskTitle, goalTitle, presetName, resolvedGoalId } = savedStart;
  const name = taskTitle ?? goalTitle ?? presetName ?? label;
  const setup: CompanionSetup = { ...savedStart.setup, name, resolvedGoalId };
  return { id, label, color, setup };
}
