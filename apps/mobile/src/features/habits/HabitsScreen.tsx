import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PastDateSheet } from '@/components/overlays/PastDateSheet';
import { QueryView } from '@/components/QueryView';
import { CardSkeleton, ListSkeleton } from '@/components/Skeleton';
import { formatDate } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useHabitOverview } from '@/queries/habits';
import { useToday } from '@/state/TodayContext';

import { TabScreen } from '../navigation/TabScreen';
import { HabitArchiveRow } from './list/HabitArchiveRow';
import { HabitSections } from './list/HabitSections';
import { HabitsEmptyState } from './list/HabitsEmptyState';
import { useSelectedDate } from './list/useSelectedDate';
import { WeekStrip } from './list/WeekStrip';
import { SkipBanner } from './SkipBanner';

export function HabitsScreen() {
  const { today } = useToday();
  const [date, selectDate] = useSelectedDate();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const overviewQuery = useHabitOverview(date);
  const hasHabits = Boolean(overviewQuery.data?.summaries.length);

  return (
    <TabScreen
      title={translate('common.tabs.habits')}
      overline={formatDate(date, 'full')}
      actions={
        <>
          {hasHabits && (
            <IconButton
              icon="calendar-outline"
              label={translate('habits.list.chooseDay')}
              onPress={() => setIsDateSheetOpen(true)}
            />
          )}
          <IconButton
            icon="add"
            label={translate('habits.form.newTitle')}
            onPress={() => router.navigate('/habit/new')}
          />
        </>
      }
    >
      <QueryView
        query={overviewQuery}
        skeleton={
          <>
            <CardSkeleton height={86} />
            <ListSkeleton />
          </>
        }
      >
        {({ summaries, archivedHabits, upcomingSkips }) => (
          <>
            {hasHabits ? (
              <WeekStrip
                selectedDate={date}
                days={summaries.flatMap(({ weekDays }) => weekDays)}
                onSelect={selectDate}
              />
            ) : (
              <HabitsEmptyState />
            )}
            {date !== today && (
              <Button
                variant="tonal"
                size="small"
                label={translate('habits.list.backToToday')}
                onPress={() => selectDate(today)}
              />
            )}
            {date === today && upcomingSkips && <SkipBanner habitId={null} skips={upcomingSkips} />}
            <HabitSections summaries={summaries} isToday={date === today} />
            {archivedHabits.length > 0 && <HabitArchiveRow habits={archivedHabits} />}
          </>
        )}
      </QueryView>
      {isDateSheetOpen && (
        <PastDateSheet
          title={translate('habits.list.chooseDay')}
          value={date}
          today={today}
          onSelect={selectDate}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </TabScreen>
  );
}
