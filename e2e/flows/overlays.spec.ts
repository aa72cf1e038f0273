import { expect } from '@playwright/test';

import { createUser } from '../support/accounts';
import { openTab, pressButton, test } from '../support/fixtures';
import { createUserWithGoal } from '../support/sessions';
import { submitQuickAdd } from '../support/tasks';

test('a double tap leaves the sheet that it opens open', async ({ openDevice }) => {
  const page = await openDevice(await createUser(), { reducedMotion: 'no-preference' });

  await page.getByRole('button', { name: 'Add a task' }).dblclick({ delay: 40 });

  await submitQuickAdd(page, 'Call the bank');
  await expect(page.getByText('Added “Call the bank”')).toBeVisible();
});

test('a sheet that replaces a menu closes on a tap outside it', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithGoal());
  await openTab(page, 'Goals');
  await page.getByRole('button', { name: /Thesis draft.*%/ }).click();
  await pressButton(page, 'Goal options');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Break it down/ })
    .click();

  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a toast sits at the bottom of a screen without a bar', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithGoal());
  await openTab(page, 'Goals');
  const tabBarBox = await page.getByRole('tablist').boundingBox();
  await page.getByRole('button', { name: /Thesis draft.*%/ }).click();
  await pressButton(page, 'Goal options');

  await pressButton(page, 'Mark as achieved');

  const toastBox = await page.getByRole('status').boundingBox();
  expect(toastBox.y + toastBox.height).toBeGreaterThan(tabBarBox.y);
});
