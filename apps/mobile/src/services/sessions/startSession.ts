import {
  sessionConflictReplySchema,
  sessionReplySchema,
  startSessionRequestSchema,
} from '@longarc/core/api/sessions';
import type { FocusSession } from '@longarc/core/rows/focusSession';
import { isSessionActive } from '@longarc/core/sessions/timing';

import { isApiError } from '@/data/api/errors';
import type { Transaction } from '@/data/db/localStore';
import { findStoredRows, replaceStoredRows } from '@/data/db/storedRows';
import { deleteRow, findRow } from '@/data/repositories/rows';
import {
  applySessionAction,
  insertRunningSession,
  runSessionAction,
  type SessionSetup,
} from '@/data/repositories/sessionCommands';
import {
  findActiveSession,
  findSessionSummary,
  type SessionSummary,
} from '@/data/repositories/sessionSummaries';

import type { Account } from '../auth/account';

const REPEATED_START_WINDOW_MS = 3_000;

interface StartOptions {
  source?: FocusSession['source'];
  /** Runs as soon as the timer has started on this device, before the server answers. */
  onStarted?: () => void;
  /** Asks the user. True finishes `activeSession` and keeps the new one; false does the opposite. */
  confirmFinish: (activeSession: SessionSummary) => Promise<boolean>;
}

/**
 * Starts a session locally, then claims the account's one active session on the server. The row is
 * not pushed until that is settled, because a push would finish another device's session unasked.
 */
export async function startSession(
  account: Account,
  setup: SessionSetup,
  { source = 'phone', onStarted, confirmFinish }: StartOptions,
): Promise<void> {
  const { store, sync, dependencies } = account;
  const localSession = await store.read(findActiveSession);
  if (localSession && isRepeatedStart(localSession, setup, dependencies.clock.now())) return;
  if (localSession && !(await confirmFinish(localSession))) return;

  const id = dependencies.createId();
  const releaseRow = sync.holdRow(id);
  try {
    const session = await store.write(async (transaction) => {
      if (localSession)
        await runSessionAction(transaction, { id: localSession.id, action: 'finish' });
      // A concurrent start, or a pull since the read above, may have added an active session.
      if (await findActiveSession(transaction)) return null;
      return insertRunningSession(transaction, { ...setup, id, source });
    });
    onStarted?.();
    if (!session) return;

    const remoteSession = await claimActiveSession(account, session);
    if (remoteSession) await resolveConflict(account, session, remoteSession, confirmFinish);
  } finally {
    releaseRow();
  }
}

/** Whether `session` was started with `setup` just now, as by the first tap of a double tap. */
function isRepeatedStart(session: FocusSession, setup: SessionSetup, now: Date): boolean {
  return (
    Math.abs(now.getTime() - Date.parse(session.startedAt)) < REPEATED_START_WINDOW_MS &&
    session.taskId === setup.taskId &&
    session.goalId === setup.goalId &&
    session.presetId === setup.presetId
  );
}

/** Returns the session that is active on the server instead of `session`, if the server says so. */
async function claimActiveSession(
  { api }: Account,
  session: FocusSession,
): Promise<FocusSession | null> {
  try {
    await api.send({
      method: 'POST',
      path: '/sessions/start',
      body: startSessionRequestSchema.parse(session),
      replySchema: sessionReplySchema,
    });
    return null;
  } catch (error) {
    // After any other failure the outbox delivers the session.
    if (!isApiError(error, 'session_active')) return null;
    return sessionConflictReplySchema.parse(error.body).session;
  }
}

async function resolveConflict(
  { store }: Account,
  session: FocusSession,
  remoteSession: FocusSession,
  confirmFinish: StartOptions['confirmFinish'],
): Promise<void> {
  const otherSession = await store.write(async (transaction) => {
    await storeIfUnknown(transaction, remoteSession);
    return findIfBothActive(transaction, remoteSession.id, session.id);
  });
  if (!otherSession) return;

  const finishesOther = await confirmFinish(otherSession);
  await store.write(async (transaction) => {
    // Either session may have ended while the question was open.
    const currentOther = await findIfBothActive(transaction, otherSession.id, session.id);
    if (!currentOther) return;
    if (finishesOther) {
      await applySessionAction(transaction, currentOther, 'finish', new Date(session.startedAt));
    } else {
      // Ended as well as deleted, so that no outbox entry of it is pushed as a start.
      await runSessionAction(transaction, { id: session.id, action: 'finish' });
      await deleteRow(transaction, 'focusSession', session.id);
    }
  });
}

/** A known row is left alone: it may hold a finish or a delete that has not been pushed yet. */
async function storeIfUnknown(transaction: Transaction, session: FocusSession): Promise<void> {
  const [storedSession] = await findStoredRows(transaction, 'focusSession', [session.id]);
  if (!storedSession) await replaceStoredRows(transaction, 'focusSession', [session]);
}

/** Returns the session `otherId` while both it and the session `newId` are active. */
async function findIfBothActive(
  transaction: Transaction,
  otherId: string,
  newId: string,
): Promise<SessionSummary | null> {
  const otherSession = await findSessionSummary(transaction, otherId);
  const newSession = await findRow(transaction, 'focusSession', newId);
  if (!otherSession || !newSession) return null;
  return isSessionActive(otherSession) && isSessionActive(newSession) ? otherSession : null;
}
