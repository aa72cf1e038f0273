import { create } from 'zustand';

import type { AppLifecycle } from '@/platform/appLifecycle';
import type { Clock } from '@/platform/clock';

const OFFSET_KEY = 'clockOffsetMs';

export const useClockOffset = create(() => ({
  offsetMs: Number(localStorage.getItem(OFFSET_KEY)),
}));

export function setClockOffset(offsetMs: number): void {
  localStorage.setItem(OFFSET_KEY, String(offsetMs));
  useClockOffset.setState({ offsetMs });
}

export function skipTime(seconds: number): void {
  setClockOffset(useClockOffset.getState().offsetMs + seconds * 1_000);
}

export const previewClock: Clock = {
  now: () => new Date(Date.now() + useClockOffset.getState().offsetMs),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

/** To the app, skipped time is time spent in the background, followed by a return to the foreground. */
export const previewAppLifecycle: AppLifecycle = {
  isForeground: () => true,
  subscribe: (listener) => useClockOffset.subscribe(() => listener(true)),
};
