import { TEST_LOGIN_PASSWORD } from '@longarc/dev/testLogins';
import { expect } from '@playwright/test';

import { createUser } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { pressButton, test } from '../support/fixtures';
import { completeEmailConfirmation } from '../support/mail';

async function openSettings(openDevice, user?) {
  const page = await openDevice(user ?? (await createUser()));
  await pressButton(page, 'Settings');
  return page;
}

test('settings list', async ({ openDevice }) => {
  const page = await openSettings(openDevice);
  await captureScreen(page, 'settings');

  await pressButton(page, /^Daily target/);
  await captureScreen(page, 'settings-daily-target');
  await pressButton(page, '1 h 30 min');

  await pressButton(page, /^Appearance/);
  await captureScreen(page, 'settings-appearance');
  await page.getByRole('radio', { name: 'System' }).click();

  await page.getByText(/^Longarc \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
});

test('settings profile', async ({ openDevice }) => {
  const user = await createUser();
  const page = await openSettings(openDevice, user);
  await pressButton(page, /^Profile/);
  await captureScreen(page, 'settings-profile');

  await pressButton(page, /^Confirm your e-mail/);
  await captureScreen(page, 'settings-confirm-email');
  await completeEmailConfirmation(page, user.profile.email);

  await pressButton(page, /^Name/);
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Samantha Wolfeschlegelsteinhausen-Bergerdorff de la Cruz y Montenegro');
  await captureScreen(page, 'settings-name');
  await pressButton(page, 'Save');
  await captureScreen(page, 'settings-profile-confirmed');

  await pressButton(page, 'Change password');
  await captureScreen(page, 'settings-password');
});

test('settings time zone', async ({ openDevice }) => {
  const page = await openDevice(await createUser(), { timezoneId: 'America/New_York' });
  await expect(page.getByText('This phone is on New York time')).toBeVisible();
  await captureScreen(page, 'settings-time-zone-offer');

  await pressButton(page, 'Settings');
  await pressButton(page, /^Profile/);
  await pressButton(page, /^Time zone/);
  await captureScreen(page, 'settings-time-zone');

  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreen(page, 'settings-time-zone-no-results');

  await page.getByRole('searchbox').fill('munich');
  await page.getByRole('radio', { name: /^Berlin/ }).click();
  await expect(page.getByRole('button', { name: 'Time zone, Berlin' })).toBeVisible();
});

test('settings offline', async ({ openDevice }) => {
  const page = await openSettings(openDevice);
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await pressButton(page, 'Sync, Offline');
  await captureScreen(page, 'settings-sync-offline');

  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out-unsynced');
});

test('settings failed sync', async ({ openDevice }) => {
  const page = await openSettings(openDevice);
  const json = {
    code: 'server_error',
    message: 'Longarc’s server is having trouble. Try again in a moment.',
  };
  await page.route('**/sync/push', (route) => route.fulfill({ status: 500, json }));
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await pressButton(page, 'Sync, Not synced');
  await captureWithText(page, 'waiting to sync', 'settings-sync-failed');
});

test('settings rejected changes', async ({ openDevice }) => {
  const titles = ['Review the homepage copy', 'Send the launch plan to Kai'];
  const user = await createUser((batch) => {
    const notes = 'Check the pricing section, and ask whether the new photos are ready.';
    for (const title of titles) batch.addRow('task', { title, notes, plannedDate: '2027-01-14' });
  });
  const page = await openDevice(user);
  await page.route('**/sync/push', (route) => {
    const message = 'You no longer have access to this project.';
    const { changes } = route.request().postDataJSON();
    return route.fulfill({
      json: { rejected: changes.map((_, index) => ({ index, code: 'not_found', message })) },
    });
  });
  for (const name of titles) await page.getByRole('checkbox', { name }).click();
  await expect(page.getByText('2 changes couldn’t sync')).toBeVisible();
  await captureScreen(page, 'settings-sync-notice');

  await pressButton(page, '2 changes couldn’t sync');
  await captureScreen(page, 'settings-sync-rejected');

  await pressButton(page, 'Dismiss all');
  await pressButton(page.getByRole('dialog'), 'Dismiss all');
  await captureScreen(page, 'settings-sync');
});

test('settings data', async ({ openDevice }) => {
  const page = await openSettings(openDevice);
  await pressButton(page, 'Export');
  await captureScreen(page, 'settings-export');

  await pressButton(page, 'Back');
  await pressButton(page, 'Privacy');
  await captureScreen(page, 'settings-privacy');
  await page.getByText('Work that you shared').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-privacy-end');

  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'settings-delete-account');

  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_LOGIN_PASSWORD);
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('heading', { name: 'Longarc' })).toBeVisible();
  await captureScreen(page, 'settings-account-deleted');
});
