import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { deviceNotificationPermissions } from '../deviceNotificationPermissions';
import { registerNotificationActionTask } from '../expoNotificationResponses';
import { createExpoPushService } from '../expoPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  AndroidNotificationSetting: { DISABLED: 0 },
  default: { getNotificationSettings: async () => ({ android: { alarm: 0 } }) },
}));

const DELIVERED_AT = new Date('2027-01-17T18:00:00.000Z');
const PAYLOAD = { id: 'reminder', title: 'Title', body: 'Body', channel: 'reflection' };
const pushService = createExpoPushService(jest.fn());

function buildNativeResponse(actionIdentifier) {
  const date = Platform.OS === 'ios' ? DELIVERED_AT.getTime() / 1_000 : DELIVERED_AT.getTime();
  return { actionIdentifier, notification: { date, request: { identifier: 'reminder' } } };
}

const getLastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

it.each([
  [7, 1],
  [1, 2],
  [6, 7],
])('schedules ISO weekday %i as weekday %i', async (weekday, expected) => {
  await pushService.scheduleLocal({ weekday, time: '18:05' }, PAYLOAD);

  expect(getLastRequest().trigger).toEqual({
    type: 'weekly',
    weekday: expected,
    hour: 18,
    minute: 5,
    channelId: 'reflection',
  });
});

it('rounds an instant up to a whole second', async () => {
  await pushService.scheduleLocal(new Date('2027-01-14T09:25:00.250Z'), PAYLOAD);

  expect(getLastRequest().trigger.date).toBe(Date.parse('2027-01-14T09:25:01.000Z'));
});

it('attaches a registered category with the Done button', async () => {
  await pushService.scheduleLocal(DELIVERED_AT, { ...PAYLOAD, hasDoneAction: true });

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
    getLastRequest().content.categoryIdentifier,
    [expect.objectContaining({ identifier: 'done', buttonTitle: 'Done' })],
  );
});

it('consumes the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    buildNativeResponse(Notifications.DEFAULT_ACTION_IDENTIFIER),
  );

  pushService.subscribeToResponses(listener);

  expect(listener).toHaveBeenCalledWith({
    id: 'reminder',
    action: 'open',
    deliveredAt: DELIVERED_AT,
  });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('passes Done from the background task to its handler', async () => {
  const handleResponse = jest.fn();
  Notifications.registerTaskAsync.mockResolvedValueOnce(null);
  registerNotificationActionTask(handleResponse);
  const [, runTask] = defineTask.mock.lastCall;

  await runTask({ data: buildNativeResponse('done') });

  expect(handleResponse).toHaveBeenCalledWith({
    id: 'reminder',
    action: 'done',
    deliveredAt: DELIVERED_AT,
  });
});

it('has no token when the system issues none', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('E_REGISTRATION_FAILED'));

  expect(await pushService.getDeviceToken()).toBeNull();
});

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (systemReply, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(systemReply);

  expect(await deviceNotificationPermissions.getAccess()).toEqual({
    permission,
    canScheduleExactAlarms: Platform.OS === 'ios',
  });
});
