import { deriveHealthConsentId } from '@longarc/core/sync/derivedIds';
import { buildHabit, TEST_USER_ID } from '@longarc/core/test/builders';
import { createFakeHealthSource } from '@test/fakeHealthSource';
import { createSignedInApp, createSignedOutApp } from '@test/testApp';

import { habitLogs } from '@/data/db/syncedTables';
import { listHealthConsents, revokeHealthConsent } from '@/data/repositories/healthConsents';
import { listHealthLinks } from '@/data/repositories/healthLinks';

import { runBackgroundRefresh } from '../../backgroundRefresh';
import { grantHealthConsent, refreshHealthLogs, requestHealthPermission } from '../refreshHealth';

function buildConsent(metric, revokedAt = null) {
  const consentedAt = '2027-01-01T00:00:00.000Z';
  const id = deriveHealthConsentId(TEST_USER_ID, metric);
  return {
    id,
    userId: TEST_USER_ID,
    metric,
    consentedAt,
    revokedAt,
    updatedAt: revokedAt ?? consentedAt,
  };
}

/** Creates an app in the background, where it reads only when a test makes it. */
async function createLinkedApp({
  metric = 'steps',
  hasConsent = true,
  health = {},
  habit = {},
  profile = {},
} = {}) {
  const healthSource = createFakeHealthSource(health);
  const linkedHabit = buildHabit({
    type: 'numeric',
    target: 8_000,
    healthMetric: metric,
    ...habit,
  });
  const app = await createSignedInApp({
    profile,
    rows: { habit: [linkedHabit] },
    dependencies: { healthSource },
  });
  app.dependencies.appLifecycle.setForeground(false);
  if (hasConsent) app.server.addChange('healthConsent', buildConsent(metric));
  await app.account.sync.syncNow();
  return {
    ...app,
    healthSource,
    listLogs: () => app.store.read(({ db }) => db.select().from(habitLogs).orderBy(habitLogs.date)),
    getStatus: async () =>
      (await app.store.read(listHealthLinks)).find((link) => link.metric === metric).status,
    revokeConsent: () => app.store.write((transaction) => revokeHealthConsent(transaction, metric)),
  };
}

function waitForChange(store, table) {
  return new Promise((resolve) => store.subscribe((tables) => tables.has(table) && resolve()));
}

describe('consent', () => {
  it('is required for the permission request and for every read', async () => {
    const { account, auth, healthSource } = await createLinkedApp({ hasConsent: false });

    await requestHealthPermission(account);
    await refreshHealthLogs(account);
    await runBackgroundRefresh(auth);

    expect(healthSource.calls).toEqual([]);
  });

  it('is recorded before the system is asked', async () => {
    const { account, store, healthSource } = await createLinkedApp({ hasConsent: false });
    let consentsAtRequest;
    healthSource.requestPermission = async () => {
      consentsAtRequest = await store.read(listHealthConsents);
    };

    await grantHealthConsent(account, ['steps']);

    expect(consentsAtRequest).toMatchObject([{ metric: 'steps' }]);
  });

  it('to one metric allows no read of another', async () => {
    const { account, healthSource } = await createLinkedApp({ hasConsent: false });

    await grantHealthConsent(account, ['sleepHours']);

    expect(healthSource.calls).toEqual(['request sleepHours']);
  });

  it('once revoked allows no permission request and no read', async () => {
    const { account, auth, healthSource, revokeConsent } = await createLinkedApp();

    await revokeConsent();
    await requestHealthPermission(account);
    await runBackgroundRefresh(auth);

    expect(healthSource.calls).toEqual([]);
  });

  it('once revoked keeps the logs', async () => {
    const { account, revokeConsent, listLogs } = await createLinkedApp();
    await refreshHealthLogs(account);

    await revokeConsent();

    expect(await listLogs()).toMatchObject([{ deleted: false }, { deleted: false }]);
  });

  it('revoked during a read discards its result', async () => {
    const { account, healthSource, revokeConsent, listLogs } = await createLinkedApp();
    healthSource.readTotal = () => revokeConsent().then(() => 5_200);

    await refreshHealthLogs(account);

    expect(await listLogs()).toEqual([]);
  });

  it('revoked on another device arrives before a background read', async () => {
    const { auth, server, healthSource } = await createLinkedApp();
    server.addChange('healthConsent', buildConsent('steps', '2027-01-14T08:00:00.000Z'));

    await runBackgroundRefresh(auth);

    expect(healthSource.calls).toEqual([]);
  });

  it('revoked on another device arrives before a foreground read', async () => {
    const { dependencies, server, store, healthSource } = await createLinkedApp();
    server.addChange('healthConsent', buildConsent('steps', '2027-01-14T08:00:00.000Z'));
    server.addChange('healthConsent', buildConsent('sleepHours'));
    server.addChange(
      'habit',
      buildHabit({ type: 'numeric', target: 8, healthMetric: 'sleepHours' }),
    );

    dependencies.appLifecycle.setForeground(true);
    await waitForChange(store, 'habitLog');

    expect(new Set(healthSource.calls)).toEqual(new Set(['read sleepHours']));
  });
});

