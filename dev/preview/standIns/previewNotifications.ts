import {
  createRecordingNotifications,
  type NotificationCenterState,
} from '@longarc/dev/standIns/recordingNotifications';
import { create } from 'zustand';

import { previewClock, skipTime, useClockOffset } from './previewClock';

const STORAGE_KEY = 'notificationCenter';

export const previewNotifications = createRecordingNotifications(previewClock, saveState);

export const useNotificationCenter = create(previewNotifications.getState);

function saveState(state: NotificationCenterState): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  useNotificationCenter.setState(state);
}

previewNotifications.setState(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));

setInterval(previewNotifications.deliverDueNotifications, 1_000);
useClockOffset.subscribe(previewNotifications.deliverDueNotifications);

// On a phone, a change in the system's settings is followed by a return to the foreground.
useNotificationCenter.subscribe((state, previousState) => {
  const hasAccessChanged =
    state.permission !== previousState.permission ||
    state.canScheduleExactAlarms !== previousState.canScheduleExactAlarms;
  if (hasAccessChanged) skipTime(0);
});
