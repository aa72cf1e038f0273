import type { Row, WritableTable } from '@longarc/core/sync/tables';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const changeColumns = {
  sequence: integer().primaryKey({ autoIncrement: true }),
  table: text().$type<WritableTable>().notNull(),
  /** The id of the changed row. SQLite reserves the name `rowid`. */
  targetId: text().notNull(),
  row: text({ mode: 'json' }).$type<Row<WritableTable>>().notNull(),
};

/** One entry for each local edit that the server has not answered yet. */
export const outbox = sqliteTable(
  'outbox',
  {
    ...changeColumns,
    changedFields: text({ mode: 'json' }).$type<string[]>(),
    /** The row's `updatedAt` before the edit, or null when the edit wrote the whole row. */
    previousUpdatedAt: text(),
    /** Whether the entry is no edit, but the device's copy of the row for a restored server. */
    isResent: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('outbox_target').on(table.targetId)],
);

/** The "Couldn't sync" list: edits that the server refused, kept until the user dismisses them. */
export const rejectedChanges = sqliteTable('rejectedChange', {
  ...changeColumns,
  message: text().notNull(),
  rejectedAt: text().notNull(),
});

/** JSON values that belong to one account on this device and are never synced. */
export const settings = sqliteTable('setting', {
  key: text().primaryKey(),
  json: text().notNull(),
});

/** A cache of each habit's streak at the start of `date`, so that a long streak is counted once. */
export const streakCheckpoints = sqliteTable(
  'streakCheckpoint',
  { habitId: text().notNull(), date: text().notNull(), streak: integer().notNull() },
  (table) => [primaryKey({ columns: [table.habitId, table.date] })],
);

export type LocalTable = 'outbox' | 'rejectedChange' | 'setting';
