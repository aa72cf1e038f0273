import { calculateProgressFraction } from '@longarc/core/goals/progress';

import { ProgressBar } from '@/components/progress/ProgressBar';
import { useLifeAreaColor } from '@/components/theme/ThemeProvider';
import type { GoalSummary } from '@/data/repositories/goalSummaries';

/** The progress of a goal, with this week's gain in amber. */
export function GoalProgressBar({ goal }: { goal: GoalSummary }) {
  const tint = useLifeAreaColor(goal.color);
  const fraction = calculateProgressFraction(goal.focusedSec, goal.targetMinutes);
  const earlierFraction = calculateProgressFraction(
    goal.focusedSec - goal.weekFocusedSec,
    goal.targetMinutes,
  );
  return (
    <ProgressBar
      fraction={fraction}
      gainedFraction={fraction - earlierFraction}
      tint={tint}
      label={goal.title}
    />
  );
}
