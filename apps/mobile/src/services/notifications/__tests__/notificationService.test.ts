import { buildHabit, buildRunningSession } from '@longarc/core/test/builders';
import { addCleanup } from '@test/cleanup';
import { createSignedInApp } from '@test/testApp';

import { endBreak, startBreak } from '@/data/repositories/breaks';
import { setHabitValue } from '@/data/repositories/habitLogs';
import { findRow, updateRow } from '@/data/repositories/rows';
import { applySessionAction } from '@/data/repositories/sessionCommands';

import { createAuthService } from '../../auth/authService';
import { getNotificationAccess, requestNotificationAccess } from '../notificationAccess';
import { handleBackgroundResponse } from '../reminderResponses';

const session = buildRunningSession({ startedAt: '2027-01-14T09:00:00.000Z', plannedMin: 25 });
const habit = buildHabit({ reminderTime: '20:00' });
const HABIT_REMINDER_ID = `habit_${habit.id}_2027-01-14`;

const WITH_SESSION = { rows: { focusSession: [session] } };
const WITH_HABIT = { rows: { habit: [habit] }, profile: { habitRemindersEnabled: true } };

/** The fakes do no input or output, so background work has ended once the microtask queue is empty. */
const flushPromises = () => new Promise(setImmediate);

async function startApp(options = {}, permission = 'granted') {
  const app = await createSignedInApp(options);
  const { notifications, appLifecycle } = app.dependencies;

  async function reopenApp() {
    appLifecycle.setForeground(false);
    appLifecycle.setForeground(true);
    await flushPromises();
  }
  async function write(operation) {
    await app.store.write(operation);
    await flushPromises();
  }
  function applyAction(action, time) {
    app.clock.setTime(`2027-01-14T${time}:00.000Z`);
    return write(async (transaction) =>
      applySessionAction(
        transaction,
        await findRow(transaction, 'focusSession', session.id),
        action,
        transaction.now,
      ),
    );
  }

  notifications.setState({ permission });
  await reopenApp();
  return {
    ...app,
    notifications,
    reopenApp,
    write,
    applyAction,
    listPending: () => notifications.getState().pending,
    findPending: (id) => notifications.getState().pending.find((pending) => pending.id === id),
  };
}

describe('the planned end', () => {
  it.each(['pause', 'finish'])('is cancelled by %s', async (action) => {
    const app = await startApp(WITH_SESSION);

    await app.applyAction(action, '09:10');

    expect(app.listPending()).toEqual([]);
  });

  it('moves by the length of a pause', async () => {
    const app = await startApp(WITH_SESSION);

    await app.applyAction('pause', '09:10');
    await app.applyAction('resume', '09:15');

    expect(app.listPending()).toMatchObject([
      { id: 'session-end', dueAt: '2027-01-14T09:30:00.000Z' },
    ]);
  });

  it('follows an extension made on another device', async () => {
    const app = await startApp(WITH_SESSION);

    app.server.addChange('focusSession', { ...session, plannedMin: 40 });
    await app.account.sync.syncNow();
    await flushPromises();

    expect(app.listPending()).toMatchObject([{ dueAt: '2027-01-14T09:40:00.000Z' }]);
  });

  it('stays delivered in overtime, and is not scheduled again', async () => {
    const app = await startApp(WITH_SESSION);
    app.clock.advanceSeconds(26 * 60);
    app.notifications.deliverDueNotifications();

    await app.reopenApp();

    expect(app.notifications.getState()).toMatchObject({
      pending: [],
      delivered: [{ id: 'session-end' }],
    });
  });

  it('is scheduled once permission is granted', async () => {
    const app = await startApp(WITH_SESSION, 'undetermined');
    expect(app.listPending()).toEqual([]);

    await requestNotificationAccess(app.account);
    await flushPromises();

    expect(app.listPending()).toMatchObject([{ id: 'session-end' }]);
  });

  it('is scheduled again when the permission for exact alarms changes', async () => {
    const app = await startApp(WITH_SESSION);
    app.notifications.calls.length = 0;

    app.notifications.setState({ canScheduleExactAlarms: false });
    await app.reopenApp();

    expect(app.notifications.calls).toEqual([{ method: 'scheduleLocal', id: 'session-end' }]);
  });
});

describe('the end of a break', () => {
  it('is scheduled when the break starts', async () => {
    const app = await startApp();

    await app.write((transaction) => startBreak(transaction, 5));

    expect(app.listPending()).toMatchObject([
      { id: 'break-end', dueAt: '2027-01-14T09:05:00.000Z' },
    ]);
  });

  it('is cancelled when the break is skipped', async () => {
    const app = await startApp();
    await app.write((transaction) => startBreak(transaction, 5));

    await app.write(endBreak);

    expect(app.listPending()).toEqual([]);
  });
});

