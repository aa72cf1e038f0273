import { randomUUID } from 'node:crypto';

import { buildFinishedSession } from '@longarc/core/test/builders';
import {
  createInvitee,
  createSharedProject,
  removeMember,
} from '@longarc/server/test/sharedProject';
import { startTestServer } from '@longarc/server/test/testServer';
import { describe, expect, it } from 'vitest';

import { rejectedChanges } from '@/data/db/localTables';
import { findGoalProgress } from '@/data/repositories/goalProgress';
import {
  countUnreadItems,
  listAssignmentNotices,
  planAssignedTask,
} from '@/data/repositories/inbox';
import { deleteProject, restoreProject } from '@/data/repositories/projects';
import { planTasks } from '@/data/repositories/tasks';
import { findTeamDetail, listTeams } from '@/data/repositories/teams';
import { answerInvitation, createTeam, deleteTeam, leaveTeam } from '@/services/teams';

import { signInDevice } from './testDevice';

const api = await startTestServer();

/** Signs in a member to whom the owner has assigned the team's task. */
async function signInAssignee() {
  const fixture = await createSharedProject(api);
  await fixture.owner.pushEdit('task', fixture.task, { assigneeId: fixture.member.id });
  return { ...fixture, phone: await signInDevice(api, fixture.member) };
}

it('delivers the team’s older work when an invitation is accepted', async () => {
  const fixture = await createSharedProject(api);
  const { invitee, invitation } = await createInvitee(api, fixture);
  const phone = await signInDevice(api, invitee);

  await answerInvitation(phone.account, invitation.id, 'accept');

  expect(
    await phone.store.read((context) => findTeamDetail(context, fixture.team.id)),
  ).toMatchObject({
    projects: [{ id: fixture.project.id, openTaskCount: 1 }],
    members: { length: 3 },
  });
});

it('counts each team’s members and projects', async () => {
  const { phone } = await signInAssignee();

  await createTeam(phone.account, { id: randomUUID(), name: 'Reading group' });

  expect(await phone.store.read(listTeams)).toMatchObject([
    { name: 'Reading group', memberCount: 1, projectCount: 0 },
    { name: 'Studio North', memberCount: 2, projectCount: 1 },
  ]);
});

it('treats the repeated deletion of a team as a success', async () => {
  const { owner, team } = await createSharedProject(api);
  const phone = await signInDevice(api, owner);
  await owner.request('DELETE', `/teams/${team.id}`);

  await deleteTeam(phone.account, team.id);

  expect(await phone.store.read(listTeams)).toEqual([]);
});

it('keeps a plan that was made from the Inbox offline to the assignee', async () => {
  const { owner, member, task, phone } = await signInAssignee();
  phone.disconnect();
  const [notice] = await phone.store.read((context) => listAssignmentNotices(context, 10));

  await phone.store.write((transaction) =>
    planAssignedTask(transaction, { notice, plannedDate: '2027-01-15' }),
  );
  await phone.reconnect();

  expect((await member.pullRow('task', task.id)).plannedDate).toBe('2027-01-15');
  expect((await owner.pullRow('task', task.id)).plannedDate).toBeNull();
});

it('counts a notice as read once its task is planned outside the Inbox', async () => {
  const { task, phone } = await signInAssignee();

  await phone.store.write((transaction) =>
    planTasks(transaction, { ids: [task.id], plannedDate: '2027-01-15' }),
  );

  expect(await phone.store.read(countUnreadItems)).toBe(0);
  expect(await phone.store.read((context) => listAssignmentNotices(context, 10))).toMatchObject([
    { read: true },
  ]);
});

it('pushes pending edits before leaving', async () => {
  const { owner, team, task, phone } = await signInAssignee();
  await phone.updateRow('task', task.id, { notes: 'Handover notes' });

  await leaveTeam(phone.account, team.id);

  expect((await owner.pullRow('task', task.id)).notes).toBe('Handover notes');
});

describe('after a member is removed', () => {
  it('takes the team’s rows and notices off their device', async () => {
    const { owner, member, team, project, task, phone } = await signInAssignee();

    await removeMember(owner, team, member);
    await phone.syncNow();

    expect(await phone.findRow('team', team.id)).toBeNull();
    expect(await phone.findRow('project', project.id)).toBeNull();
    expect(await phone.findRow('task', task.id)).toBeNull();
    expect(await phone.store.read(countUnreadItems)).toBe(0);
  });

  it('rejects their pending edit with a reason, and keeps its text', async () => {
    const { owner, member, team, task, phone } = await signInAssignee();
    phone.disconnect();
    await phone.updateRow('task', task.id, { notes: 'Written offline' });

    await removeMember(owner, team, member);
    await phone.reconnect();

    expect(await phone.store.read(({ db }) => db.select().from(rejectedChanges))).toMatchObject([
      { message: 'You don’t have access to this any more.', row: { notes: 'Written offline' } },
    ]);
  });

  it('keeps the goal minutes of a session that they finished offline', async () => {
    const { owner, member, team, task, phone } = await signInAssignee();
    await phone.updateRow('task', task.id, { plannedDate: '2027-01-14' });
    await phone.syncNow();
    phone.disconnect();
    const lifeArea = await phone.insertRow('lifeArea', { name: 'Work', color: 'blue' });
    const goal = await phone.insertRow('goal', {
      title: 'Launch',
      lifeAreaId: lifeArea.id,
      targetMinutes: 60,
    });
    await phone.updateRow('task', task.id, { goalId: goal.id });
    await phone.insertRow(
      'focusSession',
      buildFinishedSession({ taskId: task.id, resolvedGoalId: goal.id }),
    );

    await removeMember(owner, team, member);
    await phone.reconnect();

    expect(
      (await phone.store.read((context) => findGoalProgress(context, goal.id))).focusedSec,
    ).toBe(1_800);
  });
});

describe('deleting a shared project', () => {
  it('gives the assignee their task back on Undo', async () => {
    const { owner, member, project, task, phone } = await signInAssignee();
    const ownerPhone = await signInDevice(api, owner);
    const deletion = await ownerPhone.store.write((transaction) =>
      deleteProject(transaction, project.id),
    );
    await ownerPhone.syncNow();

    await ownerPhone.store.write((transaction) => restoreProject(transaction, deletion));
    await ownerPhone.syncNow();
    await phone.syncNow();

    expect(await phone.findRow('task', task.id)).toMatchObject({
      projectId: project.id,
      assigneeId: member.id,
    });
  });

  it('leaves a member the task that they added offline', async () => {
    const { owner, project, phone } = await signInAssignee();
    phone.disconnect();
    const task = await phone.insertRow('task', { title: 'Order samples', projectId: project.id });

    await owner.pushEdit('project', project, { deleted: true });
    await phone.reconnect();

    expect(await phone.findRow('task', task.id)).toMatchObject({ projectId: null });
  });
});
