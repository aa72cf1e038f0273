import { once } from 'node:events';

import { buildTask } from '@longarc/core/test/builders';
import { describe, expect, it, onTestFinished } from 'vitest';

import { lockChangeLog } from '../../test/changeLogLock';
import { startDatabaseProxy } from '../../test/databaseProxy';
import { openEventSocket } from '../../test/eventSocket';
import { startTestServer } from '../../test/testServer';
import { createTestUser } from '../../test/testUser';
import { createServer } from '../createServer';

const DAY_SEC = 86_400;

const api = await startTestServer();
const { databaseUrl } = api.dependencies;

/** Starts another instance on the same database, and records its log. */
async function startInstance(overrides = {}) {
  const logLines = [];
  const logger = { stream: { write: (line) => logLines.push(line) } };
  const server = createServer({ ...api.dependencies, logger, ...overrides });
  onTestFinished(() => server.close());
  return { server, logLines, url: await server.listen({ host: '127.0.0.1', port: 0 }) };
}

it('tells a device on one instance of a push to another', async () => {
  const user = await api.signUp();
  const socket = await openEventSocket((await startInstance()).url, user);

  const [[message]] = await Promise.all([
    once(socket, 'message'),
    user.pushRow('task', buildTask()),
  ]);

  expect(String(message)).toBe('pull');
});

describe('a database restart', () => {
  async function startBehindProxy() {
    const proxy = await startDatabaseProxy(databaseUrl);
    onTestFinished(proxy.stop);
    const instance = await startInstance({ databaseUrl: proxy.url });
    const directUser = await api.signUp();
    const user = createTestUser(instance.server, directUser);
    await user.pull();
    return { ...instance, proxy, user, directUser };
  }

  const sendPush = (user, row) =>
    user.request('POST', '/sync/push', { changes: [{ table: 'task', row }] });

  it('shows in the log as the cause of a 500', async () => {
    const { proxy, user, logLines } = await startBehindProxy();
    proxy.stop();

    await sendPush(user, buildTask());

    expect(logLines.find((line) => line.includes('Request failed'))).toMatch(
      /DatabaseNotReachable|ConnectionClosed|Connection terminated/,
    );
  });

  it('rolls back a push that it interrupts', async () => {
    const { proxy, user, directUser } = await startBehindProxy();
    const lock = await lockChangeLog(databaseUrl);
    const push = sendPush(user, buildTask());
    await lock.waitForBlockedPush();

    proxy.stop();
    await lock.release();

    expect((await push).status).toBe(500);
    expect(await directUser.pullRows('task')).toEqual([]);
  });

  it('needs no restart of the server', async () => {
    const { proxy, user } = await startBehindProxy();
    proxy.stop();
    await user.request('GET', '/health');

    await proxy.start();

    expect((await sendPush(user, buildTask())).status).toBe(200);
  });

  it('is followed by a message for the changes that the listener missed', async () => {
    const { proxy, url, user, directUser } = await startBehindProxy();
    const socket = await openEventSocket(url, user);
    proxy.stop();
    await directUser.pushRow('task', buildTask());

    const [[message]] = await Promise.all([once(socket, 'message'), proxy.start()]);

    expect(String(message)).toBe('pull');
  });

  it('does not stop the messages for later changes', async () => {
    const { proxy, url, user } = await startBehindProxy();
    const socket = await openEventSocket(url, user);
    proxy.stop();
    await Promise.all([once(socket, 'message'), proxy.start()]);

    const [[message]] = await Promise.all([once(socket, 'message'), sendPush(user, buildTask())]);

    expect(String(message)).toBe('pull');
  });
});

it('keeps the values that a database error quotes out of the log', async () => {
  const { server, logLines } = await startInstance();
  const user = createTestUser(server, await api.signUp());
  await server.prisma.$executeRaw`ALTER TABLE "Task" ADD CHECK (title NOT LIKE 'Confidential%')`;

  await user.request('POST', '/sync/push', {
    changes: [{ table: 'task', row: buildTask({ title: 'Confidential plan' }) }],
  });

  expect(logLines.join()).toContain('"sqlState":"23514"');
  expect(logLines.join()).not.toContain('Confidential');
});

describe('a shutdown', () => {
  it('answers a push that is in flight, without waiting for its connection to idle out', async () => {
    const { server, url } = await startInstance();
    const { accessToken } = await api.signUp();
    const lock = await lockChangeLog(databaseUrl);
    const push = fetch(`${url}/sync/push`, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify({ changes: [{ table: 'task', row: buildTask() }] }),
    });
    await lock.waitForBlockedPush();

    await Promise.all([server.close(), lock.release()]);

    expect(await (await push).json()).toEqual({ rejected: [] });
  });

  it('closes the event sockets', async () => {
    const { server, url } = await startInstance();
    const socket = await openEventSocket(url, await api.signUp());

    await server.close();

    await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
  });
});

describe('the cleanup at start-up', () => {
  const { signIn, mailedCode } = api.server.prisma;

  async function runCleanupAfterDays(dayCount) {
    api.clock.advanceSeconds(dayCount * DAY_SEC);
    await (await startInstance()).server.close();
  }

  it.each([
    { dayCount: 399, signInCount: 1 },
    { dayCount: 401, signInCount: 0 },
  ])(
    'leaves $signInCount sign-ins after $dayCount idle days',
    async ({ dayCount, signInCount }) => {
      const user = await api.signUp();

      await runCleanupAfterDays(dayCount);

      expect(await signIn.count({ where: { userId: user.id } })).toBe(signInCount);
    },
  );

  it.each([
    { dayCount: 0, codeCount: 1 },
    { dayCount: 2, codeCount: 0 },
  ])('leaves $codeCount mailed codes after $dayCount days', async ({ dayCount, codeCount }) => {
    const user = await api.signUp();
    await user.request('POST', '/auth/email-verification');

    await runCleanupAfterDays(dayCount);

    expect(await mailedCode.count({ where: { userId: user.id } })).toBe(codeCount);
  });
});
