import { buildTask } from '@longarc/core/test/builders';
import { expect, it } from 'vitest';

import { createSharedProject, readInboxItems } from '../../../../test/sharedProject';
import { startTestServer } from '../../../../test/testServer';

const api = await startTestServer();

const LATER = '2027-01-14T13:00:00.000Z';

async function createAssignment() {
  const fixture = await createSharedProject(api);
  await fixture.owner.pushEdit('task', fixture.task, { assigneeId: fixture.member.id });
  return fixture;
}

it('gives the assignee a notice with the task, project and sender', async () => {
  const { member, project, task } = await createAssignment();

  expect(await readInboxItems(member)).toMatchObject([
    {
      kind: 'assignment',
      refId: task.id,
      read: false,
      taskTitle: task.title,
      projectName: project.name,
      senderName: 'Sam',
    },
  ]);
});

it('creates one notice for a repeated push', async () => {
  const { owner, member, project } = await createSharedProject(api);
  const task = buildTask({ projectId: project.id, assigneeId: owner.id });

  await member.pushRow('task', task);
  await member.pushRow('task', task);

  expect(await owner.pullRows('inboxItem')).toHaveLength(1);
});

it('creates no notice for an assignment to oneself', async () => {
  const { owner, task } = await createSharedProject(api);

  await owner.pushEdit('task', task, { assigneeId: owner.id });

  expect(await owner.pullRows('inboxItem')).toEqual([]);
});

it.each([{ assigneeId: null }, { status: 'done' }, { deleted: true }, { projectId: null }])(
  'takes the notice out of the Inbox after the edit %o',
  async (values) => {
    const { owner, member, task } = await createAssignment();

    await owner.pushEdit('task', task, values, LATER);

    expect(await readInboxItems(member)).toEqual([]);
  },
);

it('accepts a late read flag for a notice that was withdrawn', async () => {
  const { owner, member, task } = await createAssignment();
  const [item] = await readInboxItems(member);
  await owner.pushEdit('task', task, { assigneeId: null }, LATER);

  expect(await member.pushEdit('inboxItem', item, { read: true })).toEqual([]);
});
