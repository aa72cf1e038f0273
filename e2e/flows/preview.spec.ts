import { expect } from '@playwright/test';

import { createUser } from '../support/accounts';
import { test } from '../support/fixtures';

test('a second tab of the preview starts once the first one closes', async ({ openDevice }) => {
  const firstTab = await openDevice(await createUser());
  await expect(firstTab.getByRole('heading', { name: 'Today' })).toBeVisible();
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('The preview is open in another tab')).toBeVisible();

  await firstTab.close();

  await expect(secondTab.getByRole('heading', { name: 'Today' })).toBeVisible();
});
