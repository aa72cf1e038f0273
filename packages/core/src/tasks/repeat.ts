import {
  addCalendarDays,
  getDayOfMonth,
  getIsoWeekday,
  type CalendarDate,
} from '../dates/calendarDate';
import type { RepeatRule, Task } from '../rows/task';

type TaskDates = Pick<Task, 'plannedDate' | 'dueDate'>;

/** Returns the first date on or after `startDate` that matches `rule`. */
export function getFirstMatchingDate(rule: RepeatRule, startDate: CalendarDate): CalendarDate {
  let date = startDate;
  while (!matchesRepeatRule(rule, date)) date = addCalendarDays(date, 1);
  return date;
}

/**
 * Returns the dates of the next occurrence: the first matching day after `today` and after the
 * current occurrence's dates. An occurrence that has only a `dueDate` is followed by one like it.
 */
export function getNextOccurrenceDates(
  rule: RepeatRule,
  { plannedDate, dueDate }: TaskDates,
  today: CalendarDate,
): TaskDates {
  const latestDate = [plannedDate, dueDate].reduce<CalendarDate>(
    (latest, date) => (date && date > latest ? date : latest),
    today,
  );
  const nextDate = getFirstMatchingDate(rule, addCalendarDays(latestDate, 1));
  return {
    plannedDate: plannedDate || !dueDate ? nextDate : null,
    dueDate: dueDate ? nextDate : null,
  };
}

/** A month that is shorter than `rule.dayOfMonth` matches on its last day. */
function matchesRepeatRule(rule: RepeatRule, date: CalendarDate): boolean {
  if (rule.type === 'weekly') return rule.weekdays.includes(getIsoWeekday(date));
  const dayOfMonth = getDayOfMonth(date);
  const isLastDayOfMonth = getDayOfMonth(addCalendarDays(date, 1)) === 1;
  return dayOfMonth === rule.dayOfMonth || (isLastDayOfMonth && dayOfMonth < rule.dayOfMonth);
}
