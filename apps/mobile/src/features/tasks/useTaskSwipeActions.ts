import { addCalendarDays } from '@longarc/core/dates/calendarDate';

import { createDeleteAction } from '@/components/lists/rowActions';
import type { SwipeAction } from '@/components/lists/SwipeableRow';
import type { TaskSummary } from '@/data/repositories/taskSummaries';
import { translate } from '@/i18n/translate';
import { useDeleteTask, usePlanTasks } from '@/queries/tasks';
import { useSetTaskStatus } from '@/queries/taskStatus';
import { useToday } from '@/state/TodayContext';

interface TaskSwipeActions {
  leadingAction?: SwipeAction;
  trailingActions: SwipeAction[];
}

export function useTaskSwipeActions(task: TaskSummary, onPickDay: () => void): TaskSwipeActions {
  const { today } = useToday();
  const planTasks = usePlanTasks();
  const deleteTask = useDeleteTask();
  const setTaskStatus = useSetTaskStatus();
  const tomorrow = addCalendarDays(today, 1);

  const todayAction: SwipeAction = {
    label: translate('common.dates.today'),
    icon: 'sunny-outline',
    tone: 'primary',
    onPress: () => planTasks.mutate({ ids: [task.id], plannedDate: today }),
  };
  const tomorrowAction: SwipeAction = {
    label: translate('common.dates.tomorrow'),
    icon: 'arrow-forward-outline',
    tone: 'primary',
    onPress: () => planTasks.mutate({ ids: [task.id], plannedDate: tomorrow }),
  };
  const pickDayAction: SwipeAction = {
    label: translate('tasks.actions.pickDay'),
    icon: 'calendar-outline',
    tone: 'neutral',
    onPress: onPickDay,
  };
  const skipAction: SwipeAction = {
    label: translate('tasks.actions.skip'),
    icon: 'play-skip-forward-outline',
    tone: 'warning',
    onPress: () => setTaskStatus.mutate({ id: task.id, status: 'skipped' }),
  };
  const deleteAction = createDeleteAction(() => deleteTask.mutate(task.id));

  if (task.status === 'done') return { trailingActions: [deleteAction] };
  const planActions =
    task.plannedDate === tomorrow ? [pickDayAction] : [tomorrowAction, pickDayAction];
  return {
    leadingAction: task.plannedDate === today ? undefined : todayAction,
    trailingActions: [...planActions, task.repeat ? skipAction : deleteAction],
  };
}
