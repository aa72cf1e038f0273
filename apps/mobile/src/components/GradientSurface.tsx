import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { GRADIENTS } from './theme/colors';
import { ThemeProvider } from './theme/ThemeProvider';
import { GRADIENT_THEME } from './theme/themes';

const END_POINTS = { focus: { x: 0, y: 1 }, summaryCard: { x: 1, y: 1 } };

/** A surface that is dark in either appearance, and gives its children the matching theme. */
export function GradientSurface({
  gradient,
  children,
  ...props
}: ViewProps & { gradient: keyof typeof END_POINTS }) {
  return (
    <LinearGradient
      colors={GRADIENTS[gradient]}
      start={{ x: 0, y: 0 }}
      end={END_POINTS[gradient]}
      {...props}
    >
      <ThemeProvider theme={GRADIENT_THEME}>{children}</ThemeProvider>
    </LinearGradient>
  );
}
