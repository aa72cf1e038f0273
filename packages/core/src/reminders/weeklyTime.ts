import { addCalendarDays, getWeekStart, type CalendarDate } from '../dates/calendarDate';
import { getZonedDate, getZonedInstant } from '../dates/timeZone';

/** A local time that repeats every week. `weekday` is 1 for Monday, and `time` is `HH:mm`. */
export interface WeeklyTime {
  weekday: number;
  time: string;
}

/** Returns the first occurrence in `timeZone` that is later than `after`. */
export function getNextWeeklyInstant(
  { weekday, time }: WeeklyTime,
  after: Date,
  timeZone: string,
): Date {
  const date = addCalendarDays(getWeekStart(getZonedDate(after, timeZone)), weekday - 1);
  const instant = getZonedInstant(date, time, timeZone);
  return instant > after ? instant : getZonedInstant(addCalendarDays(date, 7), time, timeZone);
}

/** Returns the Monday of the week that a reflection on `date` is about: the previous week until Wednesday. */
export function getReflectionWeekStart(date: CalendarDate): CalendarDate {
  return getWeekStart(addCalendarDays(date, -3));
}
