import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { MIN_TARGET_SIZE, SPACE } from '../theme/tokens';
import { Touchable } from '../Touchable';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: { label: string; accessibleLabel?: string; onPress: () => unknown };
}

/** A header over its content. The header's height includes the gap between a screen's children. */
export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="sectionLabel"
        color="textSecondary"
        style={[styles.text, styles.title]}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary" align="right" style={styles.text}>
          {detail}
        </Text>
      )}
      {action && (
        <Touchable
          aria-label={action.accessibleLabel}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="caption" weight="bold" color="primary" align="right" style={styles.text}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -SPACE.md },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.md,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.xs,
  },
  text: { flexShrink: 1, marginTop: SPACE.lg, marginBottom: SPACE.sm },
  title: { flexGrow: 1, flexShrink: 0, maxWidth: '65%', marginRight: 'auto' },
  action: {
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
});
