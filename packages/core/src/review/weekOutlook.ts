import { countDaysBetween, getWeekEnd, type CalendarDate } from '../dates/calendarDate';

/**
 * Spreads `remainingMin` evenly from the first day left in the week through `dueDate`, and returns
 * the week's share, rounded up. A goal that is due by the end of the week needs all of it.
 */
export function calculateNeededMinInWeek(
  { remainingMin, dueDate }: { remainingMin: number; dueDate: CalendarDate },
  weekStart: CalendarDate,
  today: CalendarDate,
): number {
  const weekEnd = getWeekEnd(weekStart);
  if (dueDate <= weekEnd) return remainingMin;
  const startDate = getFirstRemainingDate(weekStart, today);
  const weekDayCount = countDaysBetween(startDate, weekEnd) + 1;
  return Math.ceil((remainingMin * weekDayCount) / (countDaysBetween(startDate, dueDate) + 1));
}

export function getFirstRemainingDate(weekStart: CalendarDate, today: CalendarDate): CalendarDate {
  return weekStart > today ? weekStart : today;
}
