import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';

interface ProgressRowProps {
  title: string;
  /** Text that leads up to `result`. */
  detail: string;
  result?: string;
  footnote?: string;
  onPress: () => void;
  /** The bar. */
  children: ReactNode;
}

/** A goal or habit with its figures for the week, over a bar. */
export function ProgressRow({
  title,
  detail,
  result,
  footnote,
  onPress,
  children,
}: ProgressRowProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.labels}>
        <Text weight="semibold" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text variant="subhead" color="textSecondary" align="right" style={styles.figures}>
          {detail}
          <Text variant="subhead" weight="bold">
            {result}
          </Text>
        </Text>
      </View>
      <View aria-hidden>{children}</View>
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.md },
  title: { flex: 1 },
  figures: { maxWidth: '55%' },
});
