import { Banner } from '@/components/Banner';
import type { HabitHistory } from '@/data/repositories/habitSummaries';
import { translate } from '@/i18n/translate';
import { useUnarchiveHabit } from '@/queries/habits';

import { HealthBanner } from '../../health/HealthBanner';
import { SkipBanner } from '../SkipBanner';

export function HabitBanners({ history: { habit, upcomingSkips } }: { history: HabitHistory }) {
  const { mutate: unarchiveHabit } = useUnarchiveHabit();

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
      {upcomingSkips && <SkipBanner habitId={habit.id} skips={upcomingSkips} />}
    </>
  );
}
