import type { Dependencies } from '@/platform/dependencies';

export interface TickSchedule {
  /** Ticks fall on whole intervals from this instant, so that no digit is skipped or shown late. */
  alignedTo: string;
  intervalMs?: number;
  /** There is no tick after the one that reaches this instant. */
  endsAt?: string;
}

/** Calls `onTick` each interval in the foreground, and on a return to it. Returns a function that stops. */
export function subscribeToTicks(
  { clock, appLifecycle }: Pick<Dependencies, 'clock' | 'appLifecycle'>,
  { alignedTo, intervalMs = 1_000, endsAt }: TickSchedule,
  onTick: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick() {
    const now = clock.now();
    if (endsAt && now.toISOString() >= endsAt) return;
    const offsetMs = (Date.parse(alignedTo) - now.getTime()) % intervalMs;
    timer = setTimeout(runTick, offsetMs > 0 ? offsetMs : offsetMs + intervalMs);
  }

  function runTick() {
    scheduleTick();
    onTick();
  }

  if (appLifecycle.isForeground()) scheduleTick();
  const unsubscribe = appLifecycle.subscribe((isForeground) => {
    clearTimeout(timer);
    if (isForeground) runTick();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
