import { max } from 'drizzle-orm';

import type { ReadContext, Transaction } from '../db/localStore';
import { SYNCED_TABLES } from '../db/syncedTables';
import { updateRow } from './rows';

export type OrderedTable = 'habit' | 'lifeArea' | 'savedStart' | 'task';

/** Returns an `order` that sorts after every row of `table`. */
export async function getNextOrder({ db }: ReadContext, table: OrderedTable): Promise<number> {
  const result = await db
    .select({ maxOrder: max(SYNCED_TABLES[table].order) })
    .from(SYNCED_TABLES[table])
    .get();
  return (result?.maxOrder ?? -1) + 1;
}

/** Sets the `order` of each row to the index of its id in `ids`. */
export async function reorderRows(
  transaction: Transaction,
  table: OrderedTable,
  ids: string[],
): Promise<void> {
  for (const [order, id] of ids.entries()) await updateRow(transaction, table, id, { order });
}
