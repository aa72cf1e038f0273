import { TEST_LOGIN_PASSWORD } from '@longarc/dev/testLogins';
import { expect } from '@playwright/test';

import { createUser } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { pressButton, test } from '../support/fixtures';

test('welcome', async ({ openDevice }) => {
  const page = await openDevice();

  await expect(page.getByRole('heading', { name: 'Longarc' })).toBeVisible();
  await captureScreen(page, 'auth-welcome');
});

test('welcome after a revoked sign-in', async ({ openDevice }) => {
  const user = await createUser();
  const page = await openDevice(user);
  await expect(page.getByText('Nothing planned')).toBeVisible();

  await user.request('PUT', '/account/password', {
    currentPassword: TEST_LOGIN_PASSWORD,
    password: 'a new long password',
  });
  await captureWithText(page, 'You were signed out.', 'auth-welcome-expired');
});

test('sign up', async ({ openDevice }) => {
  const page = await openDevice();
  await pressButton(page, 'Create an account');
  await captureScreen(page, 'auth-sign-up');

  await pressButton(page, 'Country, United Kingdom');
  await page.getByRole('searchbox').fill('ger');
  await captureScreen(page, 'auth-sign-up-country');

  await page.getByRole('radio', { name: 'Germany' }).click();
  await pressButton(page, 'Create account');
  await expect(page.getByText('Confirm your age')).toBeVisible();
  await captureScreen(page, 'auth-sign-up-errors');
});

test('sign in', async ({ openDevice }) => {
  const page = await openDevice();
  await pressButton(page, 'Sign in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('sam@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('wrong password');
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-refused');
});

test('forgot password', async ({ openDevice }) => {
  const page = await openDevice();
  await pressButton(page, 'Sign in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('sam+work@example.com');
  await captureScreen(page, 'auth-sign-in');

  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'auth-forgot-password');

  await pressButton(page, 'Send code');
  await page.getByRole('textbox', { name: 'Code' }).fill('4829');
  await captureScreen(page, 'auth-reset-password');

  await page.getByRole('textbox', { name: 'Code' }).fill('482913');
  await page.getByRole('textbox', { name: 'New password' }).fill('a new long password');
  await pressButton(page, 'Save and sign in');
  await expect(page.getByText('That code doesn’t match')).toBeVisible();
  await captureScreen(page, 'auth-reset-password-refused');
});
