import { getCalendars } from 'expo-localization';

import type { Clock } from '../clock';

export const deviceClock: Clock = {
  now: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
