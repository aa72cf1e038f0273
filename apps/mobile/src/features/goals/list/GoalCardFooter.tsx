import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { playHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE, SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import type { GoalSummary } from '@/data/repositories/goalSummaries';
import { translate } from '@/i18n/translate';
import { useSetGoalStatus } from '@/queries/goals';
import { useScaledLineCount } from '@/hooks/useScaledLineCount';

import { GoalFocusButton } from '../../focus/buttons/GoalFocusButton';
import { TaskFocusButton } from '../../focus/buttons/TaskFocusButton';

export interface GoalCardProps {
  goal: GoalSummary;
  onBreakDown: (goal: GoalSummary) => void;
}

/** Offers the next step of an active goal: marking it achieved, its next action, or breaking it down. */
export function GoalCardFooter({ goal, onBreakDown }: GoalCardProps) {
  const setGoalStatus = useSetGoalStatus();
  const lineCount = useScaledLineCount();
  const { nextAction } = goal;

  if (goal.pace.status === 'reached') {
    return (
      <View style={styles.buttonRow}>
        <Button
          size="small"
          icon="trophy-outline"
          label={translate('goals.actions.achieve')}
          onPress={() => {
            playHaptic('success');
            setGoalStatus.mutate({ id: goal.id, status: 'achieved' });
          }}
          style={styles.mainControl}
        />
      </View>
    );
  }

  if (!nextAction) {
    return (
      <View style={styles.buttonRow}>
        <Button
          size="small"
          variant="tonal"
          icon="repeat"
          label={translate('goals.breakDown.title')}
          aria-label={translate('goals.breakDown.forGoal', { title: goal.title })}
          onPress={() => onBreakDown(goal)}
          style={styles.mainControl}
        />
        <GoalFocusButton goalId={goal.id} title={goal.title} />
      </View>
    );
  }

  return (
    <View style={styles.actionRow}>
      <Touchable
        onPress={() => router.navigate(`/task/${nextAction.id}`)}
        style={styles.mainControl}
      >
        <Text color="textSecondary" numberOfLines={2 * lineCount} style={styles.actionText}>
          {translate('goals.card.next')}{' '}
          <Text weight="semibold" style={styles.actionText}>
            {nextAction.title}
          </Text>
        </Text>
      </Touchable>
      <TaskFocusButton taskId={nextAction.id} title={nextAction.title} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: 10 },
  actionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: 10,
    paddingVertical: 5,
  },
  mainControl: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  actionText: { fontSize: 15, lineHeight: 20 },
});
