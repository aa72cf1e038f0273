import type { Project } from '@longarc/core/rows/project';
import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { focusSessions, lifeAreas, projects, tasks, teams } from '../db/syncedTables';
import { selectFocusedSec } from './focusTotals';
import { selectTaskSummaries, type TaskSummary } from './taskSummaries';

export interface ProjectSummary extends Project {
  teamName: string | null;
  lifeAreaName: string | null;
  /** The colour of its life area. */
  color: string | null;
}

export interface ProjectProgress extends ProjectSummary {
  openTaskCount: number;
  doneTaskCount: number;
  /** The open tasks that are assigned to the user. */
  ownTaskCount: number;
}

export interface ProjectDetail extends ProjectProgress {
  teamOwnerId: string | null;
  /** The user's own time, since sessions are never shared. */
  focusedSec: number;
  remainingEstimateMin: number;
}

const IS_PROJECT_TASK = and(eq(tasks.projectId, projects.id), eq(tasks.deleted, false));
const IS_OPEN_TASK = and(IS_PROJECT_TASK, eq(tasks.status, 'open'));

const SUMMARY_COLUMNS = {
  ...getTableColumns(projects),
  teamName: teams.name,
  lifeAreaName: lifeAreas.name,
  color: lifeAreas.color,
};

function getProgressColumns({ db, userId }: ReadContext) {
  return {
    ...SUMMARY_COLUMNS,
    openTaskCount: db.$count(tasks, IS_OPEN_TASK),
    doneTaskCount: db.$count(tasks, and(IS_PROJECT_TASK, eq(tasks.status, 'done'))),
    ownTaskCount: db.$count(tasks, and(IS_OPEN_TASK, eq(tasks.assigneeId, userId))),
  };
}

const TEAM_JOIN = eq(teams.id, projects.teamId);
const LIFE_AREA_JOIN = eq(lifeAreas.id, projects.lifeAreaId);

/** Active before archived, personal before shared, then by team and name. */
const PROJECT_ORDER = [
  projects.archived,
  sql`${teams.name} COLLATE NOCASE`,
  projects.teamId,
  sql`${projects.name} COLLATE NOCASE`,
];

/** Lists personal and shared projects, archived ones included. */
export function listProjects({ db }: ReadContext): Promise<ProjectSummary[]> {
  return db
    .select(SUMMARY_COLUMNS)
    .from(projects)
    .leftJoin(teams, TEAM_JOIN)
    .leftJoin(lifeAreas, LIFE_AREA_JOIN)
    .where(eq(projects.deleted, false))
    .orderBy(...PROJECT_ORDER);
}

export function listProjectProgress(
  context: ReadContext,
  condition?: SQL,
): Promise<ProjectProgress[]> {
  return context.db
    .select(getProgressColumns(context))
    .from(projects)
    .leftJoin(teams, TEAM_JOIN)
    .leftJoin(lifeAreas, LIFE_AREA_JOIN)
    .where(and(eq(projects.deleted, false), condition))
    .orderBy(...PROJECT_ORDER);
}

export async function findProjectDetail(
  context: ReadContext,
  projectId: string,
): Promise<ProjectDetail | null> {
  const { db } = context;
  const taskIds = db.select({ id: tasks.id }).from(tasks).where(eq(tasks.projectId, projectId));
  const [project] = await db
    .select({
      ...getProgressColumns(context),
      teamOwnerId: teams.ownerId,
      focusedSec: selectFocusedSec(inArray(focusSessions.taskId, taskIds)),
      remainingEstimateMin: sql<number>`(
        SELECT coalesce(sum(${tasks.estimateMin}), 0) FROM ${tasks} WHERE ${IS_OPEN_TASK})`,
    })
    .from(projects)
    .leftJoin(teams, TEAM_JOIN)
    .leftJoin(lifeAreas, LIFE_AREA_JOIN)
    .where(and(eq(projects.id, projectId), eq(projects.deleted, false)));
  return project ?? null;
}

/** Lists up to `limit` tasks: the open ones by due date, then the completed ones, latest first. */
export async function listProjectTasks(
  context: ReadContext,
  projectId: string,
  limit: number,
): Promise<TaskSummary[]> {
  const selectTasks = (status: TaskSummary['status']) =>
    selectTaskSummaries(context, and(eq(tasks.projectId, projectId), eq(tasks.status, status)));

  const openTasks = await selectTasks('open')
    .orderBy(sql`${tasks.dueDate} NULLS LAST`, tasks.order, tasks.title, tasks.id)
    .limit(limit);
  const doneTasks = await selectTasks('done')
    .orderBy(desc(tasks.completedAt), tasks.id)
    .limit(limit - openTasks.length);
  return [...openTasks, ...doneTasks];
}
