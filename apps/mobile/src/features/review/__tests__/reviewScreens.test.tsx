import {
  buildFinishedSession,
  buildGoal,
  buildHabit,
  buildHabitLog,
  buildJournalEntry,
} from '@longarc/core/test/builders';
import { receiveRow, renderRoutes } from '@test/renderScreen';
import { createSignedInApp } from '@test/testApp';
import { fillField, pressButton } from '@test/userActions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDraftSetting, listJournalEntries } from '@/data/repositories/journal';
import { readSetting } from '@/data/repositories/settings';

import { EntryCreateScreen } from '../../journal/EntryCreateScreen';
import { EntryEditScreen } from '../../journal/EntryEditScreen';
import { ReviewTabScreen } from '../ReviewTabScreen';

const SCREENS = {
  review: ReviewTabScreen,
  'journal/new': EntryCreateScreen,
  'journal/[id]': EntryEditScreen,
};

async function openRoute(url, rows = {}) {
  const app = await createSignedInApp({ rows });
  await renderRoutes(app, SCREENS, url);
  return {
    ...app,
    listEntries: () => app.store.read((context) => listJournalEntries(context, '', 60)),
  };
}

async function saveReflection(text, buttonName) {
  await fillField('Your week', text);
  await pressButton(buttonName);
  await screen.findByText('Saved in your journal');
}

it('updates the weekly entry when the review is saved again', async () => {
  const app = await openRoute('/review?week=2027-01-06');

  await saveReflection('A good week.', 'Save reflection');
  await saveReflection('A very good week.', 'Update reflection');

  expect(await app.listEntries()).toMatchObject([
    { type: 'weekly', date: '2027-01-04', text: 'A very good week.' },
  ]);
});

it('keeps a review that arrives from another device while one is being written', async () => {
  const app = await openRoute('/review');
  await fillField('Your week', 'From');
  await receiveRow(
    app,
    'journalEntry',
    buildJournalEntry({ type: 'weekly', date: '2027-01-11', text: 'From the tablet' }),
  );

  await saveReflection('From the phone', 'Save reflection');

  expect(await app.listEntries()).toMatchObject([
    { text: 'From the phone' },
    { text: 'From the tablet' },
  ]);
});

it('shows what a goal needs next week after the review is saved', async () => {
  await openRoute('/review', { goal: [buildGoal({ targetMinutes: 600, dueDate: '2027-01-31' })] });

  await saveReflection('A good week.', 'Save reflection');

  expect(await screen.findByText('5 h keeps pace for Jan 31')).toBeOnTheScreen();
});

it('counts a day over the limit of a reduce habit as not met', async () => {
  const habit = buildHabit({ name: 'Coffee', kind: 'reduce', type: 'numeric', target: 2 });
  const habitLog = [buildHabitLog({ habitId: habit.id, value: 3 })];

  await openRoute('/review', { habit: [habit], habitLog });

  expect(await screen.findByText('3 of 4 days · 75%')).toBeOnTheScreen();
});

it('lists the sessions of a day when its bar is pressed', async () => {
  await openRoute('/review', {
    focusSession: [buildFinishedSession({ note: 'Found the thread.' })],
  });

  await pressButton('Thursday, 30 min, No life area 30 min');

  expect(await screen.findByText('Found the thread.')).toBeOnTheScreen();
});

it('shows the session notes of the day in the editor', async () => {
  const focusSession = [
    buildFinishedSession({ startedAt: '2027-01-12T10:00:00Z', note: 'Found the thread.' }),
  ];

  await openRoute('/journal/new?date=2027-01-12', { focusSession });

  expect(await screen.findByText('Found the thread.')).toBeOnTheScreen();
});

it('saves one entry for a double tap', async () => {
  const app = await openRoute('/journal/new');
  await fillField('Your day', 'A good day.');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await waitFor(() => expect(saveButton).not.toBeOnTheScreen());
  expect(await app.listEntries()).toHaveLength(1);
});

it('keeps and saves the text of an entry that another device deletes meanwhile', async () => {
  const entry = buildJournalEntry();
  const app = await openRoute(`/journal/${entry.id}`, { journalEntry: [entry] });
  await fillField('Your day', 'Still typing.');

  await receiveRow(app, 'journalEntry', { ...entry, deleted: true });
  const banner = await screen.findByText(/deleted on another device/);
  await pressButton('Save');

  await waitFor(() => expect(banner).not.toBeOnTheScreen());
  expect(await app.listEntries()).toMatchObject([{ id: entry.id, text: 'Still typing.' }]);
});

it('stores no draft of a new entry whose text was deleted again', async () => {
  const { store } = await openRoute('/journal/new');
  await fillField('Your day', 'Half a thought');

  await fillField('Your day', '');

  expect(await store.read((context) => readSetting(context, getDraftSetting('new')))).toEqual({});
});
