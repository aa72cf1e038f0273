import {
  syncedTableSchema,
  writableTableSchema,
  type Row,
  type WritableTable,
} from '@longarc/core/sync/tables';
import { desc, eq, gt, sql } from 'drizzle-orm';

import type { ReadContext, Transaction } from '../db/localStore';
import { outbox } from '../db/localTables';
import { selectStoredRows } from '../db/storedRows';
import { SYNCED_TABLES } from '../db/syncedTables';
import { deleteSetting } from '../repositories/settings';
import { enqueueChanges } from './outbox';
import { CURSOR_SETTING } from './syncSettings';

const PAGE_ROW_COUNT = 500;
const PULL_ONLY_TABLES = syncedTableSchema.exclude(writableTableSchema.options).options;

/** Queues every row ahead of the pending edits and resets the cursor, after the server was restored. */
export async function prepareFullResync(transaction: Transaction): Promise<void> {
  const { db, changedTables } = transaction;
  const syncedTimestamps = await readSyncedTimestamps(transaction);
  for (const table of writableTableSchema.options) {
    await enqueueStoredRows(transaction, table, syncedTimestamps);
  }
  await db
    .update(outbox)
    .set({ sequence: sql`${outbox.sequence} + (SELECT max(sequence) FROM ${outbox})` })
    .where(eq(outbox.isResent, false));

  // The pull brings back those that the server still has.
  for (const table of PULL_ONLY_TABLES) {
    await db.delete(SYNCED_TABLES[table]);
    changedTables.add(table);
  }
  await deleteSetting(transaction, CURSOR_SETTING);
}

/** Maps the id of each row with pending edits to its `updatedAt` before the first of them. */
async function readSyncedTimestamps({ db }: ReadContext): Promise<Map<string, string | null>> {
  const entries = await db
    .select({ targetId: outbox.targetId, previousUpdatedAt: outbox.previousUpdatedAt })
    .from(outbox)
    .orderBy(desc(outbox.sequence));
  return new Map(entries.map((entry) => [entry.targetId, entry.previousUpdatedAt]));
}

async function enqueueStoredRows(
  transaction: Transaction,
  table: WritableTable,
  syncedTimestamps: Map<string, string | null>,
): Promise<void> {
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const isAfterLastId = gt(SYNCED_TABLES[table].id, lastId);
    const rows: Row<WritableTable>[] = await selectStoredRows(
      transaction,
      table,
      isAfterLastId,
      PAGE_ROW_COUNT,
    );
    // With the time of a pending edit, the row's stale fields would outrank newer ones.
    const changes = rows.map((row) => ({
      row: { ...row, updatedAt: syncedTimestamps.get(row.id) ?? row.updatedAt },
      changedFields: null,
      isResent: true,
    }));
    await enqueueChanges(transaction, table, changes);
    lastId = rows.at(-1)?.id;
  }
}
