import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { MAX_BAR_FONT_SCALE, SPACE } from '../theme/tokens';

export interface LargeHeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  /** Stands beside the title, and so takes no width from `overline`. */
  badge?: ReactNode;
  /** Icon buttons. */
  children?: ReactNode;
}

/** The header of a top-level screen. */
export function LargeHeader({ title, overline, badge, children }: LargeHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline !== undefined && (
          <Text
            variant="subhead"
            weight="semibold"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {overline}
          </Text>
        )}
        <View style={styles.titleRow}>
          <Text role="heading" variant="largeTitle" numberOfLines={1}>
            {title}
          </Text>
          {badge}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 72,
    paddingLeft: 20,
    paddingRight: 14,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
  titles: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
});
