import type { CompanionSnapshot } from '@longarc/core/companion/snapshot';
import type { HexColor } from 'react-native-android-widget';

import { getLifeAreaColor, type Theme } from '@/components/theme/themes';
import type { Clock } from '@/platform/clock';

export interface WidgetViewProps {
  snapshot: CompanionSnapshot | null;
  clock: Clock;
  theme: Theme;
  /** The size that the launcher gave the widget, in dp. */
  width: number;
  height: number;
}

/** A narrower widget, of two or three launcher columns, has a compact layout. */
export const MIN_WIDE_WIDTH = 250;

/** Every theme colour is hexadecimal, which the library's types require. */
export function toHexColor(color: string): HexColor {
  return color as HexColor;
}

export function getAccentColor(theme: Theme, lifeAreaColor: string | null): string {
  return lifeAreaColor ? getLifeAreaColor(theme, lifeAreaColor) : theme.colors.primary;
}

/** Returns how many items of `itemSize` fit in `availableSize`, from 1 to `maxCount`. */
export function countFittingItems(availableSize: number, itemSize: number, maxCount: number) {
  return Math.max(1, Math.min(maxCount, Math.floor(availableSize / itemSize)));
}
