import { useEffect, useRef } from 'react';

import { playHaptic } from '@/components/haptics';

/** Plays a haptic when `isComplete` turns true, and not when it already is at mount. */
export function useCompletionHaptic(isComplete: boolean): void {
  const wasComplete = useRef(isComplete);
  useEffect(() => {
    if (isComplete && !wasComplete.current) playHaptic('success');
    wasComplete.current = isComplete;
  }, [isComplete]);
}
