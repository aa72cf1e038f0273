import { z } from 'zod';

import {
  createNameSchema,
  idSchema,
  instantSchema,
  ownedRowSchema,
  syncedRowSchema,
} from './fields';

export const teamSchema = ownedRowSchema.extend({
  name: createNameSchema('Give the team a name.'),
  createdAt: instantSchema,
});

export type Team = z.output<typeof teamSchema>;

export const teamMemberSchema = syncedRowSchema.extend({
  teamId: idSchema,
  userId: idSchema,
  role: z.enum(['owner', 'member']),
  joinedAt: instantSchema,
  displayName: z.string(),
});

export type TeamMember = z.output<typeof teamMemberSchema>;

export const invitationSchema = syncedRowSchema.extend({
  teamId: idSchema,
  email: z.string(),
  invitedBy: idSchema,
  status: z.enum(['pending', 'accepted', 'declined', 'expired']),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});

export type Invitation = z.output<typeof invitationSchema>;
