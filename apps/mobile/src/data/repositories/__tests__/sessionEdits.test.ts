import { randomUUID } from 'node:crypto';

import {
  buildFinishedSession,
  buildGoal,
  buildRunningSession,
  buildTask,
} from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';

import { BREAK_SETTING, startBreak } from '../breaks';
import { findRow } from '../rows';
import { insertRunningSession } from '../sessionCommands';
import { addPastSession, restoreSession, updateSession } from '../sessionEdits';
import { readSetting } from '../settings';

const [taskGoal, otherGoal] = [buildGoal(), buildGoal()];
const task = buildTask({ goalId: taskGoal.id });
const period = {
  startedAt: '2027-01-14T07:00:00.000Z',
  endedAt: '2027-01-14T07:45:00.000Z',
  pausedTotalSec: 0,
};

/** Runs `write` on a store that holds `sessions`, and returns the first of them afterwards. */
async function editSessions(sessions, write) {
  const { store } = await createSignedInApp({ rows: { task: [task], focusSession: sessions } });
  await store.write(write);
  return store.read((context) => findRow(context, 'focusSession', sessions[0].id));
}

function applyUpdate(sessionValues, patch) {
  const session = buildFinishedSession(sessionValues);
  return editSessions([session], (transaction) =>
    updateSession(transaction, { id: session.id, ...patch }),
  );
}

describe('resolvedGoalId', () => {
  it('follows a new task', async () => {
    expect((await applyUpdate({}, { taskId: task.id })).resolvedGoalId).toBe(taskGoal.id);
  });

  it('prefers a chosen goal to that of the task', async () => {
    const session = await applyUpdate({ taskId: task.id }, { goalId: otherGoal.id });

    expect(session.resolvedGoalId).toBe(otherGoal.id);
  });

  it('returns to the goal of the task when the chosen goal is cleared', async () => {
    const session = await applyUpdate({ taskId: task.id, goalId: otherGoal.id }, { goalId: null });

    expect(session.resolvedGoalId).toBe(taskGoal.id);
  });

  it('survives a note edit after the task has left the device', async () => {
    const values = { taskId: randomUUID(), resolvedGoalId: otherGoal.id };

    expect((await applyUpdate(values, { note: 'Good run' })).resolvedGoalId).toBe(otherGoal.id);
  });
});

it('replaces an automatic finish with edited times', async () => {
  expect(await applyUpdate({ autoFinished: true }, { period })).toMatchObject({
    focusedSec: 2_700,
    autoFinished: false,
  });
});

it('refuses an edit that ends in the future', async () => {
  const futurePeriod = { ...period, endedAt: '2027-01-14T09:01:00.000Z' };

  await expect(applyUpdate({}, { period: futurePeriod })).rejects.toThrow('future');
});

it('counts an added session toward the goal of its task', async () => {
  const { store } = await createSignedInApp({ rows: { task: [task] } });

  const session = await store.write((transaction) =>
    addPastSession(transaction, {
      period,
      taskId: task.id,
      goalId: null,
      energy: null,
      note: null,
    }),
  );

  expect(session).toMatchObject({
    state: 'finished',
    focusedSec: 2_700,
    resolvedGoalId: taskGoal.id,
  });
});

describe('undoing a discard', () => {
  const discarded = buildRunningSession({ startedAt: '2027-01-14T08:40:00.000Z', deleted: true });
  const undoDiscard = (transaction) => restoreSession(transaction, discarded.id);

  it('lets the timer run on', async () => {
    expect((await editSessions([discarded], undoDiscard)).state).toBe('running');
  });

  it('ends the session where a newer active one starts', async () => {
    const newer = buildRunningSession({ startedAt: '2027-01-14T08:59:00.000Z' });

    expect(await editSessions([discarded, newer], undoDiscard)).toMatchObject({
      state: 'finished',
      endedAt: newer.startedAt,
    });
  });
});

it('ends a break when a session starts', async () => {
  const { store } = await createSignedInApp();
  await store.write((transaction) => startBreak(transaction, 10));

  await store.write((transaction) =>
    insertRunningSession(transaction, { plannedMin: 25, source: 'phone' }),
  );

  expect(await store.read((context) => readSetting(context, BREAK_SETTING))).toBeNull();
});
