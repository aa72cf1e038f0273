import type { CalendarDate } from '@longarc/core/dates/calendarDate';

import { readDayActivity } from '@/data/repositories/dayActivity';
import { GOAL_SUMMARY_TABLES, listGoalSummaries } from '@/data/repositories/goalSummaries';
import { HABIT_TABLES } from '@/data/repositories/habits';
import { SESSION_SUMMARY_TABLES } from '@/data/repositories/sessionSummaries';
import { readWeeklyReview } from '@/data/repositories/weeklyReview';
import { useToday } from '@/state/TodayContext';

import { useLocalQuery } from './localStore';

export function useWeeklyReview(weekStart: CalendarDate) {
  const { today, timeZone } = useToday();
  return useLocalQuery({
    queryKey: ['weeklyReview', weekStart, today, timeZone],
    tables: [...SESSION_SUMMARY_TABLES, ...HABIT_TABLES],
    read: (context) => readWeeklyReview(context, weekStart, today, timeZone),
    keepsPreviousData: true,
  });
}

/** Reads the active goals that still need time. */
export function useUnreachedGoals() {
  const zonedToday = useToday();
  return useLocalQuery({
    queryKey: ['unreachedGoals', zonedToday],
    tables: GOAL_SUMMARY_TABLES,
    async read(context) {
      const goals = await listGoalSummaries(context, { status: 'active' }, zonedToday);
      return goals.filter(({ pace }) => pace.status !== 'reached');
    },
  });
}

export function useDayActivity(date: CalendarDate) {
  const { timeZone } = useToday();
  return useLocalQuery({
    queryKey: ['dayActivity', date, timeZone],
    tables: SESSION_SUMMARY_TABLES,
    read: (context) => readDayActivity(context, date, timeZone),
    keepsPreviousData: true,
  });
}
