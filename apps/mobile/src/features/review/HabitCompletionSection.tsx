import { router } from 'expo-router';

import { ListGroup } from '@/components/lists/ListGroup';
import { Section } from '@/components/lists/Section';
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
            label={completion.habit.name}
            {...formatCompletion(completion)}
            tint={colors.primary}
            fraction={(completion.percent ?? 0) / 100}
            onPress={() => router.navigate(`/habit/${completion.habit.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function formatCompletion({ metCount, scheduledCount, percent }: HabitCompletion) {
  if (percent === null) return { detail: translate('review.habits.undecided') };
  return {
    detail: `${translate('review.habits.completion', { metCount, count: scheduledCount })} · `,
    result: formatPercent(percent),
  };
}
