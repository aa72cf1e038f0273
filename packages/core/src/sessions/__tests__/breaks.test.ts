import { expect, it } from 'vitest';

import { calculateBreakMin } from '../breaks';

it.each([
  [5, 3],
  [25, 5],
  [50, 10],
  [180, 15],
])('follows %i planned minutes with a break of %i', (plannedMin, expectedMin) => {
  expect(calculateBreakMin(plannedMin)).toBe(expectedMin);
});
