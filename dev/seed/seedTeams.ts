import { toUtcDate } from '@longarc/core/dates/calendarDate';

import { createSeedBatch, type SeedBatch } from './seedBatch';
import type { SeedOptions, SeedUser } from './seedClient';
import {
  addMember,
  confirmAddress,
  createTeam,
  enableAdvancedMode,
  sendInvitation,
} from './teamClient';

const COMPLETED_WEBSITE_TITLES = [
  'Agree on the site map',
  'Sketch the home page',
  'Pick the typefaces',
  'Write the About page',
  'Build the contact form',
  'Move the blog archive',
];

interface TeamSeedUsers {
  owner: SeedUser;
  firstMember: SeedUser;
  secondMember: SeedUser;
  /** Owns another team, and invites `owner` to it. */
  inviter: SeedUser;
}

/** Gives `owner` Advanced mode, a team of three with shared projects, assignments and an invitation. */
export async function seedTeams(options: SeedOptions, users: TeamSeedUsers): Promise<void> {
  const { owner, firstMember, secondMember, inviter } = users;
  await enableAdvancedMode(owner);
  await confirmAddress(owner);

  const teamId = await createTeam(owner, 'Studio North');
  await addMember(owner, teamId, firstMember);
  await addMember(owner, teamId, secondMember);
  await sendInvitation(owner, teamId, 'kai@example.com');
  await sendInvitation(inviter, await createTeam(inviter, 'Reading group'), owner.profile.email);

  const websiteBatch = createSeedBatch(options);
  addWebsiteProject(websiteBatch, teamId, users);
  await firstMember.pushChanges(websiteBatch.changes);

  const catalogueBatch = createSeedBatch(options);
  addCatalogueProject(catalogueBatch, teamId, users);
  await secondMember.pushChanges(catalogueBatch.changes);
}

function addWebsiteProject(
  batch: SeedBatch,
  teamId: string,
  { owner, firstMember, secondMember }: TeamSeedUsers,
) {
  const lifeAreaId = batch.addRow('lifeArea', { name: 'Work', color: 'blue' });
  const projectId = batch.addRow('project', { name: 'Website relaunch', teamId, lifeAreaId });
  const openTasks = [
    {
      title: 'Review the launch checklist',
      assigneeId: owner.profile.id,
      dueDate: batch.getDate(4),
      estimateMin: 30,
    },
    {
      title: 'Test the site on small phones',
      assigneeId: firstMember.profile.id,
      plannedDate: batch.today,
      estimateMin: 60,
    },
    { title: 'Redirect the old links', assigneeId: firstMember.profile.id, estimateMin: 45 },
    {
      title: 'Write the launch newsletter',
      assigneeId: secondMember.profile.id,
      dueDate: batch.getDate(7),
    },
  ];
  for (const task of openTasks) batch.addRow('task', { ...task, projectId });
  for (const [index, title] of COMPLETED_WEBSITE_TITLES.entries()) {
    const completedAt = toUtcDate(batch.getDate(index - 10)).toISOString();
    batch.addRow('task', { title, projectId, status: 'done', completedAt });
  }
}

function addCatalogueProject(
  batch: SeedBatch,
  teamId: string,
  { owner, secondMember }: TeamSeedUsers,
) {
  const projectId = batch.addRow('project', { name: 'Spring catalogue', teamId });
  const completedAt = toUtcDate(batch.getDate(-3)).toISOString();
  batch.addRow('task', { title: 'List the new products', projectId, status: 'done', completedAt });
  batch.addRow('task', {
    title: 'Choose the cover photo',
    projectId,
    assigneeId: owner.profile.id,
  });
  batch.addRow('task', {
    title: 'Ask the printer for a quote',
    projectId,
    assigneeId: secondMember.profile.id,
  });
  batch.addRow('task', { title: 'Proofread the price list', projectId });
}
