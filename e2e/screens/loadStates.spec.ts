import { expect } from '@playwright/test';

import { createUser } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { pressButton, test } from '../support/fixtures';
import { failSqliteQueries, holdSqliteRequests } from '../support/sqliteFaults';

const LOAD_STATES = [
  {
    state: 'loading',
    injectFault: holdSqliteRequests,
    getIndicator: (page) => page.getByRole('progressbar', { name: 'Loading' }),
  },
  {
    state: 'load-error',
    injectFault: failSqliteQueries,
    getIndicator: (page) => page.getByRole('button', { name: 'Try again' }),
  },
];

test.use({ allowsConsoleErrors: true });

async function openSyncedDevice(openDevice) {
  const page = await openDevice(await createUser());
  await expect(page.getByText('Nothing planned')).toBeVisible();
  return page;
}

for (const { state, injectFault, getIndicator } of LOAD_STATES) {
  test(`main screens in the ${state} state`, async ({ openDevice }) => {
    const page = await openSyncedDevice(openDevice);
    async function captureState(screenName) {
      await expect(getIndicator(page).last()).toBeVisible();
      await captureScreen(page, `${screenName}-${state}`);
    }
    // After this reload, none of the captured screens has a cached query.
    await page.goto('/tasks?view=projects');
    await expect(page.getByText('Keep related tasks together')).toBeVisible();
    await page.evaluate(injectFault);

    for (const tabName of ['Tasks', 'Goals', 'Habits', 'Review', 'Journal', 'Today']) {
      await page.getByRole('tab', { name: tabName, exact: true }).first().click();
      await captureState(tabName.toLowerCase());
    }
    await pressButton(page, 'Inbox');
    await captureState('inbox');
    await pressButton(page, 'Close');
    await pressButton(page, 'Focus');
    await captureState('focus');
    await pressButton(page, 'History');
    await captureState('history');
  });
}

test('unknown link', async ({ openDevice }) => {
  const page = await openSyncedDevice(openDevice);

  await page.goto('/unknown');
  await captureWithText(page, 'There’s nothing here', 'not-found');
});

test('crash at launch', async ({ openDevice }) => {
  const page = await openSyncedDevice(openDevice);

  await page.addInitScript(failSqliteQueries, 'from "profile"');
  await page.reload();
  await captureWithText(page, 'Something went wrong', 'crash');
});
