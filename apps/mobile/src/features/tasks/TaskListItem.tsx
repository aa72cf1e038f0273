import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/forms/CheckMark';
import { playHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import { useLifeAreaColor } from '@/components/theme/ThemeProvider';
import { SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import type { TaskSummary } from '@/data/repositories/taskSummaries';
import { formatMinutes } from '@/i18n/numbers';
import { joinDetails } from '@/i18n/text';
import { useSetTaskStatus } from '@/queries/taskStatus';

import { TaskFocusButton } from '../focus/TaskFocusButton';

interface TaskListItemProps {
  task: TaskSummary;
  /** The kind of list that holds the row. Details that the list already states are left out. */
  listKind: 'today' | 'all' | 'goal' | 'project';
}

export const TaskListItem = memo(function TaskListItem({ task, listKind }: TaskListItemProps) {
  const tint = useLifeAreaColor(task.color);
  const setTaskStatus = useSetTaskStatus();
  const isDone = task.status === 'done';
  const details = joinDetails([
    listKind !== 'goal' && task.goalTitle,
    task.estimateMin !== null && formatMinutes(task.estimateMin),
  ]);

  function toggleStatus() {
    playHaptic(isDone ? 'selection' : 'success');
    setTaskStatus.mutate({ id: task.id, status: isDone ? 'open' : 'done' });
  }

  return (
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
      <Touchable onPress={() => router.navigate(`/task/${task.id}`)} style={styles.labels}>
        <Text
          weight={isDone ? 'medium' : 'semibold'}
          color={isDone ? 'textSecondary' : 'text'}
          numberOfLines={2}
          style={isDone && styles.doneTitle}
        >
          {task.title}
        </Text>
        {details !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {details}
          </Text>
        )}
      </Touchable>
      {!isDone && <TaskFocusButton taskId={task.id} title={task.title} />}
    </View>
  );
});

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
