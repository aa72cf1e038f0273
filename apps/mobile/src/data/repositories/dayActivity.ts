import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { getInstantRange } from '@longarc/core/dates/timeZone';
import { sumFocusedSec } from '@longarc/core/sessions/totals';
import { and, eq, gte, lt, sql } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { tasks } from '../db/syncedTables';
import { IS_COUNTED_SESSION, isStartedWithin } from './focusTotals';
import { selectSessionSummaries } from './sessionSummaries';
import { hasTaskStatus } from './taskSummaries';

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
        hasTaskStatus('done'),
        gte(tasks.completedAt, range.start),
        lt(tasks.completedAt, range.end),
        eq(sql`coalesce(${tasks.assigneeId}, ${tasks.ownerId})`, context.userId),
      ),
    )
    .orderBy(tasks.completedAt);

  return {
    focusedSec: sumFocusedSec(sessions),
    sessions: sessions.reverse(),
    doneTasks,
  };
}
