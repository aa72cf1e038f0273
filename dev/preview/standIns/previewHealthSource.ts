import { createFakeHealthSource, FIXED_HEALTH_VALUES } from '@test/fakeHealthSource';

import type { HealthSource } from '@/platform/healthSource';

import { previewClock, skipTime } from './previewClock';

export const HEALTH_ANSWERS = {
  granted: { permission: 'granted', values: FIXED_HEALTH_VALUES },
  denied: { permission: 'denied' },
  'no data': { permission: 'granted', values: {} },
  unavailable: { permission: 'unavailable' },
};

const fakeSource = createFakeHealthSource();

/** The fixed values are today's so far. A day that has ended has half as much again. */
export const previewHealthSource: HealthSource = {
  ...fakeSource,
  async readTotal(metric, range) {
    const hasEnded = range.end <= previewClock.now().toISOString();
    return (await fakeSource.readTotal(metric, range)) * (hasEnded ? 1.5 : 1);
  },
};

export function setHealthAnswer(answer: keyof typeof HEALTH_ANSWERS): void {
  Object.assign(fakeSource.state, HEALTH_ANSWERS[answer]);
  // As on a phone, the app finds out when it returns to the foreground.
  skipTime(0);
}
