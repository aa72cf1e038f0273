import { calculateOrderUpdates } from '@longarc/core/tasks/ordering';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionRow } from '@/components/lists/ActionRow';
import { Separator } from '@/components/lists/ListGroup';
import { SortableListGroup, type ReorderActions } from '@/components/lists/SortableListGroup';
import { createStyleHook } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS } from '@/components/theme/tokens';
import type { TaskSummary } from '@/data/repositories/taskSummaries';
import { formatNumber } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useSetTaskPositions } from '@/queries/tasks';

import { TaskListItem } from '../tasks/TaskListItem';

export interface DayListPaging {
  rowLimit: number;
  onShowMore: () => void;
}

interface DayTaskListProps extends DayListPaging {
  tasks: TaskSummary[];
  /** The size of the whole group, of which `tasks` may be only the start. */
  taskCount: number;
  footer?: ReactNode;
}

/** A sortable list is not virtualized, so it shows `rowLimit` rows and offers the rest. */
export function DayTaskList({ tasks, taskCount, rowLimit, onShowMore, footer }: DayTaskListProps) {
  const styles = useStyles();
  const setTaskPositions = useSetTaskPositions();

  function saveOrder(visibleTasks: TaskSummary[]) {
    const reorderedTasks = [...visibleTasks, ...tasks.slice(rowLimit)];
    setTaskPositions.mutate(calculateOrderUpdates(tasks, reorderedTasks));
  }

  const footerWithShowMore = (
    <>
      <ActionRow
        icon="chevron-down"
        title={translate('common.actions.showMore')}
        value={formatNumber(taskCount - rowLimit)}
        onPress={onShowMore}
      />
      {footer && <Separator />}
      {footer}
    </>
  );

  return (
    <View style={styles.group}>
      <SortableListGroup
        items={tasks.slice(0, rowLimit)}
        renderItem={renderTask}
        onReorder={saveOrder}
        footer={taskCount > rowLimit ? footerWithShowMore : footer}
      />
    </View>
  );
}

function renderTask(task: TaskSummary, reorderActions: ReorderActions) {
  return <TaskListItem task={task} listKind="today" reorderActions={reorderActions} />;
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  group: {
    borderRadius: CORNER_RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
