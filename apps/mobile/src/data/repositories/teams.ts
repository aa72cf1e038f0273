import type { Invitation, Team, TeamMember } from '@longarc/core/rows/team';
import { and, count, eq, getTableColumns, ne, sql } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { invitations, projects, tasks, teamMembers, teams } from '../db/syncedTables';
import { listProjectProgress, type ProjectProgress } from './projectSummaries';
import { findRow } from './rows';
import { hasTaskStatus } from './taskSummaries';

export interface TeamSummary extends Team {
  memberCount: number;
  projectCount: number;
}

export interface MemberSummary extends TeamMember {
  openTaskCount: number;
}

export interface TeamDetail extends Team {
  projects: ProjectProgress[];
  members: MemberSummary[];
  /** Those not accepted. Only the owner's device has any. */
  invitations: Invitation[];
}

export function listTeams({ db }: ReadContext): Promise<TeamSummary[]> {
  return db
    .select({
      ...getTableColumns(teams),
      memberCount: db.$count(teamMembers, eq(teamMembers.teamId, teams.id)),
      projectCount: db.$count(
        projects,
        and(
          eq(projects.teamId, teams.id),
          eq(projects.deleted, false),
          eq(projects.archived, false),
        ),
      ),
    })
    .from(teams)
    .orderBy(sql`${teams.name} COLLATE NOCASE`);
}

/** Lists the members in order of joining, which is also the order in which ownership passes. */
export function listTeamMembers({ db }: ReadContext, teamId: string): Promise<MemberSummary[]> {
  const workloads = db
    .select({ assigneeId: tasks.assigneeId, taskCount: count().as('taskCount') })
    .from(projects)
    .innerJoin(tasks, eq(tasks.projectId, projects.id))
    .where(and(eq(projects.teamId, teamId), hasTaskStatus('open')))
    .groupBy(tasks.assigneeId)
    .as('workload');
  return db
    .select({
      ...getTableColumns(teamMembers),
      openTaskCount: sql<number>`coalesce(${workloads.taskCount}, 0)`,
    })
    .from(teamMembers)
    .leftJoin(workloads, eq(workloads.assigneeId, teamMembers.userId))
    .where(eq(teamMembers.teamId, teamId))
    .orderBy(teamMembers.joinedAt, teamMembers.id);
}

export async function findTeamDetail(
  context: ReadContext,
  teamId: string,
): Promise<TeamDetail | null> {
  const team = await findRow(context, 'team', teamId);
  if (!team) return null;

  const isActiveTeamProject = and(eq(projects.teamId, teamId), eq(projects.archived, false));
  return {
    ...team,
    projects: await listProjectProgress(context, isActiveTeamProject),
    members: await listTeamMembers(context, teamId),
    invitations: await context.db
      .select()
      .from(invitations)
      .where(and(eq(invitations.teamId, teamId), ne(invitations.status, 'accepted')))
      .orderBy(invitations.createdAt, invitations.email),
  };
}
