import { expect, it } from 'vitest';

import { listGoalsNeedingTime } from '../dayPlan';
import { calculatePace } from '../pace';

const TODAY = '2027-01-14';

/** The default needs 30 minutes on each of ten days. */
function buildGoal({ targetMinutes = 300, dueDate = '2027-01-23', todayFocusedSec = 0 } = {}) {
  const totals = { focusedSec: todayFocusedSec, recentFocusedSec: todayFocusedSec };
  const goal = { targetMinutes, dueDate, ...totals, sessionCount: 1, firstSessionDate: TODAY };
  return { todayFocusedSec, pace: calculatePace(goal, TODAY) };
}

it('lists overdue goals, then the furthest behind, then goals without a due date', () => {
  const undated = buildGoal({ dueDate: null });
  const slightlyBehind = buildGoal();
  const farBehind = buildGoal({ targetMinutes: 900 });
  const overdue = buildGoal({ dueDate: '2027-01-10' });

  const items = listGoalsNeedingTime([undated, slightlyBehind, farBehind, overdue], TODAY);

  expect(items.map(({ goal }) => goal)).toEqual([overdue, farBehind, slightlyBehind, undated]);
});

it('subtracts the focus of today from the daily share', () => {
  const [item] = listGoalsNeedingTime([buildGoal({ todayFocusedSec: 20 * 60 })], TODAY);

  expect(item.neededTodayMin).toBe(10);
});

it.each([
  ['that has had its daily share', { todayFocusedSec: 30 * 60 }],
  ['without a due date that has had a session today', { dueDate: null, todayFocusedSec: 60 }],
  ['whose target is reached', { targetMinutes: 1, todayFocusedSec: 60 }],
])('omits a goal %s', (_description, overrides) => {
  expect(listGoalsNeedingTime([buildGoal(overrides)], TODAY)).toEqual([]);
});
