import { invitationReplySchema, teamReplySchema } from '@longarc/core/api/teams';
import type { MailMessage } from '@longarc/server/mail/mailer';

import type { SeedUser } from './seedClient';

export async function enableAdvancedMode({ profile, pushChanges }: SeedUser): Promise<void> {
  await pushChanges([
    { table: 'profile', row: { ...profile, mode: 'advanced' }, changedFields: ['mode'] },
  ]);
}

/** Returns the latest code that the dev server's mailer recorded for the user. */
export async function readMailedCode({ profile, request }: SeedUser): Promise<string | undefined> {
  const messages = (await request('GET', '/dev/mail')) as MailMessage[];
  return messages.findLast(({ to }) => to === profile.email)?.text.match(/^\d{6}$/m)?.[0];
}

export async function confirmAddress(user: SeedUser): Promise<void> {
  await user.request('POST', '/auth/email-verification');
  const code = await readMailedCode(user);
  await user.request('POST', '/auth/email-verification/confirm', { code });
}

/** Returns the id of the new team. */
export async function createTeam(owner: SeedUser, name: string): Promise<string> {
  return teamReplySchema.parse(await owner.request('POST', '/teams', { name })).team.id;
}

/** Returns the id of the invitation. */
export async function sendInvitation(
  owner: SeedUser,
  teamId: string,
  email: string,
): Promise<string> {
  const reply = await owner.request('POST', `/teams/${teamId}/invitations`, { email });
  return invitationReplySchema.parse(reply).invitation.id;
}

/** Invites `member`, confirms their address and accepts for them. */
export async function addMember(owner: SeedUser, teamId: string, member: SeedUser): Promise<void> {
  const invitationId = await sendInvitation(owner, teamId, member.profile.email);
  await confirmAddress(member);
  await member.request('POST', `/invitations/${invitationId}/accept`);
}
