import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { calculateCompletion } from '@longarc/core/habits/completion';
import type { HabitDay } from '@longarc/core/habits/habitDay';

import { Section } from '@/components/lists/Section';
import { PageTitle } from '@/components/screen/PageTitle';
import { StatTiles } from '@/components/StatTiles';
import type { HabitHistory } from '@/data/repositories/habitSummaries';
import { formatHabitProgress } from '@/i18n/habitText';
import { formatPercent } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

import { describeHabit } from '../habitDescription';
import { HabitBanners } from './HabitBanners';
import { HabitGrid } from './HabitGrid';

interface HabitHistoryViewProps {
  history: HabitHistory;
  /** Undefined for an archived habit. */
  currentDay: HabitDay | undefined;
  onEditDate: (date: CalendarDate) => void;
}

export function HabitHistoryView({ history, currentDay, onEditDate }: HabitHistoryViewProps) {
  const { habit, days, isInFirstWeeks, currentStreak, bestStreak, hasOlderHistory } = history;
  const { percent } = calculateCompletion(days);
  const todayText =
    habit.type === 'numeric' && currentDay?.isScheduled
      ? translate('habits.detail.today', { progress: formatHabitProgress(currentDay) })
      : undefined;
  return (
    <>
      <PageTitle title={habit.name} overline={describeHabit(habit)} description={todayText} />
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
        title={translate(isInFirstWeeks ? 'habits.detail.firstWeeks' : 'habits.detail.lastWeeks')}
        detail={habit.archived ? undefined : translate('habits.detail.editHint')}
      >
        <HabitGrid days={days} isDisabled={habit.archived} onSelect={onEditDate} />
      </Section>
    </>
  );
}
