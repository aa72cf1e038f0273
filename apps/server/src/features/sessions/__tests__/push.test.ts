import { finishSession, pauseSession } from '@longarc/core/sessions/transitions';
import {
  buildFinishedSession,
  buildGoal,
  buildLifeArea,
  buildRunningSession,
  buildTask,
} from '@longarc/core/test/builders';
import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../../test/testServer';

const api = await startTestServer();

const toInstant = (time) => `2027-01-14T${time}:00.000Z`;

async function pushStart(user, time) {
  const session = buildRunningSession({ startedAt: toInstant(time), updatedAt: toInstant(time) });
  await user.pushRow('focusSession', session);
  return session;
}

function pushTransition(user, session, transition, time) {
  return user.pushRow('focusSession', {
    ...transition(session, new Date(toInstant(time))),
    updatedAt: toInstant(time),
  });
}

it('recomputes focusedSec and the 60-second rule', async () => {
  const user = await api.signUp();

  await user.pushRow('focusSession', {
    ...buildFinishedSession({ focusedSec: 40 }),
    focusedSec: 9_000,
  });

  expect(await user.pullRows('focusSession')).toMatchObject([
    { state: 'abandoned', focusedSec: 40 },
  ]);
});

it('keeps an ended session ended when a later pause arrives', async () => {
  const user = await api.signUp();
  const session = await pushStart(user, '09:00');

  await pushTransition(user, session, finishSession, '09:25');
  await pushTransition(user, session, pauseSession, '09:30');

  expect(await user.pullRow('focusSession', session.id)).toMatchObject({
    state: 'finished',
    focusedSec: 1_500,
    pausedAt: null,
  });
});

it('keeps a pause whose updatedAt a clock jump has moved before the start', async () => {
  const user = await api.signUp();
  const session = await pushStart(user, '09:00');

  await user.pushRow('focusSession', {
    ...pauseSession(session, new Date(toInstant('09:10'))),
    updatedAt: toInstant('08:55'),
  });

  expect(await user.pullRow('focusSession', session.id)).toMatchObject({ state: 'paused' });
});

describe('two offline starts', () => {
  it.each([
    ['09:00', '09:20'],
    ['09:20', '09:00'],
  ])('finish the earlier one when %s syncs before %s', async (firstTime, secondTime) => {
    const user = await api.signUp();

    await pushStart(user, firstTime);
    await pushStart(user, secondTime);

    expect(await user.pullRows('focusSession')).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          startedAt: toInstant('09:00'),
          focusedSec: 1_200,
          autoFinished: true,
        }),
        expect.objectContaining({ startedAt: toInstant('09:20'), state: 'running' }),
      ]),
    );
  });

  async function createAutoFinishedSession() {
    const user = await api.signUp();
    const session = await pushStart(user, '09:00');
    await pushStart(user, '17:00');
    return { user, session };
  }

  it('let a pushed finish replace the automatic one', async () => {
    const { user, session } = await createAutoFinishedSession();

    await pushTransition(user, session, finishSession, '09:25');

    expect(await user.pullRow('focusSession', session.id)).toMatchObject({
      focusedSec: 1_500,
      autoFinished: false,
    });
  });

  it('let a finish command replace the automatic one', async () => {
    const { user, session } = await createAutoFinishedSession();

    const reply = await user.request('POST', `/sessions/${session.id}/finish`, {
      occurredAt: toInstant('09:25'),
    });

    expect(reply.body.session).toMatchObject({ focusedSec: 1_500, autoFinished: false });
  });

  it('apply a pause that arrives after the automatic finish', async () => {
    const { user, session } = await createAutoFinishedSession();

    await pushTransition(user, session, pauseSession, '09:10');

    expect(await user.pullRow('focusSession', session.id)).toMatchObject({
      state: 'finished',
      focusedSec: 600,
    });
  });
});

describe('resolvedGoalId', () => {
  async function createSessionOnTask() {
    const user = await api.signUp();
    const lifeArea = buildLifeArea();
    const goal = buildGoal({ lifeAreaId: lifeArea.id });
    const task = buildTask({ goalId: goal.id });
    const session = buildFinishedSession({ taskId: task.id });
    await user.push([
      { table: 'lifeArea', row: lifeArea },
      { table: 'goal', row: goal },
      { table: 'focusSession', row: session },
    ]);
    return { user, goal, task, session };
  }

  it('follows a task that syncs after its session', async () => {
    const { user, goal, task, session } = await createSessionOnTask();

    await user.pushRow('task', task);

    expect((await user.pullRow('focusSession', session.id)).resolvedGoalId).toBe(goal.id);
  });

  it('survives the deletion of the task', async () => {
    const { user, goal, task, session } = await createSessionOnTask();
    await user.pushRow('task', task);

    await user.pushEdit('task', task, { deleted: true });

    expect((await user.pullRow('focusSession', session.id)).resolvedGoalId).toBe(goal.id);
  });
});
