import { expect, it } from 'vitest';

import { parseDurationMin } from '../duration';

it.each(['90', '90m', ' 90 Minutes ', '1.5h', '1,5 hours', '1h30', '1 h 30 min', '1:30'])(
  'reads %j as 90 minutes',
  (text) => {
    expect(parseDurationMin(text)).toBe(90);
  },
);

it('reads a number without a unit as defaultUnit', () => {
  expect(parseDurationMin('60', 'hours')).toBe(3_600);
});

it.each(['', 'soon', '-5', '1,000', '1:75', '1 30'])('refuses %j', (text) => {
  expect(parseDurationMin(text)).toBeNull();
});
