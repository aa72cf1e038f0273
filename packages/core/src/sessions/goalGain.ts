import { calculateProgressFraction } from '../goals/progress';
import type { FocusSession } from '../rows/focusSession';

/**
 * Returns the progress of a goal without and with `session`, of which `focusedSec` have passed.
 * `goal.focusedSec` is the stored total, which includes `session` once it is finished.
 */
export function calculateGoalGain(
  goal: { focusedSec: number; targetMinutes: number },
  session: Pick<FocusSession, 'state' | 'focusedSec'>,
  focusedSec: number,
) {
  const storedSec = session.state === 'finished' ? session.focusedSec : 0;
  const earlierSec = Math.max(0, goal.focusedSec - storedSec);
  const totalSec = session.state === 'abandoned' ? earlierSec : earlierSec + focusedSec;
  return {
    earlierSec,
    totalSec,
    remainingSec: Math.max(0, goal.targetMinutes * 60 - totalSec),
    earlierFraction: calculateProgressFraction(earlierSec, goal.targetMinutes),
    fraction: calculateProgressFraction(totalSec, goal.targetMinutes),
  };
}
