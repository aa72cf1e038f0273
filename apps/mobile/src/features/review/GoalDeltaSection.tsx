import { calculateProgressPercent } from '@longarc/core/goals/progress';
import { router } from 'expo-router';

import { ListGroup } from '@/components/lists/ListGroup';
import { Section } from '@/components/lists/Section';
import { SPACE } from '@/components/theme/tokens';
import type { GoalDelta } from '@/data/repositories/weeklyReview';
import { formatPercent, formatSeconds } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

import { GoalProgressBar } from '../goals/GoalProgressBar';
import { ProgressRow } from './ProgressRow';

export function GoalDeltaSection({ goalDeltas }: { goalDeltas: GoalDelta[] }) {
  if (goalDeltas.length === 0) return null;
  return (
    <Section title={translate('review.goals.title')}>
      <ListGroup separatorInset={SPACE.lg}>
        {goalDeltas.map((goalDelta) => (
          <GoalDeltaRow key={goalDelta.id} goal={goalDelta} />
        ))}
      </ListGroup>
    </Section>
  );
}

function GoalDeltaRow({ goal }: { goal: GoalDelta }) {
  const { id, title, targetMinutes, earlierSec, gainedSec } = goal;
  const startPercent = calculateProgressPercent(earlierSec, targetMinutes);
  const endPercent = calculateProgressPercent(earlierSec + gainedSec, targetMinutes);

  return (
    <ProgressRow
      title={title}
      detail={
        endPercent > startPercent
          ? translate('review.goals.from', { percent: formatPercent(startPercent) })
          : ''
      }
      result={formatPercent(endPercent)}
      footnote={
        gainedSec > 0
          ? translate('review.goals.gained', { duration: formatSeconds(gainedSec) })
          : translate('review.goals.noneGained')
      }
      onPress={() => router.navigate(`/goal/${id}`)}
    >
      <GoalProgressBar goal={goal} totalSec={earlierSec + gainedSec} gainedSec={gainedSec} />
    </ProgressRow>
  );
}
