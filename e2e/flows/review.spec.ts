import { expect } from '@playwright/test';

import { createUser } from '../support/accounts';
import { getSeedOptions } from '../support/environment';
import { openTab, pressButton, test } from '../support/fixtures';
import {
  setDeviceTime,
  setNotificationState,
  waitForPendingNotification,
} from '../support/notifications';

/** The development panel, which lists delivered notifications, shows in a wide window only. */
const WITH_PANEL = { viewport: { width: 900, height: 880 } };
const WEEKLY_TITLE = 'How was your week?';

test('acceptance 12: the weekly reminder arrives on Sunday at 18:00, and saving the review creates a weekly entry', async ({
  openDevice,
}) => {
  const user = await createUser();
  const page = await openDevice(user, WITH_PANEL);
  const notification = page.getByRole('button', { name: WEEKLY_TITLE });
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Weekly reflection' }).click();
  await expect(page.getByText('Sunday, 18:00')).toBeVisible();
  await waitForPendingNotification(page, WEEKLY_TITLE);

  await setDeviceTime(page, '2027-01-17T17:59:00Z');
  await expect(notification).toBeHidden();
  await setDeviceTime(page, '2027-01-17T18:00:00Z');
  await notification.click();
  await expect(page.getByText('Sunday, 18:00')).toHaveCount(0);
  await page.getByLabel('Your week').fill('Mornings worked best.');
  await pressButton(page, 'Save reflection');

  await expect
    .poll(() => user.pullRows('journalEntry'))
    .toMatchObject([{ type: 'weekly', date: '2027-01-11', text: 'Mornings worked best.' }]);
  await openTab(page, 'Journal');
  await expect(
    page.getByRole('button', { name: '11 – 17 January Reflection Mornings worked best.' }),
  ).toBeVisible();
});

async function openWithWeeklyReminder(openDevice) {
  const user = await createUser();
  const row = {
    ...user.profile,
    weeklyReminderEnabled: true,
    updatedAt: getSeedOptions().now.toISOString(),
  };
  await user.pushChanges([{ table: 'profile', row }]);
  const page = await openDevice(user, WITH_PANEL);
  await setNotificationState(page, { permission: 'granted' });
  await waitForPendingNotification(page, WEEKLY_TITLE);
  return page;
}

test('a weekly reminder that starts the app days later opens its own week', async ({
  openDevice,
}) => {
  const page = await openWithWeeklyReminder(openDevice);
  await setDeviceTime(page, '2027-01-22T08:00:00Z');

  await pressButton(page, 'Cold start');

  await expect(page.getByText('11 – 17 January')).toBeVisible();
});

test('a tapped reminder closes the sheet that was open', async ({ openDevice }) => {
  const page = await openWithWeeklyReminder(openDevice);
  await setDeviceTime(page, '2027-01-17T18:01:00Z');
  await page.getByRole('button', { name: 'Add a task' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.getByRole('button', { name: WEEKLY_TITLE }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a draft survives closing the editor and restarting the app', async ({ openDevice }) => {
  const page = await openDevice(await createUser());
  await openTab(page, 'Review');
  await openTab(page, 'Journal');
  await pressButton(page, 'New entry');
  await pressButton(page, 'Day, Today');
  await pressButton(page, 'Yesterday');
  await page.getByRole('radio', { name: '4, Good' }).click();
  await page.getByLabel('Your day').fill('Half a thought');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'New entry');
  await expect(page.getByLabel('Your day')).toHaveValue('Half a thought');
  await page.goto('/review?view=journal');
  await pressButton(page, 'New entry');
  await expect(page.getByLabel('Your day')).toHaveValue('Half a thought');
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: 'Yesterday Half a thought Energy 4 of 5' }),
  ).toBeVisible();
});

test('Undo restores a deleted entry', async ({ openDevice }) => {
  const user = await createUser((batch) =>
    batch.addRow('journalEntry', { type: 'daily', date: batch.today, text: 'Worth keeping.' }),
  );
  const page = await openDevice(user);
  const entry = page.getByRole('button', { name: 'Worth keeping.' });
  await openTab(page, 'Review');
  await openTab(page, 'Journal');
  await entry.click();
  await pressButton(page, 'Delete entry');
  await expect(page.getByText('A few lines a day add up')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(entry).toBeVisible();
});
