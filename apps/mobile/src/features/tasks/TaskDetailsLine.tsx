import type { CalendarDate } from '@longarc/core/dates/calendarDate';

import { Text } from '@/components/Text';
import type { TaskSummary } from '@/data/repositories/taskSummaries';
import { useScaledLineCount } from '@/hooks/useScaledLineCount';
import { formatRelativeDate } from '@/i18n/dates';
import {
  formatDueDate,
  formatInlineDate,
  formatRepeatRule,
  formatTag,
  formatTaskTime,
} from '@/i18n/taskText';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useAccount } from '@/state/AccountContext';
import { useToday } from '@/state/TodayContext';

export interface TaskDetailsProps {
  task: TaskSummary;
  /** The kind of list that holds the row. Details that the list already states are left out. */
  listKind: 'today' | 'all' | 'goal' | 'project';
}

/** The line under a task's title. A due date that has arrived comes first, in colour. */
export function TaskDetailsLine({ task, listKind }: TaskDetailsProps) {
  const { today } = useToday();
  const { userId } = useAccount();
  const lineCount = useScaledLineCount();
  const isOpen = task.status === 'open';
  const dueDate = isOpen ? task.dueDate : null;
  const isDue = dueDate !== null && dueDate <= today;
  const isGroupedByDueDate = listKind === 'all' && !task.plannedDate && task.assigneeId !== userId;
  const goalTitle = listKind === 'goal' ? null : task.goalTitle;
  const projectName = listKind === 'project' ? null : task.projectName;
  const details = joinDetails([
    isOpen && formatPlannedDate({ task, listKind }, today),
    goalTitle ?? projectName,
    formatAssignment({ task, listKind }, userId),
    task.repeat && listKind !== 'today' && formatRepeatRule(task.repeat),
    formatTaskTime(task.focusedSec, task.estimateMin),
    dueDate && !isDue && !isGroupedByDueDate && formatDueDate(dueDate, today),
    listKind === 'all' && task.tags.map(formatTag).join(' '),
  ]);
  if (!isDue && details === '') return null;

  return (
    <Text variant="caption" color="textSecondary" numberOfLines={lineCount}>
      {isDue && (
        <Text variant="caption" weight="semibold" color={dueDate < today ? 'error' : 'warning'}>
          {formatDueDate(dueDate, today)}
        </Text>
      )}
      {isDue && details !== '' && ' · '}
      {details}
    </Text>
  );
}

function formatPlannedDate(
  { task, listKind }: TaskDetailsProps,
  today: CalendarDate,
): string | null {
  const { plannedDate } = task;
  if (plannedDate === null) return null;
  const date = formatInlineDate(plannedDate, today);
  if (plannedDate < today) return translate('tasks.details.carriedOver', { date });
  if (listKind === 'goal' || listKind === 'project') return formatRelativeDate(plannedDate, today);
  const isAfterDueDate = task.dueDate !== null && plannedDate > task.dueDate;
  return plannedDate > today && isAfterDueDate
    ? translate('tasks.details.plannedFor', { date })
    : null;
}

function formatAssignment({ task, listKind }: TaskDetailsProps, userId: string): string | null {
  if (task.assigneeName) return translate('tasks.details.assignedTo', { name: task.assigneeName });
  if (task.assigneeId !== userId) return null;
  if (listKind === 'project' || !task.assignerName) return translate('tasks.details.assignedToYou');
  return translate('tasks.details.assignedBy', { name: task.assignerName });
}
