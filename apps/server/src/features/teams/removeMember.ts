import { deleteInboxItems } from '../inbox/inboxItems';
import type { TeamEntry } from '../sync/rules/ownTeams';
import type { SyncTransaction } from '../sync/syncTransaction';
import { deleteInvitations } from './invitations';
import { releasePlans } from './releasePlans';
import { logTeamRows } from './teamRows';
import { deleteTeam } from './teams';

/** Ends a membership. A team that loses its owner passes to the longest-standing member, or is deleted. */
export async function removeMember(
  transaction: SyncTransaction,
  team: TeamEntry,
  memberId: string,
): Promise<void> {
  const { db, logChange } = transaction;
  const longestStandingId = team.memberIds.find((id) => id !== memberId);
  if (!longestStandingId) return deleteTeam(transaction, team);

  const where = { teamId_userId: { teamId: team.id, userId: memberId } };
  const membership = await db.teamMember.findUniqueOrThrow({ where });
  logChange(team.memberIds, 'teamMember', membership.id);
  await logTeamRows(transaction, team, [memberId]);
  await db.teamMember.delete({ where });

  const { email } = await db.profile.findUniqueOrThrow({ where: { id: memberId } });
  await deleteInvitations(transaction, { teamId: team.id, email });
  await releasePlans(transaction, team, [memberId]);
  await unassignOpenTasks(transaction, team, memberId);
  if (team.ownerId === memberId) await transferOwnership(transaction, team, longestStandingId);
}

async function unassignOpenTasks(transaction: SyncTransaction, team: TeamEntry, memberId: string) {
  const { db, now, logChange } = transaction;
  const isAssigned = { projectId: { in: team.projectIds }, assigneeId: memberId };
  const tasks = await db.task.findMany({ where: isAssigned, select: { id: true, status: true } });
  await deleteInboxItems(
    transaction,
    tasks.map(({ id }) => id),
  );

  for (const { id, status } of tasks) {
    if (status === 'open') logChange(team.memberIds, 'task', id);
  }
  // The write times stay, so that a reassignment which another member made offline still applies.
  await db.task.updateMany({
    where: { ...isAssigned, status: 'open' },
    data: { assigneeId: null, assignedById: null, updatedAt: now },
  });
}

async function transferOwnership(
  { db, now, logChange }: SyncTransaction,
  team: TeamEntry,
  newOwnerId: string,
) {
  const teamId = team.id;
  logChange(team.memberIds, 'team', teamId);
  await db.team.update({ where: { id: teamId }, data: { ownerId: newOwnerId, updatedAt: now } });

  const membership = await db.teamMember.update({
    where: { teamId_userId: { teamId, userId: newOwnerId } },
    data: { role: 'owner', updatedAt: now },
  });
  logChange(team.memberIds, 'teamMember', membership.id);

  const invitations = await db.invitation.updateManyAndReturn({
    where: { teamId },
    data: { invitedBy: newOwnerId, updatedAt: now },
  });
  for (const { id } of invitations) logChange([team.ownerId, newOwnerId], 'invitation', id);
}
