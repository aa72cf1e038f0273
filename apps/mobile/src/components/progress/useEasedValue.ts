import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const DURATION_MS = 600;

/** Eases toward `target` on the UI thread. With Reduce Motion on, Reanimated jumps there instead. */
export function useEasedValue(target: number, initialValue = target): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [target, value]);
  return value;
}
