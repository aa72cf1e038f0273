import { z } from 'zod';

import { isTimeZone } from '../dates/timeZone';
import {
  createIntegerSchema,
  createNameSchema,
  instantSchema,
  syncedRowSchema,
  timeSchema,
  weekdaySchema,
} from './fields';

export const profileSchema = syncedRowSchema.extend({
  email: z.string(),
  displayName: createNameSchema('Enter your name.'),
  ageConfirmed: z.boolean(),
  country: z.string().length(2),
  mode: z.enum(['basic', 'advanced']),
  timezone: z.string().max(64).refine(isTimeZone, 'Choose a valid time zone.'),
  createdAt: instantSchema,
  emailVerified: z.boolean().default(false),
  dailyTargetMin: createIntegerSchema(1, 1_440, 'Choose between 1 minute and 24 hours.').default(
    120,
  ),
  habitRemindersEnabled: z.boolean().default(false),
  weeklyReminderEnabled: z.boolean().default(false),
  weeklyReminderWeekday: weekdaySchema.default(7),
  weeklyReminderTime: timeSchema.default('18:00'),
});

export type Profile = z.output<typeof profileSchema>;

/** Creates the schema of a profile from the server, whose zone may be newer than the device's `Intl`. */
export function createReceivedProfileSchema(fallbackTimeZone: string) {
  return profileSchema.extend({ timezone: profileSchema.shape.timezone.catch(fallbackTimeZone) });
}
