import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

/** Returns the animated style with which a check's fill springs in and fades out. */
export function useCheckSpringStyle(isChecked: boolean) {
  const progress = useSharedValue(Number(isChecked));
  useEffect(() => {
    progress.set(
      withSpring(Number(isChecked), { duration: 300, dampingRatio: isChecked ? 0.55 : 1 }),
    );
  }, [isChecked, progress]);
  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.4 + 0.6 * progress.get() }],
  }));
}
