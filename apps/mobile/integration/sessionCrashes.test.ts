import { startTestServer, TEST_PASSWORD } from '@longarc/server/test/testServer';
import { createTestDependencies } from '@test/testDependencies';
import { expect, it } from 'vitest';

import { findActiveSession } from '@/data/repositories/sessionSummaries';
import { createAuthService } from '@/services/auth/authService';

import { listSessions, runActionAt, startSessionAt } from './sessionActions';

const api = await startTestServer();

/** What the user does. A command that a kill interrupts is issued again after the restart. */
const COMMANDS = [
  (app) => startSessionAt(app, '09:00', async () => false),
  (app) => runActionAt(app, '09:05', 'pause'),
  (app) => runActionAt(app, '09:07', 'resume'),
  async (app) => (await app.store.read(findActiveSession)) && runActionAt(app, '09:30', 'finish'),
].flatMap((command) => [command, (app) => app.account.sync.syncNow()]);

/** Suspends a process for good at its `killStep`th commit, request or reply. */
function createKillSwitch(killStep) {
  let stepCount = 0;
  let resolveKilled;
  return {
    killed: new Promise((resolve) => (resolveKilled = resolve)),
    async passStep() {
      stepCount += 1;
      if (stepCount < killStep) return;
      resolveKilled(true);
      await new Promise(() => {});
    },
  };
}

/** Starts the app's services on the SQLite files and tokens of `device`. */
function launchProcess({ sqliteStorage, tokenStore }, passStep = async () => {}) {
  async function openDatabase(fileName) {
    const connection = await sqliteStorage.openDatabase(fileName);
    // SQLite rolls back the open transaction of a dead process, if there is one.
    await connection.executeScript('ROLLBACK').catch(() => {});
    return {
      ...connection,
      async executeScript(sql) {
        if (sql === 'COMMIT') await passStep();
        return connection.executeScript(sql);
      },
    };
  }

  async function sendRequest(url, init) {
    await passStep();
    const response = await fetch(url, init);
    await passStep();
    return response;
  }

  const dependencies = createTestDependencies(
    { apiUrl: api.url, fetch: sendRequest },
    { tokenStore, sqliteStorage: { ...sqliteStorage, openDatabase } },
  );
  return createAuthService(dependencies);
}

const toApp = (account) => ({ account, store: account.store, clock: account.dependencies.clock });

/** Works one session with a kill at `killStep`. Returns false when it took fewer steps than that. */
async function runSessionWithKill(device, killStep) {
  const { killed, passStep } = createKillSwitch(killStep);
  const remainingCommands = [...COMMANDS];

  async function runCommands(auth) {
    const app = toApp(await auth.restoreAccount());
    while (remainingCommands.length > 0) {
      await remainingCommands[0](app);
      remainingCommands.shift();
    }
    await app.account.sync.syncNow();
    app.account.sync.stop();
    return false;
  }

  const wasKilled = await Promise.race([killed, runCommands(launchProcess(device, passStep))]);
  if (wasKilled) await runCommands(launchProcess(device));
  return wasKilled;
}

it('loses no session and counts none twice, at whichever step the app is killed', async () => {
  const user = await api.signUp();
  const device = createTestDependencies({});
  const auth = launchProcess(device);
  await auth.signIn({ email: user.profile.email, password: TEST_PASSWORD });
  const { account } = auth.state.getState();
  await account.sync.syncNow();

  let runCount = 1;
  while (await runSessionWithKill(device, runCount)) runCount += 1;

  const expected = Array(runCount).fill({ state: 'finished', focusedSec: 1_680, deleted: false });
  expect(runCount).toBeGreaterThan(COMMANDS.length * 2);
  expect(await user.pullRows('focusSession')).toMatchObject(expected);
  expect(await listSessions(account)).toMatchObject(expected);
}, 180_000);
