import type { SyncedTable, WritableTable } from '@longarc/core/sync/tables';

import type { StoredRow } from './merge';
import { findVisibleRows } from './readRows';
import { ChangeRejectedError } from './rejection';
import type { SyncTransaction } from './syncTransaction';

type Fields = { id: string } & Record<string, unknown>;

/** A field with one of these names refers to the same table wherever it occurs. */
const REFERENCES: { field: string; table: SyncedTable; label: string }[] = [
  { field: 'teamId', table: 'team', label: 'team' },
  { field: 'lifeAreaId', table: 'lifeArea', label: 'life area' },
  { field: 'goalId', table: 'goal', label: 'goal' },
  { field: 'projectId', table: 'project', label: 'project' },
  { field: 'taskId', table: 'task', label: 'task' },
  { field: 'presetId', table: 'preset', label: 'preset' },
  { field: 'habitId', table: 'habit', label: 'habit' },
];

/**
 * Loads what `pushedRows` refer to, and returns a check that rejects a new reference to a row that
 * the writer may not see. A session is exempt: focused time is never refused, and its ids grant no access.
 */
export async function createReferenceCheck(
  { db, userId }: SyncTransaction,
  table: WritableTable,
  pushedRows: Fields[],
  storedRows: Map<string, StoredRow<Fields>>,
) {
  const references = table === 'focusSession' ? [] : REFERENCES;

  function findNewReference(row: Fields, field: string): string | undefined {
    const id = row[field];
    return typeof id === 'string' && id !== storedRows.get(row.id)?.row[field] ? id : undefined;
  }

  const visibleIdsByField = new Map<string, Set<string>>();
  for (const reference of references) {
    const ids = pushedRows.flatMap((row) => findNewReference(row, reference.field) ?? []);
    const visibleRows = await findVisibleRows(db, userId, reference.table, [...new Set(ids)]);
    visibleIdsByField.set(reference.field, new Set(visibleRows.keys()));
  }

  return function checkReferences(row: Fields): void {
    for (const { field, label } of references) {
      const id = findNewReference(row, field);
      if (id && !visibleIdsByField.get(field)?.has(id)) {
        throw new ChangeRejectedError('invalid_reference', `Its ${label} isn’t available to you.`);
      }
    }
  };
}
