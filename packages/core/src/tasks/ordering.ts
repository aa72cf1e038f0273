import type { Task } from '../rows/task';

type TaskOrder = Pick<Task, 'id' | 'order'>;

/**
 * Returns the `order` values that store the sequence `reorderedTasks`, in which one task of
 * `previousTasks` has moved. That is one value, unless the task's new neighbours have no number
 * between them, in which case every task is renumbered.
 */
export function calculateOrderUpdates(
  previousTasks: TaskOrder[],
  reorderedTasks: TaskOrder[],
): TaskOrder[] {
  const movedIndex = findMovedIndex(previousTasks, reorderedTasks);
  const movedTask = reorderedTasks[movedIndex];
  if (!movedTask) return [];

  const order = getOrderBetween(
    reorderedTasks[movedIndex - 1]?.order ?? -Infinity,
    reorderedTasks[movedIndex + 1]?.order ?? Infinity,
  );
  if (order === null) return reorderedTasks.map(({ id }, index) => ({ id, order: index }));
  return [{ id: movedTask.id, order }];
}

/** Returns the index in `reorderedTasks` of the task that moved, or -1 when none did. */
function findMovedIndex(previousTasks: TaskOrder[], reorderedTasks: TaskOrder[]): number {
  const changeFlags = reorderedTasks.map(({ id }, index) => id !== previousTasks[index]?.id);
  const firstIndex = changeFlags.indexOf(true);
  const lastIndex = changeFlags.lastIndexOf(true);
  const hasMovedUp = reorderedTasks[firstIndex]?.id === previousTasks[lastIndex]?.id;
  return hasMovedUp ? firstIndex : lastIndex;
}

function getOrderBetween(lowerBound: number, upperBound: number): number | null {
  if (lowerBound === -Infinity) return upperBound - 1;
  if (upperBound === Infinity) return lowerBound + 1;
  const midpoint = (lowerBound + upperBound) / 2;
  return lowerBound < midpoint && midpoint < upperBound ? midpoint : null;
}
