import { z } from 'zod';

import { instantSchema, longTextSchema, ratingSchema } from '../rows/fields';
import { focusSessionSchema } from '../rows/focusSession';
import { errorReplySchema } from './errors';

export const startSessionRequestSchema = focusSessionSchema.pick({
  id: true,
  plannedMin: true,
  startedAt: true,
  source: true,
  taskId: true,
  goalId: true,
  presetId: true,
});

export type StartSessionRequest = z.output<typeof startSessionRequestSchema>;

export const sessionCommandRequestSchema = z.object({ occurredAt: instantSchema });

export const finishSessionRequestSchema = sessionCommandRequestSchema.extend({
  energy: ratingSchema.nullish(),
  note: longTextSchema.nullish(),
});

export const sessionReplySchema = z.object({ session: focusSessionSchema });

export const activeSessionReplySchema = z.object({ session: focusSessionSchema.nullable() });

/** The 409 reply of `POST /sessions/start`, with the session that is already active. */
export const sessionConflictReplySchema = errorReplySchema.extend({ session: focusSessionSchema });
