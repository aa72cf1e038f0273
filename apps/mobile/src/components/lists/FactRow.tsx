import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { SPACE } from '../theme/tokens';

interface FactRowProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  text: string;
}

/** A row of a `ListGroup` that explains something in a sentence or two. */
export function FactRow({ icon, iconColor = 'primary', title, text }: FactRowProps) {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={22} color={iconColor} />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="subhead" color="textSecondary">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, paddingHorizontal: SPACE.lg, paddingVertical: 14 },
  texts: { flex: 1, gap: 2 },
});
