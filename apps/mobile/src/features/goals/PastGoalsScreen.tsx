import { useLocalSearchParams } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { translate } from '@/i18n/translate';

import { GoalList } from './list/GoalList';
import { GOAL_STATUS_ICONS } from './statusIcons';

/** Lists the achieved or the archived goals. */
export function PastGoalsScreen() {
  const params = useLocalSearchParams<{ status?: string; lifeAreaId?: string }>();
  const status = params.status === 'archived' ? 'archived' : 'achieved';
  return (
    <Screen>
      <NavigationBar title={translate(`goals.badge.${status}`)} />
      <GoalList
        filter={{ status, lifeAreaId: params.lifeAreaId }}
        emptyState={
          <EmptyState
            icon={GOAL_STATUS_ICONS[status]}
            title={translate(`goals.list.${status}EmptyTitle`)}
          />
        }
      />
    </Screen>
  );
}
