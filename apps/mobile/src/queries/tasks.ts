import { showUndoToast } from '@/components/overlays/toasts';
import { findRow } from '@/data/repositories/rows';
import type { TaskFilter } from '@/data/repositories/taskFilter';
import { listGroupedTasks } from '@/data/repositories/taskList';
import { createTask, planTasks, setTaskPositions, updateTask } from '@/data/repositories/tasks';
import { listMentionTargets, listRecentTags } from '@/data/repositories/taskSuggestions';
import { listTaskSummariesByIds, TASK_SUMMARY_TABLES } from '@/data/repositories/taskSummaries';
import { formatInlineDate } from '@/i18n/taskText';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { useLocalMutation, useLocalQuery, usePagedLocalQuery } from './localStore';
import { useDeleteRow } from './rows';

/** Reads a task with its summary. The result is null when the task is absent or deleted. */
export function useTask(id: string) {
  return useLocalQuery({
    queryKey: ['task', id],
    tables: TASK_SUMMARY_TABLES,
    async read(context) {
      const task = await findRow(context, 'task', id);
      const [summary] = await listTaskSummariesByIds(context, [id]);
      return task && summary ? { ...task, ...summary } : null;
    },
  });
}

export function useGroupedTasks(filter: TaskFilter) {
  const { today, timeZone } = useToday();
  return usePagedLocalQuery({
    queryKey: ['groupedTasks', filter, today, timeZone],
    tables: TASK_SUMMARY_TABLES,
    read: (context, limit) => listGroupedTasks(context, { filter, today, timeZone, limit }),
  });
}

export function useRecentTags() {
  return useLocalQuery({ queryKey: ['recentTags'], tables: ['task'], read: listRecentTags });
}

export function useMentionTargets() {
  return useLocalQuery({
    queryKey: ['mentionTargets'],
    tables: ['goal', 'project'],
    read: listMentionTargets,
  });
}

export function useCreateTask() {
  return useLocalMutation(createTask, { hasInlineError: true });
}

export function useUpdateTask() {
  return useLocalMutation(updateTask, { hasInlineError: true });
}

export function useSetTaskPositions() {
  return useLocalMutation(setTaskPositions);
}

/** Plans tasks for a day, and offers Undo. */
export function usePlanTasks() {
  const { today } = useToday();
  const restorePositions = useSetTaskPositions();
  return useLocalMutation(planTasks, {
    onSuccess(previousPositions, { ids, plannedDate }) {
      const message = plannedDate
        ? translate('tasks.toasts.planned', {
            count: ids.length,
            date: formatInlineDate(plannedDate, today),
          })
        : translate('tasks.toasts.unplanned');
      showUndoToast(message, () => restorePositions.mutate(previousPositions));
    },
  });
}

export function useDeleteTask() {
  return useDeleteRow('task', translate('tasks.toasts.deleted'));
}
