import { deleteInboxItems } from '../inbox/inboxItems';
import type { SyncTransaction } from '../sync/syncTransaction';
import { getTeam } from './teamAccess';

/**
 * Makes each undeleted task of a deleted shared project a personal task of its creator, or of the
 * team's owner when the creator has left. The app deletes a project together with the tasks that
 * it knows, so these are the ones that another device added in the meantime.
 */
export async function detachOrphanedTasks(transaction: SyncTransaction): Promise<void> {
  const { db, userId, now, logChange } = transaction;
  const groups = await db.$queryRaw<{ teamId: string; creatorId: string; taskIds: string[] }[]>`
    SELECT project."teamId", task."ownerId" AS "creatorId", array_agg(task.id) AS "taskIds"
    FROM "TeamMember" AS membership
    JOIN "Project" AS project ON project."teamId" = membership."teamId" AND project.deleted
    JOIN "Task" AS task ON task."projectId" = project.id AND NOT task.deleted
    WHERE membership."userId" = ${userId}::uuid
    GROUP BY project."teamId", task."ownerId"`;

  for (const { teamId, creatorId, taskIds } of groups) {
    const team = await getTeam(db, teamId);
    for (const id of taskIds) logChange(team.memberIds, 'task', id);
    await deleteInboxItems(transaction, taskIds);

    const ownerId = team.memberIds.includes(creatorId) ? creatorId : team.ownerId;
    await db.task.updateMany({
      where: { id: { in: taskIds } },
      data: { ownerId, projectId: null, assigneeId: null, assignedById: null, updatedAt: now },
    });
  }
}
