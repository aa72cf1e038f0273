import type { SyncTransaction } from '../syncTransaction';

export interface TeamEntry {
  id: string;
  ownerId: string;
  memberIds: string[];
  projectIds: string[];
}

/** Lists the teams that the user of `transaction` belongs to. */
export function listOwnTeams({ db, userId }: SyncTransaction): Promise<TeamEntry[]> {
  return db.$queryRaw`
    SELECT id, "ownerId",
      ARRAY(SELECT "userId" FROM "TeamMember" WHERE "teamId" = team.id) AS "memberIds",
      ARRAY(SELECT id FROM "Project" WHERE "teamId" = team.id) AS "projectIds"
    FROM "Team" AS team
    WHERE id IN (SELECT "teamId" FROM "TeamMember" WHERE "userId" = ${userId}::uuid)`;
}
