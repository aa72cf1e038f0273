import { z } from 'zod';

import { allowNull, dateSchema, idSchema, ratingSchema } from '../rows/fields';
import { focusSessionSchema } from '../rows/focusSession';
import { habitLogSchema } from '../rows/habitLog';
import { taskSchema } from '../rows/task';
import { companionSetupSchema } from './snapshot';

// CompanionCommand.swift declares the same shapes.

/** Every value is absolute, so that a late or repeated action gives the same result. */
export const companionActionSchema = z.discriminatedUnion('type', [
  // The new session takes `commandId` as its id.
  z.object({ type: z.literal('startSession'), setup: companionSetupSchema }),
  z.object({ type: z.literal('pauseSession'), sessionId: idSchema }),
  z.object({ type: z.literal('resumeSession'), sessionId: idSchema }),
  // On an ended session this only saves `energy`.
  z.object({
    type: z.literal('finishSession'),
    sessionId: idSchema,
    energy: allowNull(ratingSchema),
  }),
  z.object({
    type: z.literal('setTaskStatus'),
    taskId: idSchema,
    status: taskSchema.shape.status.unwrap(),
  }),
  z.object({
    type: z.literal('setHabitValue'),
    habitId: idSchema,
    date: dateSchema,
    value: habitLogSchema.shape.value,
  }),
]);

export const companionCommandSchema = z
  .object({
    commandId: idSchema,
    userId: idSchema,
    /** The time of the tap, in epoch milliseconds. */
    occurredAtMs: z.int().min(0).max(Date.UTC(2999, 0)),
    source: focusSessionSchema.shape.source.exclude(['phone']),
  })
  .and(companionActionSchema);

export type CompanionAction = z.output<typeof companionActionSchema>;
export type CompanionCommand = z.output<typeof companionCommandSchema>;
