import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ColorDot } from '@/components/ColorDot';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import type { GoalProgress } from '@/data/repositories/goalProgress';
import { useScaledLineCount } from '@/hooks/useScaledLineCount';

import { GoalProgressBar } from '../goals/GoalProgressBar';

interface GoalGainCardProps {
  goal: GoalProgress;
  gain: { earlierSec: number; totalSec: number };
  /** Shown opposite the goal's title. */
  figure: ReactNode;
  children: ReactNode;
}

/** A goal's bar, with what one session adds to it in amber. */
export function GoalGainCard({ goal, gain, figure, children }: GoalGainCardProps) {
  const lineCount = useScaledLineCount();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ColorDot color={goal.color} size={10} />
        <Text weight="semibold" numberOfLines={lineCount} style={styles.title}>
          {goal.title}
        </Text>
        {figure}
      </View>
      <GoalProgressBar
        goal={goal}
        totalSec={gain.totalSec}
        gainedSec={gain.totalSec - gain.earlierSec}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
});
