import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { calculateCompletion } from '@longarc/core/habits/completion';

import { Section } from '@/components/lists/Section';
import { PageTitle } from '@/components/screen/PageTitle';
import { StatTiles } from '@/components/StatTiles';
import type { HabitHistory } from '@/data/repositories/habitSummaries';
import { formatPercent } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

import { describeHabit } from '../habitDescription';
import { HabitBanners } from './HabitBanners';
import { HabitGrid } from './HabitGrid';

interface HabitHistoryViewProps {
  history: HabitHistory;
  onEditDate: (date: CalendarDate) => void;
}

export function HabitHistoryView({ history, onEditDate }: HabitHistoryViewProps) {
  const { habit, days, currentStreak, bestStreak, hasOlderHistory } = history;
  const { percent } = calculateCompletion(days);
  return (
    <>
      <PageTitle title={habit.name} overline={describeHabit(habit)} />
      <HabitBanners history={history} />
      <StatTiles
        stats={[
          {
            label: translate('habits.detail.streak'),
            value: translate('habits.dayCount', { count: currentStreak }),
          },
          {
            label: translate(
              `habits.detail.${hasOlderHistory ? 'bestStreakInYear' : 'bestStreak'}`,
            ),
            value: translate('habits.dayCount', { count: bestStreak }),
          },
          {
            label: translate('habits.detail.completion'),
            value: percent === null ? '–' : formatPercent(percent),
          },
        ]}
      />
      <Section
        title={translate('habits.detail.period')}
        detail={habit.archived ? undefined : translate('habits.detail.editHint')}
      >
        <HabitGrid days={days} isDisabled={habit.archived} onSelect={onEditDate} />
      </Section>
    </>
  );
}
