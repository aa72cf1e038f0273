import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import type { GoalDetail } from '@/data/repositories/goalDetail';
import { formatMinutes, formatSeconds } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

import { GoalBadge } from '../GoalBadge';
import { GoalProgressBar } from '../GoalProgressBar';
import { formatGoalPercent } from '../goalText';
import { GoalChart } from './GoalChart';

export function GoalTotalCard({ goal, history }: GoalDetail) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.total}>
          <Text variant="title">{formatSeconds(goal.focusedSec)}</Text>
          <Text variant="subhead" weight="semibold" color="textSecondary">
            {translate('goals.detail.ofTarget', {
              target: formatMinutes(goal.targetMinutes),
              percent: formatGoalPercent(goal),
            })}
          </Text>
        </View>
        <GoalBadge goal={goal} isCompact />
      </View>
      {history ? (
        <GoalChart goal={goal} history={history} />
      ) : (
        <>
          <GoalProgressBar goal={goal} totalSec={goal.focusedSec} gainedSec={goal.weekFocusedSec} />
          <Text variant="caption" color="textSecondary">
            {translate('goals.chart.empty')}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: 6,
  },
});
