import { sumBy } from '@longarc/core/collections';
import type { Goal } from '@longarc/core/rows/goal';

import { showUndoToast } from '@/components/overlays/toasts';
import { listGoalActions } from '@/data/repositories/goalActions';
import { findGoalDetail } from '@/data/repositories/goalDetail';
import { createDailyAction, planGoalActions } from '@/data/repositories/goalPlanning';
import { createGoal, listGoalCounts, setGoalStatus, updateGoal } from '@/data/repositories/goals';
import {
  GOAL_SUMMARY_TABLES,
  listGoalSummaries,
  type GoalFilter,
} from '@/data/repositories/goalSummaries';
import { deleteRow, restoreRow } from '@/data/repositories/rows';
import { SESSION_SUMMARY_TABLES } from '@/data/repositories/sessionSummaries';
import { TASK_SUMMARY_TABLES } from '@/data/repositories/taskSummaries';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { useLocalMutation, useLocalQuery, usePagedLocalQuery } from './localStore';

export function usePagedGoalSummaries(filter: GoalFilter) {
  const zonedToday = useToday();
  return usePagedLocalQuery({
    queryKey: ['goalSummaries', filter, zonedToday],
    tables: GOAL_SUMMARY_TABLES,
    read: (context, limit) => listGoalSummaries(context, filter, zonedToday, limit),
  });
}

export function useActiveGoalSummaries() {
  const zonedToday = useToday();
  return useLocalQuery({
    queryKey: ['activeGoalSummaries', zonedToday],
    tables: GOAL_SUMMARY_TABLES,
    read: (context) => listGoalSummaries(context, { status: 'active' }, zonedToday),
  });
}

/** Returns a function that counts the goals which match a filter. It gives 0 while loading. */
export function useGoalCounter(): (filter: Partial<GoalFilter>) => number {
  const { data: counts = [] } = useLocalQuery({
    queryKey: ['goalCounts'],
    tables: ['goal'],
    read: listGoalCounts,
  });
  return function countGoals({ status, lifeAreaId }) {
    const matchingCounts = counts
      .filter((count) => status === undefined || count.status === status)
      .filter((count) => lifeAreaId === undefined || count.lifeAreaId === lifeAreaId);
    return sumBy(matchingCounts, ({ goalCount }) => goalCount);
  };
}

export function useGoalDetail(goalId: string) {
  const zonedToday = useToday();
  return useLocalQuery({
    queryKey: ['goalDetail', goalId, zonedToday],
    tables: SESSION_SUMMARY_TABLES,
    read: (context) => findGoalDetail(context, goalId, zonedToday),
    // An open sheet stays mounted while the date rolls over.
    keepsPreviousData: true,
  });
}

export function useGoalActions(goalId: string, limit: number) {
  return useLocalQuery({
    queryKey: ['goalActions', goalId, limit],
    tables: TASK_SUMMARY_TABLES,
    read: (context) => listGoalActions(context, goalId, limit),
    keepsPreviousData: true,
  });
}

export function useCreateGoal() {
  return useLocalMutation(createGoal, { hasInlineError: true });
}

export function useUpdateGoal() {
  return useLocalMutation(updateGoal, { hasInlineError: true });
}

export function useSetGoalStatus() {
  const undoChange = useLocalMutation(setGoalStatus);
  return useLocalMutation(
    (transaction, { goal, status }: { goal: Goal; status: Goal['status'] }) =>
      setGoalStatus(transaction, { id: goal.id, status }),
    {
      onSuccess: (_savedGoal, { goal, status }) =>
        showUndoToast(translate(`goals.toasts.${status}`), () => undoChange.mutate(goal)),
    },
  );
}

export function useDeleteGoal() {
  const restoreGoal = useLocalMutation((transaction, id: string) =>
    restoreRow(transaction, 'goal', id),
  );
  return useLocalMutation((transaction, id: string) => deleteRow(transaction, 'goal', id), {
    onSuccess: (_result, id) =>
      showUndoToast(translate('goals.toasts.deleted'), () => restoreGoal.mutate(id)),
  });
}

export function useCreateDailyAction() {
  return useLocalMutation(createDailyAction, { hasInlineError: true });
}

export function usePlanGoalActions() {
  return useLocalMutation(planGoalActions, { hasInlineError: true });
}
