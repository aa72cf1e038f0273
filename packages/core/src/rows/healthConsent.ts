import { z } from 'zod';

import { allowNull, idSchema, instantSchema, syncedRowSchema } from './fields';

export const healthMetricSchema = z.enum(['steps', 'activeEnergy', 'mindfulMinutes', 'sleepHours']);

export type HealthMetric = z.output<typeof healthMetricSchema>;

export const healthConsentSchema = syncedRowSchema.extend({
  userId: idSchema,
  metric: healthMetricSchema,
  consentedAt: instantSchema,
  revokedAt: allowNull(instantSchema),
});

export type HealthConsent = z.output<typeof healthConsentSchema>;
