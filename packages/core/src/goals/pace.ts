import { addCalendarDays, countDaysBetween, type CalendarDate } from '../dates/calendarDate';
import type { Goal } from '../rows/goal';

/** The average covers this many days, today included. */
export const AVERAGE_DAY_COUNT = 28;

/** The sessions that a goal needs before its finish is forecast. */
export const FORECAST_SESSION_COUNT = 3;

/** No finish date is forecast beyond ten years. */
export const MAX_FORECAST_DAY_COUNT = 3_653;

export interface PaceInput extends Pick<Goal, 'targetMinutes' | 'dueDate'> {
  focusedSec: number;
  /** The part of `focusedSec` within the last `AVERAGE_DAY_COUNT` days. */
  recentFocusedSec: number;
  sessionCount: number;
  firstSessionDate: CalendarDate | null;
}

interface Forecast {
  remainingMin: number;
  /** Rounded to whole minutes, and at least 1 when there is any recent focus. */
  averageMinPerDay: number;
  /** Null without enough sessions, with a zero average, or beyond `MAX_FORECAST_DAY_COUNT`. */
  likelyFinishDate: CalendarDate | null;
}

type ScheduledStatus = 'tooFewSessions' | 'zeroAverage' | 'onPace' | 'behind';

export type GoalPace = Forecast &
  (
    | { status: 'reached' | 'noDueDate'; neededMinPerDay: null }
    | { status: 'overdue'; dueDate: CalendarDate; neededMinPerDay: null }
    | { status: ScheduledStatus; dueDate: CalendarDate; neededMinPerDay: number }
  );

export function calculatePace(goal: PaceInput, today: CalendarDate): GoalPace {
  const { dueDate } = goal;
  const forecast = calculateForecast(goal, today);
  if (forecast.remainingMin === 0) return { ...forecast, status: 'reached', neededMinPerDay: null };
  if (dueDate === null) return { ...forecast, status: 'noDueDate', neededMinPerDay: null };
  if (dueDate < today) return { ...forecast, status: 'overdue', dueDate, neededMinPerDay: null };
  return {
    ...forecast,
    status: getScheduledStatus(goal.sessionCount, forecast, dueDate),
    dueDate,
    neededMinPerDay: calculateNeededMinPerDay(forecast.remainingMin, today, dueDate),
  };
}

/** Spreads `remainingMin` over `today` through `dueDate`, rounding up. */
export function calculateNeededMinPerDay(
  remainingMin: number,
  today: CalendarDate,
  dueDate: CalendarDate,
): number {
  return Math.ceil(remainingMin / (countDaysBetween(today, dueDate) + 1));
}

function calculateForecast(goal: PaceInput, today: CalendarDate): Forecast {
  const remainingSec = Math.max(0, goal.targetMinutes * 60 - goal.focusedSec);
  const remainingMin = Math.ceil(remainingSec / 60);
  if (goal.firstSessionDate === null || goal.recentFocusedSec === 0) {
    return { remainingMin, averageMinPerDay: 0, likelyFinishDate: null };
  }

  const elapsedDayCount = Math.max(1, countDaysBetween(goal.firstSessionDate, today) + 1);
  const averagedDayCount = Math.min(AVERAGE_DAY_COUNT, elapsedDayCount);
  const remainingDayCount = Math.ceil((remainingSec * averagedDayCount) / goal.recentFocusedSec);
  const canForecast =
    goal.sessionCount >= FORECAST_SESSION_COUNT &&
    remainingDayCount > 0 &&
    remainingDayCount <= MAX_FORECAST_DAY_COUNT;
  return {
    remainingMin,
    averageMinPerDay: Math.max(1, Math.round(goal.recentFocusedSec / averagedDayCount / 60)),
    likelyFinishDate: canForecast ? addCalendarDays(today, remainingDayCount - 1) : null,
  };
}

function getScheduledStatus(
  sessionCount: number,
  { averageMinPerDay, likelyFinishDate }: Forecast,
  dueDate: CalendarDate,
): ScheduledStatus {
  if (sessionCount > 0 && averageMinPerDay === 0) return 'zeroAverage';
  if (sessionCount < FORECAST_SESSION_COUNT) return 'tooFewSessions';
  return likelyFinishDate !== null && likelyFinishDate <= dueDate ? 'onPace' : 'behind';
}
