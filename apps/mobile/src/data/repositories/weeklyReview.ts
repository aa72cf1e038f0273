import { sumBy } from '@longarc/core/collections';
import {
  addCalendarDays,
  countDaysBetween,
  getWeekEnd,
  type CalendarDate,
} from '@longarc/core/dates/calendarDate';
import { getInstantRange, type InstantRange } from '@longarc/core/dates/timeZone';
import { findEnergyPattern, type EnergyPattern } from '@longarc/core/review/energyPattern';
import type { WeekFocus } from '@longarc/core/review/weekFocus';
import type { Goal } from '@longarc/core/rows/goal';
import { and, desc, eq, gt, isNotNull, isNull, lt, or, sql } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { focusSessions, goals, lifeAreas } from '../db/syncedTables';
import { IS_COUNTED_SESSION, isStartedWithin, selectFocusedSec } from './focusTotals';
import { listHabitCompletion, type HabitCompletion } from './habitDays';
import { readWeekFocus } from './weekFocus';

export const ENERGY_WEEK_COUNT = 12;

export interface GoalDelta extends Pick<Goal, 'id' | 'title' | 'targetMinutes'> {
  color: string | null;
  /** The focus time before the week. */
  earlierSec: number;
  gainedSec: number;
}

/** A week in progress is compared with as many days of the week before. */
export interface WeekComparison {
  dayCount: number;
  previousMinutes: number;
}

export interface WeeklyReview {
  weekStart: CalendarDate;
  focus: WeekFocus;
  comparison: WeekComparison;
  goalDeltas: GoalDelta[];
  habitCompletions: HabitCompletion[];
  energyPattern: EnergyPattern | null;
}

export async function readWeeklyReview(
  context: ReadContext,
  weekStart: CalendarDate,
  today: CalendarDate,
  timeZone: string,
): Promise<WeeklyReview> {
  const weekEnd = getWeekEnd(weekStart);
  const dayCount = Math.min(7, countDaysBetween(weekStart, today) + 1);
  const previousWeek = await readWeekFocus(context, addCalendarDays(weekStart, -7), timeZone);
  const previousMinutes = sumBy(previousWeek.days.slice(0, dayCount), (day) => day.minutes);
  const energyStartDate = addCalendarDays(weekStart, -7 * (ENERGY_WEEK_COUNT - 1));
  const ratedSessions = await listRatedSessions(
    context,
    getInstantRange(energyStartDate, weekEnd, timeZone),
  );

  return {
    weekStart,
    focus: await readWeekFocus(context, weekStart, timeZone),
    comparison: { dayCount, previousMinutes },
    goalDeltas: await listGoalDeltas(context, getInstantRange(weekStart, weekEnd, timeZone)),
    habitCompletions: await listHabitCompletion(context, weekStart, weekEnd, today, timeZone),
    energyPattern: findEnergyPattern(ratedSessions, timeZone),
  };
}

/** Lists the goals that gained time in `range`, and the active ones that existed by its end. */
function listGoalDeltas({ db }: ReadContext, range: InstantRange): Promise<GoalDelta[]> {
  const isOfGoal = eq(focusSessions.resolvedGoalId, goals.id);
  const gainedSec = selectFocusedSec(and(isOfGoal, isStartedWithin(range)));
  const wasActive = and(
    eq(goals.status, 'active'),
    or(isNull(goals.createdAt), lt(goals.createdAt, range.end)),
  );
  return db
    .select({
      id: goals.id,
      title: goals.title,
      targetMinutes: goals.targetMinutes,
      color: lifeAreas.color,
      earlierSec: selectFocusedSec(and(isOfGoal, lt(focusSessions.startedAt, range.start))),
      gainedSec,
    })
    .from(goals)
    .leftJoin(lifeAreas, eq(lifeAreas.id, goals.lifeAreaId))
    .where(and(eq(goals.deleted, false), or(wasActive, gt(gainedSec, 0))))
    .orderBy(desc(gainedSec), goals.title);
}

function listRatedSessions({ db }: ReadContext, range: InstantRange) {
  return db
    .select({ startedAt: focusSessions.startedAt, energy: sql<number>`${focusSessions.energy}` })
    .from(focusSessions)
    .where(and(IS_COUNTED_SESSION, isStartedWithin(range), isNotNull(focusSessions.energy)));
}
