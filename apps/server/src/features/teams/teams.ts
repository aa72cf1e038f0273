import { randomUUID } from 'node:crypto';

import type { CreateTeamRequest } from '@longarc/core/api/teams';
import type { Team } from '@longarc/core/rows/team';

import { HttpError } from '../../httpError';
import { deleteInboxItems } from '../inbox/inboxItems';
import type { TeamEntry } from '../sync/rules/ownTeams';
import type { SyncTransaction } from '../sync/syncTransaction';
import { deleteInvitations } from './invitations';
import { addMember } from './memberships';
import { parseRecord } from './parseRecord';
import { releasePlans } from './releasePlans';
import { getTeam } from './teamAccess';
import { logTeamRows } from './teamRows';

export async function createTeam(
  transaction: SyncTransaction,
  { id = randomUUID(), name }: CreateTeamRequest,
): Promise<Team> {
  const { db, userId, now } = transaction;
  const { count: insertedCount } = await db.team.createMany({
    data: { id, name, ownerId: userId, createdAt: now, updatedAt: now },
    skipDuplicates: true,
  });
  if (insertedCount > 0) await addMember(transaction, await getTeam(db, id));

  const record = await db.team.findFirst({ where: { id, ownerId: userId } });
  if (!record) throw new HttpError(409, 'id_taken', 'This team couldn’t be created. Start again.');
  return parseRecord('team', record);
}

export async function renameTeam(
  { db, now, logChange }: SyncTransaction,
  team: TeamEntry,
  name: string,
): Promise<Team> {
  logChange(team.memberIds, 'team', team.id);
  const record = await db.team.update({ where: { id: team.id }, data: { name, updatedAt: now } });
  return parseRecord('team', record);
}

/** Erases `team` with its projects and tasks. */
export async function deleteTeam(transaction: SyncTransaction, team: TeamEntry): Promise<void> {
  const { db } = transaction;
  await logTeamRows(transaction, team, team.memberIds);
  await releasePlans(transaction, team, team.memberIds);
  await deleteInvitations(transaction, { teamId: team.id });

  const isTeamTask = { projectId: { in: team.projectIds } };
  const tasks = await db.task.findMany({ where: isTeamTask, select: { id: true } });
  await deleteInboxItems(
    transaction,
    tasks.map(({ id }) => id),
  );
  await db.task.deleteMany({ where: isTeamTask });
  // Memberships and projects go with the team, by their foreign keys.
  await db.team.delete({ where: { id: team.id } });
}
