import type { SyncedTable } from '@longarc/core/sync/tables';

import { Prisma } from '../../generated/client';

/** Quotes an identifier. `name` must come from the source code, never from a request. */
export function quoteIdentifier(name: string): Prisma.Sql {
  return Prisma.raw(`"${name}"`);
}

export function quoteTableName(table: SyncedTable | 'taskPlan'): Prisma.Sql {
  return quoteIdentifier(table.charAt(0).toUpperCase() + table.slice(1));
}
