import { calculateRemainingEstimateMin } from '@longarc/core/tasks/estimates';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/lists/Section';
import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE, SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import type { TaskSummary } from '@/data/repositories/taskSummaries';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

import { DayTaskList, type DayListPaging } from './DayTaskList';

/** From this many rows on, a small phone can hide the footer, so the header also adds a task. */
const LONG_LIST_ROW_COUNT = 2;

export interface PlanningActions {
  onAddTask: () => void;
  /** Absent while the user has no active goal. */
  onPlanMyDay?: () => void;
}

interface PlannedSectionProps extends DayListPaging, PlanningActions {
  tasks: TaskSummary[];
}

export function PlannedSection({ tasks, onAddTask, onPlanMyDay, ...paging }: PlannedSectionProps) {
  const footer = (
    <View style={styles.footer}>
      <Touchable onPress={onAddTask} style={styles.addButton}>
        <Icon name="add" size={24} color="primary" />
        <Text weight="bold" color="primary">
          {translate('tasks.addTask')}
        </Text>
      </Touchable>
      {onPlanMyDay && (
        <Touchable onPress={onPlanMyDay} style={styles.planButton}>
          <Badge icon="sparkles" label={translate('today.planMyDay')} />
        </Touchable>
      )}
    </View>
  );
  const addAction = {
    label: translate('common.actions.add'),
    accessibleLabel: translate('today.addToPlan'),
    onPress: onAddTask,
  };
  return (
    <Section
      title={translate('today.planned')}
      detail={formatPlanProgress(tasks)}
      action={tasks.length >= LONG_LIST_ROW_COUNT ? addAction : undefined}
    >
      <DayTaskList tasks={tasks} taskCount={tasks.length} footer={footer} {...paging} />
    </Section>
  );
}

function formatPlanProgress(tasks: TaskSummary[]): string | undefined {
  const remainingMin = calculateRemainingEstimateMin(tasks);
  if (remainingMin > 0)
    return translate('today.remaining', { duration: formatMinutes(remainingMin) });
  const doneCount = tasks.filter(({ status }) => status === 'done').length;
  if (doneCount === 0) return undefined;
  if (doneCount === tasks.length) return translate('today.allDone');
  return translate('today.doneCount', { doneCount, taskCount: tasks.length });
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  addButton: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 48,
    paddingLeft: SPACE.lg,
  },
  planButton: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACE.md },
});
