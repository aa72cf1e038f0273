import type { Db } from '../../../database/client';
import { Prisma } from '../../../generated/client';
import type { SyncTransaction } from '../syncTransaction';

export interface TeamEntry {
  id: string;
  ownerId: string;
  name: string;
  /** In order of joining. */
  memberIds: string[];
  projectIds: string[];
}

/** Lists the teams that satisfy the SQL `condition`. */
export function listTeams(db: Db, condition: Prisma.Sql): Promise<TeamEntry[]> {
  return db.$queryRaw`
    SELECT id, "ownerId", name,
      ARRAY(SELECT "userId" FROM "TeamMember" WHERE "teamId" = team.id ORDER BY "joinedAt", id) AS "memberIds",
      ARRAY(SELECT id FROM "Project" WHERE "teamId" = team.id) AS "projectIds"
    FROM "Team" AS team WHERE ${condition}`;
}

/** Lists the teams that the user of `transaction` belongs to. */
export function listOwnTeams({ db, userId }: SyncTransaction): Promise<TeamEntry[]> {
  return listTeams(
    db,
    Prisma.sql`id IN (SELECT "teamId" FROM "TeamMember" WHERE "userId" = ${userId}::uuid)`,
  );
}
