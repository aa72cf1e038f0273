import { useLocalSearchParams } from 'expo-router';

import { UnloadedEditorScreen } from '@/components/screen/UnloadedEditorScreen';
import { translate } from '@/i18n/translate';
import { useGoalProgress } from '@/queries/goalProgress';

import { MissingGoalState } from '../MissingGoalState';
import { GoalEditor } from './GoalEditor';

export function GoalEditScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGoalProgress(id);
  if (query.data) return <GoalEditor goal={query.data} />;
  return (
    <UnloadedEditorScreen title={translate('goals.actions.edit')} query={query}>
      <MissingGoalState />
    </UnloadedEditorScreen>
  );
}
