import { buildFinishedSession, buildGoal } from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';

import { listSessionHistory, readHistoryTotals } from '../sessionHistory';

const goal = buildGoal();
const buildSessionAt = (time, values = {}) =>
  buildFinishedSession({ startedAt: `2027-01-${time}:00.000Z`, focusedSec: 1_800, ...values });

async function listHistory(sessions, { goalId = null, timeZone = 'UTC', limit = 60 } = {}) {
  const { store } = await createSignedInApp({ rows: { goal: [goal], focusSession: sessions } });
  return store.read((context) => listSessionHistory(context, { goalId, timeZone }, limit));
}

it('dates a session by its local start', async () => {
  const history = await listHistory([buildSessionAt('11T05:50')], { timeZone: 'America/Chicago' });

  expect(history[0].date).toBe('2027-01-10');
});

it('completes the last day of a page', async () => {
  const sessions = ['14T08:00', '13T15:00', '13T08:00', '12T08:00'].map((time) =>
    buildSessionAt(time),
  );

  expect(await listHistory(sessions, { limit: 2 })).toHaveLength(3);
});

it('filters by goal', async () => {
  const sessions = [buildSessionAt('13T08:00', { goalId: goal.id }), buildSessionAt('13T10:00')];

  expect(await listHistory(sessions, { goalId: goal.id })).toMatchObject([{ id: sessions[0].id }]);
});

it.each([
  ['share time', buildSessionAt('13T08:29'), true],
  ['only touch', buildSessionAt('13T08:30'), false],
  ['include an abandoned one', buildSessionAt('13T08:10', { state: 'abandoned' }), false],
])('sets isOverlapping on two sessions that %s', async (_description, otherSession, expected) => {
  const history = await listHistory([buildSessionAt('13T08:00'), otherSession]);

  expect(history.map(({ isOverlapping }) => isOverlapping)).toEqual([expected, expected]);
});

it('marks an overlap with a session that the filter hides', async () => {
  const sessions = [buildSessionAt('13T00:10', { goalId: goal.id }), buildSessionAt('12T23:50')];

  expect(await listHistory(sessions, { goalId: goal.id })).toMatchObject([{ isOverlapping: true }]);
});

it('totals the counted sessions of the day, week and month', async () => {
  const sessions = [
    ...['14T08:00', '11T08:00', '10T08:00'].map((time) => buildSessionAt(time)),
    buildSessionAt('14T07:00', { state: 'abandoned', focusedSec: 40 }),
  ];
  const { store } = await createSignedInApp({ rows: { focusSession: sessions } });

  const totals = await store.read((context) =>
    readHistoryTotals(context, { goalId: null, timeZone: 'UTC' }, '2027-01-14'),
  );

  expect(totals).toEqual({ daySec: 1_800, weekSec: 3_600, monthSec: 5_400 });
});
