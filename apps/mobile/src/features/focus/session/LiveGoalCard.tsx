import type { FocusSession } from '@longarc/core/rows/focusSession';
import { calculateGoalGain } from '@longarc/core/sessions/goalGain';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import type { GoalProgress } from '@/data/repositories/goalProgress';
import { formatSeconds } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useGoalPace } from '@/queries/goalPace';
import { useToday } from '@/state/TodayContext';

import { formatGoalProgress } from '../../goals/goalText';
import { formatPace } from '../../goals/paceText';
import { GoalGainCard } from '../GoalGainCard';
import { useFocusedSec } from '../useClockValue';

/** The goal of an active session. It renders once a minute. */
export function LiveGoalCard({ session, goal }: { session: FocusSession; goal: GoalProgress }) {
  const gainedSec = useFocusedSec(session, 60);
  const gain = calculateGoalGain(goal, session, gainedSec);
  const { today } = useToday();
  const { data: pace } = useGoalPace(goal.id);
  const remainingMin = Math.ceil(gain.remainingSec / 60);
  const paceText = pace && formatPace({ ...pace, remainingMin }, today);

  return (
    <GoalGainCard
      goal={goal}
      gain={gain}
      figure={
        gainedSec > 0 && (
          <Text variant="subhead" weight="bold" color="highlight">
            {translate('focus.gain', { length: formatSeconds(gainedSec) })}
          </Text>
        )
      }
    >
      <View style={styles.footer}>
        <Text variant="caption" color="textSecondary">
          {formatGoalProgress({ ...goal, focusedSec: gain.totalSec })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {gain.fraction === 1 ? translate('goals.pace.reached') : paceText}
        </Text>
      </View>
    </GoalGainCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
