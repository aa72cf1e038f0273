import { inspect, isDeepStrictEqual } from 'node:util';

/** The key in `WriteTimes` that applies to every field without a key of its own. */
const OTHER_FIELDS = '*';

/** The time of each field's last write, in epoch milliseconds. A field never written has 0. */
export type WriteTimes = Record<string, number>;

type SyncedRow = { id: string; updatedAt: string } & Record<string, unknown>;

export interface StoredRow<Row> {
  row: Row;
  writeTimes: WriteTimes;
}

export interface Edit<Row> {
  row: Row;
  /** Null means every field. An empty list inserts the row if it is absent and writes no field. */
  changedFields: string[] | null;
}

/** A row as it is stored, if it is, and as it is going to be. */
export interface RowWrite<Row> {
  previous: StoredRow<Row> | undefined;
  next: StoredRow<Row>;
}

export function getWriteTime(writeTimes: WriteTimes, field: string): number {
  return writeTimes[field] ?? writeTimes[OTHER_FIELDS] ?? 0;
}

export function hasRowChanged<Row>({ previous, next }: RowWrite<Row>): boolean {
  return !isDeepStrictEqual(previous, next);
}

/** Applies `edit` field by field: the last write by `updatedAt` wins. */
export function mergeEdit<Row extends SyncedRow>(
  stored: StoredRow<Row> | undefined,
  edit: Edit<Row>,
): StoredRow<Row> {
  const editTime = Date.parse(edit.row.updatedAt);
  const writeTimes = advanceWriteTimes(stored?.writeTimes ?? {}, edit.changedFields, editTime);
  if (!stored) return { row: edit.row, writeTimes };

  const row: SyncedRow = { ...stored.row };
  for (const field of edit.changedFields ?? Object.keys(edit.row)) {
    const writeTime = getWriteTime(stored.writeTimes, field);
    if (editTime > writeTime || (editTime === writeTime && winsTie(edit.row[field], row[field]))) {
      row[field] = edit.row[field];
    }
  }
  row.updatedAt = new Date(
    Math.max(Date.parse(stored.row.updatedAt), ...Object.values(writeTimes)),
  ).toISOString();
  return { row: row as Row, writeTimes };
}

/** Applies a write by the server itself at `time`. It outranks every write that is stored so far. */
export function applyServerEdit<Row extends SyncedRow>(
  stored: StoredRow<Row>,
  values: Partial<Row>,
  time: Date,
): StoredRow<Row> {
  const changedFields = Object.keys(values);
  const lastWriteTime = Math.max(
    ...changedFields.map((field) => getWriteTime(stored.writeTimes, field)),
  );
  const updatedAt = new Date(Math.max(time.getTime(), lastWriteTime + 1)).toISOString();
  return mergeEdit(stored, { row: { ...stored.row, ...values, updatedAt }, changedFields });
}

/** Lowers the timestamps that are after `now`, so that a fast clock cannot block later edits. */
export function clampToNow<Row extends SyncedRow>(
  stored: StoredRow<Row>,
  now: Date,
): StoredRow<Row> {
  if (Date.parse(stored.row.updatedAt) <= now.getTime()) return stored;
  const entries = Object.entries(stored.writeTimes);
  return {
    row: { ...stored.row, updatedAt: now.toISOString() },
    writeTimes: Object.fromEntries(
      entries.map(([field, time]) => [field, Math.min(time, now.getTime())]),
    ),
  };
}

function advanceWriteTimes(
  writeTimes: WriteTimes,
  changedFields: string[] | null,
  editTime: number,
): WriteTimes {
  const nextWriteTimes = { ...writeTimes };
  for (const field of changedFields ?? [OTHER_FIELDS, ...Object.keys(writeTimes)]) {
    nextWriteTimes[field] = Math.max(getWriteTime(writeTimes, field), editTime);
  }
  return nextWriteTimes;
}

/** Compares the values themselves, so that a tie breaks the same way in any order of arrival. */
export function winsTie(value: unknown, otherValue: unknown): boolean {
  const options = { sorted: true, depth: null, maxArrayLength: null, maxStringLength: null };
  return inspect(value, options) > inspect(otherValue, options);
}
