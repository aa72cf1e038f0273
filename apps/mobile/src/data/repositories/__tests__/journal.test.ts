import { buildJournalEntry } from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';

import { getDraftSetting, listJournalEntries, saveJournalEntry } from '../journal';
import { readSetting, writeSetting } from '../settings';

async function listEntryIds(journalEntry, searchTerm = '') {
  const { store } = await createSignedInApp({ rows: { journalEntry } });
  const entries = await store.read((context) => listJournalEntries(context, searchTerm, 60));
  return entries.map(({ id }) => id);
}

/** Stores `draft` for a new entry, and returns functions that save it and read it back. */
async function storeDraft(draft) {
  const { store } = await createSignedInApp();
  const target = { id: crypto.randomUUID(), type: 'daily', date: '2027-01-14' };
  await store.write((transaction) => writeSetting(transaction, getDraftSetting('new'), draft));
  return {
    saveEntry: () =>
      store.write((transaction) =>
        saveJournalEntry(transaction, { target, draft, draftKey: 'new' }),
      ),
    readDraft: () => store.read((context) => readSetting(context, getDraftSetting('new'))),
  };
}

it('lists a weekly entry between its Sunday and the next Monday', async () => {
  const sunday = buildJournalEntry({ date: '2027-01-10' });
  const monday = buildJournalEntry({ date: '2027-01-11' });
  const week = buildJournalEntry({ date: '2027-01-04', type: 'weekly' });

  expect(await listEntryIds([sunday, monday, week])).toEqual([monday.id, week.id, sunday.id]);
});

it('finds every word of a search, ignoring case and accents', async () => {
  const entries = ['Lunch at the Café', 'Lunch at home'].map((text) => buildJournalEntry({ text }));

  expect(await listEntryIds(entries, 'CAFE lunch')).toEqual([entries[0].id]);
});

it('saves an entry that has only a rating', async () => {
  const { saveEntry } = await storeDraft({ energy: 4, date: '2027-01-12' });

  expect(await saveEntry()).toMatchObject({
    date: '2027-01-12',
    energy: 4,
    progress: null,
    text: '',
  });
});

it('refuses a blank entry', async () => {
  const { saveEntry } = await storeDraft({ text: ' \n' });

  await expect(saveEntry()).rejects.toThrow('Write a few words or choose a rating.');
});

it('removes the draft when its entry is saved', async () => {
  const { saveEntry, readDraft } = await storeDraft({ text: 'A good day.' });

  await saveEntry();

  expect(await readDraft()).toEqual({});
});

it('keeps a draft that is too long to save', async () => {
  const draft = { text: 'a'.repeat(50_001) };
  const { saveEntry, readDraft } = await storeDraft(draft);

  await expect(saveEntry()).rejects.toThrow('Use at most 50,000 characters.');

  expect(await readDraft()).toEqual(draft);
});
