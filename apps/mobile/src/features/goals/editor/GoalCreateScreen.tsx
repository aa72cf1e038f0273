import { useLocalSearchParams } from 'expo-router';

import { UnloadedEditorScreen } from '@/components/screen/UnloadedEditorScreen';
import { translate } from '@/i18n/translate';
import { useLifeAreas } from '@/queries/lifeAreas';

import { GoalEditor } from './GoalEditor';

export function GoalCreateScreen() {
  const { lifeAreaId } = useLocalSearchParams<{ lifeAreaId?: string }>();
  const query = useLifeAreas();
  if (!query.data) {
    return <UnloadedEditorScreen title={translate('goals.newGoal')} query={query} />;
  }

  const lifeAreas = query.data.filter(({ archived }) => !archived);
  const defaultLifeArea = lifeAreas.find(({ id }) => id === lifeAreaId) ?? lifeAreas[0];
  return <GoalEditor defaultLifeAreaId={defaultLifeArea?.id} />;
}
