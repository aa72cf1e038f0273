import { millisecondsInDay } from 'date-fns/constants';

import type { Invitation } from '../rows/team';

export const INVITATION_LIFETIME_DAYS = 14;

export function calculateInvitationExpiry(sentAt: Date): Date {
  return new Date(sentAt.getTime() + INVITATION_LIFETIME_DAYS * millisecondsInDay);
}

/** Returns the status at `now`. The stored one stays `pending` when `expiresAt` passes. */
export function getInvitationStatus(
  { status, expiresAt }: Pick<Invitation, 'status' | 'expiresAt'>,
  now: Date,
): Invitation['status'] {
  return status === 'pending' && Date.parse(expiresAt) <= now.getTime() ? 'expired' : status;
}
