import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { PageTitle } from '@/components/screen/PageTitle';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { CardSkeleton, ListSkeleton } from '@/components/Skeleton';
import { translate } from '@/i18n/translate';
import { useGoalDetail } from '@/queries/goals';
import { useToday } from '@/state/TodayContext';

import { GoalFocusButton } from '../../focus/buttons/GoalFocusButton';
import { OfflineBadge } from '../../sync/OfflineBadge';
import { useSyncRefreshControl } from '../../sync/useSyncRefreshControl';
import { formatGoalOverline } from '../goalText';
import { MissingGoalState } from '../MissingGoalState';
import { BreakDownSheet } from '../planning/BreakDownSheet';
import { GoalActionsSection } from './GoalActionsSection';
import { GoalMenuSheet } from './GoalMenuSheet';
import { GoalNotice } from './GoalNotice';
import { GoalTotalCard } from './GoalTotalCard';
import { PaceTiles } from './PaceTiles';
import { RecentSessions } from './RecentSessions';

export function GoalDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { today } = useToday();
  const query = useGoalDetail(id);
  const refreshControl = useSyncRefreshControl();
  const [openSheet, setOpenSheet] = useState<'menu' | 'breakDown' | null>(null);
  const openBreakDown = () => setOpenSheet('breakDown');
  const closeSheet = () => setOpenSheet(null);
  const goal = query.data?.goal;

  return (
    <ScrollScreen
      refreshControl={refreshControl}
      header={
        <NavigationBar title={<OfflineBadge />}>
          {goal?.status === 'active' && <GoalFocusButton goalId={goal.id} title={goal.title} />}
          {goal && (
            <IconButton
              icon="ellipsis-horizontal"
              label={translate('goals.actions.menu')}
              onPress={() => setOpenSheet('menu')}
            />
          )}
        </NavigationBar>
      }
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <CardSkeleton height={280} />
            <ListSkeleton />
          </>
        }
      >
        {(detail) =>
          detail ? (
            <>
              <PageTitle
                title={detail.goal.title}
                overline={formatGoalOverline(detail.goal, today)}
                dotColor={detail.goal.color}
              />
              <GoalNotice goal={detail.goal} />
              <GoalTotalCard {...detail} />
              <PaceTiles goal={detail.goal} />
              <GoalActionsSection goal={detail.goal} onBreakDown={openBreakDown} />
              <RecentSessions {...detail} />
            </>
          ) : (
            <MissingGoalState />
          )
        }
      </QueryView>
      {goal && openSheet === 'menu' && (
        <GoalMenuSheet goal={goal} onBreakDown={openBreakDown} onClose={closeSheet} />
      )}
      {goal && openSheet === 'breakDown' && <BreakDownSheet goal={goal} onClose={closeSheet} />}
    </ScrollScreen>
  );
}
