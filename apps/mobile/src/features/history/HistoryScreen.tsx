import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { CardSkeleton, ListSkeleton } from '@/components/Skeleton';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { useSessionHistory } from '@/queries/sessions';

import { OfflineBadge } from '../sync/OfflineBadge';
import { GoalFilter } from './GoalFilter';
import { HistoryList } from './HistoryList';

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

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
