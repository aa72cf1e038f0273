import { TEST_LOGIN_PASSWORD } from '@longarc/dev/testLogins';
import { expect } from '@playwright/test';

import { createEmailAddress, createUser } from '../support/accounts';
import { openTab, pressButton, skipTime, test } from '../support/fixtures';
import { fillGoalForm, getGoalCard } from '../support/goals';
import { startTask } from '../support/sessions';

async function signUp(page, email) {
  await pressButton(page, 'Create an account');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_LOGIN_PASSWORD);
  await page.getByRole('checkbox', { name: 'I am at least 13' }).click();
  await pressButton(page, 'Create account');
}

async function finishSessionAfter(page, minutes) {
  await skipTime(page, minutes * 60);
  await pressButton(page, 'Finish');
  await pressButton(page, 'Done');
}

test('a new user focuses on a task and sees its goal grow on two devices', async ({
  openDevice,
}) => {
  const email = createEmailAddress();
  const phone = await openDevice();
  await signUp(phone, email);
  await pressButton(phone, 'Continue');
  await phone.getByRole('checkbox', { name: 'Study' }).click();
  await pressButton(phone, 'Continue');
  await fillGoalForm(phone, 'Thesis draft', '5 h');
  await pressButton(phone, 'Create goal');

  await openTab(phone, 'Goals');
  await getGoalCard(phone, 'Thesis draft').click();
  await pressButton(phone, 'Add a single action');
  await phone.getByRole('textbox', { name: 'New task' }).fill('Write the introduction');
  await pressButton(phone, 'Add task');
  await expect(phone.getByText('Added “Write the introduction”')).toBeVisible();
  await phone.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });

  await startTask(phone, 'Write the introduction');
  await phone.reload();
  await expect(phone.getByRole('button', { name: 'Finish', exact: true })).toBeVisible();
  await finishSessionAfter(phone, 30);
  await phone.goto('/goals');
  await expect(getGoalCard(phone, 'Thesis draft')).toContainText('10%');

  const tablet = await openDevice({ profile: { email } });
  await openTab(tablet, 'Goals');
  await expect(getGoalCard(tablet, 'Thesis draft')).toContainText('10%');
  await expect(tablet.getByText('Next: Write the introduction')).toBeVisible();
});

test('a 60-hour goal becomes a daily action that moves its pace and returns, all offline', async ({
  openDevice,
}) => {
  const page = await openDevice(await createUser());
  await openTab(page, 'Goals');
  await page.context().setOffline(true);
  await pressButton(page, 'Add a goal');
  await fillGoalForm(page, 'Thesis draft', '60', 'In 10 weeks');
  await pressButton(page, 'Save');

  await pressButton(page, 'Break it down: Thesis draft');
  await expect(page.getByRole('dialog').getByText('51 min')).toBeVisible();
  await pressButton(page, 'Save daily action');

  await openTab(page, 'Today');
  await startTask(page, 'Work on Thesis draft');
  await finishSessionAfter(page, 60);
  const action = page.getByRole('checkbox', { name: 'Work on Thesis draft' });
  await action.click();
  await expect(action).toBeChecked();

  await openTab(page, 'Goals');
  await expect(getGoalCard(page, 'Thesis draft')).toContainText('50 min a day');

  await skipTime(page, 24 * 60 * 60);
  await openTab(page, 'Today');
  await expect(action).not.toBeChecked();
});

test('a goal is archived, reopened, deleted and restored', async ({ openDevice }) => {
  const user = await createUser((batch, lifeAreaId) =>
    batch.addRow('goal', { title: 'Spanish B1', lifeAreaId, targetMinutes: 600 }),
  );
  const page = await openDevice(user);
  const goalCard = getGoalCard(page, 'Spanish B1');
  await openTab(page, 'Goals');
  await goalCard.click();
  await pressButton(page, 'Goal options');
  await page.getByRole('button', { name: /^Archive,/ }).click();
  await pressButton(page, 'Back');
  await expect(goalCard).toBeHidden();

  await pressButton(page, 'Archived, 1');
  await goalCard.click();
  await pressButton(page, 'Reopen');
  await pressButton(page, 'Back');
  await expect(page.getByText('No archived goals')).toBeVisible();
  await pressButton(page, 'Back');

  await goalCard.click();
  await pressButton(page, 'Goal options');
  await pressButton(page, 'Delete goal');
  await expect(page.getByText('What are you working towards?')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(goalCard).toBeVisible();
});
