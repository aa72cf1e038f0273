import { z } from 'zod';

import { LIMITS } from '../limits';
import { dateSchema, idSchema, ownedRowSchema } from './fields';

const VALUE_MESSAGE = 'Enter a number between 0 and 1,000,000,000.';

export const habitLogSchema = ownedRowSchema.extend({
  habitId: idSchema,
  date: dateSchema,
  value: z.number(VALUE_MESSAGE).min(0, VALUE_MESSAGE).max(LIMITS.habitValue, VALUE_MESSAGE),
  source: z.enum(['manual', 'health']),
  /** A skipped day is neither met nor missed. */
  skipped: z.boolean().default(false),
});

export type HabitLog = z.output<typeof habitLogSchema>;
