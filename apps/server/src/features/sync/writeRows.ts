import { getOwnerField, type Row, type WritableTable } from '@longarc/core/sync/tables';

import type { Db } from '../../database/client';
import { Prisma } from '../../generated/client';
import { hasRowChanged, type RowWrite } from './merge';
import { quoteIdentifier, quoteTableName } from './sqlNames';
import { RetryTransactionError, type SyncTransaction } from './syncTransaction';

/** Inserts or replaces `records` in one statement. Each has every column of `table`. */
export async function upsertRecords(
  db: Db,
  table: WritableTable | 'taskPlan',
  records: object[],
): Promise<void> {
  const [firstRecord] = records;
  if (!firstRecord) return;

  const tableName = quoteTableName(table);
  const keyColumns = table === 'taskPlan' ? ['taskId', 'userId'] : ['id'];
  const ownerColumn = quoteIdentifier(table === 'taskPlan' ? 'userId' : getOwnerField(table));
  const assignments = Object.keys(firstRecord)
    .map(quoteIdentifier)
    .map((column) => Prisma.sql`${column} = EXCLUDED.${column}`);

  const writtenCount = await db.$executeRaw`
    INSERT INTO ${tableName} AS stored
    SELECT * FROM json_populate_recordset(NULL::${tableName}, ${JSON.stringify(records)}::json)
    ON CONFLICT (${Prisma.join(keyColumns.map(quoteIdentifier))}) DO UPDATE SET ${Prisma.join(assignments)}
    WHERE stored.${ownerColumn} = EXCLUDED.${ownerColumn}`;

  // Another user inserted one of the ids after it was read. The retry rejects that change.
  if (writtenCount < records.length) throw new RetryTransactionError();
}

/** Stores the writes that change something, and logs each for `getRecipientIds`, by default the writer. */
export async function saveWrites<Table extends WritableTable>(
  transaction: SyncTransaction,
  table: Table,
  writes: RowWrite<Row<Table>>[],
  getRecipientIds: (row: Row<Table>) => string[] = () => [transaction.userId],
): Promise<void> {
  const changedRows = writes.filter(hasRowChanged).map(({ next }) => next);
  for (const { row } of changedRows) transaction.logChange(getRecipientIds(row), table, row.id);
  await upsertRecords(
    transaction.db,
    table,
    changedRows.map(({ row, writeTimes }) => ({ ...row, writeTimes })),
  );
}
