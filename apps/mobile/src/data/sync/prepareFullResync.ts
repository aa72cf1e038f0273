import { writableTableSchema, type Row, type WritableTable } from '@longarc/core/sync/tables';
import { gt } from 'drizzle-orm';

import type { Transaction } from '../db/localStore';
import { selectStoredRows } from '../db/storedRows';
import { SYNCED_TABLES } from '../db/syncedTables';
import { deleteSetting } from '../repositories/settings';
import { enqueueChanges } from './outbox';
import { CURSOR_SETTING } from './syncSettings';

const PAGE_ROW_COUNT = 500;

/** Queues every row with its stored `updatedAt` and resets the cursor, after the server was restored. */
export async function prepareFullResync(transaction: Transaction): Promise<void> {
  for (const table of writableTableSchema.options) {
    let lastId: string | undefined = '';
    while (lastId !== undefined) {
      const isAfterLastId = gt(SYNCED_TABLES[table].id, lastId);
      const rows: Row<WritableTable>[] = await selectStoredRows(
        transaction,
        table,
        isAfterLastId,
        PAGE_ROW_COUNT,
      );
      await enqueueChanges(
        transaction,
        table,
        rows.map((row) => ({ row, changedFields: null })),
      );
      lastId = rows.at(-1)?.id;
    }
  }
  await deleteSetting(transaction, CURSOR_SETTING);
}
