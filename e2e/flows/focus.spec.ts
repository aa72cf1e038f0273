import { expect } from '@playwright/test';

import { openTab, pressButton, skipTime, test } from '../support/fixtures';
import { createUserWithGoal, startTask, TASK_TITLE } from '../support/sessions';

/** Stops the device's clock, so that only `skipTime` moves it and durations are exact. */
function freezeClock(page) {
  return page.clock.setFixedTime(Date.now());
}

async function startOnFrozenClock(openDevice) {
  const user = await createUserWithGoal();
  const page = await openDevice(user);
  await freezeClock(page);
  await startTask(page);
  return { user, page };
}

async function expectGoalPercent(page, percent) {
  await pressButton(page, 'Done');
  await openTab(page, 'Goals');
  await expect(page.getByRole('button', { name: /Thesis draft/ }).first()).toContainText(percent);
}

test('acceptance 3: a 30-minute session on a linked task takes a 60-minute goal to 50%', async ({
  openDevice,
}) => {
  const { page } = await startOnFrozenClock(openDevice);

  await skipTime(page, 30 * 60);
  await pressButton(page, 'Finish');

  await expectGoalPercent(page, '50%');
});

test('acceptance 4: a 5-minute pause in 25 minutes gives 1200 focused seconds', async ({
  openDevice,
}) => {
  const { user, page } = await startOnFrozenClock(openDevice);

  await skipTime(page, 10 * 60);
  await pressButton(page, 'Pause');
  await skipTime(page, 5 * 60);
  await pressButton(page, 'Resume');
  await skipTime(page, 10 * 60);
  await pressButton(page, 'Finish');

  await expect
    .poll(() => user.pullRows('focusSession'))
    .toMatchObject([{ state: 'finished', focusedSec: 1_200 }]);
});

test('acceptance 6: a 40-second session is abandoned and leaves the goal unchanged', async ({
  openDevice,
}) => {
  const { user, page } = await startOnFrozenClock(openDevice);

  await skipTime(page, 40);
  await pressButton(page, 'Finish');

  await expect(page.getByText('too short to count')).toBeVisible();
  await expect.poll(() => user.pullRows('focusSession')).toMatchObject([{ state: 'abandoned' }]);
  await expectGoalPercent(page, '0%');
});

test('a reload mid-session keeps the timer', async ({ openDevice }) => {
  const { page } = await startOnFrozenClock(openDevice);
  await skipTime(page, 12 * 60);

  await page.reload();

  await expect(page.getByRole('timer')).toHaveText('38:00');
});

test('a pause on a second device shows live on the first', async ({ openDevice }) => {
  const user = await createUserWithGoal();
  const phone = await openDevice(user);
  const tablet = await openDevice(user);
  await startTask(phone);

  await pressButton(tablet, 'Pause');

  await expect(phone.getByRole('button', { name: 'Resume' })).toBeVisible();
});

test('a start that the server refuses asks first, and Keep going shows the other session', async ({
  openDevice,
}) => {
  const user = await createUserWithGoal();
  const phone = await openDevice(user);
  const tablet = await openDevice(user);
  await expect(tablet.getByText('Call the bank')).toBeVisible();
  await tablet.route('**/sync/pull*', (route) => route.abort());
  await startTask(phone);
  await expect.poll(() => user.pullRows('focusSession')).toHaveLength(1);

  await pressButton(tablet, 'Start focus on Call the bank');
  await pressButton(tablet, 'Keep going');

  await expect(tablet.getByRole('heading', { name: TASK_TITLE })).toBeVisible();
});
