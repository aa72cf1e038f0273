import type { InstantRange } from '@longarc/core/dates/timeZone';
import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { focusSessions } from '../db/syncedTables';

/** Matches the sessions that count toward totals. */
export const IS_COUNTED_SESSION = and(
  eq(focusSessions.deleted, false),
  eq(focusSessions.state, 'finished'),
);

/** A session belongs to the range in which it started. */
export function isStartedWithin({ start, end }: InstantRange): SQL | undefined {
  return and(gte(focusSessions.startedAt, start), lt(focusSessions.startedAt, end));
}

/** Returns a scalar subquery for the total `focusedSec` of the counted sessions that match `condition`. */
export function selectFocusedSec(condition: SQL | undefined): SQL<number> {
  return sql<number>`(
    SELECT coalesce(sum(${focusSessions.focusedSec}), 0) FROM ${focusSessions}
    WHERE ${and(IS_COUNTED_SESSION, condition)})`;
}

export async function readFocusedSec(
  { db }: ReadContext,
  condition: SQL | undefined,
): Promise<number> {
  const [focusedSec] = await db.get<[number]>(sql`SELECT ${selectFocusedSec(condition)}`);
  return focusedSec;
}
