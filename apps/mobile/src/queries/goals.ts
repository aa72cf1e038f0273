import { sumBy } from '@longarc/core/collections';

import { showUndoToast } from '@/components/overlays/toasts';
import { listGoalActions } from '@/data/repositories/goalActions';
import { findGoalDetail } from '@/data/repositories/goalDetail';
import { planGoalActions, saveDailyAction } from '@/data/repositories/goalPlanning';
import { createGoal, listGoalCounts, updateGoal } from '@/data/repositories/goals';
import { revertGoalStatus, setGoalStatus } from '@/data/repositories/goalStatus';
import {
  GOAL_SUMMARY_TABLES,
  listGoalSummaries,
  type GoalFilter,
} from '@/data/repositories/goalSummaries';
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

export function useUpdateGoal({ hasInlineError = false } = {}) {
  return useLocalMutation(updateGoal, { hasInlineError });
}

/** Achieves, archives, deletes or reopens a goal, and offers Undo. */
export function useSetGoalStatus() {
  const undoChange = useLocalMutation(revertGoalStatus);
  return useLocalMutation(setGoalStatus, {
    onSuccess(previousRows, { status }) {
      // The second call of a double tap changes nothing, and must not replace the first one's Undo.
      if (previousRows.goal.status === status) return;
      const count = previousRows.repeatingTasks.length;
      const message =
        status === 'active' || count === 0
          ? translate(`goals.toasts.${status}`)
          : translate(`goals.toastsWithActions.${status}`, { count });
      showUndoToast(message, () => undoChange.mutate(previousRows));
    },
  });
}

export function useSaveDailyAction() {
  return useLocalMutation(saveDailyAction, { hasInlineError: true });
}

export function usePlanGoalActions() {
  return useLocalMutation(planGoalActions, { hasInlineError: true });
}
