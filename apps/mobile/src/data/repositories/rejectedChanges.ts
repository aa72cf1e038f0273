import { desc, eq } from 'drizzle-orm';

import type { ReadContext, Transaction } from '../db/localStore';
import { rejectedChanges } from '../db/localTables';

export type RejectedChange = typeof rejectedChanges.$inferSelect;

/** Lists the newest first. */
export function listRejectedChanges({ db }: ReadContext, limit: number): Promise<RejectedChange[]> {
  return db.select().from(rejectedChanges).orderBy(desc(rejectedChanges.sequence)).limit(limit);
}

export async function countRejectedChanges({ db }: ReadContext): Promise<number> {
  return db.$count(rejectedChanges);
}

export async function deleteRejectedChange(
  { db, changedTables }: Transaction,
  { sequence }: RejectedChange,
): Promise<void> {
  await db.delete(rejectedChanges).where(eq(rejectedChanges.sequence, sequence));
  changedTables.add('rejectedChange');
}

export async function restoreRejectedChange(
  { db, changedTables }: Transaction,
  change: RejectedChange,
): Promise<void> {
  await db.insert(rejectedChanges).values(change).onConflictDoNothing();
  changedTables.add('rejectedChange');
}

export async function clearRejectedChanges({ db, changedTables }: Transaction): Promise<void> {
  await db.delete(rejectedChanges);
  changedTables.add('rejectedChange');
}
