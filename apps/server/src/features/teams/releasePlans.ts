import { Prisma } from '../../generated/client';
import type { TeamEntry } from '../sync/rules/ownTeams';
import type { SyncTransaction } from '../sync/syncTransaction';

/**
 * Erases the plans that `memberIds` have for the tasks of `team`. A session that counted toward a
 * goal through one of them takes that goal as its own, so the goal loses no time.
 */
export async function releasePlans(
  { db, logChange }: SyncTransaction,
  team: TeamEntry,
  memberIds: string[],
): Promise<void> {
  const taskIds = Prisma.sql`SELECT id FROM "Task" WHERE "projectId" = ANY(${team.projectIds}::uuid[])`;
  const sessions = await db.$queryRaw<{ id: string; ownerId: string }[]>`
    UPDATE "FocusSession" SET "goalId" = "resolvedGoalId"
    WHERE "ownerId" = ANY(${memberIds}::uuid[]) AND "taskId" IN (${taskIds})
      AND "goalId" IS NULL AND "resolvedGoalId" IS NOT NULL
    RETURNING id, "ownerId"`;
  for (const { id, ownerId } of sessions) logChange([ownerId], 'focusSession', id);

  await db.$executeRaw`
    DELETE FROM "TaskPlan" WHERE "userId" = ANY(${memberIds}::uuid[]) AND "taskId" IN (${taskIds})`;
}
