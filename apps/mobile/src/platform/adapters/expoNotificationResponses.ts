import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { NotificationResponse } from '../pushService';

export const DONE_ACTION_ID = 'done';

const ACTION_TASK_NAME = 'notification-action';

export function subscribeToResponses(listener: (response: NotificationResponse) => void) {
  function consumeResponse(response: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    listener(toResponse(response));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) consumeResponse(launchResponse);
  return () => subscription.remove();
}

/**
 * Runs `handleResponse` for an action button that is pressed on Android while the app is closed.
 * The entry point must call it at module scope, because a headless launch renders nothing.
 */
export function registerNotificationActionTask(
  handleResponse: (response: NotificationResponse) => Promise<void>,
): void {
  defineTask<Notifications.NotificationTaskPayload>(ACTION_TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) await handleResponse(toResponse(data));
  });
  Notifications.registerTaskAsync(ACTION_TASK_NAME).catch(console.error);
}

function toResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): NotificationResponse {
  // `date` is in seconds on iOS and in milliseconds on Android.
  const deliveredAtMs = Platform.OS === 'ios' ? notification.date * 1_000 : notification.date;
  return {
    id: notification.request.identifier,
    action: actionIdentifier === DONE_ACTION_ID ? 'done' : 'open',
    deliveredAt: new Date(deliveredAtMs),
  };
}
