import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const CORNER_RADIUS = { control: 14, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** How far text follows the system's text size setting. */
export const MAX_FONT_SCALE = 2;

/** The same for a header bar, whose text has to stay on one line. */
export const MAX_BAR_FONT_SCALE = 1.5;

/** One family for each weight, because Android ignores `fontWeight` for a font loaded at run time. */
export const FONT_FAMILIES = {
  light: 'Figtree_300Light',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extrabold: 'Figtree_800ExtraBold',
} as const;

export const TEXT_STYLES = {
  timer: {
    fontSize: 68,
    lineHeight: 72,
    fontFamily: FONT_FAMILIES.light,
    letterSpacing: -2,
    fontVariant: ['tabular-nums'],
  },
  display: { fontSize: 40, lineHeight: 46, fontFamily: FONT_FAMILIES.extrabold, letterSpacing: -1 },
  largeTitle: {
    fontSize: 30,
    lineHeight: 36,
    fontFamily: FONT_FAMILIES.extrabold,
    letterSpacing: -0.6,
  },
  title: { fontSize: 22, lineHeight: 28, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILIES.bold },
  body: { fontSize: 16, lineHeight: 21, fontFamily: FONT_FAMILIES.medium },
  subhead: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILIES.medium },
  caption: { fontSize: 13, lineHeight: 17, fontFamily: FONT_FAMILIES.medium },
  small: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.medium },
  sectionLabel: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: FONT_FAMILIES.bold,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
