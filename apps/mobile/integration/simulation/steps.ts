import { activeSessionReplySchema, sessionReplySchema } from '@longarc/core/api/sessions';
import { invitationReplySchema } from '@longarc/core/api/teams';
import { getCommandTime } from '@longarc/core/sessions/transitions';

import { NetworkError } from '@/data/api/errors';
import { emptyReplySchema } from '@/data/api/sendRequest';
import { findActiveSession } from '@/data/repositories/sessionSummaries';
import { UserError } from '@/data/userError';
import { startSession } from '@/services/sessions/startSession';

import { markPlansAsErasable, recordEdits } from './editLog';
import { chooseRow, LOCAL_EDITS } from './localEdits';

const WATCH_ACTIONS = ['pause', 'resume', 'finish'];

/** The steps that involve the server or the app's process. */
const DEVICE_ACTIONS = {
  sync: (_simulation, { account }) => account.sync.syncNow(),

  restart: (_simulation, device) => device.restart(),

  repeatLastPush: (_simulation, { network, clock }) => network.repeatLastPush(clock.now()),

  toggleMembership(simulation, device) {
    // Without faults the simulation knows who is in the team at every moment.
    device.network.setFault(null);
    return simulation.member.isInTeam ? removeMember(simulation, device) : addMember(simulation);
  },

  async startSession({ rowIds, sessions }, { account, userId }, { rowIndex, optionIndex }) {
    const { store, sync } = account;
    const task = await store.read((context) => chooseRow(context, 'task', rowIds, rowIndex));
    const setup = { plannedMin: 25, presetId: null, goalId: null, taskId: task?.id ?? null };
    let startedSession;
    await startSession(account, setup, {
      onStarted: () => (startedSession = store.read(findActiveSession)),
      confirmFinish: async () => optionIndex % 2 === 0,
    });
    if (startedSession) {
      const { id } = await startedSession;
      rowIds.push(id);
      sessions.push({ id, userId });
    }
    // Waits for the run that a start requests.
    await sync.syncNow();
  },

  async sendWatchCommand(_simulation, { account: { api }, clock }, { optionIndex }) {
    const { session } = await api.send({
      method: 'GET',
      path: '/sessions/active',
      replySchema: activeSessionReplySchema,
    });
    if (!session) return;
    await api.send({
      method: 'POST',
      path: `/sessions/${session.id}/${WATCH_ACTIONS[optionIndex % WATCH_ACTIONS.length]}`,
      body: { occurredAt: getCommandTime(session, clock.now()) },
      replySchema: sessionReplySchema,
    });
  },
};

export async function runStep(simulation, step) {
  const device = simulation.devices[step.deviceIndex];
  simulation.api.clock.advanceSeconds(step.delaySec);
  if (step.action in LOCAL_EDITS) return runLocalEdit(simulation, device, step);

  device.network.setFault(step.fault);
  try {
    await DEVICE_ACTIONS[step.action](simulation, device, step);
  } catch (error) {
    if (!(step.fault && error instanceof NetworkError)) throw error;
  }
  device.network.setFault(null);
}

export async function runLocalEdit(simulation, device, { action, rowIndex = 0, optionIndex = 0 }) {
  const { owner, member, teamId, rowIds, edits } = simulation;
  const input = {
    rowIndex,
    optionIndex,
    rowIds,
    teamId,
    userIds: [owner.id, member.id],
    planMonth: (device.userId === owner.id ? owner : member).planMonth,
    text: `Text ${edits.length}`,
  };
  try {
    const newEdits = await device.account.store.write((transaction) =>
      recordEdits(transaction, device, () => LOCAL_EDITS[action](transaction, input)),
    );
    edits.push(...newEdits);
    rowIds.push(...newEdits.filter(({ field }) => field === 'id').map(({ id }) => id));
  } catch (error) {
    // The app refused the edit and told the user why.
    if (!(error instanceof UserError)) throw error;
  }
}

export async function addMember({ teamId, member, devices: [ownerDevice, , memberDevice] }) {
  const { invitation } = await ownerDevice.account.api.send({
    method: 'POST',
    path: `/teams/${teamId}/invitations`,
    body: { email: member.email },
    replySchema: invitationReplySchema,
  });
  await memberDevice.account.api.send({
    method: 'POST',
    path: `/invitations/${invitation.id}/accept`,
    replySchema: emptyReplySchema,
  });
  member.isInTeam = true;
}

/** On a device of the owner this removes the member, and on the member's own it leaves the team. */
async function removeMember({ teamId, member, edits }, device) {
  await device.account.api.send({
    method: 'DELETE',
    path: `/teams/${teamId}/members/${member.id}`,
    replySchema: emptyReplySchema,
  });
  member.isInTeam = false;
  markPlansAsErasable(edits, member.id);
}
