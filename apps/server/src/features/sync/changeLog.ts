import type { SyncedTable } from '@longarc/core/sync/tables';

import type { Db } from '../../database/client';

/** The `NOTIFY` channel. Its payload is the id of a user whose change log has advanced. */
export const CHANGE_CHANNEL = 'longarc_changes';

export interface LoggedChange {
  userId: string;
  tableName: SyncedTable;
  rowId: string;
}

export interface ChangeLogEntry extends Omit<LoggedChange, 'userId'> {
  sequence: number;
}

/** Numbers `changes` from each user's `changeSequence`, and notifies the listeners on commit. */
export async function appendChanges(db: Db, changes: LoggedChange[]): Promise<void> {
  if (changes.length === 0) return;
  await db.$executeRaw`
    WITH change AS (
      SELECT *, row_number() OVER (PARTITION BY "userId" ORDER BY ordinality) AS "offset"
      FROM ROWS FROM (
        json_to_recordset(${JSON.stringify(changes)}::json) AS ("userId" uuid, "tableName" text, "rowId" uuid)
      ) WITH ORDINALITY
    ),
    recipient AS (
      UPDATE "User" SET "changeSequence" = "changeSequence" + total."changeCount"
      FROM (SELECT "userId", count(*) AS "changeCount" FROM change GROUP BY "userId") AS total
      WHERE id = total."userId"
      RETURNING "userId", "changeSequence" - total."changeCount" AS "previousSequence"
    ),
    inserted AS (
      INSERT INTO "ChangeLog" ("userId", "tableName", "rowId", sequence)
      SELECT "userId", "tableName", "rowId", "previousSequence" + "offset"
      FROM change JOIN recipient USING ("userId")
      ON CONFLICT ("rowId", "userId", "tableName") DO UPDATE SET sequence = EXCLUDED.sequence
    )
    SELECT pg_notify(${CHANGE_CHANNEL}, "userId"::text) FROM recipient`;
}

export function listChangesAfter(
  db: Db,
  userId: string,
  sequence: number,
  limit: number,
): Promise<ChangeLogEntry[]> {
  return db.$queryRaw`
    SELECT "tableName", "rowId", entry.sequence::float8 FROM "ChangeLog" AS entry
    WHERE "userId" = ${userId}::uuid AND entry.sequence > ${sequence}::bigint
    ORDER BY entry.sequence LIMIT ${limit}`;
}
