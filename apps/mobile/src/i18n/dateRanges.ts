import { getWeekEnd, type CalendarDate } from '@longarc/core/dates/calendarDate';

import { formatDate, formatDayAndMonth, isSameYear } from './dates';
import { translate } from './translate';

/** Formats as "Up to 20 Jan", "From 14 Jan" or "14 Jan – 20 Jan". Returns null without bounds. */
export function formatDateRange(
  { startDate, endDate }: { startDate: CalendarDate | null; endDate: CalendarDate | null },
  today: CalendarDate,
): string | null {
  const start = startDate && formatDayAndMonth(startDate, today);
  const end = endDate && formatDayAndMonth(endDate, today);
  if (!start) return end && translate('common.dates.upTo', { end });
  if (!end) return translate('common.dates.from', { start });
  return start === end ? start : translate('common.dates.range', { start, end });
}

/** Formats as "4 – 10 January", "29 Mar – 4 Apr" or, outside the year of `today`, "7 Dec – 13 Dec 2026". */
export function formatWeekRange(weekStart: CalendarDate, today: CalendarDate): string {
  const weekEnd = getWeekEnd(weekStart);
  const isInOneMonth = formatDate(weekStart, 'monthYear') === formatDate(weekEnd, 'monthYear');
  if (isInOneMonth && isSameYear(weekEnd, today)) {
    const endDay = formatDate(weekEnd, 'day');
    const days = translate('common.dates.range', {
      start: formatDate(weekStart, 'day'),
      end: endDay,
    });
    // Hermes has no `formatRange`. Replacing the day keeps the locale's order of day and month.
    return formatDate(weekEnd, 'dayLongMonth').replace(endDay, days);
  }
  return translate('common.dates.range', {
    start: formatDate(weekStart, 'dayMonth'),
    end: formatDayAndMonth(weekEnd, today),
  });
}
