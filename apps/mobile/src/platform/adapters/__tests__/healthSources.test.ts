import * as healthKit from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';
import * as healthConnect from 'react-native-health-connect';

import { deviceHealthSource } from '../deviceHealthSource';
import { healthConnectSource } from '../healthConnectSource';
import { healthKitSource } from '../healthKitSource';

// Only the native calls are replaced. The constants are those of the installed libraries.
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: async () => true,
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const DAY = { start: '2027-01-13T23:00:00.000Z', end: '2027-01-14T23:00:00.000Z' };

const getHourInstant = (hour) => `2027-01-14T0${hour}:00:00.000Z`;
const buildHourInterval = (hour) => ({
  start: getHourInstant(hour),
  end: getHourInstant(hour + 1),
});

afterEach(() => jest.clearAllMocks());

it('resolves the adapter of the platform', () => {
  expect(deviceHealthSource.provider).toBe(
    Platform.select({ ios: 'healthKit', android: 'healthConnect' }),
  );
});

describe('HealthKit', () => {
  const buildSample = (hour, value) => ({
    value,
    startDate: new Date(getHourInstant(hour)),
    endDate: new Date(getHourInstant(hour + 1)),
  });

  beforeEach(() => healthKit.isHealthDataAvailable.mockReturnValue(true));

  it.each([
    ['shouldRequest', 'undetermined'],
    ['unknown', 'undetermined'],
    ['unnecessary', 'granted'],
  ])('maps the request status %s to %s', async (status, expectedPermission) => {
    healthKit.getRequestStatusForAuthorization.mockResolvedValue(
      healthKit.AuthorizationRequestStatus[status],
    );

    expect(await healthKitSource.getPermission('steps')).toBe(expectedPermission);
  });

  it('is unavailable on a device without health data', async () => {
    healthKit.isHealthDataAvailable.mockReturnValue(false);

    expect(await healthKitSource.getPermission('steps')).toBe('unavailable');
  });

  it('asks to read the given metrics and to write nothing', async () => {
    await healthKitSource.requestPermission(['sleepHours']);

    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: ['HKCategoryTypeIdentifierSleepAnalysis'],
    });
  });

  it.each([
    ['steps', 'HKQuantityTypeIdentifierStepCount', 'count'],
    ['activeEnergy', 'HKQuantityTypeIdentifierActiveEnergyBurned', 'kcal'],
  ])('sums the %s samples that start in the range', async (metric, identifier, unit) => {
    healthKit.queryStatisticsForQuantity.mockResolvedValue({
      sumQuantity: { unit, quantity: 5_200 },
      sources: [],
    });
    const date = {
      startDate: new Date(DAY.start),
      endDate: new Date(DAY.end),
      strictStartDate: true,
    };

    expect(await healthKitSource.readTotal(metric, DAY)).toBe(5_200);
    expect(healthKit.queryStatisticsForQuantity).toHaveBeenCalledWith(
      identifier,
      ['cumulativeSum'],
      { filter: { date }, unit },
    );
  });

  it('reads a reply without a sum as 0', async () => {
    healthKit.queryStatisticsForQuantity.mockResolvedValue({ sources: [] });

    expect(await healthKitSource.readTotal('steps', DAY)).toBe(0);
  });

  it('leaves time in bed and time awake out of sleep', async () => {
    const { inBed, asleepCore, awake, asleepREM } = healthKit.CategoryValueSleepAnalysis;
    const samples = [inBed, asleepCore, awake, asleepREM].map((value, hour) =>
      buildSample(hour, value),
    );
    healthKit.queryCategorySamples.mockResolvedValue(samples);

    expect(await healthKitSource.readIntervals('sleepHours', DAY)).toEqual(
      [1, 3].map(buildHourInterval),
    );
  });

  it('keeps a mindful session, whose value 0 equals that of inBed', async () => {
    healthKit.queryCategorySamples.mockResolvedValue([buildSample(7, 0)]);

    expect(await healthKitSource.readIntervals('mindfulMinutes', DAY)).toEqual([
      buildHourInterval(7),
    ]);
  });
});

describe('Health Connect', () => {
  const { SdkAvailabilityStatus, SleepStageType } = healthConnect;
  const timeRangeFilter = { operator: 'between', startTime: DAY.start, endTime: DAY.end };
  const buildRecord = (hour, fields = {}) => ({
    startTime: getHourInstant(hour),
    endTime: getHourInstant(hour + 1),
    ...fields,
  });

  beforeEach(() => {
    healthConnect.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
    healthConnect.getGrantedPermissions.mockResolvedValue([
      { accessType: 'read', recordType: 'Steps' },
    ]);
  });

  it.each([
    ['steps', 'granted'],
    ['sleepHours', 'denied'],
  ])('with only Steps allowed reports %s as %s', async (metric, expectedPermission) => {
    expect(await healthConnectSource.getPermission(metric)).toBe(expectedPermission);
  });

  it.each(['SDK_UNAVAILABLE', 'SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED'])(
    'is unavailable for %s',
    async (status) => {
      healthConnect.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus[status]);

      expect(await healthConnectSource.getPermission('steps')).toBe('unavailable');
    },
  );

  it('cannot read in the background without that permission', async () => {
    expect(await healthConnectSource.canReadInBackground()).toBe(false);
  });

  it('asks to read the given metrics, in the background too', async () => {
    await healthConnectSource.requestPermission(['mindfulMinutes']);

    expect(healthConnect.requestPermission).toHaveBeenCalledWith([
      { accessType: 'read', recordType: 'MindfulnessSession' },
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);
  });

  it.each([
    ['steps', 5_200, 'Steps', { COUNT_TOTAL: 5_200 }],
    ['steps', 0, 'Steps', { COUNT_TOTAL: 0, dataOrigins: [] }],
    [
      'activeEnergy',
      410,
      'ActiveCaloriesBurned',
      { ACTIVE_CALORIES_TOTAL: { inCalories: 410_000, inKilocalories: 410 } },
    ],
  ])('reads the aggregate of %s as %d', async (metric, expectedTotal, recordType, reply) => {
    healthConnect.aggregateRecord.mockResolvedValue(reply);

    expect(await healthConnectSource.readTotal(metric, DAY)).toBe(expectedTotal);
    expect(healthConnect.aggregateRecord).toHaveBeenCalledWith({ recordType, timeRangeFilter });
  });

  it('reads mindfulness as records, which the library cannot aggregate', async () => {
    healthConnect.readRecords.mockResolvedValue({ records: [buildRecord(7)] });

    expect(await healthConnectSource.readIntervals('mindfulMinutes', DAY)).toEqual([
      buildHourInterval(7),
    ]);
    expect(healthConnect.readRecords).toHaveBeenCalledWith('MindfulnessSession', {
      timeRangeFilter,
    });
  });

  it('leaves the awake stages out of sleep', async () => {
    const { LIGHT, AWAKE, DEEP, OUT_OF_BED } = SleepStageType;
    const stages = [LIGHT, AWAKE, DEEP, OUT_OF_BED].map((stage, hour) =>
      buildRecord(hour, { stage }),
    );
    healthConnect.readRecords.mockResolvedValue({ records: [buildRecord(0, { stages })] });

    expect(await healthConnectSource.readIntervals('sleepHours', DAY)).toEqual(
      [0, 2].map(buildHourInterval),
    );
  });

  it('counts the whole of a sleep session without stages', async () => {
    healthConnect.readRecords.mockResolvedValue({ records: [buildRecord(2, { stages: [] })] });

    expect(await healthConnectSource.readIntervals('sleepHours', DAY)).toEqual([
      buildHourInterval(2),
    ]);
  });
});
