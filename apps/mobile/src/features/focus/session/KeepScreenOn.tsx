import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { z } from 'zod';

import { useSetting } from '@/queries/settings';

export const KEEP_SCREEN_ON_SETTING = {
  key: 'focus.keepScreenOn',
  schema: z.boolean().default(false),
};

/** Keeps the display awake while its screen is in front, if the user chose so. */
export function KeepScreenOn() {
  const { data: isEnabled } = useSetting(KEEP_SCREEN_ON_SETTING);
  const isFocused = useIsFocused();
  return isEnabled && isFocused ? <WakeLock /> : null;
}

function WakeLock() {
  // Releasing the lock rejects on Android once the activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
