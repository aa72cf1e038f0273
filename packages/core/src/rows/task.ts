import { z } from 'zod';

import { LIMITS } from '../limits';
import { removeDuplicateNames } from '../text/names';
import {
  allowNull,
  createIntegerSchema,
  createNameSchema,
  dateSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  ownedRowSchema,
  weekdaysSchema,
} from './fields';

const repeatRuleSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('weekly'), weekdays: weekdaysSchema }),
  z.object({
    type: z.literal('monthly'),
    dayOfMonth: createIntegerSchema(1, 31, 'Choose a day from 1 to 31.'),
  }),
]);

export type RepeatRule = z.output<typeof repeatRuleSchema>;

export const taskSchema = ownedRowSchema.extend({
  projectId: allowNull(idSchema),
  assigneeId: allowNull(idSchema),
  title: createNameSchema('Give the task a title.', LIMITS.taskTitleLength),
  notes: longTextSchema.default(''),
  dueDate: allowNull(dateSchema),
  plannedDate: allowNull(dateSchema),
  lifeAreaId: allowNull(idSchema),
  goalId: allowNull(idSchema),
  tags: z
    .array(createNameSchema('Give the tag a name.', LIMITS.tagLength))
    .max(LIMITS.tagCount, `Use at most ${LIMITS.tagCount} tags.`)
    .overwrite(removeDuplicateNames)
    .default([]),
  estimateMin: allowNull(
    createIntegerSchema(1, LIMITS.estimateMin, 'Choose between 1 minute and 1,000 hours.'),
  ),
  status: z.enum(['open', 'done']).default('open'),
  order: z.number().default(0),
  completedAt: allowNull(instantSchema),
  repeat: allowNull(repeatRuleSchema),
  /** The id of the first occurrence, on every later occurrence of a repeating task. */
  seriesId: allowNull(idSchema),
  /** The user who last set `assigneeId`. Only the server writes it. */
  assignedById: allowNull(idSchema),
});

export type Task = z.output<typeof taskSchema>;
