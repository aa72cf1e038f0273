import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import { SPACE } from '../theme/tokens';

export function SheetDescription({ children }: { children: string }) {
  return (
    <Text color="textSecondary" aria-live="polite" style={styles.description}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: -SPACE.xs, paddingHorizontal: SPACE.xs },
});
