import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { MAX_FONT_SCALE, SPACE } from './theme/tokens';

const MIN_TILE_WIDTH = 80;

/** Tiles in a row, which wraps when the text is large. */
export function StatTiles({ stats }: { stats: { label: string; value: string }[] }) {
  const minWidth = MIN_TILE_WIDTH * Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <Card key={label} accessible style={[styles.tile, { minWidth }]}>
          <Text variant="headline">{value}</Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flex: 1, gap: 1, padding: SPACE.md, paddingRight: SPACE.xs },
});
