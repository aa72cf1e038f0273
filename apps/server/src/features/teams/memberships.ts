import { randomUUID } from 'node:crypto';

import { LIMITS } from '@longarc/core/limits';

import { HttpError } from '../../httpError';
import type { TeamEntry } from '../sync/rules/ownTeams';
import type { SyncTransaction } from '../sync/syncTransaction';
import { logTeamRows } from './teamRows';

export function checkMemberLimit(team: TeamEntry): void {
  if (team.memberIds.length >= LIMITS.teamMemberCount) {
    throw new HttpError(
      409,
      'team_full',
      `A team can have at most ${LIMITS.teamMemberCount} members.`,
    );
  }
}

/** Adds the user of `transaction` to `team`, and delivers its existing rows to them. */
export async function addMember(transaction: SyncTransaction, team: TeamEntry): Promise<void> {
  const { db, userId, now, logChange } = transaction;
  checkMemberLimit(team);

  const id = randomUUID();
  logChange([...team.memberIds, userId], 'teamMember', id);
  await logTeamRows(transaction, team, [userId]);

  const { displayName } = await db.profile.findUniqueOrThrow({ where: { id: userId } });
  const role = team.ownerId === userId ? 'owner' : 'member';
  await db.teamMember.create({
    data: { id, teamId: team.id, userId, role, displayName, joinedAt: now, updatedAt: now },
  });
}
