import { z } from 'zod';

import { allowNull, dateSchema, longTextSchema, ownedRowSchema, ratingSchema } from './fields';

export const journalEntrySchema = ownedRowSchema.extend({
  /** The day of a daily entry, or the Monday of a weekly one. */
  date: dateSchema,
  type: z.enum(['daily', 'weekly']),
  energy: allowNull(ratingSchema),
  progress: allowNull(ratingSchema),
  text: longTextSchema.default(''),
});

export type JournalEntry = z.output<typeof journalEntrySchema>;
