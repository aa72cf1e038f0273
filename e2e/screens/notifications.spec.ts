import { expect } from '@playwright/test';

import { createUser, createUserWithHistory } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { pressButton, test } from '../support/fixtures';
import { setNotificationState } from '../support/notifications';

test('notification prompts in a session', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithHistory());
  await setNotificationState(page, {
    permission: 'undetermined',
    promptAnswer: 'denied',
    canScheduleExactAlarms: false,
  });
  await pressButton(page, 'Start focus on Write the methods section');
  await expect(page.getByText('Allow notifications')).toBeVisible();
  await captureScreen(page, 'notifications-request');

  await pressButton(page, 'Allow');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'notifications-refused');

  await pressButton(page, 'Open settings');
  await expect(page.getByText('Alarms & reminders')).toBeVisible();
  await captureScreen(page, 'notifications-exact-alarm');
});

test('reminder settings', async ({ openDevice }) => {
  const page = await openDevice(await createUser());
  await setNotificationState(page, { permission: 'undetermined', promptAnswer: 'denied' });
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Weekly reflection' }).click();
  await expect(page.getByText('Enable notifications in system settings')).toHaveCount(2);
  await captureScreen(page, 'reminders-refused');

  await pressButton(page, 'Open system settings');
  await pressButton(page, 'When, Sunday, 18:00');
  await expect(page.getByRole('radio', { name: 'Sunday' })).toBeVisible();
  await captureScreen(page, 'reminders-weekly-time');
});
