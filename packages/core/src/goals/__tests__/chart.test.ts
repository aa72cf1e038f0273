import { expect, it } from 'vitest';

import { listDates } from '../../dates/calendarDate';
import { buildCumulativeChart, splitIntoBuckets } from '../chart';
import { calculatePace } from '../pace';

/** Ten minutes on each of two days. */
const HISTORY = {
  startDate: '2027-01-13',
  endDate: '2027-01-14',
  buckets: [
    { endDate: '2027-01-13', focusedSec: 600 },
    { endDate: '2027-01-14', focusedSec: 600 },
  ],
};

function buildChart(targetMinutes, dueDate) {
  const totals = { focusedSec: 1_200, recentFocusedSec: 1_200, sessionCount: 3 };
  const goal = { targetMinutes, dueDate, ...totals, firstSessionDate: HISTORY.startDate };
  return buildCumulativeChart(HISTORY, targetMinutes, calculatePace(goal, HISTORY.endDate));
}

it.each(['2027-01-14', '2027-01-01', '2026-11-05'])(
  'puts each day since %s in exactly one bucket',
  (startDate) => {
    const buckets = splitIntoBuckets({ startDate, endDate: '2027-01-14' });

    const dates = buckets.flatMap((bucket) => listDates(bucket.startDate, bucket.endDate));
    expect(dates).toEqual(listDates(startDate, '2027-01-14'));
  },
);

it('accumulates the buckets on an axis that ends at the due date', () => {
  expect(buildChart(50, '2027-01-22').points).toEqual([
    { x: 0, y: 0 },
    { x: 0.1, y: 0.2 },
    { x: 0.2, y: 0.4 },
  ]);
});

it('ends the forecast at the target on the likely finish date when the goal is on pace', () => {
  expect(buildChart(50, '2027-01-22').forecastPoint).toEqual({ x: 0.4, y: 1 });
});

it('ends the forecast under the target on the due date when the goal is behind', () => {
  expect(buildChart(200, '2027-01-22').forecastPoint).toEqual({ x: 1, y: expect.closeTo(0.52) });
});

it('limits the axis of a distant forecast without a due date', () => {
  expect(buildChart(5_000, null).endDate).toBe('2027-01-20');
});

it('scales to the total when it exceeds the target', () => {
  expect(buildChart(10, null)).toMatchObject({ targetY: 0.5, currentPoint: { x: 1, y: 1 } });
});
