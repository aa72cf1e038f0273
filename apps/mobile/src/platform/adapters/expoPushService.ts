import type { WeeklyTime } from '@longarc/core/reminders/weeklyTime';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { translate } from '@/i18n/translate';

import type { DeviceToken, NotificationPayload, PushServiceFactory } from '../pushService';
import { DONE_ACTION_ID, subscribeToResponses } from './expoNotificationResponses';

const DONE_CATEGORY_ID = 'checkHabit';

export const createExpoPushService: PushServiceFactory = (uploadToken) => {
  // Without a handler, a notification that is due while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getDeviceToken,
    register: uploadToken,
    scheduleLocal,
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async listDeliveredIds() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },
    subscribeToResponses,
  };
};

async function getDeviceToken(): Promise<DeviceToken | null> {
  try {
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  } catch {
    // There is no token offline, or in an Android build without a Firebase configuration.
    return null;
  }
}

async function scheduleLocal(at: Date | WeeklyTime, payload: NotificationPayload): Promise<void> {
  const { id, title, body, channel, hasDoneAction } = payload;
  if (Platform.OS === 'android') await registerChannel(channel);
  if (hasDoneAction) await registerDoneCategory();

  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      interruptionLevel: channel === 'timer' ? 'timeSensitive' : 'active',
      ...(hasDoneAction && { categoryIdentifier: DONE_CATEGORY_ID }),
    },
    trigger: { ...toTrigger(at), channelId: channel },
  });
}

function registerChannel(channel: NotificationPayload['channel']) {
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  return Notifications.setNotificationChannelAsync(channel, {
    name: translate(`notifications.channels.${channel}`),
    importance: channel === 'timer' ? HIGH : DEFAULT,
    enableVibrate: true,
  });
}

function registerDoneCategory() {
  return Notifications.setNotificationCategoryAsync(DONE_CATEGORY_ID, [
    {
      identifier: DONE_ACTION_ID,
      buttonTitle: translate('common.actions.done'),
      // iOS may not start JavaScript for a background action, which would lose the check-in.
      options: { opensAppToForeground: Platform.OS === 'ios' },
    },
  ]);
}

function toTrigger(at: Date | WeeklyTime): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  // iOS drops the milliseconds, and rejects a time that this moves into the past.
  if (at instanceof Date) return { type: DATE, date: Math.ceil(at.getTime() / 1_000) * 1_000 };
  return {
    type: WEEKLY,
    // expo-notifications numbers weekdays from 1 for Sunday.
    weekday: (at.weekday % 7) + 1,
    hour: Number(at.time.slice(0, 2)),
    minute: Number(at.time.slice(3)),
  };
}
