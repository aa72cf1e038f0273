import { formatTimer } from '../timer';

it.each([
  [1_884, '31:24'],
  [3_900, '1:05:00'],
  [0, '0:00'],
  [-130, '+2:10'],
])('formats %i remaining seconds as %s', (remainingSec, expected) => {
  expect(formatTimer(remainingSec)).toBe(expected);
});
