import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { z } from 'zod';

import { ThemeProvider } from '@/components/theme/ThemeProvider';
import { DARK_THEME, LIGHT_THEME } from '@/components/theme/themes';

export const APPEARANCE_SETTING = {
  key: 'appearance',
  schema: z.enum(['system', 'light', 'dark']).default('system'),
};

interface AppearanceProviderProps {
  appearance: z.output<typeof APPEARANCE_SETTING.schema>;
  children: ReactNode;
}

export function AppearanceProvider({ appearance, children }: AppearanceProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  // The navigators' own background shows during transitions.
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme.isDark,
      colors: { ...DefaultTheme.colors, background: theme.colors.background },
    }),
    [theme],
  );

  return (
    <ThemeProvider theme={theme}>
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ThemeProvider>
  );
}
