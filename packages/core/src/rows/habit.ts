import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  allowNull,
  createNameSchema,
  createTextSchema,
  dateSchema,
  ownedRowSchema,
  timeSchema,
  weekdaysSchema,
} from './fields';
import { healthMetricSchema } from './healthConsent';

const TARGET_MESSAGE = 'Enter a target greater than 0.';

const targetSchema = z
  .number(TARGET_MESSAGE)
  .min(0, TARGET_MESSAGE)
  .max(LIMITS.habitValue, 'Enter a target of at most 1,000,000,000.');

export const numericTargetSchema = targetSchema.positive(TARGET_MESSAGE);

/** The target and weekdays that applied up to and including `untilDate`. */
const pastScheduleSchema = z.object({
  untilDate: dateSchema,
  target: targetSchema,
  weekdays: weekdaysSchema,
});

export const habitSchema = ownedRowSchema
  .extend({
    name: createNameSchema('Give the habit a name.'),
    kind: z.enum(['build', 'reduce']),
    type: z.enum(['check', 'numeric']),
    target: targetSchema,
    unit: allowNull(createTextSchema(LIMITS.nameLength)),
    weekdays: weekdaysSchema,
    reminderTime: allowNull(timeSchema),
    healthMetric: allowNull(healthMetricSchema),
    archived: z.boolean().default(false),
    /** The first day that counts. Null means the day of the first log. */
    startDate: allowNull(dateSchema),
    /** Earlier schedules, oldest first. */
    pastSchedules: z.array(pastScheduleSchema).max(5_000).default([]),
    order: z.number().default(0),
  })
  .refine((habit) => habit.type === 'check' || habit.target > 0, {
    path: ['target'],
    error: TARGET_MESSAGE,
  });

export type Habit = z.output<typeof habitSchema>;
