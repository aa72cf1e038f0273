import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import {
  entryDraftSchema,
  entryValuesSchema,
  listDayRatings,
  sortJournalEntries,
  type DayRatings,
  type EntryDraft,
} from '@longarc/core/review/journal';
import type { JournalEntry } from '@longarc/core/rows/journalEntry';
import { and, between, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';

import { containsSearchTerm } from '../db/conditions';
import type { ReadContext, Transaction } from '../db/localStore';
import { findStoredRows } from '../db/storedRows';
import { journalEntries } from '../db/syncedTables';
import { insertRow, updateRow } from './rows';
import { deleteSetting, type LocalSetting } from './settings';

/** Identifies the entry that a form edits, which need not exist yet. */
export type EntryTarget = Pick<JournalEntry, 'id' | 'type' | 'date'>;

export function getDraftSetting(draftKey: string): LocalSetting<EntryDraft> {
  return { key: `journal.draft.${draftKey}`, schema: entryDraftSchema.default({}) };
}

export async function listJournalEntries(
  context: ReadContext,
  searchTerm: string,
  limit: number,
): Promise<JournalEntry[]> {
  const entries = await selectEntries(
    context,
    containsSearchTerm(journalEntries.searchText, searchTerm),
  )
    .orderBy(desc(journalEntries.date), desc(journalEntries.updatedAt))
    .limit(limit);
  return sortJournalEntries(entries);
}

/** Also returns a deleted entry, so that an open editor keeps its text. */
export async function findJournalEntry(
  context: ReadContext,
  id: string,
): Promise<JournalEntry | null> {
  const [entry] = await findStoredRows(context, 'journalEntry', [id]);
  return entry ?? null;
}

/** Two offline devices can each review one week. Both entries are kept, and this returns the later one. */
export async function findWeeklyEntry(
  context: ReadContext,
  weekStart: CalendarDate,
): Promise<JournalEntry | null> {
  const isOfWeek = and(eq(journalEntries.date, weekStart), eq(journalEntries.type, 'weekly'));
  return (
    (await selectEntries(context, isOfWeek).orderBy(desc(journalEntries.updatedAt)).get()) ?? null
  );
}

export async function readDayRatings(
  context: ReadContext,
  startDate: CalendarDate,
  endDate: CalendarDate,
): Promise<DayRatings[]> {
  const isInRange = and(
    between(journalEntries.date, startDate, endDate),
    eq(journalEntries.type, 'daily'),
  );
  return listDayRatings(await selectEntries(context, isInRange).orderBy(journalEntries.date));
}

/** Creates the entry, or edits the fields in `draft` only, and removes the stored draft. */
export async function saveJournalEntry(
  transaction: Transaction,
  { target, draft, draftKey }: { target: EntryTarget; draft: EntryDraft; draftKey: string },
): Promise<JournalEntry> {
  const storedEntry = await findJournalEntry(transaction, target.id);
  const values = entryValuesSchema.parse({ ...target, ...storedEntry, ...draft });
  await deleteSetting(transaction, getDraftSetting(draftKey));
  return storedEntry
    ? updateRow(transaction, 'journalEntry', target.id, { ...draft, deleted: false })
    : insertRow(transaction, 'journalEntry', { ...target, ...values });
}

function selectEntries({ db }: ReadContext, condition: SQL | undefined) {
  const { searchText, ...entryColumns } = getTableColumns(journalEntries);
  return db
    .select(entryColumns)
    .from(journalEntries)
    .where(and(eq(journalEntries.deleted, false), condition));
}
