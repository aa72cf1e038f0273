import { buildTask } from '@longarc/core/test/builders';
import { lockChangeLog } from '@longarc/server/test/changeLogLock';
import { startServerProcess } from '@longarc/server/test/serverProcess';
import { startTestServer } from '@longarc/server/test/testServer';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { countUnsyncedRows } from '@/data/sync/outbox';

import { signInDevice, signInTwoDevices } from './testDevice';

const DAY_SEC = 86_400;

const api = await startTestServer();

async function signInPhone() {
  const user = await api.signUp();
  return { user, phone: await signInDevice(api, user) };
}

const createErrorResponse = (status, code, headers = {}) =>
  Response.json({ code, message: 'Try again.' }, { status, headers });

const createHtmlResponse = (status) => new Response('<html>Welcome</html>', { status });

describe.each([
  ['a 429', () => createErrorResponse(429, 'rate_limited', { 'retry-after': '1' })],
  ['a 500', () => createErrorResponse(500, 'server_error')],
  ['a 400 for every request', () => createErrorResponse(400, 'invalid_input')],
  ['a captive portal’s page with status 200', () => createHtmlResponse(200)],
  ['a captive portal’s page with status 401', () => createHtmlResponse(401)],
])('after %s', (_description, createResponse) => {
  it('an edit stays pending and is retried unasked', async () => {
    const { user, phone } = await signInPhone();
    phone.transport.fetch = async () => createResponse();
    const task = await phone.insertRow('task', { title: 'Call the bank' });
    await expect(phone.syncNow()).rejects.toThrow();

    phone.transport.fetch = fetch;

    await expect.poll(() => user.pullRow('task', task.id), { interval: 250 }).toEqual(task);
  });
});

it('delivers an edit whose server was killed in the middle of the push', async () => {
  const { user, phone } = await signInPhone();
  const serverProcess = await startServerProcess(api);
  const lock = await lockChangeLog(api.dependencies.databaseUrl);
  phone.transport.fetch = (url, init) => fetch(url.replace(api.url, serverProcess.url), init);
  const task = await phone.insertRow('task', { title: 'Call the bank' });
  await lock.waitForBlockedPush();

  await serverProcess.kill();
  await lock.release();
  phone.transport.fetch = fetch;
  await phone.syncNow();

  expect(await user.pullRows('task')).toEqual([task]);
});

it('stays signed in when the reply to a refresh is lost', async () => {
  const { phone } = await signInPhone();
  api.clock.advanceSeconds(3_600);
  phone.transport.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (url.endsWith('/auth/refresh')) throw new TypeError('Network request failed');
    return response;
  };
  await expect(phone.syncNow()).rejects.toThrow();

  phone.transport.fetch = fetch;
  await phone.syncNow();

  expect(phone.auth.state.getState().account).toBe(phone.account);
});

describe('behind a proxy that refuses large bodies', () => {
  async function signInBehindProxy() {
    const { user, phone } = await signInPhone();
    phone.transport.fetch = async (url, init) =>
      init.body?.length > 10_000 ? createHtmlResponse(413) : fetch(url, init);
    return { user, phone };
  }

  async function pushOversizeEdit() {
    const { phone } = await signInBehindProxy();
    const task = await phone.insertRow('task', { title: 'Thesis', notes: 'Short' });
    await phone.updateRow('task', task.id, { notes: 'x'.repeat(20_000) });
    await phone.syncNow();
    return { phone, task };
  }

  it('the changes beside an oversize one are delivered', async () => {
    const { user, phone } = await signInBehindProxy();
    phone.disconnect();
    for (const length of [6_000, 20_000, 6_000, 6_000]) {
      await phone.insertRow('task', { title: 'Long', notes: 'x'.repeat(length) });
    }

    await phone.reconnect();

    expect(await user.pullRows('task')).toHaveLength(3);
  });

  it('an oversize change is kept in the "Couldn’t sync" list', async () => {
    const { phone } = await pushOversizeEdit();

    expect(await phone.listRejectedChanges()).toMatchObject([
      { row: { notes: 'x'.repeat(20_000) }, message: 'This is too long for the server to accept.' },
    ]);
  });

  it('the row of an oversize change returns to the server’s version', async () => {
    const { phone, task } = await pushOversizeEdit();

    expect(await phone.findRow('task', task.id)).toEqual(task);
  });
});

