import { TASK_SUMMARY_TABLES } from '@/data/repositories/taskSummaries';
import { listDayTasks } from '@/data/repositories/today';
import { useToday } from '@/state/TodayContext';

import { useLocalQuery } from './localStore';

export function useTodayTasks() {
  const { today, timeZone } = useToday();
  return useLocalQuery({
    queryKey: ['dayTasks', today, timeZone],
    tables: TASK_SUMMARY_TABLES,
    read: (context) => listDayTasks(context, today, timeZone),
  });
}
