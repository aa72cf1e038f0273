import { Banner } from '@/components/Banner';
import type { HabitHistory } from '@/data/repositories/habitSummaries';
import { formatDayAndMonth } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useUnskipHabitRange } from '@/queries/habitLogs';
import { useUnarchiveHabit } from '@/queries/habits';
import { useToday } from '@/state/TodayContext';

import { HealthBanner } from '../../health/HealthBanner';

export function HabitBanners({ history: { habit, skippedUntilDate } }: { history: HabitHistory }) {
  const { today } = useToday();
  const { mutate: unarchiveHabit } = useUnarchiveHabit();
  const { mutate: unskipRange } = useUnskipHabitRange();

  if (habit.archived) {
    return (
      <Banner
        tone="neutral"
        icon="archive-outline"
        message={translate('habits.archive.banner')}
        actions={[
          { label: translate('common.actions.restore'), onPress: () => unarchiveHabit(habit.id) },
        ]}
      />
    );
  }
  return (
    <>
      {habit.healthMetric && <HealthBanner metric={habit.healthMetric} />}
      {skippedUntilDate && (
        <Banner
          tone="primary"
          icon="airplane-outline"
          message={translate('habits.skip.banner', {
            date: formatDayAndMonth(skippedUntilDate, today),
          })}
          actions={[
            {
              label: translate('habits.skip.cancel'),
              onPress: () =>
                unskipRange({
                  habitId: habit.id,
                  startDate: today,
                  endDate: skippedUntilDate,
                  today,
                }),
            },
          ]}
        />
      )}
    </>
  );
}
