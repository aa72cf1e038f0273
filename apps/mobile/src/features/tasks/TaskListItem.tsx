import { replaceEqualDeep } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/forms/CheckMark';
import { playHaptic } from '@/components/haptics';
import { getAccessibilityActionProps } from '@/components/lists/rowActions';
import type { ReorderActions } from '@/components/lists/SortableListGroup';
import { SwipeableRow } from '@/components/lists/SwipeableRow';
import { Text } from '@/components/Text';
import { useLifeAreaColor } from '@/components/theme/ThemeProvider';
import { SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import { useSetTaskStatus } from '@/queries/taskStatus';
import { useScaledLineCount } from '@/hooks/useScaledLineCount';

import { TaskFocusButton } from '../focus/buttons/TaskFocusButton';
import { PlanTaskSheet } from './PlanTaskSheet';
import { TaskDetailsLine, type TaskDetailsProps } from './TaskDetailsLine';
import { useTaskSwipeActions } from './useTaskSwipeActions';

interface TaskListItemProps extends TaskDetailsProps {
  reorderActions?: ReorderActions;
}

export const TaskListItem = memo(function TaskListItem({
  task,
  listKind,
  reorderActions,
}: TaskListItemProps) {
  const tint = useLifeAreaColor(task.color);
  const lineCount = useScaledLineCount();
  const setTaskStatus = useSetTaskStatus({ alwaysOffersUndo: listKind !== 'today' });
  // Holds the task itself, because a virtualized list can reuse this row while the sheet is open.
  const [taskToPlan, setTaskToPlan] = useState<typeof task | null>(null);
  const { leadingAction, trailingActions } = useTaskSwipeActions(task, () => setTaskToPlan(task));
  const swipeActions = leadingAction ? [leadingAction, ...trailingActions] : trailingActions;
  const isDone = task.status === 'done';

  function toggleStatus() {
    playHaptic(isDone ? 'selection' : 'success');
    setTaskStatus.mutate({ id: task.id, status: isDone ? 'open' : 'done' });
  }

  return (
    <SwipeableRow itemId={task.id} leadingAction={leadingAction} trailingActions={trailingActions}>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={task.title}
          aria-checked={isDone}
          onPress={toggleStatus}
          style={styles.checkbox}
        >
          <CheckMark isChecked={isDone} tint={tint} />
        </Touchable>
        <Touchable
          {...getAccessibilityActionProps(swipeActions, reorderActions)}
          onPress={() => router.navigate(`/task/${task.id}`)}

          // A long press starts a drag. Without a handler, its release would count as a press.
          onLongPress={reorderActions ? () => {} : undefined}
          style={styles.labels}
        >
          <Text
            weight={isDone ? 'medium' : 'semibold'}
            color={isDone ? 'textSecondary' : 'text'}
            numberOfLines={2 * lineCount}
            style={isDone && styles.doneTitle}
          >
            {task.title}
          </Text>
          <TaskDetailsLine task={task} listKind={listKind} />
        </Touchable>
        {!isDone && <TaskFocusButton taskId={task.id} title={task.title} />}
      </View>
      {taskToPlan && <PlanTaskSheet task={taskToPlan} onClose={() => setTaskToPlan(null)} />}
    </SwipeableRow>
  );
}, arePropsEqual);

/** Compares by value, because a query result has a new object for each task whose index changed. */
function arePropsEqual(previous: TaskListItemProps, next: TaskListItemProps): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 61, paddingRight: 10 },
  checkbox: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
  },
  labels: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingRight: SPACE.sm,
    paddingVertical: 10,
  },
  doneTitle: { textDecorationLine: 'line-through' },
});
