import { getOwnerField, type Row, type SyncedTable } from '@longarc/core/sync/tables';

import { Prisma } from '../../generated/client';
import { quoteIdentifier, quoteTableName } from './sqlNames';

/** Returns a query for the rows of `table` that satisfy `condition` and that `userId` may see. */
export function selectVisibleRows(
  table: SyncedTable,
  userId: string,
  condition: Prisma.Sql,
): Prisma.Sql {
  // OFFSET 0 makes the planner search by `condition`, and never through all of the user's rows.
  const candidates = Prisma.sql`(SELECT * FROM ${quoteTableName(table)} WHERE ${condition} OFFSET 0)`;
  const user = Prisma.sql`${userId}::uuid`;
  const teamIds = Prisma.sql`SELECT "teamId" FROM "TeamMember" WHERE "userId" = ${user}`;

  switch (table) {
    case 'team':
      return Prisma.sql`SELECT * FROM ${candidates} AS team WHERE id IN (${teamIds})`;
    case 'teamMember':
      return Prisma.sql`SELECT * FROM ${candidates} AS member WHERE "teamId" IN (${teamIds})`;
    case 'invitation':
      // An invitee reads an invitation through GET /inbox, which checks the address first.
      return Prisma.sql`
        SELECT * FROM ${candidates} AS invitation
        WHERE "teamId" IN (SELECT id FROM "Team" WHERE "ownerId" = ${user})`;
    case 'project':
      return Prisma.sql`
        SELECT * FROM ${candidates} AS project
        WHERE ("teamId" IS NULL AND "ownerId" = ${user}) OR "teamId" IN (${teamIds})`;
    case 'task':
      // LIMIT 1 likewise keeps the join with the plans to one index look-up for each task.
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
        FROM ${candidates} AS task
        LEFT JOIN LATERAL (
          SELECT * FROM "TaskPlan" WHERE "taskId" = task.id AND "userId" = ${user} LIMIT 1
        ) AS plan ON true
        LEFT JOIN "Project" AS project ON project.id = task."projectId"
        WHERE (project."teamId" IS NULL AND task."ownerId" = ${user}) OR project."teamId" IN (${teamIds})`;
    default:
      return Prisma.sql`
        SELECT * FROM ${candidates} AS candidate WHERE ${quoteIdentifier(getOwnerField(table))} = ${user}`;
  }
}

/** Removes from a visible `row` what is personal to another user. */
export function redactRow(table: SyncedTable, row: Row, userId: string): Row {
  const isProjectOfAnotherUser = table === 'project' && 'ownerId' in row && row.ownerId !== userId;
  return isProjectOfAnotherUser ? { ...(row as Row<'project'>), lifeAreaId: null } : row;
}
