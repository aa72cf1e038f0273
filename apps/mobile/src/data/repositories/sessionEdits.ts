import { LIMITS } from '@longarc/core/limits';
import type { FocusSession } from '@longarc/core/rows/focusSession';
import { calculateExtendedMin } from '@longarc/core/sessions/overtime';
import {
  createEndedTiming,
  findPeriodError,
  type SessionPeriod,
} from '@longarc/core/sessions/pastSessions';
import { isSessionActive, type SessionTiming } from '@longarc/core/sessions/timing';

import type { Transaction } from '../db/localStore';
import { UserError } from '../userError';
import { findRow, insertRow, updateRow } from './rows';
import { applySessionAction, resolveGoalId } from './sessionCommands';
import { findActiveSession } from './sessionSummaries';

export interface SessionValues extends Pick<FocusSession, 'taskId' | 'goalId' | 'energy' | 'note'> {
  period: SessionPeriod;
}

/** Adds a session that was worked without the timer. */
export async function addPastSession(
  transaction: Transaction,
  { period, ...values }: SessionValues,
): Promise<FocusSession> {
  const timing = parsePeriod(period, transaction.now);
  return insertRow(transaction, 'focusSession', {
    ...values,
    ...timing,
    plannedMin: Math.min(LIMITS.plannedMin, Math.ceil(timing.focusedSec / 60)),
    resolvedGoalId: await resolveGoalId(transaction, values),
    source: 'phone',
  });
}

/** Saves the given values only, and rewrites `resolvedGoalId` when the task or goal is among them. */
export async function updateSession(
  transaction: Transaction,
  { id, period, ...values }: Partial<SessionValues> & { id: string },
): Promise<void> {
  const timing = period && parsePeriod(period, transaction.now);
  const session = await updateRow(transaction, 'focusSession', id, { ...values, ...timing });
  if (values.taskId === undefined && values.goalId === undefined) return;
  const resolvedGoalId = await resolveGoalId(transaction, session);
  await updateRow(transaction, 'focusSession', id, { resolvedGoalId });
}

/** Adds five minutes to the planned length of an active session. */
export async function extendSession(transaction: Transaction, id: string): Promise<void> {
  const session = await findRow(transaction, 'focusSession', id);
  if (!session || !isSessionActive(session)) return;
  const plannedMin = calculateExtendedMin(session, transaction.now);
  await updateRow(transaction, 'focusSession', id, { plannedMin });
}

/** Undoes a delete. A discarded timer runs on, or ends where a session started since then begins. */
export async function restoreSession(transaction: Transaction, id: string): Promise<void> {
  const activeSession = await findActiveSession(transaction);
  const session = await updateRow(transaction, 'focusSession', id, { deleted: false });
  if (activeSession && activeSession.id !== id) {
    await applySessionAction(transaction, session, 'finish', new Date(activeSession.startedAt));
  }
}

function parsePeriod(period: SessionPeriod, now: Date): SessionTiming {
  const errorMessage = findPeriodError(period, now);
  if (errorMessage) throw new UserError(errorMessage);
  return createEndedTiming(period);
}
