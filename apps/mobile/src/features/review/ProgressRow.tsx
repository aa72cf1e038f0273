import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/progress/ProgressBar';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';

interface ProgressRowProps extends ComponentProps<typeof ProgressBar> {
  /** Text that leads up to `result`. */
  detail: string;
  result?: string;
  footnote?: string;
  onPress: () => void;
}

/** A goal or habit with its figures for the week, over a bar. */
export function ProgressRow({ detail, result, footnote, onPress, ...barProps }: ProgressRowProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.labels}>
        <Text weight="semibold" numberOfLines={2} style={styles.title}>
          {barProps.label}
        </Text>
        <Text variant="subhead" color="textSecondary" align="right" style={styles.figures}>
          {detail}
          <Text variant="subhead" weight="bold">
            {result}
          </Text>
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar {...barProps} />
      </View>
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
