import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { SPACE } from './theme/tokens';

export function StatTiles({ stats }: { stats: { label: string; value: string }[] }) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <Card key={label} accessible style={styles.tile}>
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
  row: { flexDirection: 'row', gap: SPACE.sm },
  tile: { flex: 1, gap: 1, padding: SPACE.md, paddingRight: SPACE.xs },
});
