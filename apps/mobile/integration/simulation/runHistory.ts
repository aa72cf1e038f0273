import { randomInt, randomUUID } from 'node:crypto';

import { teamReplySchema } from '@longarc/core/api/teams';
import { buildHabit } from '@longarc/core/test/builders';
import { signUp } from '@longarc/server/features/auth/signUp';
import { createSignIn } from '@longarc/server/features/auth/tokens';
import { buildSignUpRequest, SERVER_TIME } from '@longarc/server/test/testServer';

import { insertRow } from '@/data/repositories/rows';

import { checkInvariants, listLeakedChanges } from './invariants';
import { createSimulatedDevice } from './simulatedDevice';
import { createSimulatedNetwork } from './simulatedNetwork';
import { addMember, runLocalEdit, runStep } from './steps';

/** Runs `steps` on two devices of a team's owner and one of a member, then checks the invariants. */
export async function runHistory(api, { clockOffsetsMs, steps }) {
  api.clock.setTime(SERVER_TIME);
  const simulation = await createSimulation(api, clockOffsetsMs);
  try {
    await createInitialRows(simulation);
    await syncDevices(simulation.devices);
    for (const step of steps) await runStep(simulation, step);
    await syncDevices(simulation.devices);
    // All but the last device have yet to pull what the later ones pushed.
    await syncDevices(simulation.devices.slice(0, -1));
    await checkInvariants(simulation);
  } finally {
    for (const device of simulation.devices) await device.dispose();
  }
}

async function createSimulation(api, clockOffsetsMs) {
  const owner = await createUser(api, '2027-02');
  const member = await createUser(api, '2027-03');
  const simulation = {
    api,
    owner,
    member,
    teamId: randomUUID(),
    devices: [],
    /** In order of creation. */
    rowIds: [],
    edits: [],
    sessions: [],
    leakedChanges: [],
    failedRequests: [],
  };
  for (const [index, user] of [owner, owner, member].entries()) {
    simulation.devices.push(await createDevice(simulation, user, clockOffsetsMs[index]));
  }
  return simulation;
}

/** The user plans tasks only for days of `planMonth`, which makes a leaked plan recognizable. */
async function createUser({ server }, planMonth) {
  const { profile } = await signUp(server, buildSignUpRequest());
  await server.prisma.profile.update({ where: { id: profile.id }, data: { emailVerified: true } });
  return { id: profile.id, email: profile.email, profile, planMonth, isInTeam: true };
}

async function createDevice(simulation, user, offsetMs) {
  const { api, leakedChanges, failedRequests } = simulation;
  const clock = { offsetMs, now: () => new Date(api.clock.now().getTime() + offsetMs) };
  // An address of its own keeps thousands of histories under the rate limit.
  const address = `127.0.${randomInt(256)}.${randomInt(256)}`;
  const network = createSimulatedNetwork(api.server, address, {
    onReply({ url }, reply) {
      if (reply.statusCode >= 500) failedRequests.push(url);
      if (url.startsWith('/sync/pull') && reply.statusCode === 200) {
        leakedChanges.push(...listLeakedChanges(simulation, user, reply.json().changes));
      }
    },
    onEditInFlight: () => runLocalEdit(simulation, device, { action: 'renameTask' }),
  });
  const tokens = await createSignIn(api.server, user.id);
  const device = await createSimulatedDevice({ ...tokens, profile: user.profile }, network, clock);
  return device;
}

/** Creates the team, with a project and a task for devices to contend over, and a habit. */
async function createInitialRows(simulation) {
  const [device] = simulation.devices;
  await device.account.api.send({
    method: 'POST',
    path: '/teams',
    body: { id: simulation.teamId, name: 'Studio North' },
    replySchema: teamReplySchema,
  });
  await addMember(simulation);
  await runLocalEdit(simulation, device, { action: 'createProject' });
  await runLocalEdit(simulation, device, { action: 'createTask' });
  await device.account.store.write((transaction) =>
    insertRow(transaction, 'habit', buildHabit({ type: 'numeric' })),
  );
}

async function syncDevices(devices) {
  for (const { account } of devices) await account.sync.syncNow();
}
