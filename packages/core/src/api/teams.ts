import { z } from 'zod';

import { idSchema } from '../rows/fields';
import { invitationSchema, teamSchema } from '../rows/team';
import { emailSchema } from './auth';

export const renameTeamRequestSchema = teamSchema.pick({ name: true });

export const createTeamRequestSchema = renameTeamRequestSchema.extend({
  /** Chosen by the caller, so that a repeated request creates no second team. */
  id: idSchema.optional(),
});

export type CreateTeamRequest = z.output<typeof createTeamRequestSchema>;

export const teamReplySchema = z.object({ team: teamSchema });

export const invitationRequestSchema = z.object({ email: emailSchema });

export const invitationReplySchema = z.object({
  invitation: invitationSchema,
  /** False when the mail server refused the message. The invitation stands all the same. */
  isMailSent: z.boolean(),
});

export type InvitationReply = z.output<typeof invitationReplySchema>;
