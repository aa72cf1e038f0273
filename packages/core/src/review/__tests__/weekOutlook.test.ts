import { expect, it } from 'vitest';

import { calculateNeededMinInWeek } from '../weekOutlook';

it.each([
  ['a third, rounded up, with three weeks left', '2027-02-07', '2027-01-17', 334],
  ['the share of the remaining days in a week that has begun', '2027-01-31', '2027-01-22', 300],
  ['everything when the goal is due within the week', '2027-01-20', '2027-01-17', 1_000],
  ['everything when the goal is overdue', '2027-01-01', '2027-01-17', 1_000],
])('needs %s', (_description, dueDate, today, expected) => {
  expect(calculateNeededMinInWeek({ remainingMin: 1_000, dueDate }, '2027-01-18', today)).toBe(
    expected,
  );
});
