import { calculateProgressPercent } from '@longarc/core/goals/progress';
import type { FocusSession } from '@longarc/core/rows/focusSession';
import { calculateGoalGain } from '@longarc/core/sessions/goalGain';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatMinutes, formatPercent, formatSeconds } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useGoalProgress } from '@/queries/goalProgress';

import { GoalGainCard } from '../GoalGainCard';
import { GoalReachedOffer } from './GoalReachedOffer';

interface GoalResultCardProps {
  session: FocusSession;
  /** False while the session may yet be trimmed, which could take the goal back under its target. */
  offersAchievement: boolean;
}

/** What a finished session added to its goal. */
export function GoalResultCard({ session, offersAchievement }: GoalResultCardProps) {
  const { data: goal } = useGoalProgress(session.resolvedGoalId);
  if (!goal) return null;

  const gain = calculateGoalGain(goal, session, session.focusedSec);
  const { remainingSec } = gain;

  return (
    <GoalGainCard
      goal={goal}
      gain={gain}
      figure={<GainFigure gain={gain} targetMinutes={goal.targetMinutes} />}
    >
      <Text variant="caption" color="textSecondary">
        {remainingSec > 0
          ? translate('focus.result.remaining', {
              length: formatMinutes(Math.ceil(remainingSec / 60)),
              count: Math.ceil(remainingSec / session.focusedSec),
            })
          : translate('focus.result.targetMet', { target: formatMinutes(goal.targetMinutes) })}
      </Text>
      {remainingSec === 0 && offersAchievement && <GoalReachedOffer goal={goal} />}
    </GoalGainCard>
  );
}

interface GainFigureProps {
  gain: { earlierSec: number; totalSec: number };
  targetMinutes: number;
}

/** The percentage before and after, or the time gained when the percentage has not moved. */
function GainFigure({ gain: { earlierSec, totalSec }, targetMinutes }: GainFigureProps) {
  const earlierPercent = calculateProgressPercent(earlierSec, targetMinutes);
  const percent = calculateProgressPercent(totalSec, targetMinutes);
  if (percent === earlierPercent) {
    return (
      <Text weight="bold" color="highlight">
        {translate('focus.gain', { length: formatSeconds(totalSec - earlierSec) })}
      </Text>
    );
  }
  return (
    <>
      <Text variant="subhead" color="textSecondary">
        {formatPercent(earlierPercent)}
      </Text>
      <Icon name="arrow-forward" size={14} color="textSecondary" />
      <Text weight="bold" color="highlight">
        {formatPercent(percent)}
      </Text>
    </>
  );
}
