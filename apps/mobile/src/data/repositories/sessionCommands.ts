import type { FocusSession } from '@longarc/core/rows/focusSession';
import { pickSessionTiming } from '@longarc/core/sessions/timing';
import {
  createRunningTiming,
  finishSession,
  getCommandTime,
  pauseSession,
  resumeSession,
} from '@longarc/core/sessions/transitions';

import type { ReadContext, Transaction } from '../db/localStore';
import { findStoredRows } from '../db/storedRows';
import { endBreak } from './breaks';
import { findRow, insertRow, updateRow } from './rows';

const TRANSITIONS = { pause: pauseSession, resume: resumeSession, finish: finishSession };

export type SessionAction = keyof typeof TRANSITIONS;

/** What a session is started with. */
export type SessionSetup = Pick<FocusSession, 'plannedMin' | 'presetId' | 'taskId' | 'goalId'>;

/** Starts a session at `transaction.now` and ends any break. The caller checks for an active one first. */
export async function insertRunningSession(
  transaction: Transaction,
  values: SessionSetup & Pick<FocusSession, 'source'> & { id?: string },
): Promise<FocusSession> {
  await endBreak(transaction);
  return insertRow(transaction, 'focusSession', {
    ...values,
    ...createRunningTiming(transaction.now),
    resolvedGoalId: await resolveGoalId(transaction, values),
  });
}

/** Applies `action` at `occurredAt`. An action that is late or does not fit the state changes nothing. */
export function applySessionAction(
  transaction: Transaction,
  session: FocusSession,
  action: SessionAction,
  occurredAt: Date,
): Promise<FocusSession> {
  const timing = pickSessionTiming(TRANSITIONS[action](session, occurredAt));
  return updateRow(transaction, 'focusSession', session.id, timing);
}

/** Applies an action that the user takes now, even on a clock that was set backwards. */
export async function runSessionAction(
  transaction: Transaction,
  { id, action }: { id: string; action: SessionAction },
): Promise<void> {
  const session = await findRow(transaction, 'focusSession', id);
  if (!session) return;
  await applySessionAction(transaction, session, action, getCommandTime(session, transaction.now));
}

/** Returns the goal that a session counts toward: its own, else the current goal of its task. */
export async function resolveGoalId(
  context: ReadContext,
  { goalId, taskId }: Pick<FocusSession, 'goalId' | 'taskId'>,
): Promise<string | null> {
  if (goalId || !taskId) return goalId;
  const [task] = await findStoredRows(context, 'task', [taskId]);
  return task?.goalId ?? null;
}
