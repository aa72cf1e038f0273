import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { getInstantRange } from '@longarc/core/dates/timeZone';
import { and, eq, gte, isNull, lt, lte, or } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { tasks } from '../db/syncedTables';
import { selectTaskSummaries, type TaskSummary } from './taskSummaries';

export interface DayTasks {
  planned: TaskSummary[];
  unplanned: TaskSummary[];
}

/** Lists the tasks that Today shows on `date`. Those completed on `date` stay, ticked. */
export async function listDayTasks(
  context: ReadContext,
  date: CalendarDate,
  timeZone: string,
): Promise<DayTasks> {
  const { start, end } = getInstantRange(date, date, timeZone);
  const isOpen = eq(tasks.status, 'open');
  const isShown = or(
    and(isOpen, lte(tasks.plannedDate, date)),
    and(isOpen, lte(tasks.dueDate, date)),
    and(isOpen, eq(tasks.assigneeId, context.userId), isNull(tasks.plannedDate)),
    and(eq(tasks.status, 'done'), gte(tasks.completedAt, start), lt(tasks.completedAt, end)),
  );
  const shownTasks = await selectTaskSummaries(context, isShown).orderBy(tasks.order, tasks.id);
  return {
    planned: shownTasks.filter(({ plannedDate }) => plannedDate === date),
    unplanned: shownTasks.filter(({ plannedDate }) => plannedDate !== date),
  };
}
