import type { Invitation } from '@longarc/core/rows/team';
import { INVITATION_LIFETIME_DAYS } from '@longarc/core/teams/invitations';

import type { MailMessage } from '../../mail/mailer';

interface InvitationMailDetails {
  invitation: Invitation;
  teamName: string;
  senderName: string;
}

export function buildInvitationMail({
  invitation,
  teamName,
  senderName,
}: InvitationMailDetails): MailMessage {
  // A line break in a name must not start a header or a paragraph of its own.
  const headline = `${senderName} invited you to “${teamName}” on Longarc`.replace(/\s+/g, ' ');
  const paragraphs = [
    `${headline}.`,
    'A team shares projects and tasks. Your own plans, goals, focus sessions, habits and journal stay private.',
    `To answer, open the Longarc app, sign in or create an account with ${invitation.email}, and open your Inbox.`,
    `The invitation expires in ${INVITATION_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this message.`,
  ];
  return { to: invitation.email, subject: headline, text: paragraphs.join('\n\n') };
}
