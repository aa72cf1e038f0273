import { findGoalSummary, GOAL_SUMMARY_TABLES } from '@/data/repositories/goalSummaries';
import { useToday } from '@/state/TodayContext';

import { useLocalQuery } from './localStore';

/** The data is null when `goalId` is null or its goal is deleted. */
export function useGoalPace(goalId: string | null) {
  const zonedToday = useToday();
  return useLocalQuery({
    queryKey: ['goalPace', goalId, zonedToday],
    tables: GOAL_SUMMARY_TABLES,
    async read(context) {
      const goal = goalId ? await findGoalSummary(context, goalId, zonedToday) : null;
      return goal?.pace ?? null;
    },
  });
}
