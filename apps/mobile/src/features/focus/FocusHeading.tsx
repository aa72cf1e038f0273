import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';

/** The centred title above the dial. */
export function FocusHeading({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" align="center" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="subhead" color="textSecondary" align="center">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.sm },
});
