import { expect } from '@playwright/test';

import { createUser } from '../support/accounts';
import { openTab, pressButton, test } from '../support/fixtures';
import { addHabit, openHabit, setHealthAnswer } from '../support/habits';

async function createLinkedStepsHabit(page) {
  await openTab(page, 'Habits');
  await pressButton(page, 'New habit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Walk');
  await page.getByRole('radio', { name: 'A number' }).click();
  await page.getByRole('textbox', { name: 'Daily target' }).fill('8,000');
  await pressButton(page, 'Health link, Off');
  await page.getByRole('checkbox', { name: 'Steps' }).click();
  await pressButton(page, 'Agree and continue');
  await page.getByRole('radio', { name: /^Steps/ }).click();
  await pressButton(page, 'Save');
}

test('acceptance 9: a steps habit stays manual and shows the banner when health permission is denied', async ({
  openDevice,
}) => {
  const page = await openDevice(await createUser());
  await setHealthAnswer(page, 'denied');

  await createLinkedStepsHabit(page);
  await pressButton(page, 'Walk, 0 of 8,000 steps, Health link needs attention');
  await pressButton(page, 'Log today’s steps');
  await page.getByRole('textbox', { name: 'Amount' }).fill('8 200');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('Longarc can’t read your steps');
  await expect(
    page.getByRole('button', { name: /14 January, Met, 8,200 of 8,000 steps/ }),
  ).toBeVisible();
});

test('acceptance 11: a reduce habit with target 2 and value 3 shows the day as not met', async ({
  openDevice,
}) => {
  const page = await openDevice(await createUser());
  await openTab(page, 'Habits');
  await page.getByRole('button', { name: /^Coffee, Reduce · at most 2 cups/ }).click();
  await pressButton(page, 'Save');

  for (let tapCount = 0; tapCount < 3; tapCount += 1) await pressButton(page, 'Add one to Coffee');
  await page.getByRole('button', { name: /^Coffee, 3 cups · limit 2, Not met/ }).click();

  await expect(page.getByRole('button', { name: /14 January, Not met/ })).toBeVisible();
});

test('steps read from Health on one device reach another that has no health store', async ({
  openDevice,
}) => {
  const user = await createUser();
  const phone = await openDevice(user);
  const tablet = await openDevice(user);
  await setHealthAnswer(tablet, 'unavailable');
  await openTab(tablet, 'Habits');

  await createLinkedStepsHabit(phone);

  await expect(
    tablet.getByRole('button', { name: /^Walk, 6,240 of 8,000 · from Health/ }),
  ).toBeVisible();
});

test('Undo brings a deleted habit back with its check-in', async ({ openDevice }) => {
  const page = await openDevice(await createUser((batch) => addHabit(batch)));
  await openTab(page, 'Habits');
  await page.getByRole('checkbox', { name: 'Stretch' }).click();
  await openHabit(page, 'Stretch');
  await pressButton(page, 'More');
  await pressButton(page, 'Delete habit');
  await expect(page.getByText('No habits yet')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByRole('checkbox', { name: 'Stretch' })).toBeChecked();
});
