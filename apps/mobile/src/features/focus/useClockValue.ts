import type { FocusSession } from '@longarc/core/rows/focusSession';
import { calculateFocusedSec } from '@longarc/core/sessions/timing';
import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import type { Break } from '@/data/repositories/breaks';
import { subscribeToTicks, type TickSchedule } from '@/services/sessions/subscribeToTicks';
import { useDependencies } from '@/state/AppContext';

const MINUTE_MS = 60_000;

/** Returns the focused seconds so far, rounded down to `stepSec`. The caller renders once a step. */
export function useFocusedSec(session: FocusSession, stepSec = 1): number {
  return useClockValue(
    (now) => Math.floor(calculateFocusedSec(session, now) / stepSec) * stepSec,
    { alignedTo: session.startedAt },
    session.state === 'running',
  );
}

export function useBreakRemainingSec({ endsAt }: Break): number {
  return useClockValue(
    (now) => Math.max(0, Math.ceil((Date.parse(endsAt) - now.getTime()) / 1_000)),
    { alignedTo: endsAt, endsAt },
  );
}

/** Returns the start of the current minute, in epoch milliseconds. */
export function useCurrentMinuteMs(): number {
  return useClockValue((now) => now.getTime() - (now.getTime() % MINUTE_MS), {
    alignedTo: new Date(0).toISOString(),
    intervalMs: MINUTE_MS,
  });
}

/** Derives a number from the clock, and renders again when it changes while the screen is in front. */
function useClockValue(
  getValue: (now: Date) => number,
  { alignedTo, intervalMs, endsAt }: TickSchedule,
  isRunning = true,
): number {
  const { clock, appLifecycle } = useDependencies();
  const isTicking = useIsFocused() && isRunning;
  const subscribe = useCallback(
    (onTick: () => void) =>
      isTicking
        ? subscribeToTicks({ clock, appLifecycle }, { alignedTo, intervalMs, endsAt }, onTick)
        : () => {},
    [clock, appLifecycle, alignedTo, intervalMs, endsAt, isTicking],
  );
  return useSyncExternalStore(subscribe, () => getValue(clock.now()));
}
