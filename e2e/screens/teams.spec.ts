import { createSeedBatch } from '@longarc/dev/seed/seedBatch';
import {
  addMember,
  confirmAddress,
  createTeam,
  sendInvitation,
} from '@longarc/dev/seed/teamClient';
import { expect } from '@playwright/test';

import { createUser, createUserWithHistory } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { getSeedOptions } from '../support/environment';
import { openTab, pressButton, skipTime, test } from '../support/fixtures';
import { failSqliteQueries, holdSqliteRequests } from '../support/sqliteFaults';
import { closeSheet } from '../support/tasks';
import { addSeedTeams, createAdvancedUser, openProjects, pressRow } from '../support/teams';

const LONG_NAME =
  'The interdepartmental working group on long-term archives, catalogues and reading rooms';
const DAY_SEC = 24 * 60 * 60;

/** Creates a team of two, and a project whose tasks are due today and assigned to the member. */
async function createAssignments(projectName, titles) {
  const owner = await createUser(undefined, 'Ilse');
  const member = await createAdvancedUser();
  const teamId = await createTeam(owner, 'Reading group');
  await addMember(owner, teamId, member);
  const batch = createSeedBatch(getSeedOptions());
  const projectId = batch.addRow('project', { name: projectName, teamId });
  for (const title of titles) {
    batch.addRow('task', { title, projectId, assigneeId: member.profile.id, dueDate: batch.today });
  }
  await owner.pushChanges(batch.changes);
  return { owner, member, teamId, projectId };
}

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
  await pressButton(page, 'Remove Noor');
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

test('thousands of assigned tasks', async ({ openDevice }) => {
  const titles = Array.from({ length: 2_000 }, (_, index) => `Catalogue box ${index + 1}`);
  const { member, projectId } = await createAssignments('Archive', titles);
  const page = await openDevice(member);

  await pressRow(page, 'Inbox');
  await captureWithText(page, 'Assigned to you', 'inbox-thousands');
  await page.goto(`/project/${projectId}`);
  await captureWithText(page, 'To do', 'project-thousands');
});

test('long titles, and a project deleted elsewhere', async ({ openDevice }) => {
  const title = `${LONG_NAME}. `.repeat(3).slice(0, 200);
  const { owner, member, teamId, projectId } = await createAssignments(LONG_NAME, [title]);
  const page = await openDevice(member);

  await pressButton(page, 'Inbox, 1 unread');
  await captureWithText(page, 'Assigned to you', 'inbox-long-title');
  await page.goto(`/project/${projectId}`);
  await captureWithText(page, '0 of 1 done', 'project-long-title');
  await owner.request('DELETE', `/teams/${teamId}`);
  await captureWithText(page, 'This project is no longer here', 'project-missing');
});

test('slow and failed invitation requests', async ({ openDevice }) => {
  const { owner } = await addSeedTeams(await createUser());
  const page = await openDevice(owner);

  await page.route('**/inbox', (route) => route.fulfill({ status: 503 }));
  await pressButton(page, 'Inbox, 3 unread');
  await captureWithText(page, 'It couldn’t be opened just now.', 'inbox-invitation-error');
  await page.unroute('**/inbox');
  await pressButton(page, 'Try again');
  // A route that is never answered keeps the request pending.
  await page.route('**/accept', () => {});
  await pressButton(page, 'Accept');
  await captureScreen(page, 'inbox-accepting');
});

test.describe('with SQLite faults', () => {
  test.use({ allowsConsoleErrors: true });

  for (const { name, scope, title } of [
    { name: 'project', scope: 'Shared', title: 'Website relaunch' },
    { name: 'team', scope: 'Teams', title: 'Studio North' },
  ]) {
    test(`${name} failing and loading`, async ({ openDevice }) => {
      const { owner } = await addSeedTeams(await createUser());
      const page = await openDevice(owner);
      await openProjects(page, scope);
      await expect(page.getByRole('button', { name: `${title},` })).toBeVisible();

      await page.evaluate(failSqliteQueries);
      await pressRow(page, title);
      await captureWithText(page, 'Try again', `${name}-load-error`);
      await page.evaluate(holdSqliteRequests);
      await pressButton(page, 'Try again');
      await captureScreen(page, `${name}-loading`);
    });
  }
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
