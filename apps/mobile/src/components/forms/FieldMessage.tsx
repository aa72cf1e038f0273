import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { SPACE } from '../theme/tokens';

/** The line under a field: its error if it has one, else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  if (!error && !hint) return null;
  return (
    <View role={error ? 'alert' : undefined} style={styles.row}>
      {error !== undefined && <Icon name="alert-circle" size={16} color="error" />}
      <Text variant="caption" color={error ? 'error' : 'textSecondary'} style={styles.text}>
        {error ?? hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, marginTop: 6, paddingHorizontal: SPACE.lg },
  text: { flex: 1 },
});
