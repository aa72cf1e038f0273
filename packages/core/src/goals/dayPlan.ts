import type { CalendarDate } from '../dates/calendarDate';
import { calculateNeededMinPerDay, type GoalPace } from './pace';

interface DayPlanGoal {
  pace: GoalPace;
  todayFocusedSec: number;
}

export interface DayPlanItem<Goal> {
  goal: Goal;
  /** The minutes left of today's share. Null without an upcoming due date. */
  neededTodayMin: number | null;
}

/**
 * Lists the goals that still need time on `today`, the furthest behind first. A goal without an
 * upcoming due date has no daily share, so it needs time until its first session of the day.
 */
export function listGoalsNeedingTime<Goal extends DayPlanGoal>(
  goals: Goal[],
  today: CalendarDate,
): DayPlanItem<Goal>[] {
  return goals
    .filter(({ pace }) => pace.status !== 'reached')
    .sort((a, b) => calculateDailyDeficitMin(b.pace) - calculateDailyDeficitMin(a.pace))
    .map((goal) => ({ goal, neededTodayMin: calculateNeededTodayMin(goal, today) }))
    .filter(({ goal, neededTodayMin }) =>
      neededTodayMin === null ? goal.todayFocusedSec === 0 : neededTodayMin > 0,
    );
}

function calculateNeededTodayMin(
  { pace, todayFocusedSec }: DayPlanGoal,
  today: CalendarDate,
): number | null {
  if (pace.neededMinPerDay === null) return null;
  const todayFocusedMin = Math.floor(todayFocusedSec / 60);
  const remainingAtMidnightMin = pace.remainingMin + todayFocusedMin;
  return calculateNeededMinPerDay(remainingAtMidnightMin, today, pace.dueDate) - todayFocusedMin;
}

/** Overdue goals sort before all others, and goals without a due date after all others. */
function calculateDailyDeficitMin(pace: GoalPace): number {
  if (pace.neededMinPerDay !== null) return pace.neededMinPerDay - pace.averageMinPerDay;
  return pace.status === 'overdue' ? Number.MAX_SAFE_INTEGER : Number.MIN_SAFE_INTEGER;
}
