import { router } from 'expo-router';

import { ListGroup } from '@/components/lists/ListGroup';
import { Section } from '@/components/lists/Section';
import { ProgressBar } from '@/components/progress/ProgressBar';
import { useTheme } from '@/components/theme/ThemeProvider';
import { SPACE } from '@/components/theme/tokens';
import type { HabitCompletion } from '@/data/repositories/habitDays';
import { formatPercent } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

import { ProgressRow } from './ProgressRow';

export function HabitCompletionSection({ completions }: { completions: HabitCompletion[] }) {
  const { colors } = useTheme();
  if (completions.length === 0) return null;
  return (
    <Section title={translate('review.habits.title')}>
      <ListGroup separatorInset={SPACE.lg}>
        {completions.map((completion) => (
          <ProgressRow
            key={completion.habit.id}
            title={completion.habit.name}
            {...formatCompletion(completion)}
            onPress={() => router.navigate(`/habit/${completion.habit.id}`)}
          >
            <ProgressBar
              label={completion.habit.name}
              tint={colors.primary}
              fraction={(completion.percent ?? 0) / 100}
            />
          </ProgressRow>
        ))}
      </ListGroup>
    </Section>
  );
}

function formatCompletion({ metCount, scheduledCount, percent, hasSkippedDays }: HabitCompletion) {
  if (percent === null) {
    return {
      detail: translate(hasSkippedDays ? 'habits.status.skipped' : 'review.habits.undecided'),
    };
  }
  return {
    detail: `${translate('review.habits.completion', { metCount, count: scheduledCount })} · `,
    result: formatPercent(percent),
  };
}
