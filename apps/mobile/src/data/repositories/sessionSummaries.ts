import type { FocusSession } from '@longarc/core/rows/focusSession';
import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';

import { translate } from '@/i18n/translate';

import type { ReadContext, TableName } from '../db/localStore';
import { focusSessions, goals, lifeAreas, presets, projects, tasks } from '../db/syncedTables';
import { EFFECTIVE_LIFE_AREA_ID, IS_SESSION_GOAL } from './joins';

/** A session with the names that are shown beside it. */
export interface SessionSummary extends FocusSession {
  /** The title of its task, else of its goal, else the name of its preset. */
  name: string;
  taskTitle: string | null;
  goalTitle: string | null;
  color: string | null;
}

export const SESSION_SUMMARY_TABLES: TableName[] = [
  'focusSession',
  'task',
  'goal',
  'project',
  'preset',
  'lifeArea',
];

/** Matches the sessions that the history lists, whether or not they count. */
export const IS_ENDED_SESSION = and(
  eq(focusSessions.deleted, false),
  inArray(focusSessions.state, ['finished', 'abandoned']),
);

/** Selects the undeleted sessions that match `condition`, the latest first. */
export function selectSessionSummaries({ db }: ReadContext, condition: SQL | undefined) {
  const fallbackName = translate('common.focusSession');
  return db
    .select({
      ...getTableColumns(focusSessions),
      name: sql<string>`coalesce(${tasks.title}, ${goals.title}, ${presets.name}, ${fallbackName})`,
      taskTitle: tasks.title,
      goalTitle: goals.title,
      color: lifeAreas.color,
    })
    .from(focusSessions)
    .leftJoin(tasks, eq(tasks.id, focusSessions.taskId))
    .leftJoin(goals, IS_SESSION_GOAL)
    .leftJoin(projects, eq(projects.id, tasks.projectId))
    .leftJoin(presets, eq(presets.id, focusSessions.presetId))
    .leftJoin(lifeAreas, eq(lifeAreas.id, EFFECTIVE_LIFE_AREA_ID))
    .where(and(eq(focusSessions.deleted, false), condition))
    .orderBy(desc(focusSessions.startedAt));
}

/** Returns the running or paused session. Until a sync settles two of them, it is the later one. */
export async function findActiveSession(context: ReadContext): Promise<SessionSummary | null> {
  const isActive = inArray(focusSessions.state, ['running', 'paused']);
  return (await selectSessionSummaries(context, isActive).get()) ?? null;
}

/** Lists the ids of the latest `limit` ended sessions. */
export async function listEndedSessionIds({ db }: ReadContext, limit: number): Promise<string[]> {
  const sessions = await db
    .select({ id: focusSessions.id })
    .from(focusSessions)
    .where(IS_ENDED_SESSION)
    .orderBy(desc(focusSessions.startedAt))
    .limit(limit);
  return sessions.map(({ id }) => id);
}

export async function findSessionSummary(
  context: ReadContext,
  id: string,
): Promise<SessionSummary | null> {
  return (await selectSessionSummaries(context, eq(focusSessions.id, id)).get()) ?? null;
}
