import { buildFinishedSession, buildGoal, buildLifeArea } from '@longarc/core/test/builders';
import { expect, it } from 'vitest';

import { createSharedProject } from '../../../../test/sharedProject';
import { startTestServer } from '../../../../test/testServer';

const api = await startTestServer();

it('delivers a member’s edit to the task’s creator', async () => {
  const { owner, member, task } = await createSharedProject(api);

  await member.pushEdit('task', task, { status: 'done' });

  expect(await owner.pullRow('task', task.id)).toMatchObject({ status: 'done', ownerId: owner.id });
});

it('keeps each member’s planned date personal', async () => {
  const { owner, member, task } = await createSharedProject(api);

  await member.pushEdit('task', task, { plannedDate: '2027-01-15' });

  expect((await member.pullRow('task', task.id)).plannedDate).toBe('2027-01-15');
  expect((await owner.pullRow('task', task.id)).plannedDate).toBeNull();
});

it('hides a project’s life area from other members', async () => {
  const { owner, member, project } = await createSharedProject(api);
  const lifeArea = buildLifeArea();
  await owner.pushRow('lifeArea', lifeArea);

  await owner.pushEdit('project', project, { lifeAreaId: lifeArea.id });

  expect((await member.pullRow('project', project.id)).lifeAreaId).toBeNull();
});

it('records who assigned a task', async () => {
  const { owner, member, task } = await createSharedProject(api);

  await owner.pushEdit('task', task, { assigneeId: member.id });

  expect(await member.pullRow('task', task.id)).toMatchObject({
    assigneeId: member.id,
    assignedById: owner.id,
  });
});

it('refuses an assignee outside the team', async () => {
  const { owner, task } = await createSharedProject(api);
  const stranger = await api.signUp();

  expect(await owner.pushEdit('task', task, { assigneeId: stranger.id })).toMatchObject([
    { code: 'invalid_reference' },
  ]);
});

it('lets only its creator move a task out of the team', async () => {
  const { member, task } = await createSharedProject(api);

  expect(await member.pushEdit('task', task, { projectId: null })).toMatchObject([
    { code: 'forbidden' },
  ]);
});

it('removes a task that left the team from other members’ devices', async () => {
  const { owner, member, task } = await createSharedProject(api);

  await owner.pushEdit('task', task, { projectId: null });

  expect((await member.pull()).removed).toEqual([{ table: 'task', id: task.id }]);
});

it('counts an offline session toward the goal of a task that has since left the team', async () => {
  const { owner, member, task } = await createSharedProject(api);
  const lifeArea = buildLifeArea();
  const goal = buildGoal({ lifeAreaId: lifeArea.id });
  await member.pushRow('lifeArea', lifeArea);
  await member.pushRow('goal', goal);
  await member.pushEdit('task', task, { plannedDate: '2027-01-15' });
  await owner.pushEdit('task', task, { projectId: null });
  const session = buildFinishedSession({ taskId: task.id, resolvedGoalId: goal.id });

  await member.pushRow('focusSession', session);

  expect((await member.pullRow('focusSession', session.id)).resolvedGoalId).toBe(goal.id);
});

it('refuses the deletion of a shared project by another member', async () => {
  const { member, project } = await createSharedProject(api);

  expect(await member.pushEdit('project', project, { deleted: true })).toMatchObject([
    { code: 'forbidden' },
  ]);
});

it('sends a new display name to teammates', async () => {
  const { owner, member } = await createSharedProject(api);

  await member.pushEdit('profile', member.profile, { displayName: 'Theo' });

  expect(await owner.pullRows('teamMember')).toContainEqual(
    expect.objectContaining({ userId: member.id, displayName: 'Theo' }),
  );
});

it('accepts concurrent edits from two members without a deadlock', async () => {
  const { owner, member, task } = await createSharedProject(api);

  const rejections = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      (index % 2 ? owner : member).pushEdit('task', task, { title: `Title ${index}` }),
    ),
  );

  expect(rejections.flat()).toEqual([]);
});
