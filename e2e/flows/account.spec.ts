import { readFile } from 'node:fs/promises';

import { TEST_LOGIN_PASSWORD } from '@longarc/dev/testLogins';
import { expect } from '@playwright/test';

import { createEmailAddress, createUser } from '../support/accounts';
import { pressButton, test } from '../support/fixtures';
import { readMailedCode } from '../support/mail';

const TASK_TITLE = 'Write the methods section';

function createUserWithTask() {
  return createUser((batch) =>
    batch.addRow('task', { title: TASK_TITLE, plannedDate: '2027-01-14' }),
  );
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function getSignInStatus(page, email) {
  const response = await page.request.post('/auth/signin', {
    data: { email, password: TEST_LOGIN_PASSWORD },
  });
  return response.status();
}

test('acceptance 1: sign-up with the age box unticked creates no account', async ({
  openDevice,
}) => {
  const email = createEmailAddress();
  const page = await openDevice();
  await pressButton(page, 'Create an account');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', TEST_LOGIN_PASSWORD);

  await pressButton(page, 'Create account');

  await expect(page.getByText('Confirm your age to create an account.')).toBeVisible();
  expect(await getSignInStatus(page, email)).toBe(401);
});

test('sign-up scrolls to an unticked second age box on a small phone', async ({ openDevice }) => {
  const page = await openDevice(undefined, {
    locale: 'en-IE',
    viewport: { width: 320, height: 640 },
  });
  await pressButton(page, 'Create an account');
  await fillField(page, 'E-mail', createEmailAddress());
  await fillField(page, 'Password', TEST_LOGIN_PASSWORD);
  await page.getByRole('checkbox', { name: 'I am at least 13' }).click();

  await pressButton(page, 'Create account');

  await expect(page.getByText('you need to be at least 16')).toBeInViewport({ ratio: 1 });
});

test('a mailed code resets a forgotten password and signs in', async ({ openDevice }) => {
  const { email } = (await createUserWithTask()).profile;
  const page = await openDevice();
  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();

  await fillField(page, 'Code', await readMailedCode(email));
  await fillField(page, 'New password', 'a new long password');
  await pressButton(page, 'Save and sign in');

  await expect(page.getByText(TASK_TITLE)).toBeVisible();
});

test('the next account sees nothing of the one that signed out', async ({ openDevice }) => {
  const firstUser = await createUserWithTask();
  const nextUser = await createUser(undefined, 'Kai');
  const page = await openDevice(firstUser);
  await expect(page.getByText(TASK_TITLE)).toBeVisible();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', nextUser.profile.email);
  await fillField(page, 'Password', TEST_LOGIN_PASSWORD);
  await pressButton(page, 'Sign in');

  await expect(page.getByText('Nothing planned')).toBeVisible();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Export');
  const download = page.waitForEvent('download');
  await pressButton(page, /^Everything/);
  const exportedText = await readFile(await (await download).path(), 'utf8');
  expect(exportedText).toContain(nextUser.profile.id);
  expect(exportedText).not.toContain(firstUser.profile.id);
});

test('deleting the account ends on Welcome, and its password no longer works', async ({
  openDevice,
}) => {
  const user = await createUser();
  const page = await openDevice(user);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');

  await fillField(page, 'Password', TEST_LOGIN_PASSWORD);
  await pressButton(page, 'Delete my account');

  await expect(page.getByText('Your account and its data have been deleted.')).toBeVisible();
  expect(await getSignInStatus(page, user.profile.email)).toBe(401);
});
