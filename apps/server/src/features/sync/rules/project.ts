import type { Project } from '@longarc/core/rows/project';

import { ChangeRejectedError } from '../rejection';
import type { SyncTransaction } from '../syncTransaction';
import { saveWrites } from '../writeRows';
import { listOwnTeams } from './ownTeams';
import type { TableRules } from './tableRules';

export async function createProjectRules(
  transaction: SyncTransaction,
): Promise<TableRules<Project>> {
  const { userId } = transaction;
  const teams = await listOwnTeams(transaction);
  const findTeam = (project: Project) => teams.find((team) => team.id === project.teamId);

  return {
    constrain(previous, next) {
      if (!previous) return next;
      if (next.teamId !== previous.teamId) {
        throw new ChangeRejectedError('forbidden', 'A project can’t move into or out of a team.');
      }
      if (previous.ownerId === userId) return next;
      if (next.deleted !== previous.deleted && findTeam(previous)?.ownerId !== userId) {
        throw new ChangeRejectedError(
          'forbidden',
          'Only its creator or the team’s owner can delete a shared project.',
        );
      }
      return { ...next, lifeAreaId: previous.lifeAreaId };
    },

    save: (writes) =>
      saveWrites(
        transaction,
        'project',
        writes,
        (project) => findTeam(project)?.memberIds ?? [userId],
      ),
  };
}
