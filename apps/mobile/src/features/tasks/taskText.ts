import {
  countDaysBetween,
  getWeekStart,
  type CalendarDate,
} from '@longarc/core/dates/calendarDate';
import type { RepeatRule } from '@longarc/core/rows/task';

import { formatDate, formatDayAndMonth, formatWeekdays } from '@/i18n/dates';
import { translate } from '@/i18n/translate';

/** Formats as "Due today", as "Due Tuesday" within the current week, and otherwise as "Due 28 Feb". */
export function formatDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount === 0) return translate('tasks.details.dueToday');
  if (dayCount === 1) return translate('tasks.details.dueTomorrow');
  if (dayCount === -1) return translate('tasks.details.dueYesterday');
  const isThisWeek = getWeekStart(dueDate) === getWeekStart(today);
  const date = isThisWeek ? formatDate(dueDate, 'weekday') : formatDayAndMonth(dueDate, today);
  return translate('tasks.details.dueOn', { date });
}

export function formatRepeatRule(rule: RepeatRule): string {
  if (rule.type === 'weekly') return formatWeekdays(rule.weekdays);
  return translate('tasks.details.monthly', { dayOfMonth: rule.dayOfMonth });
}

export function formatTag(tag: string): string {
  return `#${tag}`;
}
