import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  allowNull,
  createIntegerSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  ownedRowSchema,
  ratingSchema,
} from './fields';

const secondsSchema = z.int32().nonnegative().default(0);

export const focusSessionSchema = ownedRowSchema.extend({
  taskId: allowNull(idSchema),
  goalId: allowNull(idSchema),
  presetId: allowNull(idSchema),
  plannedMin: createIntegerSchema(1, LIMITS.plannedMin, 'Choose between 1 minute and 24 hours.'),
  state: z.enum(['running', 'paused', 'finished', 'abandoned']),
  startedAt: instantSchema,
  pausedAt: allowNull(instantSchema),
  pausedTotalSec: secondsSchema,
  endedAt: allowNull(instantSchema),
  focusedSec: secondsSchema,
  energy: allowNull(ratingSchema),
  note: allowNull(longTextSchema),
  source: z.enum(['phone', 'watch', 'widget', 'liveActivity']),
  /** The time of the last transition. Read it with `getStateChangedAt`, which covers null. */
  stateChangedAt: allowNull(instantSchema),
  /** The goal that the session counts toward: `goalId`, else the goal of its task. */
  resolvedGoalId: allowNull(idSchema),
  /** Whether the server finished the session because a later one started on another device. */
  autoFinished: z.boolean().default(false),
});

export type FocusSession = z.output<typeof focusSessionSchema>;
