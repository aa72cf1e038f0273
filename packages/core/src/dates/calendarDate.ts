import { millisecondsInDay } from 'date-fns/constants';

/** A day without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Returns midnight UTC of `date`. UTC has no daylight saving, so day arithmetic on it is exact. */
export function toUtcDate(date: CalendarDate): Date {
  return new Date(`${date}T00:00:00.000Z`);
}

export function fromUtcDate(utcDate: Date): CalendarDate {
  return utcDate.toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromUtcDate(new Date(toUtcDate(date).getTime() + dayCount * millisecondsInDay));
}

/** Returns the days from `startDate` to `endDate`: 0 when equal, negative when `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (toUtcDate(endDate).getTime() - toUtcDate(startDate).getTime()) / millisecondsInDay;
}

export function clampDate(
  date: CalendarDate,
  minimumDate = date,
  maximumDate = date,
): CalendarDate {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listDates(startDate: CalendarDate, endDate: CalendarDate): CalendarDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(startDate, index));
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: CalendarDate): number {
  return toUtcDate(date).getUTCDay() || 7;
}

/** Returns the Monday that keys the week of `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addCalendarDays(date, 1 - getIsoWeekday(date));
}

export function getWeekEnd(weekStart: CalendarDate): CalendarDate {
  return addCalendarDays(weekStart, 6);
}

export function getDayOfMonth(date: CalendarDate): number {
  return toUtcDate(date).getUTCDate();
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return addCalendarDays(date, 1 - getDayOfMonth(date));
}
