import { inboxReplySchema, type InboxReply } from '@longarc/core/api/inbox';
import { getInvitationStatus } from '@longarc/core/teams/invitations';

import type { Db } from '../../database/client';

/** Reads the unanswered invitations of `userId` and the notices of their open tasks, newest first. */
export async function readInbox(db: Db, userId: string, now: Date): Promise<InboxReply> {
  const invitations = await db.$queryRaw<{ item: unknown }[]>`
    SELECT to_jsonb(item) || jsonb_build_object(
      'status', invitation.status,
      'expiresAt', invitation."expiresAt",
      'teamName', CASE WHEN invitee."emailVerified" THEN team.name END,
      'senderName', CASE WHEN invitee."emailVerified" THEN sender."displayName" END
    ) AS item
    FROM "InboxItem" AS item
    JOIN "Invitation" AS invitation ON invitation.id = item."refId"
    JOIN "Team" AS team ON team.id = invitation."teamId"
    JOIN "Profile" AS sender ON sender.id = invitation."invitedBy"
    JOIN "Profile" AS invitee ON invitee.id = item."userId"
    WHERE item."userId" = ${userId}::uuid AND item.kind = 'invitation' AND NOT item.deleted`;

  const assignments = await db.$queryRaw<{ item: unknown }[]>`
    SELECT to_jsonb(item) || jsonb_build_object(
      'taskTitle', task.title,
      'projectName', project.name,
      'teamName', team.name,
      'senderName', sender."displayName"
    ) AS item
    FROM "InboxItem" AS item
    JOIN "Task" AS task ON task.id = item."refId"
    JOIN "Project" AS project ON project.id = task."projectId"
    JOIN "Team" AS team ON team.id = project."teamId"
    JOIN "TeamMember" AS assignee ON assignee."teamId" = team.id AND assignee."userId" = item."userId"
    LEFT JOIN "TeamMember" AS sender ON sender."teamId" = team.id AND sender."userId" = task."assignedById"
    WHERE item."userId" = ${userId}::uuid AND item.kind = 'assignment' AND NOT item.deleted
      AND task."assigneeId" = ${userId}::uuid AND task.status = 'open' AND NOT task.deleted`;

  const { items } = inboxReplySchema.parse({
    items: [...invitations, ...assignments].map(({ item }) => item),
  });
  return {
    items: items
      .map((item) =>
        item.kind === 'invitation' ? { ...item, status: getInvitationStatus(item, now) } : item,
      )
      .sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
  };
}
