import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { addCalendarDays, type CalendarDate } from '../dates/calendarDate';
import { getZonedDate, getZonedInstant, getZonedTime } from '../dates/timeZone';
import { LIMITS } from '../limits';
import { createIntegerSchema } from '../rows/fields';
import { MIN_COUNTED_SEC, recalculateEndedSession, type SessionTiming } from './timing';
import { createRunningTiming } from './transitions';

const DEFAULT_LENGTH_MS = 30 * 60_000;

export const pausedMinSchema = createIntegerSchema(0, LIMITS.plannedMin, 'Choose up to 24 hours.');

/** The times of an ended session that the user can edit. */
export interface SessionPeriod {
  startedAt: string;
  endedAt: string;
  pausedTotalSec: number;
}

export function getSessionPeriod({
  startedAt,
  endedAt,
  pausedTotalSec,
}: SessionTiming): SessionPeriod {
  return { startedAt, endedAt: endedAt ?? startedAt, pausedTotalSec };
}

export function isSamePeriod(a: SessionPeriod, b: SessionPeriod): boolean {
  return (
    a.startedAt === b.startedAt && a.endedAt === b.endedAt && a.pausedTotalSec === b.pausedTotalSec
  );
}

/** Returns the half hour that ends at the last whole minute before `now`. */
export function createDefaultPeriod(now: Date): SessionPeriod {
  const endMs = now.getTime() - (now.getTime() % 60_000);
  return {
    startedAt: new Date(endMs - DEFAULT_LENGTH_MS).toISOString(),
    endedAt: new Date(endMs).toISOString(),
    pausedTotalSec: 0,
  };
}

/** Returns the timing of a session whose times the user chose. */
export function createEndedTiming(period: SessionPeriod): SessionTiming {
  const timing = {
    ...createRunningTiming(new Date(period.startedAt)),
    pausedTotalSec: period.pausedTotalSec,
    stateChangedAt: period.endedAt,
  };
  return recalculateEndedSession(timing, new Date(period.endedAt));
}

/** Returns a message for the user when `period` cannot be saved, else null. */
export function findPeriodError(period: SessionPeriod, now: Date): string | null {
  if (period.endedAt > now.toISOString()) return 'A session can’t end in the future.';
  if (createEndedTiming(period).focusedSec < MIN_COUNTED_SEC) {
    return 'A session needs at least a minute of focus, not counting pauses.';
  }
  return null;
}

/** Moves `period` to `date`, keeping its time of day and its length. */
export function setPeriodDate(
  period: SessionPeriod,
  date: CalendarDate,
  timeZone: string,
): SessionPeriod {
  const time = getZonedTime(period.startedAt, timeZone);
  return movePeriod(period, getZonedInstant(date, time, timeZone));
}

/** Sets the start to `time` (`HH:mm`). A start at or after the end moves the end along with it. */
export function setPeriodStart(
  period: SessionPeriod,
  time: string,
  timeZone: string,
): SessionPeriod {
  const startTime = getZonedInstant(getZonedDate(period.startedAt, timeZone), time, timeZone);
  const startedAt = startTime.toISOString();
  return startedAt < period.endedAt ? { ...period, startedAt } : movePeriod(period, startTime);
}

/**
 * Sets the end to `time` (`HH:mm`). A time of day before that of the start is on the next day.
 * Pauses that cannot fit before the new end came after it, so `pausedTotalSec` becomes 0.
 */
export function setPeriodEnd(period: SessionPeriod, time: string, timeZone: string): SessionPeriod {
  const startDate = getZonedDate(period.startedAt, timeZone);
  const isNextDay = time < getZonedTime(period.startedAt, timeZone);
  const endDate = isNextDay ? addCalendarDays(startDate, 1) : startDate;
  const endedAt = getZonedInstant(endDate, time, timeZone).toISOString();
  const containsPauses = differenceInSeconds(endedAt, period.startedAt) > period.pausedTotalSec;
  return { ...period, endedAt, pausedTotalSec: containsPauses ? period.pausedTotalSec : 0 };
}

function movePeriod(period: SessionPeriod, startTime: Date): SessionPeriod {
  const lengthMs = Date.parse(period.endedAt) - Date.parse(period.startedAt);
  return {
    ...period,
    startedAt: startTime.toISOString(),
    endedAt: new Date(startTime.getTime() + lengthMs).toISOString(),
  };
}
