import type { TeamEntry } from '../sync/rules/ownTeams';
import type { SyncTransaction } from '../sync/syncTransaction';

/**
 * Logs every row that members of `team` share. The next pull delivers them to a recipient who has
 * joined, and lists them as removed for one who has left.
 */
export async function logTeamRows(
  { db, logChange }: SyncTransaction,
  team: TeamEntry,
  recipientIds: string[],
): Promise<void> {
  logChange(recipientIds, 'team', team.id);

  const select = { id: true };
  const memberships = await db.teamMember.findMany({ where: { teamId: team.id }, select });
  const tasks = await db.task.findMany({ where: { projectId: { in: team.projectIds } }, select });
  for (const { id } of memberships) logChange(recipientIds, 'teamMember', id);
  for (const id of team.projectIds) logChange(recipientIds, 'project', id);
  for (const { id } of tasks) logChange(recipientIds, 'task', id);
}
