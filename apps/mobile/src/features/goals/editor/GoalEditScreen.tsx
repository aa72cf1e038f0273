import { useLocalSearchParams } from 'expo-router';

import { QueryView } from '@/components/QueryView';
import { EditorScreen } from '@/components/screen/EditorScreen';
import { ListSkeleton } from '@/components/Skeleton';
import { translate } from '@/i18n/translate';
import { useGoalProgress } from '@/queries/goalProgress';

import { MissingGoalState } from '../MissingGoalState';
import { GoalEditor } from './GoalEditor';

export function GoalEditScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGoalProgress(id);
  if (query.data) return <GoalEditor goal={query.data} />;
  return (
    <EditorScreen title={translate('goals.actions.edit')}>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {() => <MissingGoalState />}
      </QueryView>
    </EditorScreen>
  );
}
