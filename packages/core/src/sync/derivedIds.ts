import { v5 as createUuidV5, version as getUuidVersion } from 'uuid';

import type { HabitLog } from '../rows/habitLog';
import type { HealthMetric } from '../rows/healthConsent';

/** Part of the stored format: changing it or a name template duplicates existing rows. */
const ID_NAMESPACE = '6f1c0a52-7c0e-4b8e-9d55-3f2b8a41c7de';

export function deriveHabitLogId(log: Pick<HabitLog, 'habitId' | 'date' | 'source'>): string {
  return createUuidV5(`habitLog/${log.habitId}/${log.date}/${log.source}`, ID_NAMESPACE);
}

export function deriveHealthConsentId(userId: string, metric: HealthMetric): string {
  return createUuidV5(`healthConsent/${userId}/${metric}`, ID_NAMESPACE);
}

export function deriveNextOccurrenceId(taskId: string): string {
  return createUuidV5(`nextOccurrence/${taskId}`, ID_NAMESPACE);
}

export function isDerivedId(id: string): boolean {
  return getUuidVersion(id) === 5;
}
