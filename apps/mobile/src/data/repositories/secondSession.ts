import { inArray } from 'drizzle-orm';

import type { Transaction } from '../db/localStore';
import { focusSessions } from '../db/syncedTables';
import { deleteRow } from './rows';
import { runSessionAction } from './sessionCommands';
import { selectSessionSummaries } from './sessionSummaries';

/** Discards the unpushed session `id` if both it and another session are active. */
export async function discardSecondSession(transaction: Transaction, id: string): Promise<void> {
  const isActive = inArray(focusSessions.state, ['running', 'paused']);
  const activeSessions = await selectSessionSummaries(transaction, isActive);
  if (activeSessions.length < 2 || !activeSessions.some((session) => session.id === id)) return;

  // Ended as well as deleted, so that no outbox entry of it is pushed as a start.
  await runSessionAction(transaction, { id, action: 'finish' });
  await deleteRow(transaction, 'focusSession', id);
}
