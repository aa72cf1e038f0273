import { createUser, createUserWithHistory } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { openTab, pressButton, test } from '../support/fixtures';
import { addHabit, openHabit, setHealthAnswer } from '../support/habits';

const LONG_NAME =
  'Practise the left-hand arpeggios from the second movement slowly, with the metronome, before dinner';

function closeSheet(page) {
  return page
    .getByRole('dialog')
    .getByRole('button', { name: 'Close' })
    .click({ position: { x: 20, y: 20 } });
}

test('habits list', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithHistory());
  await openTab(page, 'Habits');
  await captureWithText(page, '1 of 3 met', 'habits');

  await pressButton(page, 'Log Read');
  await page.getByRole('textbox', { name: 'Amount' }).fill('4,5,6');
  await pressButton(page, 'Save');
  await captureWithText(page, 'Enter a positive number', 'habits-amount-error');
  await closeSheet(page);
  await pressButton(page, 'Discard');

  await page.getByRole('radio', { name: /12 January/ }).click();
  await captureWithText(page, 'Back to today', 'habits-past-day');
});

test('habit detail', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithHistory());
  await openTab(page, 'Habits');
  await openHabit(page, 'Steps');
  await setHealthAnswer(page, 'denied');
  await captureWithText(page, 'Longarc can’t read your steps', 'habit-health-denied');

  await pressButton(page, 'Back');
  await openHabit(page, 'Strength training');
  await page.getByRole('button', { name: /11 January, Met/ }).click();
  await captureWithText(page, 'Skip this day', 'habit-day');
  await closeSheet(page);
  await pressButton(page, 'More');
  await captureWithText(page, 'For a holiday', 'habit-menu');
  await page.getByRole('button', { name: /^Skip days/ }).click();
  await captureWithText(page, 'All my habits', 'habit-skip-range');
  await page.getByRole('switch', { name: 'All my habits' }).click();
  await pressButton(page, 'Skip 7 days');
  await captureWithText(page, 'Stop skipping', 'habit-skipping');

  await pressButton(page, 'Back');
  await captureWithText(page, 'Skipping 6 habits', 'habits-skipping');
});

test('a habit in its first week', async ({ openDevice }) => {
  const page = await openDevice(await createUser((batch) => addHabit(batch)));
  await openTab(page, 'Habits');
  await openHabit(page, 'Stretch');
  await page.context().setOffline(true);
  await pressButton(page, 'Mark today as done');
  await captureWithText(page, 'Change today', 'habit-first-week-offline');
});

test('habit editor and health consent', async ({ openDevice }) => {
  const page = await openDevice(await createUser());
  await openTab(page, 'Habits');
  await captureWithText(page, 'No habits yet', 'habits-empty');

  await pressButton(page, 'New habit');
  await page.getByRole('radio', { name: 'A number' }).click();
  await pressButton(page, 'Save');
  await captureWithText(page, 'Give the habit a name.', 'habit-editor-errors');

  await setHealthAnswer(page, 'unavailable');
  await page.getByRole('textbox', { name: 'Daily target' }).fill('8,000');
  await pressButton(page, 'Health link, Off');
  await page.getByRole('checkbox', { name: 'Steps' }).click();
  await captureScreen(page, 'health-consent');
  await pressButton(page, 'Agree and continue');
  await captureWithText(page, 'Fill in from', 'health-metric');
  await page.getByRole('radio', { name: /^Steps/ }).click();
  await captureWithText(page, 'isn’t available', 'habit-editor');
});

test('habit with a long name, archived and missing', async ({ openDevice }) => {
  const values = {
    name: LONG_NAME,
    type: 'numeric',
    target: 1_000_000,
    unit: 'slow and careful repetitions',
  };
  const page = await openDevice(await createUser((batch) => addHabit(batch, values)));
  await openTab(page, 'Habits');
  await captureWithText(page, '0 of 1 met', 'habits-long-name');

  await openHabit(page, 'Practise');
  await pressButton(page, 'More');
  await pressButton(page, 'Edit habit');
  await captureWithText(page, 'Changes apply from today', 'habit-editor-existing');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More');
  await page.getByRole('button', { name: /^Archive/ }).click();
  await captureWithText(page, 'This habit is archived', 'habit-archived');
  await pressButton(page, 'Back');
  await pressButton(page, 'Archived habits, 1');
  await captureScreen(page, 'habits-archive');

  await page.goto('/habit/unknown');
  await captureWithText(page, 'This habit was deleted', 'habit-missing');
});

test('health settings', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithHistory());
  await page.goto('/settings/health');
  await captureWithText(page, 'Agreed on', 'health-settings');

  await setHealthAnswer(page, 'no data');
  await captureWithText(page, 'No steps found', 'health-settings-no-data');
});

test('health rationale while signed out', async ({ openDevice }) => {
  const page = await openDevice();
  await page.goto('/health-privacy');
  await captureWithText(page, 'Your health data', 'health-privacy');
});

test('check-ins on Today', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithHistory());
  await setHealthAnswer(page, 'denied');
  await page.getByRole('checkbox', { name: 'Slip: Phone in bed' }).click();
  await page
    .getByRole('button', { name: 'See all habits' })
    .evaluate((button) => button.scrollIntoView());
  await captureWithText(page, 'Health link needs attention', 'today-habits');
});
