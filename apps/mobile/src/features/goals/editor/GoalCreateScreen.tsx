import { useLocalSearchParams } from 'expo-router';

import { QueryView } from '@/components/QueryView';
import { EditorScreen } from '@/components/screen/EditorScreen';
import { ListSkeleton } from '@/components/Skeleton';
import { translate } from '@/i18n/translate';
import { useLifeAreas } from '@/queries/lifeAreas';

import { GoalEditor } from './GoalEditor';

export function GoalCreateScreen() {
  const { lifeAreaId } = useLocalSearchParams<{ lifeAreaId?: string }>();
  const query = useLifeAreas();
  if (!query.data) {
    return (
      <EditorScreen title={translate('goals.newGoal')}>
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {() => null}
        </QueryView>
      </EditorScreen>
    );
  }

  const lifeAreas = query.data.filter(({ archived }) => !archived);
  const defaultLifeArea = lifeAreas.find(({ id }) => id === lifeAreaId) ?? lifeAreas[0];
  return <GoalEditor defaultLifeAreaId={defaultLifeArea?.id} />;
}
