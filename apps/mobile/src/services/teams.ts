import { inboxReplySchema, type InboxInvitation } from '@longarc/core/api/inbox';
import { invitationReplySchema, teamReplySchema } from '@longarc/core/api/teams';
import type { Invitation, Team, TeamMember } from '@longarc/core/rows/team';

import { isApiError } from '@/data/api/errors';
import { emptyReplySchema, type ApiRequest } from '@/data/api/sendRequest';

import { attemptSync } from './attemptSync';
import type { Account } from './auth/account';

// These calls need a connection. Each is safe to repeat after a lost reply.

/** Leaves the server time to report a mail server that does not answer. */
const INVITATION_TIMEOUT_MS = 35_000;

export type InvitationAnswer = 'accept' | 'decline';

export function createTeam(account: Account, body: Pick<Team, 'id' | 'name'>) {
  return sendAndSync(account, {
    method: 'POST',
    path: '/teams',
    body,
    replySchema: teamReplySchema,
  });
}

export function renameTeam(account: Account, { id, name }: Pick<Team, 'id' | 'name'>) {
  return sendAndSync(account, {
    method: 'PATCH',
    path: `/teams/${id}`,
    body: { name },
    replySchema: teamReplySchema,
  });
}

export function deleteTeam(account: Account, teamId: string) {
  return deleteResource(account, `/teams/${teamId}`);
}

export function removeMember(
  account: Account,
  { teamId, userId }: Pick<TeamMember, 'teamId' | 'userId'>,
) {
  return deleteResource(account, `/teams/${teamId}/members/${userId}`);
}

export async function leaveTeam(account: Account, teamId: string) {
  // Pending edits of the team's tasks would be rejected afterwards.
  await account.sync.syncNow();
  await removeMember(account, { teamId, userId: account.userId });
}

export function sendInvitation(
  account: Account,
  { teamId, email }: Pick<Invitation, 'teamId' | 'email'>,
) {
  return sendAndSync(account, {
    method: 'POST',
    path: `/teams/${teamId}/invitations`,
    body: { email },
    replySchema: invitationReplySchema,
    timeoutMs: INVITATION_TIMEOUT_MS,
  });
}

export function withdrawInvitation(account: Account, invitationId: string) {
  return deleteResource(account, `/invitations/${invitationId}`);
}

export function answerInvitation(account: Account, invitationId: string, answer: InvitationAnswer) {
  return sendAndSync(account, {
    method: 'POST',
    path: `/invitations/${invitationId}/${answer}`,
    replySchema: emptyReplySchema,
  });
}

export async function fetchInboxInvitations({ api }: Account): Promise<InboxInvitation[]> {
  const { items } = await api.send({
    method: 'GET',
    path: '/inbox',
    replySchema: inboxReplySchema,
  });
  return items.filter((item) => item.kind === 'invitation');
}

/** Sends `request` and pulls its effects, so that screens show them when the promise resolves. */
async function sendAndSync<Reply>(account: Account, request: ApiRequest<Reply>): Promise<Reply> {
  const reply = await account.api.send(request);
  await attemptSync(account);
  return reply;
}

/** Treats a resource that is already gone as deleted. */
async function deleteResource(account: Account, path: string): Promise<void> {
  try {
    await sendAndSync(account, { method: 'DELETE', path, replySchema: emptyReplySchema });
  } catch (error) {
    if (!isApiError(error, 'not_found')) throw error;
    await account.sync.syncNow();
  }
}
