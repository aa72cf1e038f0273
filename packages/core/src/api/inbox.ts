import { z } from 'zod';

import { instantSchema } from '../rows/fields';
import { inboxItemSchema } from '../rows/inboxItem';
import { invitationSchema } from '../rows/team';

const inboxInvitationSchema = inboxItemSchema.extend({
  kind: z.literal('invitation'),
  status: invitationSchema.shape.status,
  expiresAt: instantSchema,
  /** Null, like `senderName`, until the caller has confirmed their address. */
  teamName: z.string().nullable(),
  senderName: z.string().nullable(),
});

export type InboxInvitation = z.output<typeof inboxInvitationSchema>;

const inboxAssignmentSchema = inboxItemSchema.extend({
  kind: z.literal('assignment'),
  taskTitle: z.string(),
  projectName: z.string(),
  teamName: z.string(),
  /** Null when the member who assigned the task has left the team. */
  senderName: z.string().nullable(),
});

export const inboxReplySchema = z.object({
  items: z.array(z.discriminatedUnion('kind', [inboxInvitationSchema, inboxAssignmentSchema])),
});

export type InboxReply = z.output<typeof inboxReplySchema>;
