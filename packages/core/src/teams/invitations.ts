import type { Invitation } from '../rows/team';

export const INVITATION_LIFETIME_DAYS = 14;

const DAY_MS = 24 * 60 * 60 * 1_000;

export function calculateInvitationExpiry(sentAt: Date): Date {
  return new Date(sentAt.getTime() + INVITATION_LIFETIME_DAYS * DAY_MS);
}

/** Returns the status at `now`. The stored one stays `pending` when `expiresAt` passes. */
export function getInvitationStatus(
  { status, expiresAt }: Pick<Invitation, 'status' | 'expiresAt'>,
  now: Date,
): Invitation['status'] {
  return status === 'pending' && Date.parse(expiresAt) <= now.getTime() ? 'expired' : status;
}
