import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';
import { Arc } from './Arc';

interface CircularProgressProps {
  size: number;
  strokeWidth: number;
  fraction: number;
  /** Defaults to the timer gradient. */
  tint?: string;
  children?: ReactNode;
}

/** A decorative ring with centred content. Text in or beside it states the value. */
export function CircularProgress({
  size,
  strokeWidth,
  fraction,
  tint,
  children,
}: CircularProgressProps) {
  const { colors } = useTheme();
  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill} aria-hidden>
        <Arc
          center={size / 2}
          radius={(size - strokeWidth) / 2}
          strokeWidth={strokeWidth}
          fraction={fraction}
          tint={tint}
          trackColor={colors.fill}
        />
      </Svg>
      {children}
    </View>
  );
}
