import { getOwnerField, type Row, type SyncedTable } from '@longarc/core/sync/tables';

import { Prisma } from '../../generated/client';
import { quoteIdentifier, quoteTableName } from './sqlNames';

/** Returns a query for the rows of `table` that `userId` may see, each with its `writeTimes`. */
export function selectVisibleRows(table: SyncedTable, userId: string): Prisma.Sql {
  const user = Prisma.sql`${userId}::uuid`;
  const teamIds = Prisma.sql`SELECT "teamId" FROM "TeamMember" WHERE "userId" = ${user}`;

  switch (table) {
    case 'team':
      return Prisma.sql`SELECT * FROM "Team" WHERE id IN (${teamIds})`;
    case 'teamMember':
      return Prisma.sql`SELECT * FROM "TeamMember" WHERE "teamId" IN (${teamIds})`;
    case 'invitation':
      // An invitee reads an invitation through GET /inbox, which checks the address first.
      return Prisma.sql`
        SELECT * FROM "Invitation" WHERE "teamId" IN (SELECT id FROM "Team" WHERE "ownerId" = ${user})`;
    case 'project':
      return Prisma.sql`
        SELECT * FROM "Project"
        WHERE ("teamId" IS NULL AND "ownerId" = ${user}) OR "teamId" IN (${teamIds})`;
    case 'task':
      // LIMIT 1 keeps the plan look-up on the primary key, even when table statistics are stale.
      return Prisma.sql`
        SELECT
          task.id, task."ownerId", task."projectId", task."assigneeId", task."assignedById",
          task.title, task.notes, task."dueDate", task.tags, task."estimateMin", task.status,
          task."completedAt", task.repeat, task."seriesId", task.deleted,
          plan."plannedDate", coalesce(plan."order", 0) AS "order", plan."goalId", plan."lifeAreaId",
          greatest(task."updatedAt", plan."updatedAt") AS "updatedAt",
          task."writeTimes" || coalesce(
            plan."writeTimes", '{"plannedDate": 0, "order": 0, "goalId": 0, "lifeAreaId": 0}'
          ) AS "writeTimes"
        FROM "Task" AS task
        LEFT JOIN LATERAL (
          SELECT * FROM "TaskPlan" WHERE "taskId" = task.id AND "userId" = ${user} LIMIT 1
        ) AS plan ON true
        LEFT JOIN "Project" AS project ON project.id = task."projectId"
        WHERE (project."teamId" IS NULL AND task."ownerId" = ${user}) OR project."teamId" IN (${teamIds})`;
    default:
      return Prisma.sql`
        SELECT * FROM ${quoteTableName(table)} WHERE ${quoteIdentifier(getOwnerField(table))} = ${user}`;
  }
}

/** Removes from a visible `row` what is personal to another user. */
export function redactRow(table: SyncedTable, row: Row, userId: string): Row {
  const isProjectOfAnotherUser = table === 'project' && 'ownerId' in row && row.ownerId !== userId;
  return isProjectOfAnotherUser ? { ...(row as Row<'project'>), lifeAreaId: null } : row;
}
