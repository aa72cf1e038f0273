import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/ColorDot';
import { ListGroup } from '@/components/lists/ListGroup';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import { formatSeconds } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';
import { useScaledLineCount } from '@/hooks/useScaledLineCount';

import { GoalBadge } from '../GoalBadge';
import { GoalProgressBar } from '../GoalProgressBar';
import { formatGoalOverline, formatGoalPercent, formatGoalProgress } from '../goalText';
import { formatPace } from '../paceText';
import { GoalCardFooter, type GoalCardProps } from './GoalCardFooter';

export const GoalCard = memo(function GoalCard({ goal, onBreakDown }: GoalCardProps) {
  const { today } = useToday();
  const lineCount = useScaledLineCount();
  const isActive = goal.status === 'active';
  const overline = formatGoalOverline(goal, today);
  const percent = formatGoalPercent(goal);
  const progress = formatGoalProgress(goal);
  const weekGain =
    goal.weekFocusedSec > 0 &&
    translate('goals.card.weekGain', { duration: formatSeconds(goal.weekFocusedSec) });
  const labelParts = [
    goal.title,
    percent,
    progress,
    weekGain,
    isActive && formatPace(goal.pace, today),
    goal.lifeAreaName,
  ];

  return (
    <ListGroup separatorInset={0}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => router.navigate(`/goal/${goal.id}`)}
        style={styles.summary}
      >
        <View style={[styles.wrappingRow, styles.header]}>
          <View style={styles.overline}>
            <ColorDot color={goal.color} />
            <Text variant="caption" color="textSecondary" style={styles.shrinkingText}>
              {overline}
            </Text>
          </View>
          <GoalBadge goal={goal} />
        </View>
        <View style={styles.titleRow}>
          <Text
            variant="headline"
            numberOfLines={2 * lineCount}
            style={[styles.title, styles.shrinkingText]}
          >
            {goal.title}
          </Text>
          <Text variant="headline" style={styles.title}>
            {percent}
          </Text>
        </View>
        {/* The key keeps a recycled cell from animating from another goal's value. */}
        <GoalProgressBar
          key={goal.id}
          goal={goal}
          totalSec={goal.focusedSec}
          gainedSec={goal.weekFocusedSec}
        />
        <View style={[styles.wrappingRow, styles.totals]}>
          <Text variant="caption" color="textSecondary">
            {progress}
          </Text>
          {weekGain && (
            <Text variant="caption" color="textSecondary">
              {weekGain}
            </Text>
          )}
        </View>
      </Touchable>
      {isActive && <GoalCardFooter goal={goal} onBreakDown={onBreakDown} />}
    </ListGroup>
  );
});

const styles = StyleSheet.create({
  summary: { padding: SPACE.lg, paddingBottom: SPACE.md },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  header: { marginBottom: 2 },
  overline: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  shrinkingText: { flexShrink: 1 },
  titleRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.md,
    marginBottom: SPACE.sm,
  },
  title: { fontSize: 19, lineHeight: 24 },
  totals: { marginTop: SPACE.sm },
});
