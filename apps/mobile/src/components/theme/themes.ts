import { LIFE_AREA_COLORS, type LifeAreaColor } from '@longarc/core/rows/lifeArea';

import {
  DARK_COLORS,
  DARK_LIFE_AREA_COLORS,
  LIGHT_COLORS,
  LIGHT_LIFE_AREA_COLORS,
  type ColorName,
  type Colors,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  lifeAreaColors: Record<LifeAreaColor, string>;
  /** `boxShadow` values. Dark themes separate cards by colour alone. */
  shadows: { card?: string; floating: string };
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  lifeAreaColors: LIGHT_LIFE_AREA_COLORS,
  shadows: { card: '0 2px 10px #10211F0D', floating: '0 8px 24px #10211F29' },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  lifeAreaColors: DARK_LIFE_AREA_COLORS,
  shadows: { floating: '0 8px 24px #00000066' },
};

/** For content on a dark gradient in either appearance. Its surfaces let the gradient through. */
export const GRADIENT_THEME: Theme = {
  ...DARK_THEME,
  colors: {
    ...DARK_COLORS,
    background: '#0D1A1B',
    surface: '#FFFFFF12',
    fill: '#FFFFFF14',
    separator: '#FFFFFF14',
    textSecondary: '#B5CAC6',
  },
};

/** Returns the shade of a life area's `color`, or a neutral one for null or an unknown name. */
export function getLifeAreaColor(theme: Theme, color: string | null | undefined): string {
  const knownColor = LIFE_AREA_COLORS.find((name) => name === color);
  return knownColor ? theme.lifeAreaColors[knownColor] : theme.colors.outline;
}

export const TONE_COLORS = {
  neutral: { background: 'fill', foreground: 'textSecondary' },
  primary: { background: 'primaryContainer', foreground: 'primary' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
