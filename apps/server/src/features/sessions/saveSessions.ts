import type { FocusSession } from '@longarc/core/rows/focusSession';
import { isSessionActive } from '@longarc/core/sessions/timing';
import { finishSession } from '@longarc/core/sessions/transitions';

import type { Db } from '../../database/client';
import { Prisma } from '../../generated/client';
import type { RowWrite, StoredRow } from '../sync/merge';
import { listVisibleRows } from '../sync/readRows';
import type { SyncTransaction } from '../sync/syncTransaction';
import { saveWrites } from '../sync/writeRows';
import { createGoalResolver } from './resolvedGoals';

type SessionWrite = RowWrite<FocusSession>;

export async function findActiveSession(
  db: Db,
  userId: string,
): Promise<StoredRow<FocusSession> | undefined> {
  const isActive = Prisma.sql`state IN ('running', 'paused') AND NOT deleted`;
  const [session] = await listVisibleRows(db, userId, 'focusSession', isActive);
  return session;
}

/** Stores sessions with their goals resolved, leaving only the latest active one active. */
export async function saveSessions(
  transaction: SyncTransaction,
  writes: SessionWrite[],
): Promise<void> {
  const resolveGoalId = await createGoalResolver(
    transaction,
    writes.map(({ next }) => next.row),
  );
  const allWrites = writes.map((write) =>
    replaceValues(write, { resolvedGoalId: resolveGoalId(write.next.row) }),
  );

  const storedActive = await findActiveSession(transaction.db, transaction.userId);
  if (storedActive && !writes.some(({ next }) => next.row.id === storedActive.row.id)) {
    allWrites.push({ previous: storedActive, next: storedActive });
  }

  const activeWrites = allWrites.filter(isActiveWrite).sort(compareStartOrder);
  const resolvedActiveWrites = activeWrites.map((write, index) => {
    const successor = activeWrites[index + 1]?.next.row;
    if (!successor) return write;
    return replaceValues(write, {
      ...finishSession(write.next.row, new Date(successor.startedAt)),
      autoFinished: true,
    });
  });

  // The partial unique index is checked row by row, so the active session is written last.
  const inactiveWrites = allWrites.filter((write) => !isActiveWrite(write));
  await saveWrites(transaction, 'focusSession', [...inactiveWrites, ...resolvedActiveWrites]);
}

function isActiveWrite({ next }: SessionWrite): boolean {
  return isSessionActive(next.row) && !next.row.deleted;
}

function compareStartOrder(
  { next: { row: a } }: SessionWrite,
  { next: { row: b } }: SessionWrite,
): number {
  return a.startedAt.localeCompare(b.startedAt) || a.id.localeCompare(b.id);
}

/** Leaves the write times as they are: derived values must not outrank a user's edit. */
function replaceValues(write: SessionWrite, values: Partial<FocusSession>): SessionWrite {
  return { ...write, next: { ...write.next, row: { ...write.next.row, ...values } } };
}
