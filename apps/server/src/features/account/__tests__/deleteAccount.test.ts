import {
  buildFinishedSession,
  buildGoal,
  buildHabit,
  buildHabitLog,
  buildJournalEntry,
  buildLifeArea,
  buildTask,
} from '@longarc/core/test/builders';
import { expect, it } from 'vitest';

import { createSharedProject } from '../../../../test/sharedProject';
import { startTestServer, TEST_PASSWORD } from '../../../../test/testServer';

const api = await startTestServer();

const deleteAccount = (user, password = TEST_PASSWORD) =>
  user.request('DELETE', '/account', { password });

/** Searches every column of every table, so that a table added later is covered too. */
async function listTablesContaining(text) {
  const { prisma } = api.server;
  const tables =
    await prisma.$queryRaw`SELECT tablename::text AS name FROM pg_tables WHERE schemaname = 'public'`;
  const tableNames = [];
  for (const { name } of tables) {
    const rows = await prisma.$queryRawUnsafe(
      `SELECT 1 FROM "${name}" AS record WHERE strpos(record::text, $1) > 0`,
      text,
    );
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

/** Creates a team owner who has private rows, assignments in both directions and invitations in both. */
async function createEstablishedUser() {
  const { owner, member, team, project, task } = await createSharedProject(api);
  const lifeArea = buildLifeArea();
  const habit = buildHabit();
  await owner.push([
    { table: 'lifeArea', row: lifeArea },
    { table: 'goal', row: buildGoal({ lifeAreaId: lifeArea.id }) },
    { table: 'task', row: buildTask({ deleted: true }) },
    { table: 'focusSession', row: buildFinishedSession({ taskId: task.id }) },
    { table: 'habit', row: habit },
    { table: 'habitLog', row: buildHabitLog({ habitId: habit.id }) },
    { table: 'journalEntry', row: buildJournalEntry() },
  ]);
  await owner.pushEdit('task', task, { assigneeId: member.id });
  await member.pushRow(
    'task',
    buildTask({ projectId: project.id, assigneeId: owner.id, status: 'done' }),
  );

  await owner.request('POST', `/teams/${team.id}/invitations`, { email: 'invitee@example.com' });
  const otherTeam = (await member.request('POST', '/teams', { name: 'Book club' })).body.team;
  await member.request('POST', `/teams/${otherTeam.id}/invitations`, {
    email: owner.profile.email,
  });
  await owner.request('PUT', '/devices', { token: owner.refreshToken, platform: 'ios' });
  await owner.request('POST', '/auth/email-verification');
  return owner;
}

it('leaves the user’s id in no table', async () => {
  const user = await createEstablishedUser();
  expect(await listTablesContaining(user.id)).toEqual(
    expect.arrayContaining(['DeviceToken', 'Invitation', 'JournalEntry', 'MailedCode', 'Task']),
  );

  await deleteAccount(user);

  expect(await listTablesContaining(user.id)).toEqual([]);
});

it('leaves the user’s address in no table', async () => {
  const user = await createEstablishedUser();
  expect(await listTablesContaining(user.profile.email)).toContain('Invitation');

  await deleteAccount(user);

  expect(await listTablesContaining(user.profile.email)).toEqual([]);
});

it('revokes the user’s tokens', async () => {
  const user = await api.signUp();

  await deleteAccount(user);

  expect((await user.request('GET', '/sync/pull')).status).toBe(401);
  expect(
    (await api.request('POST', '/auth/refresh', { refreshToken: user.refreshToken })).status,
  ).toBe(401);
});

it('passes the team and its shared work to the remaining member', async () => {
  const { owner, member, team, project, task } = await createSharedProject(api);

  await deleteAccount(owner);

  const expectedFields = { ownerId: member.id, deleted: false };
  expect(await member.pullRow('team', team.id)).toMatchObject(expectedFields);
  expect(await member.pullRow('project', project.id)).toMatchObject(expectedFields);
  expect(await member.pullRow('task', task.id)).toMatchObject(expectedFields);
});

it('deletes the team when its last two members delete their accounts at once', async () => {
  const { owner, member, team } = await createSharedProject(api);

  await Promise.all([deleteAccount(owner), deleteAccount(member)]);

  expect(await listTablesContaining(team.id)).toEqual([]);
});

it('deletes nothing for a wrong password', async () => {
  const user = await api.signUp();

  expect((await deleteAccount(user, 'forgotten')).status).toBe(403);

  expect(await user.pullRows('profile')).toHaveLength(1);
});

it('answers two overlapping requests without a server error', async () => {
  const user = await api.signUp();

  const replies = await Promise.all([deleteAccount(user), deleteAccount(user)]);

  expect(replies.map(({ status }) => status).sort()).toEqual([204, 401]);
});

it('frees the address for a new account', async () => {
  const user = await api.signUp();
  await deleteAccount(user);

  const nextUser = await api.signUp({ email: user.profile.email });

  expect(nextUser.id).not.toBe(user.id);
});
