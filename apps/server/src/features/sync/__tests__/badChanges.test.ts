import { randomUUID } from 'node:crypto';

import { LIMITS } from '@longarc/core/limits';
import { writableTableSchema } from '@longarc/core/sync/tables';
import {
  buildFinishedSession,
  buildGoal,
  buildHabit,
  buildHabitLog,
  buildJournalEntry,
  buildLifeArea,
  buildSavedStart,
  buildTask,
} from '@longarc/core/test/builders';
import { describe, expect, it } from 'vitest';

import { EDGE_VALUES, listBadVariants, serializeBody } from '../../../../test/badValues';
import { createSharedProject } from '../../../../test/sharedProject';
import { SERVER_TIME, startTestServer } from '../../../../test/testServer';

const api = await startTestServer();

/** Creates a user who has a row in every writable table. */
async function createUserWithRows() {
  const { owner, member, task } = await createSharedProject(api);
  await owner.pushEdit('task', task, { assigneeId: member.id });
  const [preset] = await member.pullRows('preset');
  const [lifeArea, habit] = [buildLifeArea(), buildHabit()];
  const rows = {
    lifeArea,
    habit,
    goal: buildGoal({ lifeAreaId: lifeArea.id }),
    savedStart: buildSavedStart({ presetId: preset.id }),
    focusSession: buildFinishedSession(),
    habitLog: buildHabitLog({ habitId: habit.id }),
    journalEntry: buildJournalEntry(),
    healthConsent: {
      id: randomUUID(),
      metric: 'steps',
      consentedAt: SERVER_TIME,
      updatedAt: SERVER_TIME,
    },
  };
  await member.push(Object.entries(rows).map(([table, row]) => ({ table, row })));
  return member;
}

/** Pushes `changes` in batches that each end in a valid task, and expects a pull to return that task. */
async function expectValidChangesSaved(user, changes) {
  const batchSize = LIMITS.pushChangeCount - 1;
  for (let offset = 0; offset < changes.length; offset += batchSize) {
    const task = buildTask();
    const batch = [...changes.slice(offset, offset + batchSize), { table: 'task', row: task }];
    const reply = await api.server.inject({
      method: 'POST',
      url: '/sync/push',
      headers: { authorization: `Bearer ${user.accessToken}`, 'content-type': 'application/json' },
      payload: serializeBody({ changes: batch }),
    });

    expect(reply.statusCode).toBe(200);
    expect(await user.pullRow('task', task.id)).toMatchObject({ title: task.title });
  }
}

describe.each(writableTableSchema.options)('bad values in the table %s', (table) => {
  it('block no other change when they are inserted', async () => {
    const user = await createUserWithRows();
    const [row] = await user.pullRows(table);
    const changes = listBadVariants(row, 100).map((variant) => ({
      table,
      row: variant.id === row.id ? { ...variant, id: randomUUID() } : variant,
    }));

    await expectValidChangesSaved(user, changes);
  });

  it('block no other change when they all edit one row', async () => {
    const user = await createUserWithRows();
    const [row] = await user.pullRows(table);
    const changes = listBadVariants(row, 100).map((variant) => ({ table, row: variant }));

    await expectValidChangesSaved(user, changes);
  });
});

it('saves a valid change beside malformed ones', async () => {
  const change = { table: 'task', row: buildTask(), changedFields: ['title'], isResent: false };

  await expectValidChangesSaved(await api.signUp(), [
    ...EDGE_VALUES,
    ...listBadVariants(change, 100),
  ]);
});

it.each([
  ['a NUL', { title: 'a\0b' }],
  ['a lone surrogate', { notes: '\ud800' }],
  ['2^31', { estimateMin: 2 ** 31 }],
  ['an impossible date', { dueDate: '2027-02-30' }],
])('rejects a change with %s', async (_description, values) => {
  const user = await api.signUp();

  expect(await user.pushRow('task', { ...buildTask(), ...values })).toMatchObject([
    { index: 0, code: 'invalid_input' },
  ]);
});
