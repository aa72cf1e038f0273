import type { PullReply } from '@longarc/core/api/sync';
import { groupBy } from '@longarc/core/collections';
import type { Row } from '@longarc/core/sync/tables';

import type { Db } from '../../database/client';
import { listChangesAfter, type ChangeLogEntry } from './changeLog';
import { formatCursor, getEpoch, parseCursor } from './cursor';
import { findVisibleRows } from './readRows';
import { redactRow } from './visibility';

const PAGE_ROW_COUNT = 1_000;
/** Ends a page of long notes early, so that it still downloads on a slow connection. */
const PAGE_TEXT_LENGTH = 1_000_000;

export async function pullChanges(
  db: Db,
  userId: string,
  cursor: string | undefined,
): Promise<PullReply> {
  const epoch = await getEpoch(db);
  let sequence = parseCursor(cursor, epoch);
  const entries = await listChangesAfter(db, userId, sequence, PAGE_ROW_COUNT + 1);
  const pageEntries = entries.slice(0, PAGE_ROW_COUNT);
  const rows = await readLoggedRows(db, userId, pageEntries);

  const changes: PullReply['changes'] = [];
  const removed: PullReply['removed'] = [];
  let textLength = 0;
  for (const entry of pageEntries) {
    const row = rows.get(entry);
    if (row) changes.push({ table: entry.tableName, row });
    else removed.push({ table: entry.tableName, id: entry.rowId });

    sequence = entry.sequence;
    textLength += row ? measureLongText(row) : 0;
    if (textLength > PAGE_TEXT_LENGTH) break;
  }
  const hasMore = changes.length + removed.length < entries.length;
  return { changes, removed, cursor: formatCursor(epoch, sequence), hasMore };
}

/** Maps each entry to its row as `userId` sees it. An entry whose row is not visible is left out. */
async function readLoggedRows(db: Db, userId: string, entries: ChangeLogEntry[]) {
  const rows = new Map<ChangeLogEntry, Row>();
  for (const [table, tableEntries] of groupBy(entries, (entry) => entry.tableName)) {
    const storedRows = await findVisibleRows(
      db,
      userId,
      table,
      tableEntries.map(({ rowId }) => rowId),
    );
    for (const entry of tableEntries) {
      const stored = storedRows.get(entry.rowId);
      if (stored) rows.set(entry, redactRow(table, stored.row, userId));
    }
  }
  return rows;
}

function measureLongText(row: Row): number {
  if ('notes' in row) return row.notes.length;
  if ('text' in row) return row.text.length;
  return 'note' in row ? (row.note?.length ?? 0) : 0;
}