describe('a failed SQLite write', () => {
  /** Makes `event`, such as `INSERT ON outbox`, fail until the returned function is called. */
  async function injectWriteFailure({ store }, event) {
    const runSql = (statement) => store.write(({ db }) => db.run(sql.raw(statement)));
    await runSql(
      `CREATE TRIGGER failure BEFORE ${event} BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
    );
    return () => runSql('DROP TRIGGER failure');
  }

  async function syncWithWriteFailure(phone, event) {
    const removeFailure = await injectWriteFailure(phone, event);
    await expect(phone.reconnect()).rejects.toThrow();
    await removeFailure();
    expect(phone.dependencies.reportedErrors.splice(0)).not.toEqual([]);
  }

  it('of an outbox entry fails the whole edit', async () => {
    const { phone } = await signInPhone();
    const task = buildTask();
    await injectWriteFailure(phone, 'INSERT ON outbox');

    await expect(phone.insertRow('task', task)).rejects.toThrow();

    expect(await phone.findRow('task', task.id)).toBeNull();
  });

  it('of a pulled row does not advance the cursor', async () => {
    const { user, phone } = await signInPhone();
    const task = buildTask({ ownerId: user.id });
    await user.pushRow('task', task);

    await syncWithWriteFailure(phone, 'INSERT ON task');
    await phone.syncNow();

    expect(await phone.findRow('task', task.id)).toEqual(task);
  });

  it('after a push repeats it without undoing a later edit', async () => {
    const { user, phone } = await signInPhone();
    phone.disconnect();
    const task = await phone.insertRow('task', { title: 'Call the bank' });
    await syncWithWriteFailure(phone, 'DELETE ON outbox');
    api.clock.advanceSeconds(5);
    await user.pushEdit('task', task, { title: 'Renamed' }, api.clock.now().toISOString());

    await phone.syncNow();

    expect((await phone.findRow('task', task.id)).title).toBe('Renamed');
    expect(await phone.store.read(countUnsyncedRows)).toBe(0);
  });
});

describe('a device that was offline for 100 days', () => {
  function advanceDays(dayCount, devices) {
    for (const { clock } of [api, ...devices]) clock.advanceSeconds(dayCount * DAY_SEC);
  }

  /** Renames a task offline on the first day, while another device applies `patch` on the last. */
  async function syncStaleRename(patch) {
    const { phone, tablet } = await signInTwoDevices(api);
    const task = await phone.insertRow('task', { title: 'Call the bank' });
    await phone.syncNow();
    await tablet.syncNow();
    tablet.disconnect();
    await tablet.updateRow('task', task.id, { title: 'Stale' });
    advanceDays(100, [phone, tablet]);
    await phone.updateRow('task', task.id, patch);
    await phone.syncNow();
    await tablet.reconnect();
    return tablet.findRow('task', task.id);
  }

  it('delivers the work of every day', async () => {
    const { user, phone } = await signInPhone();
    phone.disconnect();
    for (let day = 1; day <= 100; day += 1) {
      await phone.insertRow('task', { title: `Day ${day}` });
      advanceDays(1, [phone]);
    }

    await phone.reconnect();

    expect(await api.server.prisma.task.count({ where: { ownerId: user.id } })).toBe(100);
  });

  it('does not overwrite a newer edit', async () => {
    expect(await syncStaleRename({ title: 'Newer' })).toMatchObject({ title: 'Newer' });
  });

  it('does not bring back a deleted task', async () => {
    expect(await syncStaleRename({ deleted: true })).toBeNull();
  });
});
