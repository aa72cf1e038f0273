import { isDeepStrictEqual } from 'node:util';

import { groupBy } from '@longarc/core/collections';
import { listChangedFields } from '@longarc/core/sync/changedFields';
import { getOwnerField, type Row, type WritableTable } from '@longarc/core/sync/tables';

import type { Db } from '../../database/client';
import { toIdArray } from '../../database/idArray';
import { orderAfterEditedVersion } from './editOrder';
import { clampToNow, mergeEdit, type RowWrite, type StoredRow } from './merge';
import type { ParsedChange } from './parseChange';
import { parseRow } from './parseRow';
import { findVisibleRows } from './readRows';
import { createReferenceCheck } from './references';
import { ChangeRejectedError, toRejection, type Rejection } from './rejection';
import { loadTableRules } from './rules/registry';
import { quoteTableName } from './sqlNames';
import type { SyncTransaction } from './syncTransaction';
import { redactRow } from './visibility';
import { saveWrites } from './writeRows';

/** Folds the `changes` of one table per row, stores the results as a set and returns the rejections. */
export async function pushTable<Table extends WritableTable>(
  transaction: SyncTransaction,
  table: Table,
  changes: ParsedChange<Table>[],
): Promise<Rejection[]> {
  const { db, userId, now } = transaction;
  const pushedRows = changes.map(({ row }) => row);
  const changesById = groupBy(changes, ({ row }): string => row.id);
  const ids = [...changesById.keys()];

  const storedRows = await findVisibleRows(db, userId, table, ids);
  const hiddenIds = await findExistingIds(
    db,
    table,
    ids.filter((id) => !storedRows.has(id)),
  );
  const checkReferences = await createReferenceCheck(transaction, table, pushedRows, storedRows);
  const rules = await loadTableRules(transaction, table);

  function applyChange(
    stored: StoredRow<Row<Table>> | undefined,
    change: ParsedChange<Table>,
  ): StoredRow<Row<Table>> {
    if (hiddenIds.has(change.row.id)) {
      throw new ChangeRejectedError('not_found', 'You don’t have access to this any more.');
    }
    // Stamping the equal fields of a resent row would outrank other devices' pending edits of them.
    const changedFields =
      change.isResent && stored
        ? listChangedFields(table, stored.row, { ...change.row, updatedAt: stored.row.updatedAt })
        : change.changedFields;
    const merged = (rules.merge ?? mergeEdit)(stored, { row: change.row, changedFields });
    // Two valid edits can merge into an invalid row, and no edit changes the owner.
    const mergedRow = stored
      ? parseRow(table, { ...merged.row, ...pickOwner(table, stored.row) })
      : merged.row;
    const row = rules.constrain?.(stored?.row, mergedRow) ?? mergedRow;
    checkReferences(row);
    return { row, writeTimes: merged.writeTimes };
  }

  const rejections: Rejection[] = [];
  const writes: RowWrite<Row<Table>>[] = [];
  for (const [id, rowChanges] of changesById) {
    const previous = storedRows.get(id);
    let next = previous;
    for (const change of orderAfterEditedVersion(rowChanges, previous?.row.updatedAt)) {
      try {
        next = applyChange(next, change);
      } catch (error) {
        rejections.push(toRejection(error, change.index));
      }
    }
    if (!next) continue;
    writes.push({ previous, next: clampToNow(next, now) });

    // A change that lost stores nothing, yet its device has to receive the winning row.
    const deviceRow = rowChanges.at(-1)?.row;
    if (previous && !haveSameValues(deviceRow, redactRow(table, next.row, userId))) {
      transaction.logChange([userId], table, id);
    }
  }

  await (rules.save ? rules.save(writes) : saveWrites(transaction, table, writes));
  return rejections;
}

async function findExistingIds(db: Db, table: WritableTable, ids: string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const rows = await db.$queryRaw<{ id: string }[]>`
    SELECT id FROM ${quoteTableName(table)} WHERE id = ANY(${toIdArray(ids)})`;
  return new Set(rows.map(({ id }) => id));
}

function pickOwner(table: WritableTable, row: Record<string, unknown>) {
  const ownerField = getOwnerField(table);
  return { [ownerField]: row[ownerField] };
}

function haveSameValues(row: Row | undefined, otherRow: Row): boolean {
  return isDeepStrictEqual({ ...row, updatedAt: null }, { ...otherRow, updatedAt: null });
}
