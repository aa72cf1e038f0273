import type { Habit } from '@longarc/core/rows/habit';
import type { HabitLog } from '@longarc/core/rows/habitLog';
import { healthMetricSchema, type HealthMetric } from '@longarc/core/rows/healthConsent';
import { deriveHabitLogId } from '@longarc/core/sync/derivedIds';
import { z } from 'zod';

import type { ReadContext, Transaction } from '../db/localStore';
import { listActiveHabits } from './habits';
import { hasHealthConsent, listHealthConsents } from './healthConsents';
import { findRow, insertRow } from './rows';
import { readSetting } from './settings';

const healthAccessSchema = z.enum(['granted', 'denied', 'undetermined', 'unavailable', 'noData']);

/** What this device found when it last tried to read a metric. */
export type HealthAccess = z.output<typeof healthAccessSchema>;

export type HealthReading = Pick<HabitLog, 'date' | 'value'>;

export interface HealthLink {
  metric: HealthMetric;
  status: HealthAccess | 'noConsent';
  consentedAt: string | null;
}

export function getHealthAccessSetting(metric: HealthMetric) {
  // The default shows no banner before the first attempt.
  return { key: `health.access.${metric}`, schema: healthAccessSchema.default('granted') };
}

/** Lists every metric with its state on this device. */
export async function listHealthLinks(context: ReadContext): Promise<HealthLink[]> {
  const consents = await listHealthConsents(context);
  const links: HealthLink[] = [];
  for (const metric of healthMetricSchema.options) {
    const consentedAt = consents.find((consent) => consent.metric === metric)?.consentedAt ?? null;
    const status = consentedAt
      ? await readSetting(context, getHealthAccessSetting(metric))
      : 'noConsent';
    links.push({ metric, status, consentedAt });
  }
  return links;
}

/** Lists the habits that `metric` may fill in. Without consent there are none. */
export async function listLinkedHabits(
  context: ReadContext,
  metric: HealthMetric,
): Promise<Habit[]> {
  if (!(await hasHealthConsent(context, metric))) return [];
  const habits = await listActiveHabits(context);
  return habits.filter((habit) => habit.type === 'numeric' && habit.healthMetric === metric);
}

/** Overwrites the health log of each linked habit on the date of each reading. */
export async function saveHealthReadings(
  transaction: Transaction,
  metric: HealthMetric,
  readings: HealthReading[],
): Promise<void> {
  for (const habit of await listLinkedHabits(transaction, metric)) {
    for (const reading of readings) {
      const log = { ...reading, habitId: habit.id, source: 'health' } as const;
      const id = deriveHabitLogId(log);
      const storedLog = await findRow(transaction, 'habitLog', id);
      if (storedLog?.value !== log.value) await insertRow(transaction, 'habitLog', { ...log, id });
    }
  }
}
