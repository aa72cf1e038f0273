import { expect, it } from 'vitest';

import { calculateGoalGain } from '../goalGain';

const goal = { focusedSec: 1_800, targetMinutes: 60 };

it('adds a running session to the stored total', () => {
  expect(calculateGoalGain(goal, { state: 'running', focusedSec: 0 }, 900)).toMatchObject({
    earlierFraction: 0.5,
    fraction: 0.75,
  });
});

it('does not add a finished session twice', () => {
  expect(calculateGoalGain(goal, { state: 'finished', focusedSec: 900 }, 900)).toMatchObject({
    earlierFraction: 0.25,
    fraction: 0.5,
  });
});

it('gains nothing from an abandoned session', () => {
  expect(calculateGoalGain(goal, { state: 'abandoned', focusedSec: 40 }, 40).totalSec).toBe(1_800);
});
