import { expect } from '@playwright/test';

import { createUser } from '../support/accounts';
import { pressButton, test } from '../support/fixtures';
import { completeEmailConfirmation } from '../support/mail';
import { closeSheet, submitQuickAdd } from '../support/tasks';
import { addSeedTeams, createAdvancedUser, openProjects, pressRow } from '../support/teams';

async function createProjectWithTask(page, projectName, taskTitle) {
  await page.getByRole('textbox', { name: 'Project name' }).fill(projectName);
  await pressButton(page, 'Create project');
  await pressButton(page, 'Add a task');
  await page.getByRole('textbox', { name: 'New task' }).fill(taskTitle);
  await pressButton(page, 'Add task');
  await expect(page.getByRole('textbox', { name: 'New task' })).toBeEmpty();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Close' })
    .click({ position: { x: 5, y: 5 } });
}

test('acceptance 7: an invited member in Basic mode sees an assigned task in Today', async ({
  openDevice,
}) => {
  const member = await createUser(undefined, 'Noor');
  const ownerPage = await openDevice(await createAdvancedUser());
  const memberPage = await openDevice(member);

  await openProjects(ownerPage, 'Teams');
  await pressButton(ownerPage, 'New team');
  await ownerPage.getByRole('textbox', { name: 'Team name' }).fill('Studio North');
  await pressButton(ownerPage, 'Create team');
  await pressButton(ownerPage, 'Invite by e-mail');
  await ownerPage.getByRole('textbox', { name: 'E-mail' }).fill(member.profile.email);
  await pressButton(ownerPage, 'Send invitation');

  await pressButton(memberPage, 'Inbox, 1 unread');
  await expect(memberPage.getByText('Confirm your e-mail to open it')).toBeVisible();
  await pressButton(memberPage, 'Confirm e-mail');
  await completeEmailConfirmation(memberPage, member.profile.email);
  await expect(memberPage.getByText('Studio North', { exact: true })).toBeVisible();
  await pressButton(memberPage, 'Accept');
  await expect(memberPage.getByText('You’re all caught up')).toBeVisible();
  await pressButton(memberPage, 'Close');

  await pressButton(ownerPage, 'Add the first project');
  await createProjectWithTask(ownerPage, 'Website relaunch', 'Review the launch checklist');
  await pressRow(ownerPage, 'Review the launch checklist');
  await pressRow(ownerPage, 'Assignee');
  await ownerPage.getByRole('radio', { name: 'Noor' }).click();
  await pressButton(ownerPage, 'Save');

  await expect(
    memberPage.getByRole('checkbox', { name: 'Review the launch checklist' }),
  ).toBeVisible();
  await expect(memberPage.getByText('Website relaunch')).toBeVisible();
});

test('acceptance 8: Basic mode hides the Teams tab and shared project creation', async ({
  openDevice,
}) => {
  const { firstMember } = await addSeedTeams(await createUser());
  const page = await openDevice(firstMember);

  await openProjects(page);

  await expect(page.getByRole('button', { name: 'New project', exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: /Teams|Shared/ })).toHaveCount(0);
  await pressButton(page, 'New project');
  await expect(page.getByRole('radio', { name: 'Work' })).toBeVisible();
  await expect(page.getByRole('dialog').getByText(/shared|Studio North/i)).toHaveCount(0);
});

test('quick add assigns a shared task to the member named after @', async ({ openDevice }) => {
  const { owner } = await addSeedTeams(await createUser());
  const page = await openDevice(owner);
  await openProjects(page, 'Shared');
  await pressRow(page, 'Spring catalogue');
  await pressButton(page, 'Add a task');

  await submitQuickAdd(page, 'Order proofs @noor');
  await closeSheet(page);

  await expect(page.getByRole('button', { name: 'Order proofs for Noor' })).toBeVisible();
});

test('a deleted project comes back with its task on Undo', async ({ openDevice }) => {
  const page = await openDevice(await createUser());
  await openProjects(page);
  await pressButton(page, 'New project');
  await createProjectWithTask(page, 'Garden', 'Order seeds');

  await pressButton(page, 'Project options');
  await pressRow(page, 'Delete project');
  await expect(page.getByText('Keep related tasks together')).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(page.getByRole('button', { name: 'Garden, 0 of 1 done' })).toBeVisible();
});
