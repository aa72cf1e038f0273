import { expect, it } from 'vitest';

import { calculateProgressPercent } from '../progress';

it.each([
  [1_800, 50],
  [3_599, 99],
  [3_600, 100],
  [9_000, 100],
])('shows %i s of 60 min as %i%%', (focusedSec, expectedPercent) => {
  expect(calculateProgressPercent(focusedSec, 60)).toBe(expectedPercent);
});
