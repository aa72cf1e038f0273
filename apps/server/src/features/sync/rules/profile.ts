import type { Profile } from '@longarc/core/rows/profile';

import { ChangeRejectedError } from '../rejection';
import type { SyncTransaction } from '../syncTransaction';
import { saveWrites } from '../writeRows';
import { listOwnTeams } from './ownTeams';
import type { TableRules } from './tableRules';

export function createProfileRules(transaction: SyncTransaction): TableRules<Profile> {
  return {
    constrain(previous, next) {
      if (!previous)
        throw new ChangeRejectedError('not_found', 'You can only change your own profile.');
      const { email, country, ageConfirmed, emailVerified, createdAt, deleted } = previous;
      return { ...next, email, country, ageConfirmed, emailVerified, createdAt, deleted };
    },

    async save(writes) {
      for (const { previous, next } of writes) {
        const { displayName } = next.row;
        if (displayName !== previous?.row.displayName)
          await renameMemberships(transaction, displayName);
      }
      await saveWrites(transaction, 'profile', writes);
    },
  };
}

async function renameMemberships(transaction: SyncTransaction, displayName: string) {
  const { db, userId, now } = transaction;
  for (const team of await listOwnTeams(transaction)) {
    const where = { teamId_userId: { teamId: team.id, userId } };
    const membership = await db.teamMember.findUniqueOrThrow({ where });
    transaction.logChange(team.memberIds, 'teamMember', membership.id);
    await db.teamMember.update({ where, data: { displayName, updatedAt: now } });
  }
}
