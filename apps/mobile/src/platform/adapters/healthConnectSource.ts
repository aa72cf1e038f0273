import type { InstantRange } from '@longarc/core/dates/timeZone';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type RecordResult,
} from 'react-native-health-connect';

import type { HealthSource } from '../healthSource';

const RECORD_TYPES = {
  steps: 'Steps',
  activeEnergy: 'ActiveCaloriesBurned',
  mindfulMinutes: 'MindfulnessSession',
  sleepHours: 'SleepSession',
} as const;

const BACKGROUND_ACCESS = 'BackgroundAccessPermission';

/** Health Connect's STAGE_TYPE_AWAKE_IN_BED, which the library's constants lack. */
const AWAKE_IN_BED_STAGE = 7;

const NOT_ASLEEP_STAGES = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED_STAGE];

export const healthConnectSource: HealthSource = {
  provider: 'healthConnect',

  async getPermission(metric) {
    if (!(await initializeClient())) return 'unavailable';
    return (await hasReadPermission(RECORD_TYPES[metric])) ? 'granted' : 'denied';
  },

  async requestPermission(metrics) {
    if (!(await initializeClient())) return;
    await requestPermission([
      ...metrics.map(
        (metric) => ({ accessType: 'read', recordType: RECORD_TYPES[metric] }) as const,
      ),
      { accessType: 'read', recordType: BACKGROUND_ACCESS },
    ]);
  },

  async canReadInBackground() {
    return (await initializeClient()) && hasReadPermission(BACKGROUND_ACCESS);
  },

  async readTotal(metric, range) {
    const timeRangeFilter = toTimeRangeFilter(range);
    if (metric === 'steps') {
      const steps = await aggregateRecord({ recordType: RECORD_TYPES[metric], timeRangeFilter });
      return steps.COUNT_TOTAL;
    }
    const energy = await aggregateRecord({ recordType: RECORD_TYPES[metric], timeRangeFilter });
    return energy.ACTIVE_CALORIES_TOTAL.inKilocalories;
  },

  async readIntervals(metric, range) {
    // One page holds 1,000 sessions, and a range spans at most three days.
    const options = { timeRangeFilter: toTimeRangeFilter(range) };
    if (metric === 'mindfulMinutes') {
      return (await readRecords(RECORD_TYPES[metric], options)).records.map(toInterval);
    }
    return (await readRecords(RECORD_TYPES[metric], options)).records.flatMap(listAsleepIntervals);
  },

  openSettings: async () => openHealthConnectSettings(),
};

/** Returns false when Health Connect is absent or out of date, where `initialize` would reject. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function hasReadPermission(recordType: string): Promise<boolean> {
  return (await getGrantedPermissions()).some(
    (permission) => permission.accessType === 'read' && permission.recordType === recordType,
  );
}

function listAsleepIntervals(session: RecordResult<'SleepSession'>): InstantRange[] {
  if (!session.stages?.length) return [toInterval(session)];
  return session.stages.filter(({ stage }) => !NOT_ASLEEP_STAGES.includes(stage)).map(toInterval);
}

function toTimeRangeFilter({ start, end }: InstantRange) {
  return { operator: 'between', startTime: start, endTime: end } as const;
}

function toInterval({ startTime, endTime }: { startTime: string; endTime: string }): InstantRange {
  return { start: startTime, end: endTime };
}
