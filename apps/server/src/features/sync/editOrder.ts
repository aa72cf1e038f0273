import type { WritableTable } from '@longarc/core/sync/tables';
import { getNextTimestamp } from '@longarc/core/sync/timestamps';

import type { ParsedChange } from './parseChange';

/**
 * Keeps the `changes` of one row later than the stored version, when that is the version they edit.
 * A clock that was set forward after the edits has a lead that would date them before it.
 */
export function orderAfterEditedVersion<Table extends WritableTable>(
  changes: ParsedChange<Table>[],
  storedUpdatedAt: string | undefined,
): ParsedChange<Table>[] {
  if (!storedUpdatedAt || changes[0]?.previousUpdatedAt !== storedUpdatedAt) return changes;

  let updatedAt = storedUpdatedAt;
  return changes.map((change) => {
    updatedAt = getNextTimestamp(updatedAt, new Date(change.row.updatedAt)).toISOString();
    return { ...change, row: { ...change.row, updatedAt } };
  });
}
