import type { Invitation } from '@longarc/core/rows/team';
import { getInvitationStatus } from '@longarc/core/teams/invitations';

import { HttpError } from '../../httpError';
import { deleteInboxItems } from '../inbox/inboxItems';
import type { SyncTransaction } from '../sync/syncTransaction';
import { deleteInvitations } from './invitations';
import { addMember } from './memberships';
import { parseRecord } from './parseRecord';
import { getTeam, getTeamAsOwner } from './teamAccess';

/** Joins the invitation's team. Repeating the call changes nothing. */
export async function acceptInvitation(transaction: SyncTransaction, id: string): Promise<void> {
  const invitation = await getInvitationAsInvitee(transaction, id);
  const status = getInvitationStatus(invitation, transaction.now);
  if (status === 'accepted') return;
  if (status === 'declined') throw createAlreadyAnsweredError();
  if (status === 'expired') {
    throw new HttpError(
      410,
      'invitation_expired',
      'This invitation has expired. Ask for a new one.',
    );
  }
  await closeInvitation(transaction, invitation, 'accepted');
  await addMember(transaction, await getTeam(transaction.db, invitation.teamId));
}

/** Declines a pending invitation, or dismisses an expired one. Repeating the call changes nothing. */
export async function declineInvitation(transaction: SyncTransaction, id: string): Promise<void> {
  const invitation = await getInvitationAsInvitee(transaction, id);
  const status = getInvitationStatus(invitation, transaction.now);
  if (status === 'accepted') throw createAlreadyAnsweredError();
  await closeInvitation(transaction, invitation, status === 'expired' ? 'expired' : 'declined');
}

export async function withdrawInvitation(transaction: SyncTransaction, id: string): Promise<void> {
  const invitation = await transaction.db.invitation.findUnique({ where: { id } });
  if (!invitation) throw createInvitationNotFoundError();
  await getTeamAsOwner(
    transaction,
    invitation.teamId,
    'Only the team’s owner can withdraw an invitation.',
  );
  await deleteInvitations(transaction, { id });
}

async function getInvitationAsInvitee({ db, userId }: SyncTransaction, id: string) {
  const { email, emailVerified } = await db.profile.findUniqueOrThrow({ where: { id: userId } });
  const record = await db.invitation.findFirst({ where: { id, email } });
  if (!record) throw createInvitationNotFoundError();
  // Without this check, anyone could sign up with an invited address and enter the team.
  if (!emailVerified) {
    throw new HttpError(403, 'email_unverified', 'Confirm your e-mail to open this invitation.');
  }
  return parseRecord('invitation', record);
}

async function closeInvitation(
  transaction: SyncTransaction,
  { id, invitedBy }: Invitation,
  status: Invitation['status'],
) {
  const { db, now, logChange } = transaction;
  logChange([invitedBy], 'invitation', id);
  await deleteInboxItems(transaction, [id]);
  await db.invitation.update({ where: { id }, data: { status, updatedAt: now } });
}

function createInvitationNotFoundError(): HttpError {
  return new HttpError(404, 'not_found', 'This invitation is no longer available.');
}

function createAlreadyAnsweredError(): HttpError {
  return new HttpError(409, 'invitation_answered', 'You’ve already answered this invitation.');
}
