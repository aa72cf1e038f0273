import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  allowNull,
  createIntegerSchema,
  createNameSchema,
  dateSchema,
  idSchema,
  instantSchema,
  ownedRowSchema,
} from './fields';

export const goalSchema = ownedRowSchema.extend({
  lifeAreaId: idSchema,
  title: createNameSchema('Give the goal a name.'),
  targetMinutes: createIntegerSchema(
    1,
    LIMITS.goalTargetMin,
    'Choose a target between 1 minute and 100,000 hours.',
  ),
  dueDate: allowNull(dateSchema),
  status: z.enum(['active', 'achieved', 'archived']).default('active'),
  createdAt: allowNull(instantSchema),
  /** Whether the one-time offer to mark the goal achieved has been shown. */
  achievementOffered: z.boolean().default(false),
});

export type Goal = z.output<typeof goalSchema>;
