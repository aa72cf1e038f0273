import { TZDateMini, tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';

import { addCalendarDays, fromUtcDate, type CalendarDate } from './calendarDate';

/** A half-open range of ISO instants: `start` is included and `end` is not. */
export interface InstantRange {
  start: string;
  end: string;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns a date whose UTC fields are the local fields of `instant` in `timeZone`. */
function applyZoneOffset(instant: Date | string, timeZone: string): Date {
  const date = new Date(instant);
  return addMinutes(date, tzOffset(timeZone, date));
}

/** Returns the date in `timeZone` at `instant`. */
export function getZonedDate(instant: Date | string, timeZone: string): CalendarDate {
  return fromUtcDate(applyZoneOffset(instant, timeZone));
}

/** Returns the `HH:mm` time in `timeZone` at `instant`. */
export function getZonedTime(instant: Date | string, timeZone: string): string {
  return applyZoneOffset(instant, timeZone).toISOString().slice(11, 16);
}

/** Returns the instant at which it is `time` (`HH:mm`) on `date` in `timeZone`. */
export function getZonedInstant(date: CalendarDate, time: string, timeZone: string): Date {
  const fields = new Date(`${date}T${time}:00.000Z`);
  const zonedDate = new TZDateMini(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    timeZone,
  );
  return new Date(zonedDate.getTime());
}

/** Returns the instants that fall on `startDate` through `endDate` in `timeZone`. */
export function getInstantRange(
  startDate: CalendarDate,
  endDate: CalendarDate,
  timeZone: string,
): InstantRange {
  return {
    start: getZonedInstant(startDate, '00:00', timeZone).toISOString(),
    end: getZonedInstant(addCalendarDays(endDate, 1), '00:00', timeZone).toISOString(),
  };
}
