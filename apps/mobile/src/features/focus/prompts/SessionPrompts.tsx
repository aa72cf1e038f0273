import { usePathname } from 'expo-router';

import { ThemeProvider, useTheme } from '@/components/theme/ThemeProvider';
import { GRADIENT_THEME } from '@/components/theme/themes';

import { AutoFinishSheet } from './AutoFinishSheet';
import { FinishFirstSheet } from './FinishFirstSheet';

/** The session sheets that can open over any screen. */
export function SessionPrompts() {
  const appTheme = useTheme();
  const isOverFocus = usePathname() === '/focus';
  return (
    <ThemeProvider theme={isOverFocus ? GRADIENT_THEME : appTheme}>
      <FinishFirstSheet />
      <AutoFinishSheet />
    </ThemeProvider>
  );
}
