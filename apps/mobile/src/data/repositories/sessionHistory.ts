import { getMonthStart, getWeekStart, type CalendarDate } from '@longarc/core/dates/calendarDate';
import { getInstantRange, getZonedDate } from '@longarc/core/dates/timeZone';
import { and, desc, eq, gt, gte, lt, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { isAnyOf } from '../db/conditions';
import type { ReadContext } from '../db/localStore';
import { focusSessions } from '../db/syncedTables';
import { IS_COUNTED_SESSION, isStartedWithin, readFocusedSec } from './focusTotals';
import { IS_ENDED_SESSION, selectSessionSummaries, type SessionSummary } from './sessionSummaries';

/** Bounds the index range that the overlap check reads for each session. */
const OVERLAP_LOOKBACK = '-7 days';

export interface HistoryFilter {
  goalId: string | null;
  timeZone: string;
}

export interface HistorySession extends SessionSummary {
  date: CalendarDate;
  isOverlapping: boolean;
}

/** Lists the latest `limit` ended sessions, and the rest of the earliest day among them. */
export async function listSessionHistory(
  context: ReadContext,
  { goalId, timeZone }: HistoryFilter,
  limit: number,
): Promise<HistorySession[]> {
  const isListed = and(IS_ENDED_SESSION, matchGoal(goalId));
  const latestRows = await context.db
    .select({ startedAt: focusSessions.startedAt })
    .from(focusSessions)
    .where(isListed)
    .orderBy(desc(focusSessions.startedAt))
    .limit(limit);
  const earliestRow = latestRows.at(-1);
  if (!earliestRow) return [];

  const earliestDate = getZonedDate(earliestRow.startedAt, timeZone);
  const { start } = getInstantRange(earliestDate, earliestDate, timeZone);
  const sessions = await selectSessionSummaries(
    context,
    and(isListed, gte(focusSessions.startedAt, start)),
  );
  const overlappingIds = await findOverlappingIds(context, sessions);
  return sessions.map((session) => ({
    ...session,
    date: getZonedDate(session.startedAt, timeZone),
    isOverlapping: overlappingIds.has(session.id),
  }));
}

/** Returns the focused seconds of the day, week and month of `today`. */
export async function readHistoryTotals(
  context: ReadContext,
  { goalId, timeZone }: HistoryFilter,
  today: CalendarDate,
) {
  function readTotalSince(startDate: CalendarDate): Promise<number> {
    const range = getInstantRange(startDate, today, timeZone);
    return readFocusedSec(context, and(matchGoal(goalId), isStartedWithin(range)));
  }

  return {
    daySec: await readTotalSince(today),
    weekSec: await readTotalSince(getWeekStart(today)),
    monthSec: await readTotalSince(getMonthStart(today)),
  };
}

/** Counts the finished sessions that started before `startedAt` on the same day. */
export async function countEarlierSessions(
  { db }: ReadContext,
  startedAt: string,
  timeZone: string,
): Promise<number> {
  const date = getZonedDate(startedAt, timeZone);
  const { start } = getInstantRange(date, date, timeZone);
  return db.$count(
    focusSessions,
    and(IS_COUNTED_SESSION, isStartedWithin({ start, end: startedAt })),
  );
}

function matchGoal(goalId: string | null): SQL | undefined {
  return goalId ? eq(focusSessions.resolvedGoalId, goalId) : undefined;
}

/** Returns the ids of the counted `sessions` that share time with any other counted session. */
async function findOverlappingIds(
  { db }: ReadContext,
  sessions: SessionSummary[],
): Promise<Set<string>> {
  const ids = sessions.filter(({ state }) => state === 'finished').map(({ id }) => id);
  const listed = alias(focusSessions, 'listed');
  const rows = await db
    .selectDistinct({ id: listed.id })
    .from(listed)
    .crossJoin(focusSessions)
    .where(
      and(
        isAnyOf(listed.id, ids),
        IS_COUNTED_SESSION,
        ne(focusSessions.id, listed.id),
        gte(focusSessions.startedAt, sql`date(${listed.startedAt}, ${OVERLAP_LOOKBACK})`),
        lt(focusSessions.startedAt, listed.endedAt),
        gt(focusSessions.endedAt, listed.startedAt),
      ),
    );
  return new Set(rows.map(({ id }) => id));
}
