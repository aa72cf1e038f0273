import { calculateProgressFraction } from '@longarc/core/goals/progress';

import { ProgressBar } from '@/components/progress/ProgressBar';
import { useLifeAreaColor } from '@/components/theme/ThemeProvider';
import type { GoalProgress } from '@/data/repositories/goalProgress';

interface GoalProgressBarProps {
  goal: Pick<GoalProgress, 'title' | 'color' | 'targetMinutes'>;
  totalSec: number;
  /** The part of `totalSec` that is drawn in amber. */
  gainedSec: number;
}

export function GoalProgressBar({ goal, totalSec, gainedSec }: GoalProgressBarProps) {
  const tint = useLifeAreaColor(goal.color);
  const fraction = calculateProgressFraction(totalSec, goal.targetMinutes);
  const earlierFraction = calculateProgressFraction(totalSec - gainedSec, goal.targetMinutes);
  return (
    <ProgressBar
      fraction={fraction}
      gainedFraction={fraction - earlierFraction}
      tint={tint}
      label={goal.title}
    />
  );
}
