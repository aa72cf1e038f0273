import { z } from 'zod';

import { allowNull, createNameSchema, idSchema, ownedRowSchema } from './fields';

export const savedStartSchema = ownedRowSchema.extend({
  presetId: idSchema,
  taskId: allowNull(idSchema),
  goalId: allowNull(idSchema),
  label: createNameSchema('Give the Saved Start a name.'),
  order: z.int32().default(0),
});

export type SavedStart = z.output<typeof savedStartSchema>;
