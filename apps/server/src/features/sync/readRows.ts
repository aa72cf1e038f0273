import { type Row, type SyncedTable } from '@longarc/core/sync/tables';

import type { Db } from '../../database/client';
import { toIdArray } from '../../database/idArray';
import { Prisma } from '../../generated/client';
import type { StoredRow, WriteTimes } from './merge';
import { selectVisibleRows } from './visibility';
import { parseRow } from './parseRow';

/** Reads the rows of `table` that `userId` may see and that satisfy the SQL `condition`. */
export async function listVisibleRows<Table extends SyncedTable>(
  db: Db,
  userId: string,
  table: Table,
  condition: Prisma.Sql,
): Promise<StoredRow<Row<Table>>[]> {
  const [{ json }] = await db.$queryRaw<[{ json: string | null }]>`
    SELECT json_agg(visible)::text AS json
    FROM (${selectVisibleRows(table, userId, condition)}) AS visible`;
  const records = JSON.parse(json ?? '[]') as { writeTimes: WriteTimes }[];
  return records.map((record) => ({ row: parseRow(table, record), writeTimes: record.writeTimes }));
}

/** Reads the rows among `ids` that `userId` may see, keyed by id. */
export async function findVisibleRows<Table extends SyncedTable>(
  db: Db,
  userId: string,
  table: Table,
  ids: string[],
): Promise<Map<string, StoredRow<Row<Table>>>> {
  if (ids.length === 0) return new Map();
  const storedRows = await listVisibleRows(
    db,
    userId,
    table,
    Prisma.sql`id = ANY(${toIdArray(ids)})`,
  );
  return new Map(storedRows.map((stored) => [stored.row.id, stored]));
}

export async function findVisibleRow<Table extends SyncedTable>(
  db: Db,
  userId: string,
  table: Table,
  id: string,
) {
  const storedRows = await findVisibleRows(db, userId, table, [id]);
  return storedRows.get(id);
}
