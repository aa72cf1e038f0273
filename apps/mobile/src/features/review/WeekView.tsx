import { addCalendarDays, getWeekStart, type CalendarDate } from '@longarc/core/dates/calendarDate';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { CardSkeleton, ListSkeleton } from '@/components/Skeleton';
import { formatWeekRange } from '@/i18n/dateRanges';
import { translate } from '@/i18n/translate';
import { useWeeklyReview } from '@/queries/review';
import { useToday } from '@/state/TodayContext';

import { TabHeader } from '../navigation/TabHeader';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { EnergyPatternSection } from './EnergyPatternSection';
import { GoalDeltaSection } from './GoalDeltaSection';
import { HabitCompletionSection } from './HabitCompletionSection';
import { ReflectionSection } from './ReflectionSection';
import { WeekFocusCard } from './weekFocus/WeekFocusCard';

/** The distance from the first line of the reflection box to the bottom of its button. */
const REFLECTION_KEYBOARD_OFFSET = 200;

interface WeekViewProps {
  viewSwitcher: ReactNode;
  weekStart: CalendarDate;
  /** Receives any date of the week. */
  onSelectWeek: (date: CalendarDate) => void;
}

export function WeekView({ viewSwitcher, weekStart, onSelectWeek }: WeekViewProps) {
  const { today } = useToday();
  const reviewQuery = useWeeklyReview(weekStart);
  const refreshControl = useSyncRefreshControl();

  return (
    <ScrollScreen
      refreshControl={refreshControl}
      keyboardOffset={REFLECTION_KEYBOARD_OFFSET}
      header={
        <TabHeader
          title={translate('common.tabs.review')}
          overline={formatWeekRange(weekStart, today)}
        >
          <IconButton
            icon="chevron-back"
            label={translate('review.previousWeek')}
            onPress={() => onSelectWeek(addCalendarDays(weekStart, -7))}
          />
          <IconButton
            icon="chevron-forward"
            label={translate('review.nextWeek')}
            disabled={weekStart === getWeekStart(today)}
            onPress={() => onSelectWeek(addCalendarDays(weekStart, 7))}
          />
        </TabHeader>
      }
    >
      {viewSwitcher}
      <QueryView
        query={reviewQuery}
        skeleton={
          <>
            <CardSkeleton height={340} />
            <ListSkeleton />
          </>
        }
      >
        {(review) => (
          <>
            <WeekFocusCard review={review} onSelectWeek={onSelectWeek} />
            <GoalDeltaSection goalDeltas={review.goalDeltas} />
            <HabitCompletionSection completions={review.habitCompletions} />
            {review.energyPattern && <EnergyPatternSection pattern={review.energyPattern} />}
            <ReflectionSection key={review.weekStart} weekStart={review.weekStart} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
