import { sumBy } from '../collections';
import type { Task } from '../rows/task';

/** Returns the estimated minutes that the open `tasks` still need after the time focused on each. */
export function calculateRemainingEstimateMin(
  tasks: (Pick<Task, 'status' | 'estimateMin'> & { focusedSec: number })[],
): number {
  return sumBy(
    tasks.filter(({ status }) => status === 'open'),
    ({ estimateMin, focusedSec }) => Math.max(0, (estimateMin ?? 0) - Math.floor(focusedSec / 60)),
  );
}
