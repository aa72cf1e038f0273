import { findMailedCode } from '@longarc/server/test/verifyEmail';
import { expect } from '@playwright/test';

import { getSeedOptions } from './environment';

/** Returns the latest code that the server has mailed to `email`. */
export async function readMailedCode(email) {
  const response = await fetch(`${getSeedOptions().apiUrl}/dev/mail`);
  return findMailedCode(await response.json(), email);
}

/** Completes the open "Confirm your e-mail" sheet. */
export async function completeEmailConfirmation(page, email) {
  const sheet = page.getByRole('dialog', { name: 'Confirm your e-mail' });
  await expect(sheet.getByText('We sent a code')).toBeVisible();
  await sheet.getByRole('textbox', { name: 'Code' }).fill(await readMailedCode(email));
  await expect(sheet).toBeHidden();
}
