import { randomUUID } from 'node:crypto';

import { deriveHealthConsentId } from '@longarc/core/sync/derivedIds';
import {
  buildFinishedSession,
  buildGoal,
  buildHabit,
  buildHabitLog,
  buildJournalEntry,
  buildLifeArea,
  buildPreset,
  buildProject,
  buildSavedStart,
  buildTask,
} from '@longarc/core/test/builders';
import { describe, expect, it } from 'vitest';

import { SERVER_TIME, startTestServer } from '../../../../test/testServer';

const api = await startTestServer();

it('returns a row of every private table as it was pushed, children before parents', async () => {
  const user = await api.signUp();
  const [lifeArea, preset, habit] = [buildLifeArea(), buildPreset(), buildHabit()];
  const rows = {
    habitLog: buildHabitLog({ habitId: habit.id, value: 4.5 }),
    savedStart: buildSavedStart({ presetId: preset.id }),
    task: buildTask({
      title: `'); DROP TABLE "Task"; -- 😀`,
      tags: ['a,b', '"'],
      repeat: { type: 'weekly', weekdays: [1, 3] },
      order: 0.1,
    }),
    goal: buildGoal({ lifeAreaId: lifeArea.id, dueDate: '2027-02-28' }),
    project: buildProject(),
    focusSession: buildFinishedSession(),
    journalEntry: buildJournalEntry(),
    habit,
    preset,
    lifeArea,
  };
  const changes = Object.entries(rows).map(([table, row]) => ({
    table,
    row: { ...row, ownerId: user.id },
  }));

  await user.push(changes);

  expect((await user.pull()).changes).toEqual(expect.arrayContaining(changes));
});

describe('an invalid change', () => {
  const invalidChange = { table: 'task', row: { ...buildTask(), title: ' ' } };

  it('is rejected with a reason', async () => {
    const user = await api.signUp();

    expect(await user.push([invalidChange])).toEqual([
      { index: 0, code: 'invalid_input', message: 'Give the task a title.' },
    ]);
  });

  it('does not block the changes beside it', async () => {
    const user = await api.signUp();

    await user.push([
      invalidChange,
      null,
      { table: 'team', row: {} },
      { table: 'task', row: buildTask() },
    ]);

    expect(await user.pullRows('task')).toHaveLength(1);
  });

  it('is listed as removed by the next pull', async () => {
    const user = await api.signUp();

    await user.push([invalidChange]);

    expect((await user.pull()).removed).toEqual([{ table: 'task', id: invalidChange.row.id }]);
  });
});

describe('limits', () => {
  it.each([
    { limit: '500 changes', changes: Array(501).fill({}) },
    { limit: '5 MB', changes: ['x'.repeat(5 * 1024 * 1024)] },
  ])('refuses more than $limit, naming the limit', async ({ limit, changes }) => {
    const user = await api.signUp();

    const reply = await user.request('POST', '/sync/push', { changes });

    expect(reply).toMatchObject({ status: 413, body: { message: expect.stringContaining(limit) } });
  });
});

describe('another account', () => {
  async function createOwnerAndStranger() {
    const [owner, stranger] = [await api.signUp(), await api.signUp()];
    const lifeArea = buildLifeArea();
    await owner.pushRow('lifeArea', lifeArea);
    return { owner, stranger, lifeArea };
  }

  it('cannot overwrite a row', async () => {
    const { owner, stranger, lifeArea } = await createOwnerAndStranger();

    await stranger.pushEdit('lifeArea', lifeArea, { name: 'Overwritten' });

    expect((await owner.pullRow('lifeArea', lifeArea.id)).name).toBe(lifeArea.name);
  });

  it('cannot read a row by pushing its id', async () => {
    const { stranger, lifeArea } = await createOwnerAndStranger();

    await stranger.pushRow('lifeArea', lifeArea);

    expect(await stranger.pullRows('lifeArea')).toEqual([]);
  });

  it('cannot refer to a row', async () => {
    const { stranger, lifeArea } = await createOwnerAndStranger();

    expect(await stranger.pushRow('goal', buildGoal({ lifeAreaId: lifeArea.id }))).toMatchObject([
      { code: 'invalid_reference' },
    ]);
  });

  it('cannot create a row for someone else', async () => {
    const { owner, stranger } = await createOwnerAndStranger();

    await stranger.pushRow('task', buildTask({ ownerId: owner.id }));

    expect(await stranger.pullRows('task')).toMatchObject([{ ownerId: stranger.id }]);
  });

  it('cannot occupy the derived id of a consent', async () => {
    const { owner, stranger } = await createOwnerAndStranger();
    const consent = {
      id: deriveHealthConsentId(owner.id, 'steps'),
      metric: 'steps',
      consentedAt: SERVER_TIME,
      updatedAt: SERVER_TIME,
    };

    expect(await stranger.pushRow('healthConsent', consent)).toMatchObject([{ code: 'forbidden' }]);
  });

  it('is rejected when two accounts insert one id at the same time', async () => {
    const { owner, stranger } = await createOwnerAndStranger();
    const task = buildTask();

    const rejections = await Promise.all([
      owner.pushRow('task', task),
      stranger.pushRow('task', task),
    ]);

    expect(rejections.flat()).toMatchObject([{ code: 'not_found' }]);
  });
});

describe('table rules', () => {
  it('keep the read-only fields of a profile', async () => {
    const user = await api.signUp();

    await user.pushEdit('profile', user.profile, {
      mode: 'advanced',
      email: 'other@example.com',
      emailVerified: true,
    });

    expect(await user.pullRow('profile', user.id)).toMatchObject({
      mode: 'advanced',
      email: user.profile.email,
      emailVerified: false,
    });
  });

  it('allow editing a built-in preset', async () => {
    const user = await api.signUp();
    const [preset] = await user.pullRows('preset');

    await user.pushEdit('preset', preset, { durationMin: 45, builtIn: false });

    expect(await user.pullRow('preset', preset.id)).toMatchObject({
      durationMin: 45,
      builtIn: true,
    });
  });

  it('refuse deleting a built-in preset', async () => {
    const user = await api.signUp();
    const [preset] = await user.pullRows('preset');

    expect(await user.pushEdit('preset', preset, { deleted: true })).toMatchObject([
      { code: 'forbidden' },
    ]);
  });

  it('number the later of two life areas with one name', async () => {
    const user = await api.signUp();

    await user.pushRow('lifeArea', buildLifeArea({ name: 'health' }));
    await user.pushRow('lifeArea', buildLifeArea({ name: 'Health' }));

    expect(await user.pullRows('lifeArea')).toMatchObject([
      { name: 'health' },
      { name: 'Health (2)' },
    ]);
  });

  it('refuse creating an inbox item', async () => {
    const user = await api.signUp();
    const item = {
      id: randomUUID(),
      kind: 'invitation',
      refId: randomUUID(),
      read: false,
      createdAt: SERVER_TIME,
      updatedAt: SERVER_TIME,
    };

    expect(await user.pushRow('inboxItem', item)).toMatchObject([{ code: 'not_found' }]);
  });
});
