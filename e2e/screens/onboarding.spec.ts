import { TEST_LOGIN_PASSWORD } from '@longarc/dev/testLogins';
import { expect } from '@playwright/test';

import { createNewUser, createUserWithHistory } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { pressButton, test } from '../support/fixtures';

test('onboarding', async ({ openDevice }) => {
  const page = await openDevice(await createNewUser());
  await expect(page.getByText('1 of 3')).toBeVisible();
  await captureScreen(page, 'onboarding-mode');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Add');
  await captureScreen(page, 'onboarding-life-areas-errors');
  await page.getByRole('checkbox', { name: 'Study' }).click();
  await page.getByRole('checkbox', { name: 'Health' }).click();
  await page.getByRole('textbox', { name: 'Life area name' }).fill('Languages');
  await captureScreen(page, 'onboarding-life-areas');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-goal');
});

test('first sync', async ({ openDevice }) => {
  const { profile } = await createUserWithHistory();
  const page = await openDevice();
  await page.route('**/sync/pull', (route) => route.abort());
  await pressButton(page, 'Sign in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(profile.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_LOGIN_PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'first-sync-error');

  // The first page announces a second one, whose request is left unanswered.
  await page.route(/\/sync\/pull\?since=/, () => {});
  await page.route('**/sync/pull', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), hasMore: true } });
  });
  await page.reload();
  await expect(page.getByText('items downloaded')).toBeVisible();
  await captureScreen(page, 'first-sync');
});
