import { randomUUID } from 'node:crypto';

import { backUpDatabase } from '@longarc/server/test/databaseBackup';
import { createSharedProject } from '@longarc/server/test/sharedProject';
import { startTestServer, TEST_PASSWORD } from '@longarc/server/test/testServer';
import { describe, expect, it } from 'vitest';

import { countUnreadItems } from '@/data/repositories/inbox';
import { listTeams } from '@/data/repositories/teams';
import { createTeam } from '@/services/teams';

import { signInDevice, signInTwoDevices } from './testDevice';

const api = await startTestServer();

/** Creates a project on a phone, and restores the server to a backup from before that. */
async function loseProject() {
  const user = await api.signUp();
  const phone = await signInDevice(api, user);
  const restoreDatabase = await backUpDatabase(api);
  const project = await phone.insertRow('project', { name: 'Created after the backup' });
  await phone.syncNow();
  await restoreDatabase();
  return { user, phone, project };
}

it('gives a restored server the rows that its backup lacks', async () => {
  const { user, phone, project } = await loseProject();

  await phone.syncNow();

  expect(await user.pullRow('project', project.id)).toEqual(project);
});

it('resends a lost row before a pending edit that refers to it', async () => {
  const { phone, project } = await loseProject();

  await phone.insertRow('task', { title: 'Pending', projectId: project.id });
  await phone.syncNow();

  expect(await phone.listRejectedChanges()).toEqual([]);
});

it('resends after the next sign-in when the restore ended the last one', async () => {
  const { user, phone, project } = await loseProject();
  await api.server.prisma.signIn.deleteMany();
  await phone.syncNow().catch(() => {});

  await phone.auth.signIn({ email: user.profile.email, password: TEST_PASSWORD });
  await phone.auth.state.getState().account.sync.syncNow();

  expect(await api.server.prisma.project.count({ where: { id: project.id } })).toBe(1);
});

describe('an offline edit of one field and a lost edit of another', () => {
  it.each([
    { order: 'earlier', offlineDelaySec: 10 },
    { order: 'later', offlineDelaySec: 30 },
  ])('both stay when the offline one is $order', async ({ offlineDelaySec }) => {
    const { user, phone, tablet } = await signInTwoDevices(api);
    const task = await phone.insertRow('task', { title: 'Call the bank' });
    await phone.syncNow();
    await tablet.syncNow();
    const restoreDatabase = await backUpDatabase(api);
    api.clock.advanceSeconds(60);
    tablet.disconnect();
    tablet.clock.advanceSeconds(offlineDelaySec);
    await tablet.updateRow('task', task.id, { notes: 'Offline' });
    phone.clock.advanceSeconds(20);
    await phone.updateRow('task', task.id, { title: 'Renamed' });
    await phone.syncNow();

    await restoreDatabase();
    await phone.syncNow();
    await tablet.reconnect();

    expect(await user.pullRow('task', task.id)).toMatchObject({
      title: 'Renamed',
      notes: 'Offline',
    });
  });
});

describe('a team that the backup lacks', () => {
  async function loseTeam() {
    const phone = await signInDevice(api, await api.signUp());
    const restoreDatabase = await backUpDatabase(api);
    const { team } = await createTeam(phone.account, { id: randomUUID(), name: 'Reading group' });
    await phone.insertRow('project', { name: 'Spring list', teamId: team.id });
    await phone.syncNow();
    await restoreDatabase();
    await phone.syncNow();
    return phone;
  }

  it('leaves the device', async () => {
    const phone = await loseTeam();

    expect(await phone.store.read(listTeams)).toEqual([]);
  });

  it('has its work kept in the "Couldn’t sync" list', async () => {
    const phone = await loseTeam();

    expect(await phone.listRejectedChanges()).toMatchObject([{ row: { name: 'Spring list' } }]);
  });
});

it('drops an Inbox item that the backup lacks without listing it', async () => {
  const { owner, member, task } = await createSharedProject(api);
  const phone = await signInDevice(api, member);
  const restoreDatabase = await backUpDatabase(api);
  await owner.pushEdit('task', task, { assigneeId: member.id });
  await phone.syncNow();

  await restoreDatabase();
  await phone.syncNow();

  expect(await phone.store.read(countUnreadItems)).toBe(0);
  expect(await phone.listRejectedChanges()).toEqual([]);
});
