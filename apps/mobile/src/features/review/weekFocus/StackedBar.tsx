import { sumBy } from '@longarc/core/collections';
import type { LifeAreaFocus } from '@longarc/core/review/weekFocus';
import { sumFocusedSec } from '@longarc/core/sessions/totals';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useEasedValue } from '@/components/progress/useEasedValue';
import { useTheme } from '@/components/theme/ThemeProvider';
import { getLifeAreaColor } from '@/components/theme/themes';

const WIDTH = 28;
const MIN_HEIGHT = 4;
const SEGMENT_GAP = 1.5;

interface StackedBarProps {
  /** From the bottom up. */
  segments: LifeAreaFocus[];
  height: number;
  isDimmed: boolean;
}

export function StackedBar({ segments, height, isDimmed }: StackedBarProps) {
  const theme = useTheme();
  const barHeight = Math.max(MIN_HEIGHT, height);
  const easedHeight = useEasedValue(barHeight, MIN_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: easedHeight.get() }));
  const totalSec = sumFocusedSec(segments);
  const getSegmentHeight = ({ focusedSec }: LifeAreaFocus) => (focusedSec / totalSec) * barHeight;

  return (
    <Animated.View style={[styles.bar, isDimmed && styles.dimmedBar, heightStyle]}>
      <Svg
        width={WIDTH}
        height="100%"
        viewBox={`0 0 ${WIDTH} ${barHeight}`}
        preserveAspectRatio="none"
      >
        {segments.length === 0 && (
          <Rect width={WIDTH} height={barHeight} fill={theme.colors.fill} />
        )}
        {segments.map((segment, index) => (
          <Rect
            key={segment.lifeArea?.id ?? 'none'}
            y={sumBy(segments.slice(index + 1), getSegmentHeight)}
            width={WIDTH}
            height={
              index === 0 ? getSegmentHeight(segment) : subtractGap(getSegmentHeight(segment))
            }
            fill={getLifeAreaColor(theme, segment.lifeArea?.color)}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

/** The gap shrinks under a thin segment, so that the segment stays visible. */
function subtractGap(segmentHeight: number): number {
  return segmentHeight - Math.min(SEGMENT_GAP, segmentHeight / 6);
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: 7 },
  dimmedBar: { opacity: 0.3 },
});
