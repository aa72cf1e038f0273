import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { calculateProgressPercent } from '@longarc/core/goals/progress';

import type { GoalProgress } from '@/data/repositories/goalProgress';
import { formatDayAndMonth } from '@/i18n/dates';
import { formatMinutes, formatPercent, formatSeconds } from '@/i18n/numbers';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';

/** Formats as "38 h of 60 h". */
export function formatGoalProgress(goal: GoalProgress): string {
  return translate('goals.progress', {
    focused: formatSeconds(goal.focusedSec),
    target: formatMinutes(goal.targetMinutes),
  });
}

export function formatGoalPercent(goal: GoalProgress): string {
  return formatPercent(calculateProgressPercent(goal.focusedSec, goal.targetMinutes));
}

/** Formats as "Study · due 28 Feb". */
export function formatGoalOverline(
  { lifeAreaName, dueDate }: GoalProgress,
  today: CalendarDate,
): string {
  return joinDetails([
    lifeAreaName,
    dueDate && translate('goals.due', { date: formatDayAndMonth(dueDate, today) }),
  ]);
}
