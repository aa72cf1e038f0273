import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { QueryView } from '@/components/QueryView';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { CardSkeleton } from '@/components/Skeleton';
import { useHabitHistory } from '@/queries/habits';
import { useToday } from '@/state/TodayContext';

import { OfflineBadge } from '../../sync/OfflineBadge';
import { HabitDaySheet } from '../checkIn/HabitDaySheet';
import { MissingHabitState } from '../MissingHabitState';
import { HabitHistoryView } from './HabitHistoryView';
import { HabitMenuButton } from './HabitMenuButton';
import { LogTodayButton } from './LogTodayButton';

export function HabitDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { today } = useToday();
  const historyQuery = useHabitHistory(id);
  const [editedDate, setEditedDate] = useState<CalendarDate | null>(null);
  const { habit, days } = historyQuery.data ?? {};
  const currentDay = habit?.archived ? undefined : days?.find(({ date }) => date === today);
  const editedDay = days?.find(({ date }) => date === editedDate);

  return (
    <ScrollScreen
      header={
        <NavigationBar>
          <OfflineBadge />
          {habit && <HabitMenuButton habit={habit} />}
        </NavigationBar>
      }
      footer={currentDay && <LogTodayButton day={currentDay} onEdit={() => setEditedDate(today)} />}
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
            <HabitHistoryView
              history={history}
              currentDay={currentDay}
              onEditDate={setEditedDate}
            />
          ) : (
            <MissingHabitState />
          )
        }
      </QueryView>
      {editedDay && <HabitDaySheet day={editedDay} onClose={() => setEditedDate(null)} />}
    </ScrollScreen>
  );
}
