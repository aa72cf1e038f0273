import { Prisma } from '../../generated/client';
import { resetAttempts } from '../auth/attemptLimit';
import { listOwnTeams, listTeams, type TeamEntry } from '../sync/rules/ownTeams';
import type { SyncTransaction } from '../sync/syncTransaction';
import { deleteInvitations, INVITATION_LIMIT } from './invitations';
import { removeMember } from './removeMember';

/**
 * Prepares the deletion of the user of `transaction`. Afterwards they own nothing that is shared,
 * and no row of another user holds their id or address. Call it while their profile still exists.
 */
export async function releaseTeamData(transaction: SyncTransaction): Promise<void> {
  const { db, userId } = transaction;
  for (const team of await listOwnTeams(transaction)) await removeMember(transaction, team, userId);

  const formerTeams = await listTeamsReferringToUser(transaction);
  for (const team of formerTeams) await transferSharedRows(transaction, team);
  await clearAssignments(transaction, formerTeams);

  const { email } = await db.profile.findUniqueOrThrow({ where: { id: userId } });
  await deleteInvitations(transaction, { email });
  await resetAttempts(db, INVITATION_LIMIT, userId);
}

function listTeamsReferringToUser({ db, userId }: SyncTransaction) {
  const user = Prisma.sql`${userId}::uuid`;
  return listTeams(
    db,
    Prisma.sql`id IN (
      SELECT "teamId" FROM "Project" WHERE "ownerId" = ${user}
      UNION
      SELECT project."teamId" FROM "Task" AS task JOIN "Project" AS project ON project.id = task."projectId"
      WHERE task."ownerId" = ${user} OR task."assigneeId" = ${user} OR task."assignedById" = ${user})`,
  );
}

/** Passes the projects and tasks that the user created in `team` to its owner. */
async function transferSharedRows(
  { db, userId, now, logChange }: SyncTransaction,
  team: TeamEntry,
) {
  const select = { id: true };
  const isOwnProject = { ownerId: userId, teamId: team.id };
  const isOwnTask = { ownerId: userId, projectId: { in: team.projectIds } };
  const projects = await db.project.findMany({ where: isOwnProject, select });
  const tasks = await db.task.findMany({ where: isOwnTask, select });
  for (const { id } of projects) logChange(team.memberIds, 'project', id);
  for (const { id } of tasks) logChange(team.memberIds, 'task', id);

  const data = { ownerId: team.ownerId, updatedAt: now };
  await db.project.updateMany({ where: isOwnProject, data: { ...data, lifeAreaId: null } });
  await db.task.updateMany({ where: isOwnTask, data });
}

/** Takes the user's id off others' tasks, including those that have since left their team. */
async function clearAssignments(
  { db, userId, now, logChange }: SyncTransaction,
  teams: TeamEntry[],
) {
  const tasks = await db.task.findMany({
    where: { OR: [{ assigneeId: userId }, { assignedById: userId }] },
    select: { id: true, ownerId: true, projectId: true },
  });
  for (const { id, ownerId, projectId } of tasks) {
    const team = teams.find(({ projectIds }) => projectId && projectIds.includes(projectId));
    logChange(team?.memberIds ?? [ownerId], 'task', id);
  }
  await db.task.updateMany({
    where: { assigneeId: userId },
    data: { assigneeId: null, assignedById: null, updatedAt: now },
  });
  await db.task.updateMany({
    where: { assignedById: userId },
    data: { assignedById: null, updatedAt: now },
  });
}
