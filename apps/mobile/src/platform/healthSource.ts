import type { InstantRange } from '@longarc/core/dates/timeZone';
import type { HealthMetric } from '@longarc/core/rows/healthConsent';

/** iOS hides a refusal: it reports `granted`, and every read is empty. */
export type HealthPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

/** Read-only access to the system's health store. A read requires the `granted` permission. */
export interface HealthSource {
  provider: 'healthKit' | 'healthConnect';
  getPermission(metric: HealthMetric): Promise<HealthPermission>;
  /** Shows the system's prompt, unless the phone has no health store. */
  requestPermission(metrics: HealthMetric[]): Promise<void>;
  canReadInBackground(): Promise<boolean>;
  /** Returns the system's deduplicated total, in steps or kilocalories. It is 0 without samples. */
  readTotal(metric: 'steps' | 'activeEnergy', range: InstantRange): Promise<number>;
  /** Returns the mindful sessions, or the times asleep, in `range`. They may overlap. */
  readIntervals(
    metric: 'mindfulMinutes' | 'sleepHours',
    range: InstantRange,
  ): Promise<InstantRange[]>;
  /** Opens the system app in which the user changes the permission. */
  openSettings(): Promise<void>;
}
