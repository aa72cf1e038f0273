import {
  addCalendarDays,
  countDaysBetween,
  getIsoWeekday,
  type CalendarDate,
} from '../dates/calendarDate';
import { sumBy } from '../collections';
import { LIMITS } from '../limits';
import { MAX_FORECAST_DAY_COUNT } from './pace';

const DEFAULT_DAILY_MIN = 30;

export interface DailyActionSchedule {
  remainingMin: number;
  /** ISO weekday numbers, 1 for Monday. */
  weekdays: number[];
  today: CalendarDate;
}

/**
 * Returns the minutes on each scheduled day that reach the target by `dueDate`, at most 24 hours.
 * Returns a default when `dueDate` is null or no scheduled day is left before it.
 */
export function proposeDailyMin(
  { remainingMin, weekdays, today }: DailyActionSchedule,
  dueDate: CalendarDate | null,
): number {
  if (dueDate === null) return DEFAULT_DAILY_MIN;
  const dayCount = countDaysBetween(today, dueDate) + 1;
  const scheduledDayCount = sumBy(listDayOffsets(weekdays, today), (dayOffset) =>
    Math.ceil((dayCount - dayOffset) / 7),
  );
  if (scheduledDayCount <= 0) return DEFAULT_DAILY_MIN;
  return Math.min(LIMITS.plannedMin, Math.ceil(remainingMin / scheduledDayCount));
}

/**
 * Returns the date on which `dailyMin` on each scheduled day reaches the target. Returns null when
 * `weekdays` is empty or that date is beyond `MAX_FORECAST_DAY_COUNT`.
 */
export function calculateFinishDate(
  { remainingMin, weekdays, today }: DailyActionSchedule,
  dailyMin: number,
): CalendarDate | null {
  const lastIndex = Math.ceil(remainingMin / dailyMin) - 1;
  const dayOffset = listDayOffsets(weekdays, today)[lastIndex % weekdays.length];
  if (dayOffset === undefined) return null;
  const dayCount = Math.floor(lastIndex / weekdays.length) * 7 + dayOffset;
  return dayCount < MAX_FORECAST_DAY_COUNT ? addCalendarDays(today, dayCount) : null;
}

/** Lists the days, 0 to 6, from `today` to each of `weekdays`, in ascending order. */
function listDayOffsets(weekdays: number[], today: CalendarDate): number[] {
  return weekdays.map((weekday) => (weekday - getIsoWeekday(today) + 7) % 7).sort((a, b) => a - b);
}
