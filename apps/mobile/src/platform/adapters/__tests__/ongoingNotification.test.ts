import pausedSnapshot from '@longarc/core/test/fixtures/companionSnapshot.json';
import { renderHook } from '@testing-library/react-native';
import notifee, { EventType } from 'react-native-notify-kit';

import { usePendingPath } from '@/state/pendingPath';

import { ongoingNotification } from '../ongoingNotification';
import { buildOngoingNotification } from '../ongoingNotificationContent';

const PLANNED_END_MS = Date.parse('2027-01-14T09:21:24Z');
const { session, userId } = pausedSnapshot;
const runningSnapshot = {
  ...pausedSnapshot,
  session: { ...session, state: 'running', pausedAtMs: null },
};

function buildNotification(snapshot, time = '09:00') {
  const clock = { now: () => new Date(`2027-01-14T${time}:00Z`), getTimeZone: () => 'UTC' };
  return buildOngoingNotification(snapshot, clock);
}

function registerBackgroundHandler(handleAction) {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent').mockImplementation();
  jest.spyOn(notifee, 'onForegroundEvent').mockImplementation();
  ongoingNotification.registerActionHandler(handleAction);
  return onBackgroundEvent.mock.lastCall[0];
}

it('counts down to the planned end while running', () => {
  expect(buildNotification(runningSnapshot).android).toMatchObject({
    chronometerDirection: 'down',
    timestamp: PLANNED_END_MS,
    actions: [{ title: 'Pause' }, { title: 'Finish' }],
  });
});

it('counts up in overtime', () => {
  expect(buildNotification(runningSnapshot, '09:30')).toMatchObject({
    body: 'Past your 50 min · Thesis draft',
    android: { chronometerDirection: 'up', timestamp: PLANNED_END_MS },
  });
});

it('shows a fixed time while paused', () => {
  const { body, android } = buildNotification(pausedSnapshot);

  expect(body).toBe('Paused · 31:24 on the timer · Thesis draft');
  expect(android.showChronometer).toBeUndefined();
});

it('keeps markup in a title as text', () => {
  const setup = { ...session.setup, name: 'Fix <b> & <i>' };

  const { title } = buildNotification({ ...pausedSnapshot, session: { ...session, setup } });

  expect(title).toBe('Fix &lt;b> &amp; &lt;i>');
});

it('is cancelled when the session ends', async () => {
  const cancelNotification = jest.spyOn(notifee, 'cancelNotification').mockResolvedValue();

  await ongoingNotification.renderSnapshot({ ...pausedSnapshot, session: null });

  expect(cancelNotification).toHaveBeenCalledWith(buildNotification(pausedSnapshot).id);
});

it('maps a button pressed in the background to its action', async () => {
  const handleAction = jest.fn();
  const handleEvent = registerBackgroundHandler(handleAction);
  const notification = buildNotification(pausedSnapshot);
  const [{ pressAction }] = notification.android.actions;

  await handleEvent({ type: EventType.ACTION_PRESS, detail: { notification, pressAction } });

  expect(handleAction).toHaveBeenCalledWith(
    expect.objectContaining({ type: 'resumeSession', sessionId: session.id, userId }),
  );
});

it('keeps a press for a navigator that mounts later', async () => {
  const handleEvent = registerBackgroundHandler(jest.fn());
  const notification = buildNotification(pausedSnapshot);

  await handleEvent({ type: EventType.PRESS, detail: { notification } });

  expect(renderHook(usePendingPath).result.current).toBe('/focus');
});
