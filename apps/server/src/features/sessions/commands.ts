import type { StartSessionRequest } from '@longarc/core/api/sessions';
import { focusSessionSchema, type FocusSession } from '@longarc/core/rows/focusSession';
import { pickSessionTiming } from '@longarc/core/sessions/timing';
import { createRunningTiming } from '@longarc/core/sessions/transitions';

import { HttpError } from '../../httpError';
import { applyServerEdit, clampToNow, mergeEdit, type RowWrite } from '../sync/merge';
import { findVisibleRow } from '../sync/readRows';
import type { SyncTransaction } from '../sync/syncTransaction';
import { findActiveSession, saveSessions } from './saveSessions';

export type Transition = (session: FocusSession, occurredAt: Date) => FocusSession;

export interface SessionCommand {
  occurredAt: string;
  energy?: number | null;
  note?: string | null;
}

/** Creates a running session, or returns the stored one when `request.id` is known. */
export async function startSession(transaction: SyncTransaction, request: StartSessionRequest) {
  const { db, userId } = transaction;
  const stored = await findVisibleRow(db, userId, 'focusSession', request.id);
  if (stored) return { session: stored.row, isCreated: false };

  if (await db.focusSession.count({ where: { id: request.id } })) throw createNotFoundError();
  const active = await findActiveSession(db, userId);
  if (active) {
    throw new HttpError(409, 'session_active', 'Finish your current session first.', {
      details: { session: active.row },
    });
  }

  const row = focusSessionSchema.parse({
    ...request,
    ...createRunningTiming(new Date(request.startedAt)),
    ownerId: userId,
    updatedAt: request.startedAt,
  });
  // No field counts as written, so every edit of the session that is pushed later outranks the start.
  const next = mergeEdit(undefined, { row, changedFields: [] });
  return {
    session: await saveSession(transaction, { previous: undefined, next }),
    isCreated: true,
  };
}

/** Applies `transition` at `command.occurredAt`, and saves the command's energy and note if it has any. */
export async function applyCommand(
  transaction: SyncTransaction,
  sessionId: string,
  transition: Transition,
  { occurredAt, energy, note }: SessionCommand,
): Promise<FocusSession> {
  const previous = await getSession(transaction, sessionId);
  const commandTime = new Date(occurredAt);
  const transitionedRow = transition(previous.row, commandTime);
  if (!focusSessionSchema.safeParse(transitionedRow).success) {
    throw new HttpError(
      400,
      'invalid_input',
      'That time is too far from the start of the session.',
    );
  }

  let next = previous;
  if (transitionedRow !== previous.row)
    next = applyServerEdit(next, pickSessionTiming(transitionedRow), commandTime);
  if (typeof energy === 'number' && energy !== next.row.energy)
    next = applyServerEdit(next, { energy }, commandTime);
  if (typeof note === 'string' && note !== next.row.note)
    next = applyServerEdit(next, { note }, commandTime);
  return next === previous ? previous.row : saveSession(transaction, { previous, next });
}

async function saveSession(
  transaction: SyncTransaction,
  { previous, next }: RowWrite<FocusSession>,
) {
  await saveSessions(transaction, [{ previous, next: clampToNow(next, transaction.now) }]);
  return (await getSession(transaction, next.row.id)).row;
}

export async function getSession(
  { db, userId }: Pick<SyncTransaction, 'db' | 'userId'>,
  sessionId: string,
) {
  const stored = await findVisibleRow(db, userId, 'focusSession', sessionId);
  if (!stored) throw createNotFoundError();
  return stored;
}

function createNotFoundError(): HttpError {
  return new HttpError(404, 'not_found', 'This session could not be found.');
}
