import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
  queryCategorySamples,
  queryStatisticsForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import type { InstantRange } from '@longarc/core/dates/timeZone';
import { Linking } from 'react-native';

import type { HealthSource } from '../healthSource';

const TYPE_IDENTIFIERS = {
  steps: 'HKQuantityTypeIdentifierStepCount',
  activeEnergy: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  mindfulMinutes: 'HKCategoryTypeIdentifierMindfulSession',
  sleepHours: 'HKCategoryTypeIdentifierSleepAnalysis',
} as const;

/** Without a unit the library uses the user's preferred one, which can be kilojoules. */
const UNITS = { steps: 'count', activeEnergy: 'kcal' } as const;

const NO_SAMPLE_LIMIT = 0;

const NOT_ASLEEP_VALUES: number[] = [
  CategoryValueSleepAnalysis.inBed,
  CategoryValueSleepAnalysis.awake,
];

export const healthKitSource: HealthSource = {
  provider: 'healthKit',

  async getPermission(metric) {
    if (!isHealthDataAvailable()) return 'unavailable';
    const status = await getRequestStatusForAuthorization({ toRead: [TYPE_IDENTIFIERS[metric]] });
    return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'undetermined';
  },

  async requestPermission(metrics) {
    if (!isHealthDataAvailable()) return;
    await requestAuthorization({ toRead: metrics.map((metric) => TYPE_IDENTIFIERS[metric]) });
  },

  // HealthKit's store is encrypted while the phone is locked.
  canReadInBackground: isProtectedDataAvailableAsync,

  async readTotal(metric, range) {
    const { sumQuantity } = await queryStatisticsForQuantity(
      TYPE_IDENTIFIERS[metric],
      ['cumulativeSum'],
      // With strictStartDate, a sample that spans midnight counts toward one day only.
      { filter: { date: { ...toDateFilter(range), strictStartDate: true } }, unit: UNITS[metric] },
    );
    return sumQuantity?.quantity ?? 0;
  },

  async readIntervals(metric, range) {
    const samples = await queryCategorySamples(TYPE_IDENTIFIERS[metric], {
      filter: { date: toDateFilter(range) },
      limit: NO_SAMPLE_LIMIT,
    });
    return samples
      .filter(({ value }) => metric !== 'sleepHours' || !NOT_ASLEEP_VALUES.includes(value))
      .map(({ startDate, endDate }) => ({
        start: startDate.toISOString(),
        end: endDate.toISOString(),
      }));
  },

  openSettings: () => Linking.openURL('x-apple-health://'),
};

function toDateFilter({ start, end }: InstantRange) {
  return { startDate: new Date(start), endDate: new Date(end) };
}
