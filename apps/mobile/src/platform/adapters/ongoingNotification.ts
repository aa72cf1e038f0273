import notifee, { AndroidImportance, EventType, type Event } from 'react-native-notify-kit';
import { z } from 'zod';

import { translate } from '@/i18n/translate';
import { setPendingPath } from '@/state/pendingPath';

import type { CompanionSurface } from '../companion';
import { deviceClock } from './deviceClock';
import { buildOngoingNotification, ONGOING_SESSION_ID } from './ongoingNotificationContent';

const pressedActionSchema = z.object({
  type: z.enum(['pauseSession', 'resumeSession', 'finishSession']),
  userId: z.string(),
  sessionId: z.string(),
});

/** Android's counterpart of the Live Activity. */
export const ongoingNotification: CompanionSurface = {
  async renderSnapshot(snapshot) {
    const notification = snapshot && buildOngoingNotification(snapshot, deviceClock);
    if (!notification) return notifee.cancelNotification(ONGOING_SESSION_ID);

    // A channel of low importance is hidden on the lock screen. This one has no sound instead.
    await notifee.createChannel({
      id: ONGOING_SESSION_ID,
      name: translate('companion.channelName'),
      importance: AndroidImportance.DEFAULT,
      vibration: false,
      badge: false,
    });
    await notifee.displayNotification(notification);
  },

  registerActionHandler(handleAction) {
    async function handleEvent({ type, detail: { notification, pressAction } }: Event) {
      if (notification?.id !== ONGOING_SESSION_ID) return;
      // The press also launches the app, whose router may not be listening for links yet.
      if (type === EventType.PRESS) setPendingPath('/focus');
      if (type === EventType.ACTION_PRESS) {
        const action = pressedActionSchema.parse({ ...notification.data, type: pressAction?.id });
        await handleAction({ ...action, energy: null, source: 'liveActivity' });
      }
    }
    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent((event) => {
      handleEvent(event).catch(console.error);
    });
  },
};
