import type { CalendarDate } from '@longarc/core/dates/calendarDate';

import { Banner } from '@/components/Banner';
import type { UpcomingSkips } from '@/data/repositories/habitSkips';
import { formatDayAndMonth } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useUnskipHabitRange } from '@/queries/habitLogs';
import { useToday } from '@/state/TodayContext';

interface SkipBannerProps {
  /** Null stands for every habit. */
  habitId: string | null;
  skips: UpcomingSkips;
}

export function SkipBanner({ habitId, skips }: SkipBannerProps) {
  const { today } = useToday();
  const { mutate: unskipRange } = useUnskipHabitRange();
  const { habitCount, startDate, endDate } = skips;
  const period = formatPeriod(skips, today);

  return (
    <Banner
      tone="primary"
      icon="airplane-outline"
      message={
        habitId
          ? translate('habits.skip.banner', { period })
          : translate('habits.skip.listBanner', { period, count: habitCount })
      }
      actions={[
        {
          label: translate('habits.skip.cancel'),
          onPress: () => unskipRange({ habitId, startDate, endDate, today }),
        },
      ]}
    />
  );
}

function formatPeriod({ startDate, endDate }: UpcomingSkips, today: CalendarDate): string {
  const until = formatDayAndMonth(endDate, today);
  if (startDate === endDate) return translate('habits.skip.period.oneDay', { date: until });
  if (startDate === today) return translate('habits.skip.period.current', { until });
  return translate('habits.skip.period.future', {
    from: formatDayAndMonth(startDate, today),
    until,
  });
}
