import { useId } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { GRADIENTS } from '../theme/colors';
import { useEasedValue } from './useEasedValue';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ArcProps {
  center: number;
  radius: number;
  strokeWidth: number;
  /** The share of the circle to draw, clockwise from the top. */
  fraction: number;
  /** Defaults to the timer gradient. */
  tint?: string;
  trackColor?: string;
}

/** An animated arc, for use inside an `Svg`. */
export function Arc({ center, radius, strokeWidth, fraction, tint, trackColor }: ArcProps) {
  const gradientId = useId();
  const circumference = 2 * Math.PI * radius;
  const easedFraction = useEasedValue(Math.min(1, Math.max(0, fraction)));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - easedFraction.get()),
    // A round cap would draw a dot for an empty arc.
    strokeOpacity: easedFraction.get() > 0 ? 1 : 0,
  }));
  const halfCircle = `a ${radius} ${radius} 0 0 1 0`;

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={GRADIENTS.timerArc[0]} />
          <Stop offset="1" stopColor={GRADIENTS.timerArc[1]} />
        </LinearGradient>
      </Defs>
      <Circle
        cx={center}
        cy={center}
        r={radius}
        fill="none"
        stroke={trackColor}
        strokeWidth={strokeWidth}
      />
      <AnimatedPath
        d={`M ${center} ${center - radius} ${halfCircle} ${2 * radius} ${halfCircle} ${-2 * radius}`}
        fill="none"
        stroke={tint ?? `url(#${gradientId})`}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeDasharray={[circumference, circumference]}
        animatedProps={animatedProps}
      />
    </>
  );
}
