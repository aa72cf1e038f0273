import { addSeconds } from 'date-fns/addSeconds';

import { LIMITS } from '../limits';
import type { FocusSession } from '../rows/focusSession';
import type { SessionPeriod } from './pastSessions';
import { calculateFocusedSec } from './timing';

const LONG_OVERTIME_SEC = 30 * 60;
const EXTENSION_MIN = 5;

type SessionLength = Pick<FocusSession, 'focusedSec' | 'plannedMin'>;

/** Returns the seconds by which an ended session exceeded `plannedMin`, or 0. */
export function calculateOvertimeSec({ focusedSec, plannedMin }: SessionLength): number {
  return Math.max(0, focusedSec - plannedMin * 60);
}

/** Whether an ended session ran so far over that its timer may have been forgotten. */
export function hasLongOvertime(session: SessionLength): boolean {
  return calculateOvertimeSec(session) > LONG_OVERTIME_SEC;
}

/** Ends `period` when its focused time reaches `plannedMin`. */
export function trimToPlannedLength(period: SessionPeriod, plannedMin: number): SessionPeriod {
  const endTime = addSeconds(period.startedAt, plannedMin * 60 + period.pausedTotalSec);
  return { ...period, endedAt: endTime.toISOString() };
}

/** Returns `plannedMin` with five minutes added. In overtime they are added to the time focused so far. */
export function calculateExtendedMin(session: FocusSession, now: Date): number {
  const focusedMin = Math.round(calculateFocusedSec(session, now) / 60);
  return Math.min(LIMITS.plannedMin, Math.max(session.plannedMin, focusedMin) + EXTENSION_MIN);
}
