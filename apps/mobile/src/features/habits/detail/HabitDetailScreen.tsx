import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { calculateCompletion } from '@longarc/core/habits/completion';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Section } from '@/components/lists/Section';
import { QueryView } from '@/components/QueryView';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { PageTitle } from '@/components/screen/PageTitle';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { CardSkeleton } from '@/components/Skeleton';
import { StatTiles } from '@/components/StatTiles';
import type { HabitHistory } from '@/data/repositories/habitSummaries';
import { formatPercent } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useHabitHistory } from '@/queries/habits';
import { useToday } from '@/state/TodayContext';

import { OfflineBadge } from '../../sync/OfflineBadge';
import { HabitDaySheet } from '../checkIn/HabitDaySheet';
import { describeHabit } from '../habitDescription';
import { MissingHabitState } from '../MissingHabitState';
import { HabitBanners } from './HabitBanners';
import { HabitGrid } from './HabitGrid';
import { HabitMenuButton } from './HabitMenuButton';
import { LogTodayButton } from './LogTodayButton';

export function HabitDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { today } = useToday();
  const historyQuery = useHabitHistory(id);
  const [editedDate, setEditedDate] = useState<CalendarDate | null>(null);
  const { habit, days } = historyQuery.data ?? {};
  const currentDay = days?.find(({ date }) => date === today);
  const editedDay = days?.find(({ date }) => date === editedDate);

  return (
    <ScrollScreen
      header={
        <NavigationBar>
          <OfflineBadge />
          {habit && <HabitMenuButton habit={habit} />}
        </NavigationBar>
      }
      footer={
        currentDay &&
        !currentDay.habit.archived && (
          <LogTodayButton day={currentDay} onEdit={() => setEditedDate(today)} />
        )
      }
    >
      <QueryView
        query={historyQuery}
        skeleton={
          <>
            <CardSkeleton height={130} />
            <CardSkeleton height={390} />
          </>
        }
      >
        {(history) =>
          history ? (
            <HistoryView history={history} onEditDate={setEditedDate} />
          ) : (
            <MissingHabitState />
          )
        }
      </QueryView>
      {editedDay && <HabitDaySheet day={editedDay} onClose={() => setEditedDate(null)} />}
    </ScrollScreen>
  );
}

interface HistoryViewProps {
  history: HabitHistory;
  onEditDate: (date: CalendarDate) => void;
}

function HistoryView({ history, onEditDate }: HistoryViewProps) {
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
