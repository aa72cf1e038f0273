import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import type { SyncedTable } from '@longarc/core/sync/tables';
import { and, desc, eq, lte, sql } from 'drizzle-orm';

import { isAnyOf } from './conditions';
import type { ReadContext } from './localStore';
import { streakCheckpoints } from './localTables';
import { habitLogs } from './syncedTables';

type StreakCheckpoint = typeof streakCheckpoints.$inferSelect;

/** Returns the latest checkpoint of `habitId` on or before `date`. */
export function findStreakCheckpoint(
  { db }: ReadContext,
  habitId: string,
  date: CalendarDate,
): Promise<StreakCheckpoint | undefined> {
  return db
    .select()
    .from(streakCheckpoints)
    .where(and(eq(streakCheckpoints.habitId, habitId), lte(streakCheckpoints.date, date)))
    .orderBy(desc(streakCheckpoints.date))
    .limit(1)
    .get();
}

/** A checkpoint changes no query's result, so a read may save one. */
export async function saveStreakCheckpoint(
  { db }: ReadContext,
  checkpoint: StreakCheckpoint,
): Promise<void> {
  // On a full disk the read still succeeds, and the next one counts the streak again.
  await db
    .insert(streakCheckpoints)
    .values(checkpoint)
    .catch(() => {});
}

/** Deletes the checkpoints that depend on the stored rows `ids` of `table`. */
export async function invalidateStreakCheckpoints(
  { db }: ReadContext,
  table: SyncedTable,
  ids: string[],
): Promise<void> {
  if (table === 'habit') {
    await db.delete(streakCheckpoints).where(isAnyOf(streakCheckpoints.habitId, ids));
  } else if (table === 'habitLog') {
    await db.delete(streakCheckpoints).where(sql`rowid IN (
      SELECT checkpoint.rowid FROM ${habitLogs} CROSS JOIN ${streakCheckpoints} AS checkpoint
      WHERE ${isAnyOf(habitLogs.id, ids)}
        AND checkpoint.habitId = ${habitLogs.habitId} AND checkpoint.date > ${habitLogs.date})`);
  }
}