describe('reading', () => {
  it.each([
    ['steps', 6_240],
    ['activeEnergy', 410],
    ['mindfulMinutes', 12],
    ['sleepHours', 7.5],
  ])('logs %s for yesterday and today when the app opens', async (metric, value) => {
    const { dependencies, store, listLogs } = await createLinkedApp({ metric });

    dependencies.appLifecycle.setForeground(true);
    await waitForChange(store, 'habitLog');

    expect(await listLogs()).toMatchObject([
      { date: '2027-01-13', value, source: 'health' },
      { date: '2027-01-14', value, source: 'health' },
    ]);
  });

  it('overwrites the log of a day on the next read', async () => {
    const { account, healthSource, listLogs } = await createLinkedApp({
      health: { values: { steps: 5_000 } },
    });
    await refreshHealthLogs(account);

    healthSource.state.values = { steps: 5_200 };
    await refreshHealthLogs(account);

    expect(await listLogs()).toMatchObject([{ value: 5_200 }, { value: 5_200 }]);
  });

  it('pushes an unchanged total once', async () => {
    const { auth, server } = await createLinkedApp();

    await runBackgroundRefresh(auth);
    await runBackgroundRefresh(auth);

    expect(server.pushedChanges.map(({ row }) => row.date)).toEqual(['2027-01-13', '2027-01-14']);
  });

  it('bounds a day by the profile’s time zone, across a clock change', async () => {
    const { account, clock, healthSource } = await createLinkedApp({
      profile: { timezone: 'Europe/Berlin' },
    });
    const readTotal = jest.spyOn(healthSource, 'readTotal');
    clock.setTime('2027-03-28T12:00:00.000Z');

    await refreshHealthLogs(account);

    expect(readTotal).toHaveBeenLastCalledWith('steps', {
      start: '2027-03-27T23:00:00.000Z',
      end: '2027-03-28T22:00:00.000Z',
    });
  });

  it('works offline', async () => {
    const { auth, dependencies, listLogs } = await createLinkedApp();
    dependencies.network.setConnected(false);

    await runBackgroundRefresh(auth);

    expect(await listLogs()).toHaveLength(2);
  });

  it('logs no zero for a day without samples', async () => {
    const { account, listLogs } = await createLinkedApp({ health: { values: {} } });

    await refreshHealthLogs(account);

    expect(await listLogs()).toEqual([]);
  });

  it.each([
    ['the permission is denied', { health: { permission: 'denied' } }],
    ['the system has not been asked', { health: { permission: 'undetermined' } }],
    ['background reads are not possible', { health: { canReadInBackground: false } }],
    ['the habit is archived', { habit: { archived: true } }],
  ])('does not happen when %s', async (_description, options) => {
    const { auth, healthSource } = await createLinkedApp(options);

    await runBackgroundRefresh(auth);

    expect(healthSource.calls).toEqual([]);
  });
});

describe('the status of a link', () => {
  it.each([
    ['denied', { permission: 'denied' }],
    ['unavailable', { permission: 'unavailable' }],
    ['noData', { values: {} }],
  ])('is %s for %j', async (expectedStatus, health) => {
    const { account, getStatus } = await createLinkedApp({ health });

    await refreshHealthLogs(account);

    expect(await getStatus()).toBe(expectedStatus);
  });

  it.each([
    ['granted', '2027-01-08'],
    ['noData', '2027-01-07'],
  ])('is %s when the last sample is from %s', async (expectedStatus, sampleDate) => {
    const { account, healthSource, getStatus } = await createLinkedApp();
    healthSource.readTotal = async (_metric, { start }) => (start.startsWith(sampleDate) ? 900 : 0);

    await refreshHealthLogs(account);

    expect(await getStatus()).toBe(expectedStatus);
  });
});

it('sends no request from a background refresh while signed out', async () => {
  const { auth, server } = createSignedOutApp();

  await runBackgroundRefresh(auth);

  expect(server.requests).toEqual([]);
});
