import { and, eq, sql } from 'drizzle-orm';

import { focusSessions, goals, projects, tasks } from '../db/syncedTables';

export const IS_TASK_GOAL = and(eq(goals.id, tasks.goalId), eq(goals.deleted, false));

export const IS_TASK_PROJECT = and(eq(projects.id, tasks.projectId), eq(projects.deleted, false));

export const IS_SESSION_GOAL = and(
  eq(goals.id, focusSessions.resolvedGoalId),
  eq(goals.deleted, false),
);

/** The life area of a task or session, in a query that joins its goal, task and project. */
export const EFFECTIVE_LIFE_AREA_ID = sql`coalesce(${goals.lifeAreaId}, ${tasks.lifeAreaId}, ${projects.lifeAreaId})`;
