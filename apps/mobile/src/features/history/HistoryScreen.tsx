import { groupBy } from '@longarc/core/collections';
import { sumFocusedSec } from '@longarc/core/sessions/totals';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { SectionHeader } from '@/components/lists/Section';
import { SectionedList } from '@/components/lists/SectionedList';
import { QueryView } from '@/components/QueryView';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { CardSkeleton, ListSkeleton } from '@/components/Skeleton';
import { StatTiles } from '@/components/StatTiles';
import { SPACE } from '@/components/theme/tokens';
import type { HistorySession } from '@/data/repositories/sessionHistory';
import { formatRelativeDate } from '@/i18n/dates';
import { formatSeconds } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useHistoryTotals, useSessionHistory } from '@/queries/sessions';
import { useToday } from '@/state/TodayContext';

import { OfflineBadge } from '../sync/OfflineBadge';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { GoalFilter } from './GoalFilter';
import { SessionListItem } from './SessionListItem';

export function HistoryScreen() {
  const linkedGoalId = useLocalSearchParams<{ goalId?: string }>().goalId || null;
  const [goalId, setGoalId] = useState(linkedGoalId);
  const historyQuery = useSessionHistory(goalId);
  const addSession = () =>
    router.navigate({ pathname: '/session/new', params: goalId ? { goalId } : {} });

  return (
    <Screen>
      <NavigationBar title={translate('history.title')}>
        <OfflineBadge />
        <IconButton icon="add" label={translate('history.add')} onPress={addSession} />
      </NavigationBar>
      <View style={styles.filter}>
        <GoalFilter linkedGoalId={linkedGoalId} selectedGoalId={goalId} onSelect={setGoalId} />
      </View>
      <QueryView
        query={historyQuery}
        skeleton={
          <ScrollContent>
            <CardSkeleton height={64} />
            <ListSkeleton rowCount={5} />
          </ScrollContent>
        }
      >
        {(sessions) =>
          sessions.length > 0 ? (
            <HistoryList sessions={sessions} goalId={goalId} onEndReached={historyQuery.loadMore} />
          ) : (
            <ScrollContent>
              <EmptyState
                icon="time-outline"
                title={translate(goalId ? 'history.emptyGoalTitle' : 'history.emptyTitle')}
                message={translate('history.emptyMessage')}
              >
                <Button
                  size="small"
                  icon="add"
                  label={translate('history.add')}
                  onPress={addSession}
                />
              </EmptyState>
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}

interface HistoryListProps {
  /** Whole days only, so that each day's total is the sum of its rows. */
  sessions: HistorySession[];
  goalId: string | null;
  onEndReached: () => void;
}

function HistoryList({ sessions, goalId, onEndReached }: HistoryListProps) {
  const { today } = useToday();
  const refreshControl = useSyncRefreshControl();
  const countedSessionsByDate = groupBy(
    sessions.filter(({ state }) => state === 'finished'),
    ({ date }) => date,
  );

  return (
    <SectionedList
      // A new filter starts at the top of its list.
      key={goalId}
      items={sessions}
      header={<HistoryTotals goalId={goalId} />}
      getSectionKey={({ date }) => date}
      renderSectionHeader={({ date }) => (
        <SectionHeader
          title={formatRelativeDate(date, today)}
          detail={formatSeconds(sumFocusedSec(countedSessionsByDate.get(date) ?? []))}
        />
      )}
      renderRow={(session) => (
        <SessionListItem session={session} isOverlapping={session.isOverlapping} />
      )}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
    />
  );
}

function HistoryTotals({ goalId }: { goalId: string | null }) {
  const { data: totals } = useHistoryTotals(goalId);
  if (!totals) return <CardSkeleton height={64} />;
  return (
    <StatTiles
      stats={[
        { label: translate('common.dates.today'), value: formatSeconds(totals.daySec) },
        { label: translate('history.thisWeek'), value: formatSeconds(totals.weekSec) },
        { label: translate('history.thisMonth'), value: formatSeconds(totals.monthSec) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
