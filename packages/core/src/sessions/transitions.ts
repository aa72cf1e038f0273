import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isAfter } from 'date-fns/isAfter';
import { max } from 'date-fns/max';

import { getNextTimestamp } from '../sync/timestamps';
import {
  getStateChangedAt,
  isSessionActive,
  recalculateEndedSession,
  type SessionTiming,
} from './timing';

export function createRunningTiming(startedAt: Date): SessionTiming {
  return {
    state: 'running',
    startedAt: startedAt.toISOString(),
    pausedAt: null,
    pausedTotalSec: 0,
    endedAt: null,
    focusedSec: 0,
    stateChangedAt: startedAt.toISOString(),
    autoFinished: false,
  };
}

/** Returns the `occurredAt` for a command issued at `now`, which is valid on a clock set backwards. */
export function getCommandTime(session: SessionTiming, now: Date): Date {
  return getNextTimestamp(getStateChangedAt(session), now);
}

/** Returns `session` itself unless it is running and `occurredAt` is after its last transition. */
export function pauseSession<Session extends SessionTiming>(
  session: Session,
  occurredAt: Date,
): Session {
  if (session.state !== 'running' || !isAfter(occurredAt, getStateChangedAt(session))) {
    return session;
  }
  const pausedAt = occurredAt.toISOString();
  return { ...session, state: 'paused', pausedAt, stateChangedAt: pausedAt };
}

/** Returns `session` itself unless it is paused and `occurredAt` is after its last transition. */
export function resumeSession<Session extends SessionTiming>(
  session: Session,
  occurredAt: Date,
): Session {
  if (session.state !== 'paused' || !isAfter(occurredAt, getStateChangedAt(session))) {
    return session;
  }
  return {
    ...closePause(session, occurredAt),
    state: 'running',
    stateChangedAt: occurredAt.toISOString(),
  };
}

/** Ends an active session at `max(occurredAt, stateChangedAt)`. Returns an ended `session` itself. */
export function finishSession<Session extends SessionTiming>(
  session: Session,
  occurredAt: Date,
): Session {
  if (!isSessionActive(session)) return session;

  const endTime = max([occurredAt, getStateChangedAt(session)]);
  const endedSession = recalculateEndedSession(closePause(session, endTime), endTime);
  return { ...endedSession, stateChangedAt: endTime.toISOString() };
}

/** Finishes an active session, or replaces the end that the server chose for it. */
export function finishSessionAsUser<Session extends SessionTiming>(
  session: Session,
  occurredAt: Date,
): Session {
  if (!session.autoFinished) return finishSession(session, occurredAt);
  const endTime = new Date(Math.max(occurredAt.getTime(), Date.parse(session.startedAt)));
  return {
    ...recalculateEndedSession(session, endTime),
    stateChangedAt: endTime.toISOString(),
    autoFinished: false,
  };
}

/** Adds the open pause, if any, to `pausedTotalSec`. */
function closePause<Session extends SessionTiming>(session: Session, endTime: Date): Session {
  if (session.pausedAt === null) return session;
  const pauseSec = Math.max(0, differenceInSeconds(endTime, session.pausedAt));
  return { ...session, pausedAt: null, pausedTotalSec: session.pausedTotalSec + pauseSec };
}
