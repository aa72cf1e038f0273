import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenList } from '@/components/lists/ScreenList';
import { QueryView } from '@/components/QueryView';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { CardSkeleton } from '@/components/Skeleton';
import { SPACE } from '@/components/theme/tokens';
import type { GoalFilter, GoalSummary } from '@/data/repositories/goalSummaries';
import { usePagedGoalSummaries } from '@/queries/goals';

import { useSyncRefreshControl } from '../../sync/useSyncRefreshControl';
import { BreakDownSheet } from '../planning/BreakDownSheet';
import { GoalCard } from './GoalCard';

const CARD_HEIGHT = 174;

interface GoalListProps {
  filter: GoalFilter;
  emptyState: ReactElement;
  footer?: ReactElement;
}

export function GoalList({ filter, emptyState, footer }: GoalListProps) {
  const query = usePagedGoalSummaries(filter);
  const refreshControl = useSyncRefreshControl();
  const [goalToBreakDown, setGoalToBreakDown] = useState<GoalSummary | null>(null);

  if (query.data?.length === 0) {
    return (
      <ScrollContent refreshControl={refreshControl}>
        {emptyState}
        {footer}
      </ScrollContent>
    );
  }
  return (
    <>
      <QueryView
        query={query}
        skeleton={
          <View style={styles.skeleton}>
            <CardSkeleton height={CARD_HEIGHT} />
            <CardSkeleton height={CARD_HEIGHT} />
          </View>
        }
      >
        {(goals) => (
          <ScreenList
            data={goals}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <View style={styles.cell}>
                <GoalCard goal={item} onBreakDown={setGoalToBreakDown} />
              </View>
            )}
            ListFooterComponent={footer}
            onEndReached={query.loadMore}
            refreshControl={refreshControl}
          />
        )}
      </QueryView>
      {goalToBreakDown && (
        <BreakDownSheet goal={goalToBreakDown} onClose={() => setGoalToBreakDown(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  cell: { paddingBottom: SPACE.md },
});
