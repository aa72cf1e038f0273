import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import type { GoalPace } from '@longarc/core/goals/pace';

import { formatDayAndMonth } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

/** Formats a short line such as "On pace for 28 Feb". */
export function formatPace(pace: GoalPace, today: CalendarDate): string {
  const remaining = formatMinutes(pace.remainingMin);
  switch (pace.status) {
    case 'reached':
      return translate('goals.pace.reached');
    case 'noDueDate':
      return pace.likelyFinishDate
        ? translate('goals.pace.likelyBy', {
            date: formatDayAndMonth(pace.likelyFinishDate, today),
          })
        : translate('goals.pace.remaining', { remaining });
    case 'overdue':
      return translate('goals.pace.overdue', {
        remaining,
        date: formatDayAndMonth(pace.dueDate, today),
      });
    case 'onPace':
      return translate('goals.pace.onPace', { date: formatDayAndMonth(pace.dueDate, today) });
    default:
      return translate(`goals.pace.${pace.status}`, {
        needed: formatMinutes(pace.neededMinPerDay),
        date: formatDayAndMonth(pace.dueDate, today),
      });
  }
}
