import { focusSessionSchema, type FocusSession } from '@longarc/core/rows/focusSession';
import {
  getStateChangedAt,
  isSessionActive,
  isTimingField,
  pickSessionTiming,
  recalculateEndedSession,
  type SessionTiming,
} from '@longarc/core/sessions/timing';
import { finishSession } from '@longarc/core/sessions/transitions';

import { saveSessions } from '../../sessions/saveSessions';
import { getWriteTime, mergeEdit, winsTie, type Edit, type StoredRow } from '../merge';
import { ChangeRejectedError } from '../rejection';
import type { SyncTransaction } from '../syncTransaction';
import type { TableRules } from './tableRules';

export function createFocusSessionRules(transaction: SyncTransaction): TableRules<FocusSession> {
  return { merge: mergeSession, save: (writes) => saveSessions(transaction, writes) };
}

/** Merges the timing fields as one value, whose write time is that of `state`. */
function mergeSession(
  stored: StoredRow<FocusSession> | undefined,
  edit: Edit<FocusSession>,
): StoredRow<FocusSession> {
  const pushedRow = normalizeSession(edit.row);
  const editsTiming = edit.changedFields?.some(isTimingField) ?? true;
  const changedFields =
    edit.changedFields?.map((field) => (isTimingField(field) ? 'state' : field)) ?? null;
  const merged = mergeEdit(stored, { row: pushedRow, changedFields });
  if (!stored) return merged;

  const timing = editsTiming
    ? chooseTiming(stored, pushedRow, compareTransitions(edit.row, stored.row))
    : stored.row;
  return { ...merged, row: { ...merged.row, ...pickSessionTiming(timing) } };
}

function chooseTiming(
  stored: StoredRow<FocusSession>,
  pushedRow: FocusSession,
  transitionOrder: number,
): SessionTiming {
  const timeDifference =
    transitionOrder || Date.parse(pushedRow.updatedAt) - getWriteTime(stored.writeTimes, 'state');
  const { autoFinished, endedAt } = stored.row;

  // A pause that happened before an automatic finish, but arrives after it, still applies.
  if (
    autoFinished &&
    endedAt &&
    isSessionActive(pushedRow) &&
    timeDifference > 0 &&
    getStateChangedAt(pushedRow) < endedAt
  ) {
    return { ...finishSession(pushedRow, new Date(endedAt)), autoFinished };
  }

  const difference = getPrecedence(pushedRow) - getPrecedence(stored.row) || timeDifference;
  const isPushedWinner =
    difference === 0
      ? winsTie(pickSessionTiming(pushedRow), pickSessionTiming(stored.row))
      : difference > 0;
  return isPushedWinner ? pushedRow : stored.row;
}

/**
 * Orders two active versions by `stateChangedAt`, or returns 0. `updatedAt` cannot order them after
 * a clock jump between a transition and its push, because the whole lead is subtracted from it.
 */
function compareTransitions(a: FocusSession, b: FocusSession): number {
  if (!isSessionActive(a) || !isSessionActive(b) || !a.stateChangedAt) return 0;
  return Date.parse(a.stateChangedAt) - Date.parse(getStateChangedAt(b));
}

/** A user's finish outranks the server's, and both outrank an active session. */
function getPrecedence(session: FocusSession): number {
  if (isSessionActive(session)) return 0;
  return session.autoFinished ? 1 : 2;
}

/** Recomputes the fields that follow from the state and the timestamps. */
function normalizeSession(pushedRow: FocusSession): FocusSession {
  const session = { ...pushedRow, stateChangedAt: getStateChangedAt(pushedRow) };
  const activeFields = { endedAt: null, focusedSec: 0, autoFinished: false };

  if (session.state === 'running') return { ...session, ...activeFields, pausedAt: null };
  if (session.state === 'paused') {
    if (!session.pausedAt)
      throw new ChangeRejectedError(
        'invalid_input',
        'A paused session needs the time of its pause.',
      );
    return { ...session, ...activeFields };
  }
  if (!session.endedAt)
    throw new ChangeRejectedError('invalid_input', 'A finished session needs an end time.');
  return focusSessionSchema.parse(recalculateEndedSession(session, new Date(session.endedAt)));
}
