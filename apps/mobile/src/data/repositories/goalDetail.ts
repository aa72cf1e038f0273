import { getInstantRange, getZonedDate } from '@longarc/core/dates/timeZone';
import { splitIntoBuckets, type DateBucket, type FocusHistory } from '@longarc/core/goals/chart';
import { and, eq, gte, lt, sql } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { focusSessions } from '../db/syncedTables';
import { IS_COUNTED_SESSION, selectFocusedSec } from './focusTotals';
import { findGoalSummary, type GoalSummary, type ZonedToday } from './goalSummaries';
import { selectSessionSummaries, type SessionSummary } from './sessionSummaries';

const RECENT_SESSION_COUNT = 5;

export interface GoalDetail {
  goal: GoalSummary;
  recentSessions: SessionSummary[];
  /** Null without sessions. It ends today for an active goal, and with the last session otherwise. */
  history: FocusHistory | null;
}

export async function findGoalDetail(
  context: ReadContext,
  goalId: string,
  { today, timeZone }: ZonedToday,
): Promise<GoalDetail | null> {
  const goal = await findGoalSummary(context, goalId, { today, timeZone });
  if (!goal) return null;

  const isGoalSession = and(eq(focusSessions.resolvedGoalId, goalId), IS_COUNTED_SESSION);
  const recentSessions = await selectSessionSummaries(context, isGoalSession).limit(
    RECENT_SESSION_COUNT,
  );
  const [lastSession] = recentSessions;
  if (!lastSession || !goal.firstSessionDate) return { goal, recentSessions, history: null };

  const lastSessionDate = getZonedDate(lastSession.startedAt, timeZone);
  const endDate = goal.status === 'active' && today > lastSessionDate ? today : lastSessionDate;
  const dates = { startDate: goal.firstSessionDate, endDate };
  return {
    goal,
    recentSessions,
    history: await readFocusHistory(context, goalId, dates, timeZone),
  };
}

async function readFocusHistory(
  { db }: ReadContext,
  goalId: string,
  dates: DateBucket,
  timeZone: string,
): Promise<FocusHistory> {
  const ranges = splitIntoBuckets(dates).map(({ startDate, endDate }) => ({
    endDate,
    ...getInstantRange(startDate, endDate, timeZone),
  }));
  const isInBucket = and(
    eq(focusSessions.resolvedGoalId, goalId),
    gte(focusSessions.startedAt, sql`bucket.value ->> 'start'`),
    lt(focusSessions.startedAt, sql`bucket.value ->> 'end'`),
  );
  const buckets = await db
    .select({
      endDate: sql<string>`bucket.value ->> 'endDate'`,
      focusedSec: selectFocusedSec(isInBucket),
    })
    .from(sql`json_each(${JSON.stringify(ranges)}) AS bucket`)
    .orderBy(sql`bucket.key`);
  return { ...dates, buckets };
}
