import { isSessionActive } from '@longarc/core/sessions/timing';
import { syncedTableSchema } from '@longarc/core/sync/tables';
import { pullChanges } from '@longarc/server/features/sync/pull';
import { expect } from 'vitest';

import { rejectedChanges } from '@/data/db/localTables';
import { countUnsyncedRows } from '@/data/sync/outbox';

import { listLostEdits } from './editLog';
import { listRows } from './simulatedDevice';

/** Lists the `changes` of a pull that `user` must not receive. */
export function listLeakedChanges(simulation, user, changes) {
  const isOwn = (row) => (row.ownerId ?? row.userId ?? row.invitedBy ?? row.id) === user.id;
  const isSharedProject = (projectId) =>
    simulation.edits.some(
      ({ id, field, value }) => id === projectId && field === 'teamId' && value,
    );
  const isShared = (table, row) =>
    ['team', 'teamMember'].includes(table) ||
    isSharedProject(table === 'task' ? row.projectId : row.id);

  return changes.filter(({ table, row }) => {
    const isVisible = isOwn(row) || (user.isInTeam && isShared(table, row));
    const hasPlanOfOtherUser = row.plannedDate && !row.plannedDate.startsWith(user.planMonth);
    return !isVisible || hasPlanOfOtherUser;
  });
}

/** Asserts what must hold once every device has synced without a fault. */
export async function checkInvariants(simulation) {
  const { api, devices, edits, leakedChanges, failedRequests, sessions } = simulation;
  const snapshots = await Promise.all(devices.map(readSnapshot));
  expect(failedRequests, 'requests answered with a 5xx status').toEqual([]);
  expect(leakedChanges, 'private rows sent to another user').toEqual([]);
  expect(listLostEdits(edits, snapshots), 'lost edits').toEqual([]);

  for (const { device, rows, unsyncedRowCount } of snapshots) {
    const { changes } = await pullChanges(api.server.prisma, device.userId, undefined);
    const serverRows = Object.fromEntries(changes.map(({ row }) => [row.id, row]));
    expect(device.reportedErrors, 'errors reported by a device').toEqual([]);
    expect(unsyncedRowCount, 'rows left in the outbox').toBe(0);
    expect(rows, 'rows of a device and of the server').toEqual(serverRows);

    const activeSessions = Object.values(rows).filter(
      (row) => isSessionActive(row) && !row.deleted,
    );
    const missingSessions = sessions.filter(
      ({ id, userId }) => userId === device.userId && !rows[id],
    );
    expect(activeSessions.length, 'active sessions').toBeLessThanOrEqual(1);
    expect(missingSessions, 'lost sessions').toEqual([]);
    expect(listLostFinishes(edits, device, rows), 'lost finishes').toEqual([]);
  }
}

/** Lists the sessions that the user finished on `device`, yet are active or ended by the server. */
function listLostFinishes(edits, device, rows) {
  return edits
    .filter((edit) => edit.device === device && edit.field === 'endedAt')
    .map(({ id }) => rows[id])
    .filter((session) => isSessionActive(session) || session.autoFinished);
}

function readSnapshot(device) {
  return device.account.store.read(async (context) => {
    const rows = {};
    for (const table of syncedTableSchema.options) {
      for (const row of await listRows(context, table)) rows[row.id] = row;
    }
    return {
      device,
      rows,
      rejectedChanges: await context.db.select().from(rejectedChanges),
      unsyncedRowCount: await countUnsyncedRows(context),
    };
  });
}
