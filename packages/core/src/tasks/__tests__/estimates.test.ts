import { expect, it } from 'vitest';

import { calculateRemainingEstimateMin } from '../estimates';

it.each([
  ['subtracts focused time', { status: 'open', estimateMin: 120, focusedSec: 3_000 }, 100],
  [
    'counts an exceeded estimate as zero',
    { status: 'open', estimateMin: 10, focusedSec: 3_000 },
    30,
  ],
  ['ignores a completed task', { status: 'done', estimateMin: 60, focusedSec: 0 }, 30],
  [
    'ignores a task without an estimate',
    { status: 'open', estimateMin: null, focusedSec: 600 },
    30,
  ],
])('%s', (_, task, expectedMin) => {
  const unstartedTask = { status: 'open', estimateMin: 30, focusedSec: 0 };

  expect(calculateRemainingEstimateMin([unstartedTask, task])).toBe(expectedMin);
});
