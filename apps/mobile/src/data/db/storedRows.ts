import { listFieldNames, type Row, type SyncedTable } from '@longarc/core/sync/tables';
import { normalizeName, normalizeSearchText } from '@longarc/core/text/names';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';

import { isAnyOf } from './conditions';
import type { ReadContext, Transaction } from './localStore';
import { invalidateStreakCheckpoints } from './streakCheckpoints';
import { SYNCED_TABLES } from './syncedTables';

/** Reads up to `limit` rows, deleted ones included, with their synced fields only, ordered by id. */
export async function selectStoredRows<Table extends SyncedTable>(
  { db }: ReadContext,
  table: Table,
  condition: SQL,
  limit: number,
): Promise<Row<Table>[]> {
  const sqlTable = SYNCED_TABLES[table as SyncedTable];
  const fieldNames = listFieldNames(table);
  const columns = Object.entries(getTableColumns(sqlTable)).filter(([name]) =>
    fieldNames.includes(name),
  );
  const rows = await db
    .select(Object.fromEntries(columns))
    .from(sqlTable)
    .where(condition)
    .orderBy(sqlTable.id)
    .limit(limit);
  return rows as Row<Table>[];
}

export function findStoredRows<Table extends SyncedTable>(
  context: ReadContext,
  table: Table,
  ids: string[],
) {
  return selectStoredRows(context, table, isAnyOf(SYNCED_TABLES[table].id, ids), ids.length);
}

/** Inserts or replaces validated `rows` in one statement, without queueing them for sync. */
export async function replaceStoredRows<Table extends SyncedTable>(
  transaction: Transaction,
  table: Table,
  rows: Row<Table>[],
): Promise<void> {
  const sqlTable = SYNCED_TABLES[table];
  const columnNames = Object.keys(getTableColumns(sqlTable));
  const tuples = rows.map((row: Row & Record<string, unknown>) => {
    const searchValues = buildSearchValues(row);
    return columnNames.map((name) => searchValues[name] ?? row[name]);
  });
  // One JSON parameter crosses to native code far faster than a parameter for each value.
  // Without MATERIALIZED, SQLite would serialize each tuple again for every column.
  await transaction.db.run(sql`
    WITH tuple AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(${JSON.stringify(tuples)}))
    INSERT OR REPLACE INTO ${sqlTable} (${sql.raw(columnNames.map((name) => `"${name}"`).join())})
    SELECT ${sql.raw(columnNames.map((_, index) => `value ->> ${index}`).join())}
    FROM tuple`);
  await invalidateStreakCheckpoints(
    transaction,
    table,
    rows.map(({ id }) => id),
  );
  transaction.changedTables.add(table);
}

/** Takes rows off the device without queueing anything for sync. */
export async function removeStoredRows(
  transaction: Transaction,
  table: SyncedTable,
  ids: string[],
) {
  const sqlTable = SYNCED_TABLES[table];
  await invalidateStreakCheckpoints(transaction, table, ids);
  await transaction.db.delete(sqlTable).where(isAnyOf(sqlTable.id, ids));
  transaction.changedTables.add(table);
}

/** SQLite folds only ASCII case and no accents, so searchable tables keep normalized copies. */
function buildSearchValues(row: Row): Record<string, unknown> {
  if ('notes' in row) {
    return {
      searchText: normalizeSearchText([row.title, ...row.tags, row.notes].join(' ')),
      tagKeys: row.tags.map(normalizeName),
    };
  }
  return 'text' in row ? { searchText: normalizeSearchText(row.text) } : {};
}
