import {
  countDaysBetween,
  getWeekStart,
  type CalendarDate,
} from '@longarc/core/dates/calendarDate';
import type { RepeatRule } from '@longarc/core/rows/task';

import { formatDate, formatDayAndMonth, formatWeekday, formatWeekdays } from './dates';
import { formatMinutes, formatNumber } from './numbers';
import { translate } from './translate';

/** Formats a date inside a sentence: "tomorrow", "Tuesday" in the current week, else "28 Feb". */
export function formatInlineDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return translate('tasks.inlineDates.today');
  if (dayCount === 1) return translate('tasks.inlineDates.tomorrow');
  if (dayCount === -1) return translate('tasks.inlineDates.yesterday');
  const isThisWeek = getWeekStart(date) === getWeekStart(today);
  return isThisWeek ? formatDate(date, 'weekday') : formatDayAndMonth(date, today);
}

export function formatDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  return translate('tasks.details.due', { date: formatInlineDate(dueDate, today) });
}

export function formatRepeatRule(rule: RepeatRule): string {
  if (rule.type === 'monthly')
    return translate('tasks.details.monthly', { dayOfMonth: rule.dayOfMonth });
  const [weekday] = rule.weekdays;
  if (!weekday || rule.weekdays.length > 1) return formatWeekdays(rule.weekdays);
  return translate('tasks.details.weekly', { weekday: formatWeekday(weekday, 'weekday') });
}

/** Formats as "30 min", "50 of 120 min" or "25 min focused". Returns null when both values are empty. */
export function formatTaskTime(focusedSec: number, estimateMin: number | null): string | null {
  const focusedMin = Math.floor(focusedSec / 60);
  if (focusedMin === 0) return estimateMin === null ? null : formatMinutes(estimateMin);
  if (estimateMin === null || focusedMin >= estimateMin)
    return translate('tasks.details.focused', { duration: formatMinutes(focusedMin) });
  return translate('tasks.details.focusedOfEstimate', {
    focusedMin: formatNumber(focusedMin),
    estimateMin: formatNumber(estimateMin),
  });
}

export function formatTag(tag: string): string {
  return `#${tag}`;
}
