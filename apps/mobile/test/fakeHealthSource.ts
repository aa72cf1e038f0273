import type { InstantRange } from '@longarc/core/dates/timeZone';
import type { HealthMetric } from '@longarc/core/rows/healthConsent';

import type { HealthPermission, HealthSource } from '@/platform/healthSource';

interface FakeHealthState {
  permission: HealthPermission;
  canReadInBackground: boolean;
  /** The total of every day. A metric that is absent has no samples. */
  values: Partial<Record<HealthMetric, number>>;
}

export const FIXED_HEALTH_VALUES = {
  steps: 6_240,
  activeEnergy: 410,
  mindfulMinutes: 12,
  sleepHours: 7.5,
};

/** A health store with fixed values. Change `state` to script it; `calls` lists its prompts and reads. */
export function createFakeHealthSource(initialState: Partial<FakeHealthState> = {}) {
  const calls: string[] = [];
  const state: FakeHealthState = {
    permission: 'granted',
    canReadInBackground: true,
    values: FIXED_HEALTH_VALUES,
    ...initialState,
  };

  function readValue(metric: HealthMetric): number {
    calls.push(`read ${metric}`);
    return state.values[metric] ?? 0;
  }

  const source: HealthSource = {
    provider: 'healthKit',
    getPermission: async () => state.permission,
    async requestPermission(metrics) {
      calls.push(`request ${metrics.join()}`);
    },
    canReadInBackground: async () => state.canReadInBackground,
    readTotal: async (metric) => readValue(metric),
    async readIntervals(metric, range) {
      const minutes = readValue(metric) * (metric === 'sleepHours' ? 60 : 1);
      return minutes > 0 ? [createIntervalBeforeMidpoint(range, minutes)] : [];
    },
    async openSettings() {
      calls.push('openSettings');
    },
  };
  return { ...source, state, calls };
}

function createIntervalBeforeMidpoint({ start, end }: InstantRange, minutes: number): InstantRange {
  const midpointMs = (Date.parse(start) + Date.parse(end)) / 2;
  return {
    start: new Date(midpointMs - minutes * 60_000).toISOString(),
    end: new Date(midpointMs).toISOString(),
  };
}
