import type { TableName } from '@/data/db/localStore';
import { findGoalProgress, listGoalProgress } from '@/data/repositories/goalProgress';

import { useLocalQuery } from './localStore';

const TABLES: TableName[] = ['goal', 'lifeArea', 'focusSession'];

export function useActiveGoals() {
  return useLocalQuery({
    queryKey: ['activeGoals'],
    tables: TABLES,
    read: (context) => listGoalProgress(context, 'active'),
  });
}

export function useGoalProgress(goalId: string | null) {
  return useLocalQuery({
    queryKey: ['goalProgress', goalId],
    tables: TABLES,
    read: async (context) => (goalId ? findGoalProgress(context, goalId) : null),
  });
}
