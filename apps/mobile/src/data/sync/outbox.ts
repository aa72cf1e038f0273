import type { PushReply } from '@longarc/core/api/sync';
import { LIMITS } from '@longarc/core/limits';
import { pickSessionTiming } from '@longarc/core/sessions/timing';
import type { WritableTable } from '@longarc/core/sync/tables';
import { countDistinct, getTableColumns, not, sql } from 'drizzle-orm';

import { isAnyOf } from '../db/conditions';
import type { ReadContext, Transaction } from '../db/localStore';
import { outbox, rejectedChanges } from '../db/localTables';
import { findStoredRows } from '../db/storedRows';

/** Well under the server's limit, so that a batch uploads within the timeout on a slow connection. */
const BATCH_BYTE_COUNT = 1_000_000;

export type OutboxEntry = typeof outbox.$inferSelect;

type NewOutboxEntry = Pick<OutboxEntry, 'row' | 'changedFields'> &
  Partial<Pick<OutboxEntry, 'previousUpdatedAt' | 'isResent'>>;

export async function enqueueChanges(
  transaction: Transaction,
  table: WritableTable,
  changes: NewOutboxEntry[],
): Promise<void> {
  await transaction.db.run(sql`
    INSERT INTO ${outbox} ("table", "targetId", "row", "changedFields", "previousUpdatedAt", "isResent")
    SELECT ${table}, value ->> '$.row.id', value ->> 'row', value ->> 'changedFields',
      value ->> 'previousUpdatedAt', value ->> 'isResent' IS TRUE
    FROM json_each(${JSON.stringify(changes)})`);
  transaction.changedTables.add('outbox');
}

/** Reads the oldest entries that fit in one push, leaving out those of the rows in `heldRowIds`. */
export async function readOutboxBatch(
  context: ReadContext,
  heldRowIds: string[],
): Promise<OutboxEntry[]> {
  const entries = await context.db
    .select({
      ...getTableColumns(outbox),
      byteCount: sql<number>`length(CAST(${outbox.row} AS BLOB))`,
    })
    .from(outbox)
    .where(not(isAnyOf(outbox.targetId, heldRowIds)))
    .orderBy(outbox.sequence)
    .limit(LIMITS.pushChangeCount);

  const batch: OutboxEntry[] = [];
  let batchByteCount = 0;
  for (const { byteCount, ...entry } of entries) {
    if (batchByteCount >= BATCH_BYTE_COUNT) break;
    batch.push(entry);
    batchByteCount += byteCount;
  }
  return applyCurrentSessionTiming(context, batch);
}

/** Deletes the entries of an answered push, and keeps the rejected ones in the "Couldn't sync" list. */
export async function acknowledgeBatch(
  transaction: Transaction,
  batch: OutboxEntry[],
  rejections: PushReply['rejected'],
): Promise<void> {
  const { db, now, changedTables } = transaction;
  for (const { index, message } of rejections) {
    const entry = batch[index];
    if (!entry)
      throw new RangeError(`Rejection index ${index} is outside a batch of ${batch.length}`);
    if (!isRejectionListed(entry)) continue;
    const { table, targetId, row } = entry;
    await db
      .insert(rejectedChanges)
      .values({ table, targetId, row, message, rejectedAt: now.toISOString() });
    changedTables.add('rejectedChange');
  }
  await db.delete(outbox).where(
    isAnyOf(
      outbox.sequence,
      batch.map(({ sequence }) => sequence),
    ),
  );
  changedTables.add('outbox');
}

/** An Inbox item's read flag and the resent copy of a deleted row hold nothing to recover. */
function isRejectionListed({ table, row, isResent }: OutboxEntry): boolean {
  return table !== 'inboxItem' && !(isResent && row.deleted);
}

/** Counts the rows that have an edit which the server has not received. */
export async function countUnsyncedRows({ db }: ReadContext): Promise<number> {
  const result = await db
    .select({ rowCount: countDistinct(outbox.targetId) })
    .from(outbox)
    .get();
  return result?.rowCount ?? 0;
}

/**
 * Gives every session entry the session's current timing. A session that has ended is thus never
 * sent as a start, which would finish a session on another device.
 */
async function applyCurrentSessionTiming(
  context: ReadContext,
  batch: OutboxEntry[],
): Promise<OutboxEntry[]> {
  const sessionIds = batch
    .filter(({ table }) => table === 'focusSession')
    .map(({ targetId }) => targetId);
  if (sessionIds.length === 0) return batch;

  const sessions = await findStoredRows(context, 'focusSession', sessionIds);
  const timingById = new Map(sessions.map((session) => [session.id, pickSessionTiming(session)]));
  return batch.map((entry) => ({
    ...entry,
    row: { ...entry.row, ...timingById.get(entry.targetId) },
  }));
}
