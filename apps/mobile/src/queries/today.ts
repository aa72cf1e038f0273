import { TASK_SUMMARY_TABLES } from '@/data/repositories/taskSummaries';
import { hasActiveGoal, listDayTasks, listGoalGains } from '@/data/repositories/today';
import { useToday } from '@/state/TodayContext';

import { useLocalQuery } from './localStore';

export function useTodayTasks(unplannedLimit: number) {
  const { today, timeZone } = useToday();
  return useLocalQuery({
    queryKey: ['dayTasks', today, timeZone, unplannedLimit],
    tables: TASK_SUMMARY_TABLES,
    read: (context) => listDayTasks(context, today, timeZone, unplannedLimit),
    keepsPreviousData: true,
  });
}

export function useTodayGoalGains() {
  const { today, timeZone } = useToday();
  return useLocalQuery({
    queryKey: ['dayGoalGains', today, timeZone],
    tables: ['focusSession', 'goal', 'lifeArea'],
    read: (context) => listGoalGains(context, today, timeZone),
  });
}

export function useHasActiveGoal() {
  return useLocalQuery({ queryKey: ['hasActiveGoal'], tables: ['goal'], read: hasActiveGoal });
}
