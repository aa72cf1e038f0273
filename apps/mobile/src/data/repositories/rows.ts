import { listChangedFields } from '@longarc/core/sync/changedFields';
import {
  getOwnerField,
  parseRow,
  type Row,
  type RowInput,
  type SyncedTable,
  type WritableTable,
} from '@longarc/core/sync/tables';
import { getNextTimestamp } from '@longarc/core/sync/timestamps';

import { translate } from '@/i18n/translate';

import type { ReadContext, Transaction } from '../db/localStore';
import { findStoredRows, replaceStoredRows } from '../db/storedRows';
import { enqueueChanges } from '../sync/outbox';
import { UserError } from '../userError';

// Every edit of a synced row goes through this module, which validates it and queues it for sync.

export type NewRow<Table extends WritableTable> = Omit<
  RowInput<Table>,
  'id' | 'updatedAt' | 'ownerId' | 'userId'
> & { id?: string };

export type RowPatch<Table extends WritableTable> = Partial<Omit<Row<Table>, 'id' | 'updatedAt'>>;

/** Returns the row, or null when it is absent or deleted. */
export async function findRow<Table extends SyncedTable>(
  context: ReadContext,
  table: Table,
  id: string,
): Promise<Row<Table> | null> {
  const [row] = await findStoredRows(context, table, [id]);
  return row && !row.deleted ? row : null;
}

/**
 * Creates a row. When `values.id` is stored already, as a derived id can be, every field is edited.
 * `isGenerated` marks a row that the app made by itself, which must outrank no edit from another device.
 */
export async function insertRow<Table extends WritableTable>(
  transaction: Transaction,
  table: Table,
  values: NewRow<Table>,
  { isGenerated = false } = {},
): Promise<Row<Table>> {
  const { now, userId } = transaction;
  const [storedRow] = values.id ? await findStoredRows(transaction, table, [values.id]) : [];
  const row = parseRow(table, {
    ...values,
    id: values.id ?? transaction.createId(),
    [getOwnerField(table)]: userId,
    updatedAt: (storedRow ? getNextTimestamp(storedRow.updatedAt, now) : now).toISOString(),
  });
  await replaceStoredRows(transaction, table, [row]);
  await enqueueChanges(transaction, table, [
    { row, changedFields: isGenerated && !storedRow ? [] : null },
  ]);
  return row;
}

/** Applies `patch` to each row. Only the fields whose values change are stamped and synced. */
export async function updateRows<Table extends WritableTable>(
  transaction: Transaction,
  table: Table,
  ids: string[],
  patch: RowPatch<Table>,
): Promise<Row<Table>[]> {
  const definedValues = Object.fromEntries(
    Object.entries(patch).filter(([, value]) => value !== undefined),
  );
  const edits = (await findStoredRows(transaction, table, ids)).map((storedRow) => {
    const row = parseRow(table, { ...storedRow, ...definedValues });
    const changedFields = listChangedFields(table, storedRow, row);
    if (changedFields.length > 0)
      row.updatedAt = getNextTimestamp(storedRow.updatedAt, transaction.now).toISOString();
    return { row, changedFields, previousUpdatedAt: storedRow.updatedAt };
  });

  const changes = edits.filter(({ changedFields }) => changedFields.length > 0);
  if (changes.length > 0) {
    await replaceStoredRows(
      transaction,
      table,
      changes.map(({ row }) => row),
    );
    await enqueueChanges(transaction, table, changes);
  }
  return edits.map(({ row }) => row);
}

export async function updateRow<Table extends WritableTable>(
  transaction: Transaction,
  table: Table,
  id: string,
  patch: RowPatch<Table>,
): Promise<Row<Table>> {
  const [row] = await updateRows(transaction, table, [id], patch);
  if (!row) throw new UserError(translate('common.errors.rowMissing'));
  return row;
}

/** Soft-deletes a row. `restoreRow` undoes it. */
export async function deleteRow(
  transaction: Transaction,
  table: WritableTable,
  id: string,
): Promise<void> {
  await updateRow(transaction, table, id, { deleted: true });
}

export async function restoreRow(
  transaction: Transaction,
  table: WritableTable,
  id: string,
): Promise<void> {
  await updateRow(transaction, table, id, { deleted: false });
}
