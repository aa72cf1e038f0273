import { addCalendarDays, countDaysBetween, type CalendarDate } from '../dates/calendarDate';
import type { GoalPace } from './pace';

const MAX_BUCKET_COUNT = 20;

/** Without a due date, the axis shows a forecast for at most this multiple of the history's length. */
const MAX_FORECAST_RATIO = 3;

export interface DateBucket {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** The focus of a goal from `startDate` through `endDate`, in consecutive buckets. */
export interface FocusHistory extends DateBucket {
  buckets: { endDate: CalendarDate; focusedSec: number }[];
}

/** Both coordinates run from 0 to 1, from the bottom left. */
export interface ChartPoint {
  x: number;
  y: number;
}

export interface CumulativeChart extends DateBucket {
  /** The cumulative total at the origin and at the end of each bucket. */
  points: ChartPoint[];
  currentPoint: ChartPoint;
  /** Where the average leads: the target, or the total that it gives on `endDate`. */
  forecastPoint: ChartPoint | null;
  /** Below 1 when the total exceeds the target. */
  targetY: number;
}

/** Splits `startDate` through `endDate` into at most `MAX_BUCKET_COUNT` buckets of similar length. */
export function splitIntoBuckets({ startDate, endDate }: DateBucket): DateBucket[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const bucketCount = Math.min(MAX_BUCKET_COUNT, dayCount);
  const getDayOffset = (index: number) => Math.floor((index * dayCount) / bucketCount);
  return Array.from({ length: bucketCount }, (_, index) => ({
    startDate: addCalendarDays(startDate, getDayOffset(index)),
    endDate: addCalendarDays(startDate, getDayOffset(index + 1) - 1),
  }));
}

/** `pace` is null for a goal that is no longer active, whose chart ends with its history. */
export function buildCumulativeChart(
  history: FocusHistory,
  targetMinutes: number,
  pace: GoalPace | null,
): CumulativeChart {
  const { startDate } = history;
  const endDate = getAxisEndDate(history, pace);
  const getX = (date: CalendarDate) =>
    (countDaysBetween(startDate, date) + 1) / (countDaysBetween(startDate, endDate) + 1);

  let totalSec = 0;
  const totals = history.buckets.map((bucket) => {
    totalSec += bucket.focusedSec;
    return { date: bucket.endDate, totalSec };
  });
  const maxSec = Math.max(targetMinutes * 60, totalSec);
  const targetY = (targetMinutes * 60) / maxSec;
  const currentPoint = { x: getX(history.endDate), y: totalSec / maxSec };

  return {
    startDate,
    endDate,
    points: [
      { x: 0, y: 0 },
      ...totals.map((total) => ({ x: getX(total.date), y: total.totalSec / maxSec })),
    ],
    currentPoint,
    forecastPoint: pace?.likelyFinishDate
      ? clipToAxis(currentPoint, { x: getX(pace.likelyFinishDate), y: targetY })
      : null,
    targetY,
  };
}

function getAxisEndDate({ startDate, endDate }: DateBucket, pace: GoalPace | null): CalendarDate {
  if (pace === null) return endDate;
  if (pace.neededMinPerDay !== null) return pace.dueDate;
  if (pace.likelyFinishDate === null) return endDate;

  const maxDayCount = (countDaysBetween(startDate, endDate) + 1) * MAX_FORECAST_RATIO;
  return addCalendarDays(
    endDate,
    Math.min(maxDayCount, countDaysBetween(endDate, pace.likelyFinishDate)),
  );
}

/** Returns `end`, or the point at which the line from `start` to `end` leaves the chart. */
function clipToAxis(start: ChartPoint, end: ChartPoint): ChartPoint {
  if (end.x <= 1) return end;
  return { x: 1, y: start.y + ((end.y - start.y) * (1 - start.x)) / (end.x - start.x) };
}
