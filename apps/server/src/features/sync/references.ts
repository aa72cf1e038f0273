import type { SyncedTable, WritableTable } from '@longarc/core/sync/tables';

import { findVisibleRows } from './readRows';
import { ChangeRejectedError } from './rejection';
import type { SyncTransaction } from './syncTransaction';

type Fields = Record<string, unknown>;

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
) {
  const references = table === 'focusSession' ? [] : REFERENCES;
  const visibleIdsByField = new Map<string, Set<string>>();
  for (const reference of references) {
    const ids = pushedRows
      .map((row) => row[reference.field])
      .filter((id) => typeof id === 'string');
    const visibleRows = await findVisibleRows(db, userId, reference.table, [...new Set(ids)]);
    visibleIdsByField.set(reference.field, new Set(visibleRows.keys()));
  }

  return function checkReferences(previous: Fields | undefined, next: Fields): void {
    for (const { field, label } of references) {
      const id = next[field];
      if (
        typeof id === 'string' &&
        id !== previous?.[field] &&
        !visibleIdsByField.get(field)?.has(id)
      ) {
        throw new ChangeRejectedError('invalid_reference', `Its ${label} isn’t available to you.`);
      }
    }
  };
}
