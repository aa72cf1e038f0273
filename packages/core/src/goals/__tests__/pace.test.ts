import { expect, it } from 'vitest';

import { calculatePace } from '../pace';

const TODAY = '2027-01-14';

/** The default has 1,320 minutes left, and averages 44 minutes a day. */
function calculateThesisPace(overrides = {}) {
  const goal = {
    targetMinutes: 3_600,
    dueDate: '2027-02-28',
    focusedSec: 2_280 * 60,
    recentFocusedSec: 44 * 28 * 60,
    sessionCount: 47,
    firstSessionDate: '2026-11-05',
  };
  return calculatePace({ ...goal, ...overrides }, TODAY);
}

it('forecasts the finish from the average of the last 28 days', () => {
  expect(calculateThesisPace()).toEqual({
    status: 'onPace',
    dueDate: '2027-02-28',
    remainingMin: 1_320,
    neededMinPerDay: 29,
    averageMinPerDay: 44,
    likelyFinishDate: '2027-02-12',
  });
});

it('averages since the first session when that is more recent', () => {
  const pace = calculateThesisPace({ firstSessionDate: '2027-01-11', recentFocusedSec: 120 * 60 });

  expect(pace.averageMinPerDay).toBe(30);
});

it('needs all remaining minutes on the due date', () => {
  expect(calculateThesisPace({ dueDate: TODAY }).neededMinPerDay).toBe(1_320);
});

it('counts one missing second as a remaining minute', () => {
  expect(calculateThesisPace({ focusedSec: 3_600 * 60 - 1 }).remainingMin).toBe(1);
});

it.each([
  ['onPace', { dueDate: '2027-02-12' }],
  ['behind', { dueDate: '2027-02-11' }],
  ['behind', { targetMinutes: 6_000_000 }],
  ['noDueDate', { dueDate: null }],
  ['overdue', { dueDate: '2027-01-13' }],
  ['zeroAverage', { recentFocusedSec: 0 }],
  ['tooFewSessions', { sessionCount: 2 }],
  [
    'tooFewSessions',
    { sessionCount: 0, focusedSec: 0, recentFocusedSec: 0, firstSessionDate: null },
  ],
  ['reached', { targetMinutes: 2_280, dueDate: '2027-01-13' }],
])('has the status %s with %o', (expectedStatus, overrides) => {
  expect(calculateThesisPace(overrides).status).toBe(expectedStatus);
});

it.each([
  ['two sessions', { sessionCount: 2 }],
  ['a zero average', { recentFocusedSec: 0 }],
  ['a finish beyond ten years', { targetMinutes: 6_000_000, recentFocusedSec: 60 }],
  ['a reached target', { targetMinutes: 60 }],
])('forecasts no finish with %s', (_description, overrides) => {
  expect(calculateThesisPace(overrides).likelyFinishDate).toBeNull();
});
