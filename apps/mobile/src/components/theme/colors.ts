import type { LifeAreaColor } from '@longarc/core/rows/lifeArea';

export const LIGHT_COLORS = {
  background: '#F3F6F5',
  surface: '#FFFFFF',
  fill: '#E8EEEC',
  separator: '#E3EAE8',
  outline: '#7E908D',
  text: '#10211F',
  textSecondary: '#546663',
  primary: '#0C6B62',
  primaryContainer: '#DCF0EB',
  onPrimary: '#FFFFFF',
  highlight: '#F2A922',
  warning: '#85520A',
  warningContainer: '#FDF0D5',
  error: '#B3321F',
  errorContainer: '#FCE8E4',
  scrim: '#040D0EA6',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#0A1415',
  surface: '#142123',
  fill: '#1F3032',
  separator: '#213335',
  outline: '#6B8381',
  text: '#E9F2F0',
  textSecondary: '#9AB0AD',
  primary: '#74DCC4',
  primaryContainer: '#173B38',
  onPrimary: '#06201D',
  highlight: '#FFC655',
  warning: '#F3C572',
  warningContainer: '#372B11',
  error: '#F5A091',
  errorContainer: '#3D1D18',
  scrim: '#000000BF',
};

export const LIGHT_LIFE_AREA_COLORS: Record<LifeAreaColor, string> = {
  indigo: '#5960D0',
  coral: '#D0523A',
  green: '#3F8531',
  blue: '#1F75BD',
  violet: '#8A50C4',
  rose: '#C53F77',
  teal: '#0F8276',
  ochre: '#9E6A0C',
};

export const DARK_LIFE_AREA_COLORS: Record<LifeAreaColor, string> = {
  indigo: '#9FA5FF',
  coral: '#FF9C85',
  green: '#8FD67E',
  blue: '#7CBEF5',
  violet: '#C9A0F5',
  rose: '#F794BD',
  teal: '#66D6C6',
  ochre: '#E3B866',
};

export const GRADIENTS = {
  focus: ['#11383D', '#061213'],
  timerArc: ['#5FC8E0', '#8CF0C8'],
  summaryCard: ['#0F5A55', '#0B2C34'],
} as const;
