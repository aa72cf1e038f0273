import fc from 'fast-check';
import { expect, it } from 'vitest';

import { calculateOrderUpdates } from '../ordering';

const buildTasks = (orders) => orders.map((order, index) => ({ id: `task${index}`, order }));

function moveTask(tasks, fromIndex, toIndex) {
  return tasks.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, tasks[fromIndex]);
}

it.each([
  { fromIndex: 3, toIndex: 0, expectedOrder: 9 },
  { fromIndex: 0, toIndex: 3, expectedOrder: 41 },
  { fromIndex: 0, toIndex: 2, expectedOrder: 35 },
  { fromIndex: 3, toIndex: 1, expectedOrder: 15 },
])(
  'updates one task for a move from index $fromIndex to $toIndex',
  ({ fromIndex, toIndex, expectedOrder }) => {
    const tasks = buildTasks([10, 20, 30, 40]);

    expect(calculateOrderUpdates(tasks, moveTask(tasks, fromIndex, toIndex))).toEqual([
      { id: tasks[fromIndex].id, order: expectedOrder },
    ]);
  },
);

it('updates nothing when no task moved', () => {
  const tasks = buildTasks([1, 2]);

  expect(calculateOrderUpdates(tasks, tasks)).toEqual([]);
});

it('stores any move, also among equal order values', () => {
  const ordersArbitrary = fc.array(fc.integer({ min: 0, max: 3 }), { minLength: 2, maxLength: 8 });
  fc.assert(
    fc.property(ordersArbitrary, fc.nat(), fc.nat(), (orders, fromIndex, toIndex) => {
      const tasks = buildTasks(orders.toSorted());
      const reorderedTasks = moveTask(tasks, fromIndex % tasks.length, toIndex % tasks.length);

      const updates = calculateOrderUpdates(tasks, reorderedTasks);

      const storedTasks = tasks
        .map((task) => updates.find(({ id }) => id === task.id) ?? task)
        .sort((a, b) => a.order - b.order || a.id.localeCompare(b.id));
      expect(storedTasks.map(({ id }) => id)).toEqual(reorderedTasks.map(({ id }) => id));
    }),
    { seed: 1, numRuns: 500 },
  );
});
