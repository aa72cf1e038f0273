import {
  addMember,
  confirmAddress,
  createTeam,
  sendInvitation,
} from '@longarc/dev/seed/teamClient';
import { expect } from '@playwright/test';

import { createUser, createUserWithHistory } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { openTab, pressButton, skipTime, test } from '../support/fixtures';
import { closeSheet } from '../support/tasks';
import { addSeedTeams, createAdvancedUser, openProjects, pressRow } from '../support/teams';

const LONG_NAME =
  'The interdepartmental working group on long-term archives, catalogues and reading rooms';
const DAY_SEC = 24 * 60 * 60;

test('projects', async ({ openDevice }) => {
  const { owner } = await addSeedTeams(await createUserWithHistory());
  const page = await openDevice(owner);

  await openProjects(page);
  await captureWithText(page, 'Active', 'projects-personal');
  await openTab(page, 'Shared');
  await captureWithText(page, 'Studio North', 'projects-shared');
  await pressRow(page, 'Website relaunch');
  await captureWithText(page, 'Redirect the old links', 'project');
  await pressButton(page, 'Project options');
  await captureWithText(page, 'Delete project', 'project-menu');
  await pressRow(page, 'Archive');
  await captureWithText(page, 'This project is archived', 'project-archived');
  await pressButton(page, 'Back');
  await pressRow(page, 'New project in');
  await pressButton(page, 'Create project');
  await captureWithText(page, 'Give the project a name.', 'project-form');
  await page.getByRole('textbox', { name: 'Project name' }).fill(LONG_NAME);
  await page.getByRole('radio', { name: 'Work' }).click();
  await pressButton(page, 'Create project');
  await captureWithText(page, 'Add the first step', 'project-empty');
});

test('first use', async ({ openDevice }) => {
  const page = await openDevice(await createAdvancedUser());

  await openProjects(page);
  await captureWithText(page, 'Keep related tasks together', 'projects-empty');
  await openTab(page, 'Shared');
  await captureWithText(page, 'Sharing starts with a team', 'projects-shared-empty');
  await openTab(page, 'Teams');
  await captureWithText(page, 'Work on projects together', 'teams-empty');
  await pressButton(page, 'New team');
  await page.getByRole('textbox', { name: 'Team name' }).fill('Studio North');
  await captureScreen(page, 'team-form');
  await pressButton(page, 'Create team');
  await captureWithText(page, 'Add the first project', 'team-new');
});

test('team of an owner', async ({ openDevice }) => {
  const { owner } = await addSeedTeams(await createUser());
  const page = await openDevice(owner);

  await openProjects(page, 'Teams');
  await captureWithText(page, 'Your teams', 'teams');
  await pressRow(page, 'Studio North');
  await captureWithText(page, 'kai@example.com', 'team');
  await pressButton(page, 'Team options');
  await pressButton(page, 'Leave team');
  await captureWithText(page, 'Noor becomes the owner.', 'team-leave');
  await pressButton(page, 'Cancel');
  await page.context().setOffline(true);
  await captureWithText(page, 'You’re offline', 'team-offline');
  await pressButton(page, 'Invite by e-mail');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('ada@example.com');
  await pressButton(page, 'Send invitation');
  await captureWithText(page, 'can’t connect', 'team-invite-offline');
});

test('team menus', async ({ openDevice }) => {
  const { owner } = await addSeedTeams(await createUser());
  const page = await openDevice(owner);
  await openProjects(page, 'Teams');
  await pressRow(page, 'Studio North');

  await pressRow(page, 'kai@example.com');
  await captureWithText(page, 'Withdraw invitation', 'team-invitation-menu');
  await closeSheet(page);
  await pressButton(page, 'Options for Noor');
  await captureWithText(page, 'Remove from team', 'team-member-menu');
  await pressButton(page, 'Remove from team');
  await captureWithText(page, 'Remove Noor?', 'team-remove-member');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Team options');
  await captureWithText(page, 'Rename team', 'team-menu');
  await pressButton(page, 'Delete team');
  await captureWithText(page, 'This can’t be undone.', 'team-delete');
});

test('team of a member', async ({ openDevice }) => {
  const owner = await createUser(undefined, 'Ilse');
  const member = await createAdvancedUser();
  const teamId = await createTeam(owner, LONG_NAME);
  await addMember(owner, teamId, member);
  const page = await openDevice(member);

  await openProjects(page, 'Teams');
  await pressRow(page, LONG_NAME);
  await captureWithText(page, 'Private team', 'team-member');
  await owner.request('DELETE', `/teams/${teamId}`);
  await captureWithText(page, 'This team is no longer here', 'team-missing');
});

test('inbox with items', async ({ openDevice }) => {
  const { owner } = await addSeedTeams(await createUser());
  const page = await openDevice(owner);

  await expect(page.getByRole('button', { name: 'Inbox, 3 unread' })).toBeVisible();
  await page.context().setOffline(true);
  await pressRow(page, 'Inbox');
  await captureWithText(page, 'Connect to open it', 'inbox-offline');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Plan for today' }).last().click();
  await captureWithText(page, 'Reading group', 'inbox');
});

test('inbox from empty to expired', async ({ openDevice }) => {
  const inviter = await createUser(undefined, 'Ilse');
  const invitee = await createUser();
  const page = await openDevice(invitee);

  await pressButton(page, 'Inbox');
  await captureWithText(page, 'You’re all caught up', 'inbox-empty');
  await sendInvitation(inviter, await createTeam(inviter, LONG_NAME), invitee.profile.email);
  await captureWithText(page, 'Confirm your e-mail to open it', 'inbox-unconfirmed');
  await confirmAddress(invitee);
  await skipTime(page, 15 * DAY_SEC);
  await captureWithText(page, 'Dismiss', 'inbox-expired');
});
