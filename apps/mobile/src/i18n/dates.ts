import {
  addCalendarDays,
  countDaysBetween,
  toUtcDate,
  type CalendarDate,
} from '@longarc/core/dates/calendarDate';
import { getZonedDate, getZonedTime } from '@longarc/core/dates/timeZone';

import { formatMinutes } from './numbers';
import { translate } from './translate';

/** Any Sunday: adding an ISO weekday number to it gives a date on that weekday. */
const REFERENCE_SUNDAY = '2000-01-02';

/** Uses the device's locale, and UTC because the values to format have no time zone. */
function createFormat(options: Intl.DateTimeFormatOptions) {
  return new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
}

const TIME_FORMAT = createFormat({ hour: 'numeric', minute: '2-digit' });

const DATE_FORMATS = {
  /** 14 */
  day: createFormat({ day: 'numeric' }),
  /** 14 Jan */
  dayMonth: createFormat({ day: 'numeric', month: 'short' }),
  /** 14 January */
  dayLongMonth: createFormat({ day: 'numeric', month: 'long' }),
  /** 14 Jan 2027 */
  dayMonthYear: createFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
  /** Thu 14 Jan */
  weekdayDayMonth: createFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
  /** Thursday 14 January */
  full: createFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
  /** January 2027 */
  monthYear: createFormat({ month: 'long', year: 'numeric' }),
  /** Thursday */
  weekday: createFormat({ weekday: 'long' }),
  /** Thu */
  weekdayShort: createFormat({ weekday: 'short' }),
  /** T */
  weekdayNarrow: createFormat({ weekday: 'narrow' }),
};

export function formatDate(date: CalendarDate, style: keyof typeof DATE_FORMATS): string {
  return DATE_FORMATS[style].format(toUtcDate(date));
}

/** Formats as "28 Feb", adding the year when it is not that of `today`. */
export function formatDayAndMonth(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, isSameYear(date, today) ? 'dayMonth' : 'dayMonthYear');
}

/** Formats as "Today", "Tomorrow", "Yesterday" or "Mon 18 Jan". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return translate('common.dates.today');
  if (dayCount === 1) return translate('common.dates.tomorrow');
  if (dayCount === -1) return translate('common.dates.yesterday');
  return formatDate(date, isSameYear(date, today) ? 'weekdayDayMonth' : 'dayMonthYear');
}

/** Formats an ISO weekday number, 1 for Monday. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'weekdayShort' | 'weekdayNarrow',
): string {
  return formatDate(addCalendarDays(REFERENCE_SUNDAY, weekday), style);
}

/** Formats sorted weekday numbers as "Every day", "Weekdays" or "Mon, Wed, Fri". */
export function formatWeekdays(weekdays: number[]): string {
  const digits = weekdays.join('');
  if (digits === '1234567') return translate('common.dates.everyDay');
  if (digits === '12345') return translate('common.dates.weekdays');
  if (digits === '67') return translate('common.dates.weekends');
  const names = weekdays.map((weekday) => formatWeekday(weekday, 'weekdayShort'));
  const isLongRange = names.length > 3 && '1234567'.includes(digits);
  return isLongRange ? [names[0], names.at(-1)].join('–') : names.join(', ');
}

/** Formats an `HH:mm` time. */
export function formatTimeOfDay(time: string): string {
  return TIME_FORMAT.format(new Date(`${REFERENCE_SUNDAY}T${time}:00.000Z`));
}

export function formatInstantTime(instant: Date | string, timeZone: string): string {
  return formatTimeOfDay(getZonedTime(instant, timeZone));
}

/** Formats as "just now", "5 min ago" or "2 h ago", and as a date after a day. */
export function formatTimeAgo(instant: Date | string, now: Date, timeZone: string): string {
  const minutes = (now.getTime() - new Date(instant).getTime()) / 60_000;
  if (minutes < 1) return translate('common.dates.justNow');
  if (minutes >= 24 * 60)
    return formatRelativeDate(getZonedDate(instant, timeZone), getZonedDate(now, timeZone));
  const roundedMinutes = minutes < 60 ? minutes : minutes - (minutes % 60);
  return translate('common.dates.ago', { duration: formatMinutes(roundedMinutes) });
}

export function isSameYear(date: CalendarDate, otherDate: CalendarDate): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}
