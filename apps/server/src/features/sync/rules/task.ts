import type { Task } from '@longarc/core/rows/task';

import { ChangeRejectedError } from '../rejection';
import type { SyncTransaction } from '../syncTransaction';
import { listOwnTeams } from './ownTeams';
import { saveTasks } from './saveTasks';
import type { TableRules } from './tableRules';

export async function createTaskRules(transaction: SyncTransaction): Promise<TableRules<Task>> {
  const { userId } = transaction;
  const teams = await listOwnTeams(transaction);
  const teamsByProjectId = new Map(
    teams.flatMap((team) => team.projectIds.map((id) => [id, team] as const)),
  );
  const findTeam = (task?: Task) =>
    task?.projectId ? teamsByProjectId.get(task.projectId) : undefined;
  const listViewerIds = (task: Task) => findTeam(task)?.memberIds ?? [task.ownerId];

  function resolveAssignment(
    previous: Task | undefined,
    next: Task,
  ): Pick<Task, 'assigneeId' | 'assignedById'> {
    const { assigneeId } = next;
    const isUnchanged = previous?.assigneeId === assigneeId;
    if (assigneeId !== null && listViewerIds(next).includes(assigneeId)) {
      return { assigneeId, assignedById: isUnchanged ? previous.assignedById : userId };
    }
    // A task that moves away from its assignee's team becomes unassigned.
    if (assigneeId === null || isUnchanged) return { assigneeId: null, assignedById: null };
    throw new ChangeRejectedError('invalid_reference', 'Only members of the team can be assigned.');
  }

  return {
    constrain(previous, next) {
      const previousTeam = findTeam(previous);
      const nextTeam = findTeam(next);
      if (previousTeam && previousTeam !== nextTeam && next.ownerId !== userId) {
        throw new ChangeRejectedError(
          'forbidden',
          'Only its creator can move a task out of the team.',
        );
      }
      if (nextTeam && next.repeat) {
        throw new ChangeRejectedError('invalid_input', 'A task in a shared project can’t repeat.');
      }
      return { ...next, ...resolveAssignment(previous, next) };
    },

    save: (writes) => saveTasks(transaction, writes, listViewerIds),
  };
}
