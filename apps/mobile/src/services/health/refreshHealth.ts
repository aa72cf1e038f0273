import { addCalendarDays, listDates } from '@longarc/core/dates/calendarDate';
import { getZonedDate } from '@longarc/core/dates/timeZone';
import type { HealthMetric } from '@longarc/core/rows/healthConsent';

import { listHealthConsents, recordHealthConsent } from '@/data/repositories/healthConsents';
import {
  getHealthAccessSetting,
  listLinkedHabits,
  saveHealthReadings,
  type HealthAccess,
} from '@/data/repositories/healthLinks';
import { getProfile } from '@/data/repositories/profile';
import { writeSetting } from '@/data/repositories/settings';

import type { Account } from '../auth/account';
import { readDailyTotals } from './readings';

const LOOK_BACK_DAY_COUNT = 7;

/** Records the user's consent to `metrics`, and only then asks the system for permission. */
export async function grantHealthConsent(account: Account, metrics: HealthMetric[]): Promise<void> {
  await account.store.write((transaction) => recordHealthConsent(transaction, metrics));
  await requestHealthPermission(account);
}

/** Asks the system for the metrics that have consent, and reads them. */
export async function requestHealthPermission(account: Account): Promise<void> {
  const consents = await account.store.read(listHealthConsents);
  if (consents.length === 0) return;
  await account.dependencies.healthSource.requestPermission(consents.map(({ metric }) => metric));
  await refreshHealthLogs(account);
}

/** Reads today and yesterday for each metric that has consent, permission and a linked habit. */
export async function refreshHealthLogs(account: Account): Promise<void> {
  const { store } = account;
  for (const { metric } of await store.read(listHealthConsents)) {
    const access = await refreshMetric(account, metric);
    await store.write((transaction) =>
      writeSetting(transaction, getHealthAccessSetting(metric), access),
    );
  }
}

async function refreshMetric(
  { store, dependencies: { healthSource, clock } }: Account,
  metric: HealthMetric,
): Promise<HealthAccess> {
  const permission = await healthSource.getPermission(metric);
  const linkedHabits = await store.read((context) => listLinkedHabits(context, metric));
  if (permission !== 'granted' || linkedHabits.length === 0) return permission;

  const { timezone } = await store.read(getProfile);
  const today = getZonedDate(clock.now(), timezone);
  const dates = listDates(addCalendarDays(today, 1 - LOOK_BACK_DAY_COUNT), today);

  const readings = await readDailyTotals(healthSource, metric, dates.slice(-2), timezone);
  await store.write((transaction) => saveHealthReadings(transaction, metric, readings));
  if (readings.length > 0) return 'granted';

  // On iOS, a week without samples is the only sign of a refusal.
  const earlierReadings = await readDailyTotals(healthSource, metric, dates.slice(0, -2), timezone);
  return earlierReadings.length > 0 ? 'granted' : 'noData';
}
