import { router } from 'expo-router';
import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { CardSkeleton, ListSkeleton } from '@/components/Skeleton';
import { DAY_PAGE_ROW_COUNT } from '@/data/repositories/today';
import { formatDate } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useHasActiveGoal, useTodayGoalGains, useTodayTasks } from '@/queries/today';
import { useToday } from '@/state/TodayContext';

import { PlanMyDaySheet } from '../goals/PlanMyDaySheet';
import { TodayHabitsSection } from '../habits/TodayHabitsSection';
import { InboxButton } from '../inbox/InboxButton';
import { TabScreen } from '../navigation/TabScreen';
import { QuickAddSheet } from '../tasks/QuickAddSheet';
import { EmptyDay } from './EmptyDay';
import { FocusSummaryCard, SUMMARY_CARD_HEIGHT } from './FocusSummaryCard';
import { PlannedSection } from './PlannedSection';
import { UnplannedSection } from './UnplannedSection';

export function TodayScreen() {
  const { today } = useToday();
  const headerActions = (
    <>
      <InboxButton />
      <IconButton
        icon="settings-outline"
        label={translate('today.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
  return (
    <TabScreen
      title={translate('common.tabs.today')}
      overline={formatDate(today, 'full')}
      actions={headerActions}
    >
      <DayPlan />
      <TodayHabitsSection />
    </TabScreen>
  );
}

function DayPlan() {
  const { today } = useToday();
  const [rowLimit, setRowLimit] = useState(DAY_PAGE_ROW_COUNT);
  const [openSheet, setOpenSheet] = useState<'quickAdd' | 'planMyDay' | null>(null);
  const tasksQuery = useTodayTasks(rowLimit);
  const gainsQuery = useTodayGoalGains();
  const { data: hasActiveGoal } = useHasActiveGoal();

  const isEmpty = tasksQuery.data?.planned.length === 0 && tasksQuery.data.unplannedCount === 0;
  const paging = { rowLimit, onShowMore: () => setRowLimit(rowLimit + DAY_PAGE_ROW_COUNT) };
  const planningActions = {
    onAddTask: () => setOpenSheet('quickAdd'),
    onPlanMyDay: hasActiveGoal ? () => setOpenSheet('planMyDay') : undefined,
  };
  const closeSheet = () => setOpenSheet(null);
  // When both queries fail, one error state stands for both.
  const dayQuery = {
    data: tasksQuery.data,
    isError: tasksQuery.isError,
    refetch: () => Promise.all([tasksQuery.refetch(), gainsQuery.refetch()]),
  };

  return (
    <>
      {!tasksQuery.isError && (
        <QueryView query={gainsQuery} skeleton={<CardSkeleton height={SUMMARY_CARD_HEIGHT} />}>
          {(gains) => (!isEmpty || gains.length > 0) && <FocusSummaryCard gains={gains} />}
        </QueryView>
      )}
      <QueryView query={dayQuery} skeleton={<ListSkeleton />}>
        {(dayTasks) =>
          isEmpty ? (
            <EmptyDay {...planningActions} />
          ) : (
            <>
              <PlannedSection tasks={dayTasks.planned} {...paging} {...planningActions} />
              <UnplannedSection dayTasks={dayTasks} {...paging} />
            </>
          )
        }
      </QueryView>
      {openSheet === 'quickAdd' && (
        <QuickAddSheet defaults={{ plannedDate: today }} onClose={closeSheet} />
      )}
      {openSheet === 'planMyDay' && <PlanMyDaySheet onClose={closeSheet} />}
    </>
  );
}
