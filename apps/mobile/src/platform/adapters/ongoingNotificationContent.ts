import { toSessionTiming } from '@longarc/core/companion/sessionTiming';
import {
  findSessionGoal,
  type CompanionSession,
  type CompanionSnapshot,
} from '@longarc/core/companion/snapshot';
import { calculatePlannedEnd, calculateRemainingSec } from '@longarc/core/sessions/timing';
import type { Notification, NotificationAndroid } from 'react-native-notify-kit';

import { LIGHT_COLORS } from '@/components/theme/colors';
import { formatInstantTime } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/numbers';
import { joinDetails } from '@/i18n/text';
import { formatTimer } from '@/i18n/timer';
import { translate } from '@/i18n/translate';

import type { Clock } from '../clock';

/** The id of both the notification and its channel. */
export const ONGOING_SESSION_ID = 'ongoing-session';

/** Returns null when no session is active. */
export function buildOngoingNotification(
  snapshot: CompanionSnapshot,
  clock: Clock,
): Notification | null {
  const { session, userId } = snapshot;
  if (!session) return null;

  const { status, chronometer } = describeTiming(session, clock);
  const toggleType = session.state === 'paused' ? 'resumeSession' : 'pauseSession';
  return {
    id: ONGOING_SESSION_ID,
    title: escapeHtml(session.setup.name),
    body: escapeHtml(joinDetails([status, findSessionGoal(snapshot)?.title])),
    data: { userId, sessionId: session.id },
    android: {
      ...chronometer,
      channelId: ONGOING_SESSION_ID,
      // The config plugin of expo-notifications generates this drawable.
      smallIcon: 'notification_icon',
      color: LIGHT_COLORS.primary,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      actions: ([toggleType, 'finishSession'] as const).map((type) => ({
        title: translate(`companion.actions.${type}`),
        pressAction: { id: type },
      })),
    },
  };
}

function describeTiming(
  session: CompanionSession,
  clock: Clock,
): { status: string; chronometer?: NotificationAndroid } {
  const timing = toSessionTiming(session);
  const remainingSec = calculateRemainingSec(timing, clock.now());
  if (session.state === 'paused') {
    return { status: translate('companion.pausedAt', { timer: formatTimer(remainingSec) }) };
  }

  const plannedEnd = calculatePlannedEnd(timing);
  const isOvertime = remainingSec <= 0;
  return {
    status: isOvertime
      ? translate('companion.overtime', { duration: formatMinutes(timing.plannedMin) })
      : translate('companion.plannedUntil', {
          time: formatInstantTime(plannedEnd, clock.getTimeZone()),
        }),
    chronometer: {
      showChronometer: true,
      chronometerDirection: isOvertime ? 'up' : 'down',
      timestamp: plannedEnd.getTime(),
    },
  };
}

/** The library parses a title and a body as HTML. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}
