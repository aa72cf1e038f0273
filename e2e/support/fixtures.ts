import { TEST_LOGIN_PASSWORD } from '@longarc/dev/testLogins';
import { expect, test as baseTest } from '@playwright/test';

import { getClockOffsetMs, getSeedOptions } from './environment';

/** Chromium logs every failed request, and Reanimated notes that motion is reduced. */
const EXPECTED_CONSOLE_MESSAGE = /Failed to load resource|WebSocket connection|Reduced motion/;

export const test = baseTest.extend({
  /** An option for tests that inject a failure, which the app then logs. */
  allowsConsoleErrors: [false, { option: true }],

  /**
   * `openDevice(user?, contextOptions?)` opens the app in a browser context of its own, signed in
   * as `user`. An error or warning in any device's console fails the test.
   */
  async openDevice({ browser, contextOptions, allowsConsoleErrors }, provide) {
    const contexts = [];
    const consoleProblems = [];

    await provide(async (user?, options = {}) => {
      const { apiUrl } = getSeedOptions();
      const localStorage = [{ name: 'clockOffsetMs', value: String(getClockOffsetMs()) }];
      const storageState = { cookies: [], origins: [{ origin: apiUrl, localStorage }] };
      const context = await browser.newContext({
        ...contextOptions,
        baseURL: apiUrl,
        storageState,
        ...options,
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.stack));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !EXPECTED_CONSOLE_MESSAGE.test(message.text()))
          consoleProblems.push(message.text());
      });
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top: 47, bottom: 26 },
      });

      await page.goto('/');
      if (user) await signIn(page, user);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    if (!allowsConsoleErrors) expect(consoleProblems).toEqual([]);
  },
});

async function signIn(page, { profile }) {
  await page.evaluate((request) => window.preview.signIn(request), {
    email: profile.email,
    password: TEST_LOGIN_PASSWORD,
  });
}

/** Moves the device's clock forward, as if the app had been in the background for `seconds`. */
export function skipTime(page, seconds) {
  return page.evaluate((value) => window.preview.skipTime(value), seconds);
}

export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).last().click();
}
