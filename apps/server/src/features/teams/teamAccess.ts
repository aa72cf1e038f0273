import type { Db } from '../../database/client';
import { Prisma } from '../../generated/client';
import { HttpError } from '../../httpError';
import { listTeams, type TeamEntry } from '../sync/rules/ownTeams';
import type { SyncTransaction } from '../sync/syncTransaction';

function createTeamNotFoundError(): HttpError {
  return new HttpError(404, 'not_found', 'This team isn’t available to you any more.');
}

export async function getTeam(db: Db, teamId: string): Promise<TeamEntry> {
  const [team] = await listTeams(db, Prisma.sql`id = ${teamId}::uuid`);
  if (!team) throw createTeamNotFoundError();
  return team;
}

/** Throws a 404 error for a caller outside the team, who must not learn that it exists. */
export async function getTeamAsMember(
  { db, userId }: SyncTransaction,
  teamId: string,
): Promise<TeamEntry> {
  const team = await getTeam(db, teamId);
  if (!team.memberIds.includes(userId)) throw createTeamNotFoundError();
  return team;
}

/** Throws a 403 error with `refusalMessage` for a member who is not the owner. */
export async function getTeamAsOwner(
  transaction: SyncTransaction,
  teamId: string,
  refusalMessage: string,
): Promise<TeamEntry> {
  const team = await getTeamAsMember(transaction, teamId);
  if (team.ownerId !== transaction.userId) throw new HttpError(403, 'forbidden', refusalMessage);
  return team;
}
