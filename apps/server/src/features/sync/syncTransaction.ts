import type { SyncedTable } from '@longarc/core/sync/tables';
import type { FastifyInstance } from 'fastify';

import type { Db } from '../../database/client';
import { appendChanges, type LoggedChange } from './changeLog';

/** A transaction on behalf of `userId`. Every write of a synced row happens inside one. */
export interface SyncTransaction {
  db: Db;
  userId: string;
  now: Date;
  /**
   * Makes the next pull of each recipient carry the row, or list it as removed when that recipient
   * may not see it. Call it before writing the row, because it is what acquires their locks.
   */
  logChange: (recipientIds: string[], table: SyncedTable, rowId: string) => void;
}

/** Rolls the transaction back, so that it runs again with `userIds` locked as well. */
export class RetryTransactionError extends Error {
  constructor(readonly userIds: string[] = []) {
    super(`The transaction must be retried with ${userIds.length} more users locked`);
  }
}

/**
 * Runs `operation` while holding the row lock of every user whose change log it advances, so each
 * user's sequence numbers commit in order. Locks are taken first and sorted by id, which rules out
 * deadlocks. `operation` runs again when it names an unlocked recipient, so it must have no effect
 * outside the database.
 */
export async function runSyncTransaction<Result>(
  server: Pick<FastifyInstance, 'prisma' | 'clock'>,
  userId: string,
  operation: (transaction: SyncTransaction) => Promise<Result>,
): Promise<Result> {
  const lockedUserIds = new Set([userId]);

  async function runAttempt(db: Db): Promise<Result> {
    await db.$executeRaw`
      SELECT FROM "User" WHERE id = ANY(${[...lockedUserIds]}::uuid[]) ORDER BY id FOR NO KEY UPDATE`;

    const changes = new Map<string, LoggedChange>();
    function logChange(recipientIds: string[], tableName: SyncedTable, rowId: string) {
      for (const recipientId of recipientIds) {
        if (!lockedUserIds.has(recipientId)) throw new RetryTransactionError(recipientIds);
        changes.set(recipientId + tableName + rowId, { userId: recipientId, tableName, rowId });
      }
    }

    const result = await operation({ db, userId, now: server.clock.now(), logChange });
    await appendChanges(db, [...changes.values()]);
    return result;
  }

  for (;;) {
    try {
      return await server.prisma.$transaction(runAttempt);
    } catch (error) {
      if (!(error instanceof RetryTransactionError)) throw error;
      for (const id of error.userIds) lockedUserIds.add(id);
    }
  }
}
