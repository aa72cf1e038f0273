import type { PullReply } from '@longarc/core/api/sync';
import { groupBy } from '@longarc/core/collections';
import { createReceivedProfileSchema } from '@longarc/core/rows/profile';
import { isSyncedTable, ROW_SCHEMAS, type Row, type SyncedTable } from '@longarc/core/sync/tables';

import { isAnyOf } from '../db/conditions';
import type { ReadContext, Transaction } from '../db/localStore';
import { outbox } from '../db/localTables';
import { removeStoredRows, replaceStoredRows } from '../db/storedRows';
import { getProfile } from '../repositories/profile';
import { readSetting, writeSetting } from '../repositories/settings';
import type { OutboxEntry } from './outbox';
import { CURSOR_SETTING, FIRST_PULL_COMPLETE_SETTING } from './syncSettings';

/**
 * Stores the rows of `page` together with its cursor. Pending local edits stay on top. A table or row
 * that only a newer app can read is skipped, because failing on it would block every later page.
 */
export async function applyPulledPage(transaction: Transaction, page: PullReply): Promise<void> {
  for (const [table, changes] of groupBy(page.changes, (change) => change.table)) {
    if (!isSyncedTable(table)) continue;
    const rows = await parseReadableRows(transaction, table, changes);
    const pendingEntries = await transaction.db
      .select()
      .from(outbox)
      .where(
        isAnyOf(
          outbox.targetId,
          rows.map(({ id }) => id),
        ),
      )
      .orderBy(outbox.sequence);
    const entriesById = groupBy(pendingEntries, ({ targetId }) => targetId);
    await replaceStoredRows(
      transaction,
      table,
      rows.map((row) => entriesById.get(row.id)?.reduce(applyPendingEdit, row) ?? row),
    );
  }

  for (const [table, removals] of groupBy(page.removed, (removal) => removal.table)) {
    if (!isSyncedTable(table)) continue;
    await removeStoredRows(
      transaction,
      table,
      removals.map(({ id }) => id),
    );
  }

  await writeSetting(transaction, CURSOR_SETTING, page.cursor, { isSilent: true });
  if (!page.hasMore && !(await readSetting(transaction, FIRST_PULL_COMPLETE_SETTING))) {
    await writeSetting(transaction, FIRST_PULL_COMPLETE_SETTING, true);
  }
}

async function parseReadableRows(
  context: ReadContext,
  table: SyncedTable,
  changes: PullReply['changes'],
): Promise<Row[]> {
  const schema =
    table === 'profile'
      ? createReceivedProfileSchema((await getProfile(context)).timezone)
      : ROW_SCHEMAS[table];
  return changes.flatMap(({ row }) => schema.safeParse(row).data ?? []);
}

function applyPendingEdit(row: Row, { row: editedRow, changedFields }: OutboxEntry): Row {
  const editedValues = Object.entries(editedRow).filter(
    ([field]) => changedFields?.includes(field) ?? true,
  );
  const updatedAt = editedRow.updatedAt > row.updatedAt ? editedRow.updatedAt : row.updatedAt;
  return { ...row, ...Object.fromEntries(editedValues), updatedAt };
}
