import type { SessionTiming } from '../sessions/timing';
import { createRunningTiming } from '../sessions/transitions';
import type { CompanionSession } from './snapshot';

/** Converts a snapshot's session to the form that the functions in `sessions/timing` take. */
export function toSessionTiming(session: CompanionSession): SessionTiming & { plannedMin: number } {
  return {
    ...createRunningTiming(new Date(session.startedAtMs)),
    plannedMin: session.setup.plannedMin,
    state: session.state,
    pausedAt: session.pausedAtMs === null ? null : new Date(session.pausedAtMs).toISOString(),
    pausedTotalSec: session.pausedTotalSec,
    stateChangedAt: new Date(session.stateChangedAtMs).toISOString(),
  };
}
