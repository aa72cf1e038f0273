import { buildTask } from '@longarc/core/test/builders';
import { describe, expect, it } from 'vitest';

import { SERVER_TIME, startTestServer } from '../../../../test/testServer';

const api = await startTestServer();

const EARLIER = '2027-01-14T10:00:00.000Z';
const LATER = '2027-01-14T11:00:00.000Z';

async function createUserWithTask() {
  const user = await api.signUp();
  const task = buildTask();
  await user.pushRow('task', task);
  return { user, task };
}

describe('last write wins', () => {
  it('keeps edits of different fields', async () => {
    const { user, task } = await createUserWithTask();

    await user.pushEdit('task', task, { title: 'Renamed' }, LATER);
    await user.pushEdit('task', task, { status: 'done' }, EARLIER);

    expect(await user.pullRow('task', task.id)).toMatchObject({
      title: 'Renamed',
      status: 'done',
      updatedAt: LATER,
    });
  });

  it('keeps the later edit of one field when it arrives first', async () => {
    const { user, task } = await createUserWithTask();

    await user.pushEdit('task', task, { title: 'Later' }, LATER);
    await user.pushEdit('task', task, { title: 'Earlier' }, EARLIER);

    expect((await user.pullRow('task', task.id)).title).toBe('Later');
  });

  it.each([
    ['A', 'B'],
    ['B', 'A'],
  ])('breaks a tie the same way when %s arrives before %s', async (firstTitle, secondTitle) => {
    const { user, task } = await createUserWithTask();

    await user.pushEdit('task', task, { title: firstTitle }, LATER);
    await user.pushEdit('task', task, { title: secondTitle }, LATER);

    expect((await user.pullRow('task', task.id)).title).toBe('B');
  });

  it('lets a generated row outrank no edit', async () => {
    const { user, task } = await createUserWithTask();

    await user.push([
      { table: 'task', row: { ...task, title: 'Generated', updatedAt: LATER }, changedFields: [] },
    ]);

    expect((await user.pullRow('task', task.id)).title).toBe(task.title);
  });

  it('does not restore a deleted row when another field is edited', async () => {
    const { user, task } = await createUserWithTask();

    await user.pushEdit('task', task, { deleted: true }, EARLIER);
    await user.pushEdit('task', task, { title: 'Renamed' }, LATER);

    expect((await user.pullRow('task', task.id)).deleted).toBe(true);
  });

  it('changes nothing when a push is repeated', async () => {
    const { user, task } = await createUserWithTask();
    const { cursor } = await user.pull();

    await user.pushRow('task', task);

    expect((await user.pull(cursor)).changes).toEqual([]);
  });

  it('sends the winning row to a device whose edit lost', async () => {
    const { user, task } = await createUserWithTask();
    await user.pushEdit('task', task, { title: 'Later' }, LATER);
    const { cursor } = await user.pull();

    await user.pushEdit('task', task, { title: 'Earlier' }, EARLIER);

    expect((await user.pull(cursor)).changes).toMatchObject([{ row: { title: 'Later' } }]);
  });
});

describe('a fast device clock', () => {
  const ONE_HOUR_FAST = '2027-01-14T21:00:00.000Z';

  it('has its lead subtracted', async () => {
    const user = await api.signUp();
    const task = buildTask({ updatedAt: LATER });

    await user.push([{ table: 'task', row: task }], ONE_HOUR_FAST);

    expect((await user.pullRow('task', task.id)).updatedAt).toBe(EARLIER);
  });

  it('gets the same timestamps on a slower retry', async () => {
    const user = await api.signUp();
    const task = buildTask({ updatedAt: LATER });
    await user.push([{ table: 'task', row: task }], ONE_HOUR_FAST);

    api.clock.advanceSeconds(3);
    await user.push([{ table: 'task', row: task }], ONE_HOUR_FAST);

    expect((await user.pullRow('task', task.id)).updatedAt).toBe(EARLIER);
  });

  it.each([
    { lead: 'under a minute', firstSentAt: '20:00:40', secondSentAt: '20:00:42' },
    {
      lead: 'measured on both sides of a minute',
      firstSentAt: '20:00:59',
      secondSentAt: '20:01:01',
    },
  ])('keeps the order of two batches with a lead $lead', async ({ firstSentAt, secondSentAt }) => {
    const { user, task } = await createUserWithTask();
    const pushTitle = (title, editedAt, sentAt) =>
      user.push(
        [{ table: 'task', row: { ...task, title, updatedAt: `2027-01-14T${editedAt}Z` } }],
        `2027-01-14T${sentAt}Z`,
      );

    await pushTitle('Z first', '20:00:20', firstSentAt);
    await pushTitle('A second', '20:00:21', secondSentAt);

    expect((await user.pullRow('task', task.id)).title).toBe('A second');
  });

  it('has future timestamps lowered without reordering its own edits', async () => {
    const { user, task } = await createUserWithTask();

    await user.push([
      { table: 'task', row: { ...task, title: 'Z first', updatedAt: '2027-01-14T20:00:20.000Z' } },
      { table: 'task', row: { ...task, title: 'A second', updatedAt: '2027-01-14T20:00:21.000Z' } },
    ]);

    expect(await user.pullRow('task', task.id)).toMatchObject({
      title: 'A second',
      updatedAt: SERVER_TIME,
    });
  });
});
