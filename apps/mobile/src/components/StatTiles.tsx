import { StyleSheet, View } from 'react-native';

import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';

import { Card } from './Card';
import { Text } from './Text';
import { SPACE } from './theme/tokens';

/** The row width that three values such as "16 h 23 min" need at the regular size. */
const MIN_REGULAR_ROW_WIDTH = 340;

/** Three tiles in a row. A tile whose text does not fit moves to the next line. */
export function StatTiles({ stats }: { stats: { label: string; value: string }[] }) {
  const { width, onLayout } = useMeasuredWidth();
  const isCompact = width > 0 && width < MIN_REGULAR_ROW_WIDTH;
  return (
    <View onLayout={onLayout} style={styles.row}>
      {stats.map(({ label, value }) => (
        <Card key={label} accessible style={[styles.tile, isCompact && styles.compactTile]}>
          <Text variant="headline" style={isCompact && styles.compactValue}>
            {value}
          </Text>
          <Text variant={isCompact ? 'small' : 'caption'} color="textSecondary">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, minWidth: '31%', gap: 1, padding: SPACE.md, paddingRight: SPACE.sm },
  compactTile: { minWidth: '28%', paddingLeft: 10 },
  compactValue: { fontSize: 15 },
});
