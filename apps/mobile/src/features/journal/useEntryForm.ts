import { hasEntryContent, type EntryDraft, type EntryValues } from '@longarc/core/review/journal';
import type { JournalEntry } from '@longarc/core/rows/journalEntry';
import { useState } from 'react';

import { playHaptic } from '@/components/haptics';
import { useSaveJournalEntry, useWriteDraft } from '@/queries/journal';
import { getErrorMessage } from '@/services/errorMessage';
import { useDependencies } from '@/state/AppContext';

const BLANK_VALUES = { energy: null, progress: null, text: '' };

export interface EntryFormOptions {
  /** The stored entry, or the type and date of a new one. */
  entry: Pick<JournalEntry, 'type' | 'date'> & Partial<JournalEntry>;
  draftKey: string;
  storedDraft: EntryDraft;
}

export type EntryForm = ReturnType<typeof useEntryForm>;

/**
 * Shows a draft of the changed fields over `entry`, and stores it on every change. The other
 * fields follow edits from other devices, and saving leaves them alone.
 */
export function useEntryForm(
  { entry: currentEntry, draftKey, storedDraft }: EntryFormOptions,
  onSaved: () => void,
) {
  // A fixed id makes a repeated save of a new entry an edit.
  const [newEntryId] = useState(useDependencies().createId);
  const [draft, setDraft] = useState(storedDraft);
  const writeDraft = useWriteDraft(draftKey);
  const saveEntry = useSaveJournalEntry((savedDraft) => {
    setDraft((currentDraft) => (currentDraft === savedDraft ? {} : currentDraft));
    playHaptic('success');
    onSaved();
  });

  function replaceDraft(nextDraft: EntryDraft) {
    setDraft(nextDraft);
    // A blank draft of a new entry would only give its old date to the next one.
    writeDraft.mutate(currentEntry.id || hasEntryContent(nextDraft) ? nextDraft : {});
    saveEntry.reset();
  }

  // A review that was begun as new stays new, so that it never replaces one from another device.
  const { type, date } = currentEntry;
  const isNewReview = type === 'weekly' && draft.date !== undefined;
  const entry: EntryFormOptions['entry'] = isNewReview ? { type, date } : currentEntry;
  // The result of a save arrives before the query that provides `entry` has run again.
  const savedEntry = saveEntry.data;
  const latestEntry =
    savedEntry && savedEntry.updatedAt > (entry.updatedAt ?? '') ? savedEntry : entry;
  const id = latestEntry.id ?? newEntryId;
  const values: EntryValues = { ...BLANK_VALUES, ...latestEntry, ...draft };
  return {
    type,
    values,
    isStored: entry.id !== undefined,
    hasDraft: Object.keys(draft).length > 0,
    errorMessage: saveEntry.error ? getErrorMessage(saveEntry.error) : undefined,
    isSaving: saveEntry.isPending,
    // The draft of a new entry keeps its date, so that it does not move to the next day.
    updateValues: (changes: EntryDraft) =>
      replaceDraft({ ...(!entry.id && { date }), ...draft, ...changes }),
    discardDraft: () => replaceDraft({}),
    submitForm: () => saveEntry.mutate({ target: { id, type, date }, draft, draftKey }),
  };
}
