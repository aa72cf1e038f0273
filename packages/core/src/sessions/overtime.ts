import { addSeconds } from 'date-fns/addSeconds';

import type { FocusSession } from '../rows/focusSession';
import { recalculateEndedSession } from './timing';

const LONG_OVERTIME_SEC = 30 * 60;

/** Returns the seconds by which an ended session exceeded `plannedMin`, or 0. */
export function calculateOvertimeSec(session: FocusSession): number {
  return Math.max(0, session.focusedSec - session.plannedMin * 60);
}

/** Whether an ended session ran so far over that its timer may have been forgotten. */
export function hasLongOvertime(session: FocusSession): boolean {
  return calculateOvertimeSec(session) > LONG_OVERTIME_SEC;
}

/** Moves the end of an ended session back by its overtime. */
export function trimToPlannedLength(session: FocusSession): FocusSession {
  const keptSec = session.focusedSec - calculateOvertimeSec(session);
  const endTime = addSeconds(session.startedAt, keptSec + session.pausedTotalSec);
  return { ...recalculateEndedSession(session, endTime), autoFinished: false };
}
