import { expect } from '@playwright/test';

import { createUser, createUserWithHistory } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('today with history', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithHistory());

  await expect(page.getByText('Write the methods section')).toBeVisible();
  await captureScreen(page, 'today');
});

test('today without tasks', async ({ openDevice }) => {
  const page = await openDevice(await createUser());
  await page.reload();

  await expect(page.getByText('Nothing planned')).toBeVisible();
  await captureScreen(page, 'today-empty');
});
