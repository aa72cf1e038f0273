import type { ReactElement, ReactNode } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import { GRADIENTS } from '@/components/theme/colors';
import { GRADIENT_THEME, type Theme } from '@/components/theme/themes';
import { CORNER_RADIUS, MIN_TARGET_SIZE } from '@/components/theme/tokens';

import { createLinkTap, type WidgetTap } from '../viewModels/widgetTap';
import { toHexColor } from './widgetProps';
import { WidgetText } from './WidgetText';

export const HEADER_HEIGHT = 34;

interface WidgetCardProps {
  theme: Theme;
  /** The route that a tap outside every button opens. */
  path: string;
  /** A widget is a bitmap, so TalkBack reads only this and the labels of its buttons. */
  label: string;
  style?: FlexWidgetStyle;
  children: ReactNode;
}

export function WidgetCard({ theme, path, label, style, children }: WidgetCardProps) {
  const background =
    theme === GRADIENT_THEME
      ? styles.gradient
      : { backgroundColor: toHexColor(theme.colors.surface) };
  return (
    <FlexWidget
      {...createLinkTap(path)}
      accessibilityLabel={label}
      style={{ ...styles.card, ...background, ...style }}
    >
      {children}
    </FlexWidget>
  );
}

interface WidgetTitleBarProps {
  theme: Theme;
  title: string;
  summary: string;
}

export function WidgetTitleBar({ theme: { colors }, title, summary }: WidgetTitleBarProps) {
  return (
    <FlexWidget style={styles.header}>
      <FlexWidget style={styles.title}>
        <WidgetText text={title} color={colors.primary} size={14} weight="700" />
      </FlexWidget>
      <WidgetText text={summary} color={colors.textSecondary} size={12} />
    </FlexWidget>
  );
}

interface WidgetButtonProps {
  tap: WidgetTap;
  label: string;
  style?: FlexWidgetStyle;
  children: ReactNode;
}

export function WidgetButton({ tap, label, style, children }: WidgetButtonProps) {
  return (
    <FlexWidget {...tap} accessibilityLabel={label} style={{ ...styles.button, ...style }}>
      {children}
    </FlexWidget>
  );
}

interface WidgetGridProps {
  cells: ReactElement[];
  columnCount: number;
  gap?: number;
}

/** Fills the remaining height with cells of equal size. */
export function WidgetGrid({ cells, columnCount, gap }: WidgetGridProps) {
  return (
    <FlexWidget style={{ ...styles.grid, flexGap: gap }}>
      {Array.from({ length: Math.ceil(cells.length / columnCount) }, (_row, rowIndex) => (
        <FlexWidget key={rowIndex} style={{ ...styles.grid, flexDirection: 'row', flexGap: gap }}>
          {Array.from({ length: columnCount }, (_cell, columnIndex) => (
            <FlexWidget key={columnIndex} style={styles.cell}>
              {cells[rowIndex * columnCount + columnIndex]}
            </FlexWidget>
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

// `flex` is a LinearLayout weight, which shares out the free space when the size on that axis is 0.
const styles = {
  card: { width: 'match_parent', height: 'match_parent', borderRadius: CORNER_RADIUS.card },
  gradient: {
    backgroundGradient: {
      from: GRADIENTS.focus[0],
      to: GRADIENTS.focus[1],
      orientation: 'TOP_BOTTOM',
    },
  },
  header: {
    width: 'match_parent',
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 12,
    paddingHorizontal: 14,
  },
  title: { width: 0, flex: 1 },
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grid: { width: 'match_parent', height: 0, flex: 1 },
  cell: { width: 0, height: 'match_parent', flex: 1 },
} satisfies Record<string, FlexWidgetStyle>;
