import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { translate } from '@/i18n/translate';
import { useGoalCounter } from '@/queries/goals';
import { useLifeAreas } from '@/queries/lifeAreas';

import { TabHeader } from '../navigation/TabHeader';
import { GoalList } from './list/GoalList';
import { LifeAreaFilter } from './list/LifeAreaFilter';
import { PastGoalLinks } from './list/PastGoalLinks';

export function GoalsScreen() {
  const { data: allLifeAreas = [] } = useLifeAreas();
  const countGoals = useGoalCounter();
  const [selectedLifeAreaId, setSelectedLifeAreaId] = useState<string>();
  const lifeAreas = allLifeAreas.filter(
    ({ id, archived }) => !archived || countGoals({ status: 'active', lifeAreaId: id }) > 0,
  );
  const lifeArea = lifeAreas.find(({ id }) => id === selectedLifeAreaId);
  const lifeAreaId = lifeArea?.id;
  const openNewGoal = () => router.navigate({ pathname: '/goal/new', params: { lifeAreaId } });

  return (
    <Screen>
      <TabHeader title={translate('common.tabs.goals')}>
        <IconButton icon="add" label={translate('goals.newGoal')} onPress={openNewGoal} />
      </TabHeader>
      <LifeAreaFilter
        lifeAreas={lifeAreas}
        selectedLifeAreaId={lifeAreaId}
        onSelect={setSelectedLifeAreaId}
      />
      <GoalList
        filter={{ status: 'active', lifeAreaId }}
        footer={<PastGoalLinks lifeAreaId={lifeAreaId} />}
        emptyState={
          <EmptyState
            icon="flag-outline"
            title={
              lifeArea
                ? translate('goals.list.emptyLifeAreaTitle', { name: lifeArea.name })
                : translate('goals.list.emptyTitle')
            }
            message={translate('goals.list.emptyMessage')}
          >
            <Button
              size="small"
              icon="add"
              label={translate('goals.list.addGoal')}
              onPress={openNewGoal}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
