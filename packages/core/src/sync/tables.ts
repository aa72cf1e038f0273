import { z } from 'zod';

import { focusSessionSchema } from '../rows/focusSession';
import { goalSchema } from '../rows/goal';
import { habitSchema } from '../rows/habit';
import { habitLogSchema } from '../rows/habitLog';
import { healthConsentSchema } from '../rows/healthConsent';
import { inboxItemSchema } from '../rows/inboxItem';
import { journalEntrySchema } from '../rows/journalEntry';
import { lifeAreaSchema } from '../rows/lifeArea';
import { presetSchema } from '../rows/preset';
import { profileSchema } from '../rows/profile';
import { projectSchema } from '../rows/project';
import { savedStartSchema } from '../rows/savedStart';
import { taskSchema } from '../rows/task';
import { invitationSchema, teamMemberSchema, teamSchema } from '../rows/team';

/** The registry of synced tables. A table is listed after the tables that it refers to. */
export const ROW_SCHEMAS = {
  profile: profileSchema,
  team: teamSchema,
  teamMember: teamMemberSchema,
  invitation: invitationSchema,
  lifeArea: lifeAreaSchema,
  goal: goalSchema,
  project: projectSchema,
  task: taskSchema,
  preset: presetSchema,
  savedStart: savedStartSchema,
  focusSession: focusSessionSchema,
  habit: habitSchema,
  habitLog: habitLogSchema,
  journalEntry: journalEntrySchema,
  healthConsent: healthConsentSchema,
  inboxItem: inboxItemSchema,
};

export const syncedTableSchema = z.object(ROW_SCHEMAS).keyof();

export const writableTableSchema = syncedTableSchema.exclude(['team', 'teamMember', 'invitation']);

export type SyncedTable = z.output<typeof syncedTableSchema>;

export type WritableTable = z.output<typeof writableTableSchema>;

export type Row<Table extends SyncedTable = SyncedTable> = z.output<(typeof ROW_SCHEMAS)[Table]>;

/** A row before parsing, in which fields with a default may be absent. */
export type RowInput<Table extends SyncedTable> = z.input<(typeof ROW_SCHEMAS)[Table]>;

export function isSyncedTable(name: string): name is SyncedTable {
  return Object.keys(ROW_SCHEMAS).includes(name);
}

/** Validates and normalizes `input` as a row of `table`. Throws a `ZodError` when it is invalid. */
export function parseRow<Table extends SyncedTable>(table: Table, input: unknown): Row<Table> {
  return ROW_SCHEMAS[table].parse(input) as Row<Table>;
}

export function listFieldNames(table: SyncedTable): string[] {
  return Object.keys(ROW_SCHEMAS[table].shape);
}

/** Returns the field that holds the id of the user whom a row of `table` belongs to. */
export function getOwnerField(table: WritableTable): 'id' | 'userId' | 'ownerId' {
  if (table === 'profile') return 'id';
  return table === 'healthConsent' || table === 'inboxItem' ? 'userId' : 'ownerId';
}
