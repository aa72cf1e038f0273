import { buildLifeArea, buildProject, buildTask } from '@longarc/core/test/builders';
import { expect, it } from 'vitest';

import {
  createSharedProject,
  createTeam,
  removeMember,
  sendInvitation,
} from '../../../../test/sharedProject';
import { startTestServer, TEST_PASSWORD } from '../../../../test/testServer';

const api = await startTestServer();

async function deleteAccount(user) {
  const reply = await user.request('DELETE', '/account', { password: TEST_PASSWORD });
  expect(reply.status).toBe(204);
}

it('leaves the remaining member with the deleted owner’s team, project and task', async () => {
  const { owner, member } = await createSharedProject(api);
  const { cursor } = await member.pull();

  await deleteAccount(owner);

  const { changes } = await member.pull(cursor);
  const ownedTables = changes
    .filter(({ row }) => row.ownerId === member.id)
    .map(({ table }) => table);
  expect(ownedTables.sort()).toEqual(['project', 'task', 'team']);
});

it('keeps another member’s plan for a task of the deleted account', async () => {
  const { owner, member, task } = await createSharedProject(api);
  await member.pushEdit('task', task, { plannedDate: '2027-01-15' });

  await deleteAccount(owner);

  expect((await member.pullRow('task', task.id)).plannedDate).toBe('2027-01-15');
});

it('passes on the work in a team that the account left earlier', async () => {
  const { owner, member, team } = await createSharedProject(api);
  const lifeArea = buildLifeArea();
  const project = buildProject({ teamId: team.id, lifeAreaId: lifeArea.id });
  const task = buildTask({ projectId: project.id });
  await member.pushRow('lifeArea', lifeArea);
  await member.pushRow('project', project);
  await member.pushRow('task', task);
  await removeMember(member, team, member);

  await deleteAccount(member);

  expect(await owner.pullRow('project', project.id)).toMatchObject({
    ownerId: owner.id,
    lifeAreaId: null,
  });
  expect((await owner.pullRow('task', task.id)).ownerId).toBe(owner.id);
});

it('takes the account’s id off completed tasks and tasks that left the team', async () => {
  const { owner, member, project, task } = await createSharedProject(api);
  await owner.pushRow(
    'task',
    buildTask({ projectId: project.id, assigneeId: member.id, status: 'done' }),
  );
  await member.pushEdit('task', task, { assigneeId: owner.id });
  await owner.pushEdit('task', task, { projectId: null });

  await deleteAccount(member);

  expect(JSON.stringify(await owner.pull())).not.toContain(member.id);
});

it('erases invitations to the account’s address', async () => {
  const fixture = await createTeam(api);
  const invitee = await api.signUp();
  const { body } = await sendInvitation(fixture, invitee.profile.email);
  const { cursor } = await fixture.owner.pull();

  await deleteAccount(invitee);

  expect((await fixture.owner.pull(cursor)).removed).toEqual([
    { table: 'invitation', id: body.invitation.id },
  ]);
});

it('deletes a team without other members, with the tasks of former members', async () => {
  const { owner, member, team, project } = await createSharedProject(api);
  await member.pushRow('task', buildTask({ projectId: project.id }));
  await removeMember(owner, team, member);

  await deleteAccount(owner);

  expect(await api.server.prisma.task.count({ where: { projectId: project.id } })).toBe(0);
});
