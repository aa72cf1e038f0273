import { randomUUID } from 'node:crypto';

import { LIMITS } from '@longarc/core/limits';
import type { Invitation } from '@longarc/core/rows/team';
import { calculateInvitationExpiry } from '@longarc/core/teams/invitations';

import type { Db } from '../../database/client';
import type { Prisma } from '../../generated/client';
import { HttpError } from '../../httpError';
import { recordAttempt, type AttemptLimit } from '../auth/attemptLimit';
import { addInboxItems, deleteInboxItems } from '../inbox/inboxItems';
import type { TeamEntry } from '../sync/rules/ownTeams';
import type { SyncTransaction } from '../sync/syncTransaction';
import { checkMemberLimit } from './memberships';
import { parseRecord } from './parseRecord';

export const INVITATION_LIMIT: AttemptLimit = {
  action: 'invitation',
  maxAttemptCount: LIMITS.invitationsPerDay,
  windowMs: 24 * 60 * 60 * 1_000,
  message: `You can send ${LIMITS.invitationsPerDay} invitations a day. Try again tomorrow.`,
};

/** Invites `email` to `team`. A pending invitation is renewed, and an expired or declined one is replaced. */
export async function saveInvitation(
  transaction: SyncTransaction,
  team: TeamEntry,
  email: string,
): Promise<{ invitation: Invitation; isCreated: boolean }> {
  const { db, userId, now, logChange } = transaction;
  await lockAddress(db, email);
  const invitee = await db.profile.findUnique({ where: { email }, select: { id: true } });
  if (invitee && team.memberIds.includes(invitee.id)) {
    throw new HttpError(409, 'already_member', 'This person is already in the team.');
  }
  checkMemberLimit(team);
  await recordAttempt(db, INVITATION_LIMIT, userId, now);

  const target = { teamId: team.id, email };
  const pendingInvitation = await db.invitation.findFirst({
    where: { ...target, status: 'pending', expiresAt: { gt: now } },
  });
  const id = pendingInvitation?.id ?? randomUUID();
  await deleteInvitations(transaction, { ...target, id: { not: id } });
  if (invitee) {
    // A new item makes a resent invitation unread again.
    await deleteInboxItems(transaction, [id]);
    await addInboxItems(transaction, 'invitation', [{ userId: invitee.id, refId: id }]);
  }

  logChange([userId], 'invitation', id);
  const renewal = { expiresAt: calculateInvitationExpiry(now), updatedAt: now };
  const record = await db.invitation.upsert({
    where: { id },
    create: { ...target, ...renewal, id, invitedBy: userId, status: 'pending', createdAt: now },
    update: renewal,
  });
  return { invitation: parseRecord('invitation', record), isCreated: !pendingInvitation };
}

/** Puts the invitations that were sent to `email` before it had an account in the new user's Inbox. */
export async function deliverEarlierInvitations(
  transaction: SyncTransaction,
  email: string,
): Promise<void> {
  const { db, userId } = transaction;
  await lockAddress(db, email);
  const invitations = await db.invitation.findMany({ where: { email, status: 'pending' } });
  await addInboxItems(
    transaction,
    'invitation',
    invitations.map(({ id }) => ({ userId, refId: id })),
  );
}

/** Erases the invitations that match `where`, and takes them out of the invitees' Inboxes. */
export async function deleteInvitations(
  transaction: SyncTransaction,
  where: Prisma.InvitationWhereInput,
): Promise<void> {
  const { db, logChange } = transaction;
  const invitations = await db.invitation.findMany({ where });
  for (const { id, invitedBy } of invitations) logChange([invitedBy], 'invitation', id);
  await deleteInboxItems(
    transaction,
    invitations.map(({ id }) => id),
  );
  await db.invitation.deleteMany({ where });
}

/** Serializes an invitation and a sign-up for one address, so that the later one sees the earlier. */
async function lockAddress(db: Db, email: string) {
  await db.$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(${email}, 0))`;
}
