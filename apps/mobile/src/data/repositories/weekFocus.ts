import { getWeekEnd, listDates, type CalendarDate } from '@longarc/core/dates/calendarDate';
import { getInstantRange, getZonedInstant } from '@longarc/core/dates/timeZone';
import { summarizeWeekFocus, type WeekFocus } from '@longarc/core/review/weekFocus';
import { and, eq, sql } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { focusSessions, goals, lifeAreas, projects, tasks } from '../db/syncedTables';
import { IS_COUNTED_SESSION, isStartedWithin } from './focusTotals';
import { EFFECTIVE_LIFE_AREA_ID, IS_SESSION_GOAL } from './joins';

export async function readWeekFocus(
  { db }: ReadContext,
  weekStart: CalendarDate,
  timeZone: string,
): Promise<WeekFocus> {
  const weekEnd = getWeekEnd(weekStart);
  const startDate = selectStartDate(listDates(weekStart, weekEnd), timeZone).as('startDate');
  const totals = await db
    .select({
      date: startDate,
      lifeArea: { id: lifeAreas.id, name: lifeAreas.name, color: lifeAreas.color },
      focusedSec: sql<number>`sum(${focusSessions.focusedSec})`,
    })
    .from(focusSessions)
    .leftJoin(tasks, eq(tasks.id, focusSessions.taskId))
    .leftJoin(goals, IS_SESSION_GOAL)
    .leftJoin(projects, eq(projects.id, tasks.projectId))
    .leftJoin(lifeAreas, eq(lifeAreas.id, EFFECTIVE_LIFE_AREA_ID))
    .where(and(IS_COUNTED_SESSION, isStartedWithin(getInstantRange(weekStart, weekEnd, timeZone))))
    .groupBy(sql`${startDate}`, lifeAreas.id)
    .orderBy(lifeAreas.order);
  return summarizeWeekFocus(weekStart, totals);
}

/** Selects which of `dates` a session started on. SQLite knows no time zones, so each midnight is passed in. */
function selectStartDate(dates: CalendarDate[], timeZone: string) {
  const cases = dates.map((date) => {
    const midnight = getZonedInstant(date, '00:00', timeZone).toISOString();
    return sql`WHEN ${focusSessions.startedAt} >= ${midnight} THEN ${date}`;
  });
  return sql<CalendarDate>`CASE ${sql.join(cases.reverse(), sql` `)} END`;
}
