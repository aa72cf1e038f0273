import { View, type ViewProps } from 'react-native';

import { createStyleHook } from './theme/ThemeProvider';
import { CORNER_RADIUS, SPACE } from './theme/tokens';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: {
    padding: SPACE.lg,
    borderRadius: CORNER_RADIUS.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
