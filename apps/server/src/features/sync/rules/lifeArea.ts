import { LIMITS } from '@longarc/core/limits';
import type { LifeArea } from '@longarc/core/rows/lifeArea';
import { normalizeName } from '@longarc/core/text/names';

import type { RowWrite } from '../merge';
import type { SyncTransaction } from '../syncTransaction';
import { saveWrites } from '../writeRows';
import type { TableRules } from './tableRules';

/** Keeps names unique: of two life areas with one name, the one that arrives later gets a number. */
export function createLifeAreaRules(transaction: SyncTransaction): TableRules<LifeArea> {
  return {
    async save(writes) {
      const releasedIds = writes
        .filter((write) => !keepsStoredName(write))
        .map(({ next }) => next.row.id);
      const nameHolders = await transaction.db.lifeArea.findMany({
        where: { ownerId: transaction.userId, deleted: false, id: { notIn: releasedIds } },
      });
      const usedNames = new Set(nameHolders.map(({ name }) => normalizeName(name)));

      const uniqueWrites = writes.map((write) => {
        if (write.next.row.deleted || keepsStoredName(write)) return write;
        const name = findUnusedName(write.next.row.name, usedNames);
        usedNames.add(normalizeName(name));
        return { ...write, next: { ...write.next, row: { ...write.next.row, name } } };
      });
      await saveWrites(transaction, 'lifeArea', uniqueWrites);
    },
  };
}

function keepsStoredName({ previous, next }: RowWrite<LifeArea>): boolean {
  return previous?.row.name === next.row.name && !previous.row.deleted && !next.row.deleted;
}

function findUnusedName(name: string, usedNames: Set<string>): string {
  let candidate = name;
  for (let number = 2; usedNames.has(normalizeName(candidate)); number += 1) {
    const suffix = ` (${number})`;
    // Truncation can split a surrogate pair, whose first half is then dropped.
    const prefix = name
      .slice(0, LIMITS.lifeAreaNameLength - suffix.length)
      .replace(/\p{Surrogate}$/u, '');
    candidate = prefix + suffix;
  }
  return candidate;
}
