import { expect } from '@playwright/test';

import { createUser } from '../support/accounts';
import { openTab, pressButton, skipTime, test } from '../support/fixtures';

const TASK_TITLE = 'Write the methods section';

/** Opens the app beside the watch stand-in, with one task that counts toward a 60-minute goal. */
async function openPhoneAndWatch(openDevice) {
  const user = await createUser((batch, lifeAreaId) => {
    const goalId = batch.addRow('goal', { title: 'Thesis draft', targetMinutes: 60, lifeAreaId });
    batch.addRow('task', { title: TASK_TITLE, plannedDate: '2027-01-14', goalId });
  });
  const page = await openDevice(user, { viewport: { width: 900, height: 900 } });
  const watch = page.getByRole('region', { name: 'Watch stand-in' });
  await pressButton(watch, 'Show controls');
  return { page, watch };
}

test('acceptance 5: a preset on the watch asks to finish the session on the phone', async ({
  openDevice,
}) => {
  const { page, watch } = await openPhoneAndWatch(openDevice);
  await pressButton(page, `Start focus on ${TASK_TITLE}`);
  await expect(watch).toContainText(`${TASK_TITLE} (running)`);

  await pressButton(watch, 'Start Creative');

  await expect(watch.getByRole('alert')).toContainText('Finish your current session first?');
  await expect(watch).toContainText(`${TASK_TITLE} (running)`);

  await pressButton(watch, 'Finish and start');

  await expect(watch).toContainText('Creative (running)');
});

test('a session and a check-off on the watch appear on the phone', async ({ openDevice }) => {
  const { page, watch } = await openPhoneAndWatch(openDevice);

  await pressButton(watch, `Start ${TASK_TITLE}`);
  await expect(page.getByText('In focus')).toBeVisible();
  await skipTime(page, 30 * 60);
  await pressButton(watch, 'Finish');
  await watch.getByRole('checkbox', { name: TASK_TITLE }).click();

  await expect(page.getByRole('checkbox', { name: TASK_TITLE, checked: true })).toHaveCount(2);
  await openTab(page, 'Goals');
  await expect(page.getByText('50%', { exact: true })).toBeVisible();
});
