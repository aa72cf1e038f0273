import type { Edit, RowWrite, StoredRow } from '../merge';

/** What a table adds to the default handling of a push. */
export interface TableRules<Row> {
  /** Replaces the field-by-field merge. */
  merge?: (stored: StoredRow<Row> | undefined, edit: Edit<Row>) => StoredRow<Row>;
  /** Returns `next` with its read-only fields restored, or throws a `ChangeRejectedError`. */
  constrain?: (previous: Row | undefined, next: Row) => Row;
  /** Replaces the default save, which stores the rows and logs them for the writer. */
  save?: (writes: RowWrite<Row>[]) => Promise<void>;
}
