import { randomUUID } from 'node:crypto';

import {
  buildFinishedSession,
  buildHabit,
  buildRunningSession,
  buildTask,
} from '@longarc/core/test/builders';
import { buildCommand, buildStartAction } from '@test/companionCommands';
import { createSignedInApp } from '@test/testApp';

import { listHabitDays } from '@/data/repositories/habitDays';
import { setHabitValue } from '@/data/repositories/habitLogs';
import { findActiveSession } from '@/data/repositories/sessionSummaries';
import { setTaskStatus } from '@/data/repositories/taskStatus';

import { applyCompanionCommand } from '../applyCommand';

const TODAY = '2027-01-14';
const session = buildRunningSession({ startedAt: '2027-01-14T08:00:00.000Z' });
const task = buildTask();
const habit = buildHabit({ type: 'numeric', target: 20 });
const sessionId = session.id;
const completeAction = { type: 'setTaskStatus', taskId: task.id, status: 'done' };
const habitAction = { type: 'setHabitValue', habitId: habit.id, date: TODAY, value: 12 };

async function createApp(rows = {}) {
  const { account, store, findRow } = await createSignedInApp({ rows });
  return {
    store,
    applyCommand: (command) => applyCompanionCommand(account, command),
    applyAction: (time, action) => applyCompanionCommand(account, buildCommand(time, action)),
    findRow,
    listHabitDays: () => store.read((context) => listHabitDays(context, TODAY, TODAY)),
  };
}

describe('sessions', () => {
  it.each(['watch', 'widget'])('records the source %s and the time of the tap', async (source) => {
    const app = await createApp();

    await app.applyAction('08:10', { ...buildStartAction(), source });

    expect(await app.store.read(findActiveSession)).toMatchObject({
      source,
      startedAt: '2027-01-14T08:10:00.000Z',
    });
  });

  it('applies late transitions at their own times', async () => {
    const app = await createApp({ focusSession: [session] });

    await app.applyAction('08:10', { type: 'pauseSession', sessionId });
    await app.applyAction('08:15', { type: 'resumeSession', sessionId });
    await app.applyAction('08:25', { type: 'finishSession', sessionId });

    expect(await app.findRow('focusSession', sessionId)).toMatchObject({
      state: 'finished',
      focusedSec: 1_200,
    });
  });

  it('does not restart a session that has arrived through the server', async () => {
    const finishedSession = buildFinishedSession();
    const app = await createApp({ focusSession: [finishedSession] });

    await app.applyAction('07:00', { ...buildStartAction(), commandId: finishedSession.id });

    expect(await app.findRow('focusSession', finishedSession.id)).toEqual(finishedSession);
  });

  it('saves only the energy of a second finish', async () => {
    const app = await createApp({ focusSession: [session] });
    await app.applyAction('08:25', { type: 'finishSession', sessionId });

    await app.applyAction('08:26', { type: 'finishSession', sessionId, energy: 4 });

    expect(await app.findRow('focusSession', sessionId)).toMatchObject({
      focusedSec: 1_500,
      energy: 4,
    });
  });

  it('replaces a finish that the server made', async () => {
    const app = await createApp({
      focusSession: [
        buildFinishedSession({ id: sessionId, focusedSec: 7_200, autoFinished: true }),
      ],
    });

    await app.applyAction('07:25', { type: 'finishSession', sessionId });

    expect(await app.findRow('focusSession', sessionId)).toMatchObject({
      focusedSec: 1_500,
      autoFinished: false,
    });
  });
});

describe('tasks', () => {
  it('completes a task at the time of the tap', async () => {
    const app = await createApp({ task: [task] });

    await app.applyAction('08:10', completeAction);

    expect((await app.findRow('task', task.id)).completedAt).toBe('2027-01-14T08:10:00.000Z');
  });

  it('ignores a command that arrives again after the task was reopened', async () => {
    const app = await createApp({ task: [task] });
    const command = buildCommand('08:10', completeAction);
    await app.applyCommand(command);
    await app.store.write((transaction) =>
      setTaskStatus(transaction, { id: task.id, status: 'open' }),
    );

    await app.applyCommand(command);

    expect((await app.findRow('task', task.id)).status).toBe('open');
  });

  it('does not reopen a task that was completed after the tap', async () => {
    const app = await createApp({
      task: [{ ...task, status: 'done', completedAt: '2027-01-14T08:30:00.000Z' }],
    });

    await app.applyAction('08:10', { ...completeAction, status: 'open' });

    expect((await app.findRow('task', task.id)).status).toBe('done');
  });

  it('ignores the command of another account', async () => {
    const app = await createApp({ task: [task] });

    await app.applyAction('08:10', { ...completeAction, userId: randomUUID() });

    expect((await app.findRow('task', task.id)).status).toBe('open');
  });
});

describe('habits', () => {
  it('sets the value of the day', async () => {
    const app = await createApp({ habit: [habit] });

    await app.applyAction('08:10', habitAction);

    expect(await app.listHabitDays()).toMatchObject([{ value: 12 }]);
  });

  it('keeps a value that was entered after the tap', async () => {
    const app = await createApp({ habit: [habit] });
    await app.store.write((transaction) =>
      setHabitValue(transaction, { ...habitAction, value: 20 }),
    );

    await app.applyAction('08:10', habitAction);

    expect(await app.listHabitDays()).toMatchObject([{ value: 20 }]);
  });
});
