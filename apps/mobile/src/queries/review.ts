import type { CalendarDate } from '@longarc/core/dates/calendarDate';

import { readDayActivity } from '@/data/repositories/dayActivity';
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

export function useDayActivity(date: CalendarDate) {
  const { timeZone } = useToday();
  return useLocalQuery({
    queryKey: ['dayActivity', date, timeZone],
    tables: SESSION_SUMMARY_TABLES,
    read: (context) => readDayActivity(context, date, timeZone),
    keepsPreviousData: true,
  });
}
