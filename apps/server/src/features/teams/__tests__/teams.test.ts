import { randomUUID } from 'node:crypto';

import {
  buildFinishedSession,
  buildGoal,
  buildLifeArea,
  buildProject,
  buildTask,
} from '@longarc/core/test/builders';
import { describe, expect, it } from 'vitest';

import {
  createInvitee,
  createMember,
  createSharedProject,
  createTeam,
  readInboxItems,
  removeMember,
} from '../../../../test/sharedProject';
import { startTestServer } from '../../../../test/testServer';

const api = await startTestServer();

/** Links `task` to a new goal of `user`, and records a session on it. */
async function recordGoalSession(user, task) {
  const lifeArea = buildLifeArea();
  const goal = buildGoal({ lifeAreaId: lifeArea.id });
  const session = buildFinishedSession({ taskId: task.id });
  await user.pushRow('lifeArea', lifeArea);
  await user.pushRow('goal', goal);
  await user.pushEdit('task', task, { goalId: goal.id });
  await user.pushRow('focusSession', session);
  return { goal, session };
}

describe('creating a team', () => {
  it('makes the caller its owner', async () => {
    const { owner, team } = await createTeam(api);

    expect(await owner.pullRows('teamMember')).toMatchObject([
      { teamId: team.id, userId: owner.id, role: 'owner', displayName: 'Sam' },
    ]);
  });

  it('creates no second team for a repeated id', async () => {
    const user = await api.signUp();
    const body = { id: randomUUID(), name: 'Studio North' };

    const replies = await Promise.all([
      user.request('POST', '/teams', body),
      user.request('POST', '/teams', body),
    ]);

    expect(replies).toMatchObject([{ status: 201 }, { status: 201 }]);
    expect(await user.pullRows('team')).toHaveLength(1);
  });

  it('refuses the id of another user’s team', async () => {
    const { team } = await createTeam(api);
    const stranger = await api.signUp();

    expect((await stranger.request('POST', '/teams', { id: team.id, name: 'Mine' })).status).toBe(
      409,
    );
  });

  it('refuses a blank name', async () => {
    const user = await api.signUp();

    expect((await user.request('POST', '/teams', { name: '  ' })).status).toBe(400);
  });
});

it('delivers a new team name to members', async () => {
  const { owner, member, team } = await createSharedProject(api);
  const { cursor } = await member.pull();

  await owner.request('PATCH', `/teams/${team.id}`, { name: ' Studio South ' });

  expect((await member.pull(cursor)).changes).toMatchObject([{ row: { name: 'Studio South' } }]);
});

it('delivers older projects and tasks to a new member', async () => {
  const fixture = await createSharedProject(api);

  const newMember = await createMember(api, fixture);

  expect(await newMember.pullRows('project')).toMatchObject([{ id: fixture.project.id }]);
  expect(await newMember.pullRows('task')).toMatchObject([{ id: fixture.task.id }]);
});

describe('removing a member', () => {
  it('lists the team’s rows as removed for them', async () => {
    const { owner, member, team } = await createSharedProject(api);
    const { cursor } = await member.pull();

    await removeMember(owner, team, member);

    const { removed } = await member.pull(cursor);
    expect(removed.map(({ table }) => table).sort()).toEqual([
      'project',
      'task',
      'team',
      'teamMember',
      'teamMember',
    ]);
  });

  it('unassigns their open tasks', async () => {
    const { owner, member, team, task } = await createSharedProject(api);
    await owner.pushEdit('task', task, { assigneeId: member.id });
    const { cursor } = await owner.pull();

    await removeMember(owner, team, member);

    expect((await owner.pull(cursor)).changes).toMatchObject([
      { row: { id: task.id, assigneeId: null } },
    ]);
  });

  it('keeps the assignee of their completed tasks', async () => {
    const { owner, member, team, task } = await createSharedProject(api);
    await owner.pushEdit('task', task, { assigneeId: member.id, status: 'done' });

    await removeMember(owner, team, member);

    expect((await owner.pullRow('task', task.id)).assigneeId).toBe(member.id);
  });

  it('keeps the tasks that they created in the team', async () => {
    const { owner, member, team, project } = await createSharedProject(api);
    const task = buildTask({ projectId: project.id });
    await member.pushRow('task', task);

    await removeMember(owner, team, member);

    expect(await owner.pullRow('task', task.id)).toBeDefined();
    expect(await member.pullRow('task', task.id)).toBeUndefined();
  });

  it('keeps their sessions counting toward their goal', async () => {
    const { owner, member, team, task } = await createSharedProject(api);
    const { goal, session } = await recordGoalSession(member, task);

    await removeMember(owner, team, member);

    expect(await member.pullRow('focusSession', session.id)).toMatchObject({
      goalId: goal.id,
      resolvedGoalId: goal.id,
      focusedSec: 1_800,
    });
  });
});

