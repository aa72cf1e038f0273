import { z } from 'zod';

import { idSchema, instantSchema, syncedRowSchema } from './fields';

export const inboxItemSchema = syncedRowSchema.extend({
  userId: idSchema,
  kind: z.enum(['invitation', 'assignment']),
  /** The id of the invitation or of the assigned task. */
  refId: idSchema,
  read: z.boolean(),
  createdAt: instantSchema,
});

export type InboxItem = z.output<typeof inboxItemSchema>;
