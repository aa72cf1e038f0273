import { getNextWeeklyInstant, type WeeklyTime } from '@longarc/core/reminders/weeklyTime';

import type { Clock } from '@/platform/clock';
import type {
  NotificationAccess,
  NotificationPermissions,
} from '@/platform/notificationPermissions';
import type {
  DeviceToken,
  NotificationPayload,
  NotificationResponse,
  PushServiceFactory,
} from '@/platform/pushService';

interface RecordedNotification extends NotificationPayload {
  dueAt: string;
  weeklyTime?: WeeklyTime;
}

type RecordedCall =
  { method: 'register'; token: DeviceToken } | { method: 'scheduleLocal' | 'cancel'; id: string };

export interface NotificationCenterState extends NotificationAccess {
  /** What the user answers when the system asks for permission. */
  promptAnswer: 'granted' | 'denied';
  pending: RecordedNotification[];
  delivered: RecordedNotification[];
  /** The id of a delivered notification whose tap is starting the app. */
  launchingId: string | null;
}

const INITIAL_STATE: NotificationCenterState = {
  permission: 'undetermined',
  canScheduleExactAlarms: true,
  promptAnswer: 'granted',
  pending: [],
  delivered: [],
  launchingId: null,
};

/** Stands in for the system's notification centre, and records the calls that it receives. */
export function createRecordingNotifications(
  clock: Clock,
  onChange?: (state: NotificationCenterState) => void,
) {
  const calls: RecordedCall[] = [];
  let state = INITIAL_STATE;
  let responseListener: ((response: NotificationResponse) => void) | null = null;

  function setState(patch: Partial<NotificationCenterState>) {
    state = { ...state, ...patch };
    onChange?.(state);
  }

  function addPending(at: Date | WeeklyTime, payload: NotificationPayload) {
    const timing =
      at instanceof Date
        ? { dueAt: at.toISOString() }
        : {
            dueAt: getNextWeeklyInstant(at, clock.now(), clock.getTimeZone()).toISOString(),
            weeklyTime: at,
          };
    setState({ pending: [...excludeId(state.pending, payload.id), { ...payload, ...timing }] });
  }

  /** Fires the pending notification with `id` immediately. */
  function deliverNotification(id: string) {
    const notification = getById(state.pending, id);
    setState({
      pending: excludeId(state.pending, id),
      delivered: [notification, ...excludeId(state.delivered, id)],
    });
    if (notification.weeklyTime) addPending(notification.weeklyTime, notification);
  }

  function deliverDueNotifications() {
    for (const { id, dueAt } of state.pending) {
      if (new Date(dueAt) <= clock.now()) deliverNotification(id);
    }
  }

  /** Taps a delivered notification or its button. */
  function tapNotification(id: string, action: NotificationResponse['action'] = 'open') {
    const response = { id, action, deliveredAt: new Date(getById(state.delivered, id).dueAt) };
    setState({ delivered: excludeId(state.delivered, id), launchingId: null });
    responseListener?.(response);
  }

  const createPushService: PushServiceFactory = (uploadToken) => ({
    getDeviceToken: async () => ({ token: 'recorded-device-token', platform: 'ios' }),
    register(token) {
      calls.push({ method: 'register', token });
      return uploadToken(token);
    },
    async scheduleLocal(at, payload) {
      calls.push({ method: 'scheduleLocal', id: payload.id });
      addPending(at, payload);
    },
    async cancel(id) {
      calls.push({ method: 'cancel', id });
      setState({
        pending: excludeId(state.pending, id),
        delivered: excludeId(state.delivered, id),
      });
    },
    listPendingIds: async () => state.pending.map(({ id }) => id),
    listDeliveredIds: async () => state.delivered.map(({ id }) => id),
    subscribeToResponses(listener) {
      responseListener = listener;
      if (state.launchingId) tapNotification(state.launchingId);
      return () => (responseListener = null);
    },
  });

  const permissions: NotificationPermissions = {
    getAccess: async () => ({
      permission: state.permission,
      canScheduleExactAlarms: state.canScheduleExactAlarms,
    }),
    async requestPermission() {
      if (state.permission === 'undetermined') setState({ permission: state.promptAnswer });
    },
    // A visit to the system's settings is taken to end with the permission granted.
    openSettings: async () => setState({ permission: 'granted' }),
    openExactAlarmSettings: async () => setState({ canScheduleExactAlarms: true }),
  };

  return {
    createPushService,
    permissions,
    calls,
    getState: () => state,
    setState,
    deliverNotification,
    deliverDueNotifications,
    tapNotification,
  };
}

function excludeId(notifications: RecordedNotification[], id: string) {
  return notifications.filter((notification) => notification.id !== id);
}

function getById(notifications: RecordedNotification[], id: string) {
  const notification = notifications.find((candidate) => candidate.id === id);
  if (!notification) throw new Error(`notifications has no entry with id ${id}`);
  return notification;
}
