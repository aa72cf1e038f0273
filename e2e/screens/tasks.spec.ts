import { expect } from '@playwright/test';

import { createUser, createUserWithHistory } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { openTab, pressButton, test } from '../support/fixtures';
import { closeSheet, getTaskButton } from '../support/tasks';
import { addSeedTeams, pressRow } from '../support/teams';

test('task list and filters', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithHistory());
  await openTab(page, 'Tasks');

  await expect(getTaskButton(page, 'Read one paper')).toBeVisible();
  await captureScreen(page, 'tasks');
  await pressButton(page, 'Dates');
  await captureScreen(page, 'tasks-date-filter');
  await pressButton(page, 'This week');
  await pressButton(page, 'Tag');
  await captureScreen(page, 'tasks-tag-filter');
  await page.getByRole('radio', { name: 'admin' }).click();
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('passport');
  await captureScreen(page, 'tasks-no-results');
  await pressButton(page, 'Clear filters');
  await pressButton(page, 'Close search');
  await page.getByRole('checkbox', { name: 'Completed' }).click();
  await captureScreen(page, 'tasks-completed');
});

test('first task', async ({ openDevice }) => {
  const page = await openDevice(await createUser());
  await openTab(page, 'Tasks');

  await expect(page.getByText('No open tasks')).toBeVisible();
  await captureScreen(page, 'tasks-empty');
  await pressButton(page, 'New task');
  await pressButton(page, 'More details');
  await pressButton(page, 'Save');
  await captureScreen(page, 'task-new-error');
  await page.getByRole('textbox', { name: 'Title' }).fill('Go through a draft. '.repeat(11));
  await captureWithText(page, 'at most 200', 'task-long-title-error');
  await page.goto('/task/unknown');
  await expect(page.getByText('This task is no longer here')).toBeVisible();
  await captureScreen(page, 'task-missing');
});

test('task editor', async ({ openDevice }) => {
  const user = await createUserWithHistory();
  await addSeedTeams(user);
  const page = await openDevice(user);

  await getTaskButton(page, 'Review the launch checklist').click();
  await expect(page.getByText('Only you see this')).toBeVisible();
  await captureScreen(page, 'task-shared');
  await pressRow(page, 'Assignee');
  await captureWithText(page, 'Nobody', 'task-assignee-picker');
  await closeSheet(page);
  await pressButton(page, 'Cancel');
  await getTaskButton(page, 'Write the methods section').click();
  await pressRow(page, 'Project');
  await captureWithText(page, 'No project', 'task-project-picker');
  await closeSheet(page);
  await pressRow(page, 'Tags');
  await captureScreen(page, 'task-tags');
  await pressButton(page, 'Done');
  await pressRow(page, 'Repeat');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await captureScreen(page, 'task-repeat-monthly');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await captureScreen(page, 'task-repeat-weekly');
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: 'Delete task' }).hover();
  await captureScreen(page, 'task-personal-end');
});

test('task deleted on another device during an edit', async ({ openDevice }) => {
  const user = await createUser((batch) => {
    batch.addRow('task', { title: 'Call the bank', plannedDate: batch.today });
  });
  const [page, otherPage] = await Promise.all([openDevice(user), openDevice(user)]);

  await getTaskButton(page, 'Call the bank').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Ask about the standing order.');
  await pressButton(page, 'Cancel');
  await captureWithText(page, 'Discard your changes?', 'task-discard');
  await pressButton(page, 'Keep editing');
  await getTaskButton(otherPage, 'Call the bank').click();
  await pressButton(otherPage, 'Delete task');
  await captureWithText(page, 'Save as new', 'task-deleted-while-editing');
});
