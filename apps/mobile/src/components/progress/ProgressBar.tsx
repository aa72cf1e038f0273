import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyleHook, useTheme } from '../theme/ThemeProvider';
import { useEasedValue } from './useEasedValue';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** The whole progress from 0 to 1, `gainedFraction` included. */
  fraction: number;
  /** The part that was gained recently. It is amber, and grows when it appears. */
  gainedFraction?: number;
  tint: string;
  label: string;
}

export function ProgressBar({ fraction, gainedFraction = 0, tint, label }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const earlierFraction = fraction - gainedFraction;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100 + 1e-9)}
      style={styles.track}
    >
      {earlierFraction > 0 && <Segment fraction={earlierFraction} tint={tint} />}
      {gainedFraction > 0 && (
        <Segment fraction={gainedFraction} initialFraction={0} tint={colors.highlight} />
      )}
    </View>
  );
}

function Segment({
  fraction,
  initialFraction,
  tint,
}: {
  fraction: number;
  initialFraction?: number;
  tint: string;
}) {
  const styles = useStyles();
  const easedFraction = useEasedValue(fraction, initialFraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${easedFraction.get() * 100}%` }));
  return <Animated.View style={[styles.segment, { backgroundColor: tint }, widthStyle]} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.fill,
  },
  segment: { flexShrink: 1, minWidth: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
}));
