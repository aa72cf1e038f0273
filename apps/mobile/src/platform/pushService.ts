import type { deviceRequestSchema } from '@longarc/core/api/devices';
import type { WeeklyTime } from '@longarc/core/reminders/weeklyTime';
import type { z } from 'zod';

export type DeviceToken = z.output<typeof deviceRequestSchema>;

export interface NotificationPayload {
  id: string;
  title: string;
  body: string;
  /** The group that a user can mute separately on Android. */
  channel: 'timer' | 'habits' | 'reflection';
  hasDoneAction?: boolean;
}

export interface NotificationResponse {
  id: string;
  action: 'open' | 'done';
  deliveredAt: Date;
}

/** Local notifications. No push vendor is involved. */
export interface PushService {
  /** Resolves to null when the system issues no token. */
  getDeviceToken(): Promise<DeviceToken | null>;
  /** Stores `token` for the signed-in account. */
  register(token: DeviceToken): Promise<void>;
  /** Replaces any pending notification with `payload.id`. A `WeeklyTime` repeats in the device's time zone. */
  scheduleLocal(at: Date | WeeklyTime, payload: NotificationPayload): Promise<void>;
  /** Removes the notification with `id`, whether it is pending or delivered. */
  cancel(id: string): Promise<void>;
  listPendingIds(): Promise<string[]>;
  listDeliveredIds(): Promise<string[]>;
  /**
   * Calls `listener` once for each response, starting with one that launched the app. Returns a
   * function that unsubscribes.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}

/** Creates the service for one account. `uploadToken` sends a token to the API as that account. */
export type PushServiceFactory = (
  uploadToken: (token: DeviceToken) => Promise<void>,
) => PushService;
