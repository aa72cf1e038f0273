import { expect } from '@playwright/test';

import { createUser } from '../support/accounts';
import { openTab, pressButton, skipTime, test } from '../support/fixtures';
import { closeSheet, dragTask, getTaskButton, submitQuickAdd, swipeTask } from '../support/tasks';

const EMPTY_MESSAGE = 'Nothing planned — add a task or pull from Inbox.';

test('acceptance 2: a new account has an empty Today, Goals and Habits', async ({ openDevice }) => {
  const page = await openDevice(await createUser());

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await openTab(page, 'Goals');
  await expect(page.getByText('What are you working towards?')).toBeVisible();
  await openTab(page, 'Habits');
  await expect(page.getByText('No habits yet')).toBeVisible();
});

test('acceptance 10: a task created offline reaches a second device', async ({ openDevice }) => {
  const user = await createUser();
  const phone = await openDevice(user);
  const tablet = await openDevice(user);
  await expect(phone.getByText(EMPTY_MESSAGE)).toBeVisible();
  await phone.context().setOffline(true);

  await pressButton(phone, 'Add a task');
  await submitQuickAdd(phone, 'Call the bank');
  await closeSheet(phone);
  await expect(phone.getByRole('checkbox', { name: 'Call the bank' })).toBeVisible();
  await expect(phone.getByText('Offline')).toBeVisible();
  await expect(tablet.getByText(EMPTY_MESSAGE)).toBeVisible();
  await phone.context().setOffline(false);

  await expect(tablet.getByRole('checkbox', { name: 'Call the bank' })).toBeVisible();
});

test('a day is planned by swiping and dragging', async ({ openDevice }) => {
  const user = await createUser((batch) => {
    for (const [order, title] of ['Outline', 'Draft', 'Proofread'].entries())
      batch.addRow('task', { title, order, plannedDate: batch.today });
    batch.addRow('task', { title: 'Pay the bill', dueDate: batch.today });
  });
  const page = await openDevice(user);

  await swipeTask(page, 'Pay the bill', 120);
  await expect(page.getByRole('heading', { name: 'Unplanned' })).toBeHidden();
  await swipeTask(page, 'Proofread', -160);
  await pressButton(page, 'Tomorrow');
  await expect(getTaskButton(page, 'Proofread')).toBeHidden();
  await dragTask(page, 'Pay the bill', 'Outline');

  await expect
    .poll(async () =>
      (await user.pullRows('task'))
        .filter(({ plannedDate }) => plannedDate === '2027-01-14')
        .sort((a, b) => a.order - b.order)
        .map(({ title }) => title),
    )
    .toEqual(['Pay the bill', 'Outline', 'Draft']);
});

test('a daily task returns on the day after its completion', async ({ openDevice }) => {
  const page = await openDevice(await createUser());
  await pressButton(page, 'Add a task');
  await page.getByRole('textbox', { name: 'New task' }).fill('Read one paper 30m');
  await pressButton(page, 'More details');
  await pressButton(page, 'Repeat, Never');
  await page.getByRole('radio', { name: 'Daily' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  const checkbox = page.getByRole('checkbox', { name: 'Read one paper' });

  await checkbox.click();
  await expect(checkbox).toBeChecked();
  await skipTime(page, 24 * 60 * 60);

  await expect(checkbox).not.toBeChecked();
  await expect(page.getByText('30 min left')).toBeVisible();
});

test('a long task list is narrowed by a tag and a search', async ({ openDevice }) => {
  const user = await createUser((batch) => {
    for (let order = 0; order < 300; order += 1)
      batch.addRow('task', { title: `Café visit ${order}`, order });
    batch.addRow('task', { title: 'Café receipts', tags: ['admin'], order: 300 });
    batch.addRow('task', { title: 'Tax return', tags: ['admin'], order: 301 });
  });
  const page = await openDevice(user);
  await openTab(page, 'Tasks');

  await pressButton(page, 'Tag');
  await page.getByRole('radio', { name: 'admin' }).click();
  await expect(getTaskButton(page, 'Tax return')).toBeVisible();
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('CAFE');

  await expect(getTaskButton(page, '(Café|Tax)')).toHaveText([/^Café receipts/]);
});

test('a task added under a tag filter appears in that list', async ({ openDevice }) => {
  const page = await openDevice(
    await createUser((batch) => batch.addRow('task', { title: 'Pay the rent', tags: ['admin'] })),
  );
  await openTab(page, 'Tasks');
  await pressButton(page, 'Tag');
  await page.getByRole('radio', { name: 'admin' }).click();
  await pressButton(page, 'New task');

  await submitQuickAdd(page, 'Call the bank');
  await closeSheet(page);

  await expect(page.getByRole('checkbox', { name: 'Call the bank' })).toBeVisible();
});