describe('when the owner leaves', () => {
  it('passes the team to its longest-standing member', async () => {
    const { owner, member, team } = await createSharedProject(api);
    const laterMember = await createMember(api, { owner, team });

    await removeMember(owner, team, owner);

    expect((await laterMember.pullRow('team', team.id)).ownerId).toBe(member.id);
    expect(await laterMember.pullRows('teamMember')).toContainEqual(
      expect.objectContaining({ userId: member.id, role: 'owner' }),
    );
  });

  it('passes pending invitations to the new owner', async () => {
    const { owner, member, team } = await createSharedProject(api);
    const { invitation } = await createInvitee(api, { owner, team });

    await removeMember(owner, team, owner);

    expect(await member.pullRow('invitation', invitation.id)).toMatchObject({ status: 'pending' });
    expect(await owner.pullRows('invitation')).toEqual([]);
  });

  it('deletes a team without other members', async () => {
    const { owner, team } = await createTeam(api);

    await removeMember(owner, team, owner);

    expect(await api.server.prisma.team.count({ where: { id: team.id } })).toBe(0);
  });

  it('deletes the team when its only other member leaves at the same time', async () => {
    const { owner, member, team } = await createSharedProject(api);

    await Promise.all([removeMember(owner, team, owner), removeMember(member, team, member)]);

    expect(await api.server.prisma.team.count({ where: { id: team.id } })).toBe(0);
  });
});

describe('deleting a team', () => {
  it('erases its tasks', async () => {
    const { owner, team, task } = await createSharedProject(api);

    await owner.request('DELETE', `/teams/${team.id}`);

    expect(await api.server.prisma.task.count({ where: { id: task.id } })).toBe(0);
  });

  it('rejects a late edit instead of recreating the task', async () => {
    const { owner, member, team, task } = await createSharedProject(api);
    await owner.request('DELETE', `/teams/${team.id}`);

    expect(await member.pushEdit('task', task, { title: 'Late' })).toMatchObject([
      { code: 'invalid_reference' },
    ]);
  });

  it('keeps a session’s goal, also through a later edit of the session', async () => {
    const { owner, member, team, task } = await createSharedProject(api);
    const { goal, session } = await recordGoalSession(member, task);

    await owner.request('DELETE', `/teams/${team.id}`);
    await member.pushEdit('focusSession', session, { energy: 4 });

    expect((await member.pullRow('focusSession', session.id)).resolvedGoalId).toBe(goal.id);
  });

  it('deletes the Inbox items of its invitations', async () => {
    const { owner, team } = await createTeam(api);
    const { invitee } = await createInvitee(api, { owner, team });

    await owner.request('DELETE', `/teams/${team.id}`);

    expect(await invitee.pullRows('inboxItem')).toMatchObject([{ deleted: true }]);
  });
});

describe('deleting a shared project', () => {
  it.each(['member', 'owner'])('lets the %s delete one that the member created', async (role) => {
    const fixture = await createSharedProject(api);
    const project = buildProject({ teamId: fixture.team.id });
    await fixture.member.pushRow('project', project);

    await fixture[role].pushEdit('project', project, { deleted: true });

    expect((await fixture.owner.pullRow('project', project.id)).deleted).toBe(true);
  });

  it('makes a task that arrives afterwards personal to its creator', async () => {
    const { owner, member, project } = await createSharedProject(api);
    await owner.pushEdit('project', project, { deleted: true });
    const task = buildTask({ projectId: project.id, assigneeId: owner.id });

    await member.pushRow('task', task);

    expect(await member.pullRow('task', task.id)).toMatchObject({
      projectId: null,
      assigneeId: null,
    });
    expect(await readInboxItems(owner)).toEqual([]);
  });

  it('gives a remaining task to the team’s owner when its creator has left', async () => {
    const { owner, member, team, project } = await createSharedProject(api);
    const task = buildTask({ projectId: project.id });
    await member.pushRow('task', task);
    await removeMember(owner, team, member);

    await owner.pushEdit('project', project, { deleted: true });

    expect(await owner.pullRow('task', task.id)).toMatchObject({
      ownerId: owner.id,
      projectId: null,
    });
  });
});
