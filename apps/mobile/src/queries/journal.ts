import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import type { EntryDraft } from '@longarc/core/review/journal';
import { useQuery } from '@tanstack/react-query';

import {
  findJournalEntry,
  findWeeklyEntry,
  getDraftSetting,
  listJournalEntries,
  readDayRatings,
  saveJournalEntry,
} from '@/data/repositories/journal';
import { readSetting, writeSetting } from '@/data/repositories/settings';
import { translate } from '@/i18n/translate';
import { useAccount } from '@/state/AccountContext';

import { useLocalMutation, useLocalQuery, usePagedLocalQuery } from './localStore';
import { useDeleteRow } from './rows';

export function useJournalEntries(searchTerm: string) {
  return usePagedLocalQuery({
    queryKey: ['journalEntries', searchTerm],
    tables: ['journalEntry'],
    read: (context, limit) => listJournalEntries(context, searchTerm, limit),
  });
}

export function useJournalEntry(id: string) {
  return useLocalQuery({
    queryKey: ['journalEntry', id],
    tables: ['journalEntry'],
    read: (context) => findJournalEntry(context, id),
  });
}

export function useWeeklyEntry(weekStart: CalendarDate) {
  return useLocalQuery({
    queryKey: ['weeklyEntry', weekStart],
    tables: ['journalEntry'],
    read: (context) => findWeeklyEntry(context, weekStart),
  });
}

export function useDayRatings(startDate: CalendarDate, endDate: CalendarDate) {
  return useLocalQuery({
    queryKey: ['dayRatings', startDate, endDate],
    tables: ['journalEntry'],
    read: (context) => readDayRatings(context, startDate, endDate),
  });
}

/** Reads a draft once for each form that opens. Drafts are written silently, so none is cached. */
export function useStoredDraft(draftKey: string) {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['journalDraft', draftKey],
    queryFn: () => store.read((context) => readSetting(context, getDraftSetting(draftKey))),
    gcTime: 0,
  });
}

export function useWriteDraft(draftKey: string) {
  return useLocalMutation((transaction, draft: EntryDraft) =>
    writeSetting(transaction, getDraftSetting(draftKey), draft, { isSilent: true }),
  );
}

export function useSaveJournalEntry(onSaved: (draft: EntryDraft) => void) {
  return useLocalMutation(saveJournalEntry, {
    hasInlineError: true,
    onSuccess: (_entry, { draft }) => onSaved(draft),
  });
}

export function useDeleteJournalEntry() {
  return useDeleteRow('journalEntry', translate('journal.deleted'));
}
