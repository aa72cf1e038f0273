import type {
  CompanionDay,
  CompanionSnapshot,
  CompanionTask,
} from '@longarc/core/companion/snapshot';

import { formatNumber } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

import { buildForCurrentDay, createNotice, type NoticeViewModel } from './notice';
import { createActionTap, createLinkTap, createStartTap, type WidgetTap } from './widgetTap';

export const MAX_TASK_COUNT = 3;

export interface TaskViewModel extends Pick<CompanionTask, 'id' | 'title' | 'color'> {
  isDone: boolean;
  isInFocus: boolean;
  toggleTap: WidgetTap;
  openTap: WidgetTap;
  startTap: WidgetTap;
}

type TodayViewModel = { type: 'tasks'; summary: string; tasks: TaskViewModel[] } | NoticeViewModel;

export function buildTodayViewModel(snapshot: CompanionSnapshot | null, now: Date): TodayViewModel {
  return buildForCurrentDay(snapshot, now, buildTaskList);
}

function buildTaskList(snapshot: CompanionSnapshot, day: CompanionDay): TodayViewModel {
  const tasks = day.tasks.map((task) => buildTask(snapshot, task));
  const openCount = tasks.filter(({ isDone }) => !isDone).length + day.omittedTaskCount;
  if (openCount === 0) return createNotice(tasks.length > 0 ? 'tasksDone' : 'noTasks');
  return {
    type: 'tasks',
    summary: translate('widgets.today.openCount', { openCount: formatNumber(openCount) }),
    tasks: tasks.slice(0, MAX_TASK_COUNT),
  };
}

function buildTask(snapshot: CompanionSnapshot, task: CompanionTask): TaskViewModel {
  const { id, title, color, setup } = task;
  const isDone = task.completedAtMs !== null;
  const isInFocus = snapshot.session?.setup.taskId === id;
  const status = isDone ? 'open' : 'done';
  return {
    id,
    title,
    color,
    isDone,
    isInFocus,
    toggleTap: createActionTap(snapshot, { type: 'setTaskStatus', taskId: id, status }),
    openTap: createLinkTap(`/task/${id}`),
    startTap: isInFocus ? createLinkTap('/focus') : createStartTap(snapshot, setup, `taskId=${id}`),
  };
}