describe('a habit reminder', () => {
  it('is cancelled for a day that is met, without touching the other days', async () => {
    const app = await startApp(WITH_HABIT);
    app.notifications.calls.length = 0;

    await app.write((transaction) =>
      setHabitValue(transaction, { habitId: habit.id, date: '2027-01-14', value: 1 }),
    );

    expect(app.notifications.calls).toEqual([{ method: 'cancel', id: HABIT_REMINDER_ID }]);
  });

  it('is cancelled for today when its time moves into the past', async () => {
    const app = await startApp(WITH_HABIT);

    await app.write((transaction) =>
      updateRow(transaction, 'habit', habit.id, { reminderTime: '07:00' }),
    );

    expect(app.findPending(HABIT_REMINDER_ID)).toBeUndefined();
  });

  it('moves to the local time after travel', async () => {
    const app = await startApp(WITH_HABIT);

    app.clock.getTimeZone = () => 'Europe/Berlin';
    await app.reopenApp();

    expect(app.findPending(HABIT_REMINDER_ID).dueAt).toBe('2027-01-14T19:00:00.000Z');
  });

  it.each([
    ['build', 'check', true],
    ['build', 'numeric', false],
    ['reduce', 'check', false],
  ])('of a %s %s habit has hasDoneAction %s', async (kind, type, expected) => {
    const app = await startApp({ ...WITH_HABIT, rows: { habit: [{ ...habit, kind, type }] } });

    expect(app.findPending(HABIT_REMINDER_ID).hasDoneAction).toBe(expected);
  });

  it('checks in its own day when Done is pressed after midnight', async () => {
    const app = await startApp(WITH_HABIT);
    app.notifications.deliverNotification(HABIT_REMINDER_ID);
    app.clock.setTime('2027-01-15T00:10:00.000Z');

    app.notifications.tapNotification(HABIT_REMINDER_ID, 'done');
    await flushPromises();

    expect(app.server.pushedChanges).toMatchObject([
      { row: { habitId: habit.id, date: '2027-01-14', value: 1 } },
    ]);
  });

  it('checks in and syncs when Done launches the app in the background', async () => {
    const app = await startApp(WITH_HABIT);
    const headlessAuth = createAuthService(app.dependencies);
    addCleanup(headlessAuth.signOut);

    await handleBackgroundResponse(headlessAuth, {
      id: HABIT_REMINDER_ID,
      action: 'done',
      deliveredAt: app.clock.now(),
    });

    expect(app.server.pushedChanges).toMatchObject([{ row: { habitId: habit.id, value: 1 } }]);
  });
});

it('schedules the weekly reflection to repeat', async () => {
  const app = await startApp({ profile: { weeklyReminderEnabled: true } });

  expect(app.listPending()).toMatchObject([{ weeklyTime: { weekday: 7, time: '18:00' } }]);
});

it('leaves alone a notification that is not a reminder', async () => {
  const app = await startApp();
  app.notifications.setState({ delivered: [{ id: 'ongoing-session' }] });

  await app.reopenApp();

  expect(app.notifications.getState().delivered).toHaveLength(1);
});

it('clears pending and delivered notifications at sign-out', async () => {
  const app = await startApp(WITH_HABIT);
  app.notifications.deliverNotification(HABIT_REMINDER_ID);

  await app.auth.signOut();

  expect(app.notifications.getState()).toMatchObject({ pending: [], delivered: [] });
});

it('treats a prompt that the system would repeat as refused', async () => {
  const app = await startApp({}, 'undetermined');
  app.notifications.setState({ promptAnswer: 'undetermined' });

  await requestNotificationAccess(app.account);

  expect((await getNotificationAccess(app.account)).permission).toBe('denied');
});

describe('the device token', () => {
  const listUploads = ({ server }) =>
    server.requests.filter(({ route }) => route === 'PUT /devices');

  it('is uploaded once', async () => {
    const app = await startApp();

    await app.reopenApp();

    expect(listUploads(app)).toMatchObject([
      { body: { token: 'recorded-device-token', platform: 'ios' } },
    ]);
  });

  it('is not uploaded without permission', async () => {
    expect(listUploads(await startApp({}, 'denied'))).toEqual([]);
  });

  it('is uploaded again after a failure', async () => {
    const app = await startApp({}, 'denied');
    jest
      .spyOn(app.server.routes, 'PUT /devices')
      .mockRejectedValueOnce(new TypeError('Network request failed'));
    app.notifications.setState({ permission: 'granted' });

    await app.reopenApp();
    await app.reopenApp();

    expect(listUploads(app)).toHaveLength(2);
  });
});
