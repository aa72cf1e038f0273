import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientSurface } from '../GradientSurface';
import { useTheme } from '../theme/ThemeProvider';

export interface ScreenProps {
  /** `gradient` is the always-dark look of Focus and Welcome. */
  appearance?: 'themed' | 'gradient';
  children: ReactNode;
}

/** The background, top safe area and status bar of a screen. Use it directly around a virtualized list. */
export function Screen({ appearance = 'themed', children }: ScreenProps) {
  const { colors, isDark } = useTheme();
  const isFocused = useIsFocused();
  const style = { flex: 1, paddingTop: useSafeAreaInsets().top };
  const statusBar = isFocused && (
    <StatusBar style={isDark || appearance === 'gradient' ? 'light' : 'dark'} />
  );

  if (appearance === 'gradient') {
    return (
      <GradientSurface gradient="focus" style={style}>
        {statusBar}
        {children}
      </GradientSurface>
    );
  }
  return (
    <View style={[style, { backgroundColor: colors.background }]}>
      {statusBar}
      {children}
    </View>
  );
}
