import { createFakeHealthSource, FIXED_HEALTH_VALUES } from '@test/fakeHealthSource';

import { skipTime } from './previewClock';

export const HEALTH_ANSWERS = {
  granted: { permission: 'granted', values: FIXED_HEALTH_VALUES },
  denied: { permission: 'denied' },
  'no data': { permission: 'granted', values: {} },
  unavailable: { permission: 'unavailable' },
};

export const previewHealthSource = createFakeHealthSource();

export function setHealthAnswer(answer: keyof typeof HEALTH_ANSWERS): void {
  Object.assign(previewHealthSource.state, HEALTH_ANSWERS[answer]);
  // As on a phone, the app finds out when it returns to the foreground.
  skipTime(0);
}
