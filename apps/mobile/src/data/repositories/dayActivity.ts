import { sumBy } from '@longarc/core/collections';
import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { getInstantRange } from '@longarc/core/dates/timeZone';
import { and, eq, gte, lt, sql } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { tasks } from '../db/syncedTables';
import { IS_COUNTED_SESSION, isStartedWithin } from './focusTotals';
import { selectSessionSummaries } from './sessionSummaries';

/** Reads the counted sessions of `date` and the user's tasks that were completed on it, in time order. */
export async function readDayActivity(context: ReadContext, date: CalendarDate, timeZone: string) {
  const range = getInstantRange(date, date, timeZone);
  const sessions = await selectSessionSummaries(
    context,
    and(IS_COUNTED_SESSION, isStartedWithin(range)),
  );
  const doneTasks = await context.db
    .select({ id: tasks.id, title: tasks.title })
    .from(tasks)
    .where(
      and(
        eq(tasks.deleted, false),
        eq(tasks.status, 'done'),
        gte(tasks.completedAt, range.start),
        lt(tasks.completedAt, range.end),
        eq(sql`coalesce(${tasks.assigneeId}, ${tasks.ownerId})`, context.userId),
      ),
    )
    .orderBy(tasks.completedAt);

  return {
    focusedSec: sumBy(sessions, (session) => session.focusedSec),
    sessions: sessions.reverse(),
    doneTasks,
  };
}
