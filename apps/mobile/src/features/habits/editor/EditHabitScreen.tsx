import { useLocalSearchParams } from 'expo-router';

import { QueryView } from '@/components/QueryView';
import { EditorScreen } from '@/components/screen/EditorScreen';
import { ListSkeleton } from '@/components/Skeleton';
import { translate } from '@/i18n/translate';
import { useHabit } from '@/queries/habits';

import { HabitEditor } from './HabitEditor';
import { MissingHabit } from '../MissingHabit';

export function EditHabitScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const habitQuery = useHabit(id);

  if (habitQuery.data) return <HabitEditor habitId={id} initialHabit={habitQuery.data} />;
  return (
    <EditorScreen title={translate('habits.form.editTitle')}>
      <QueryView query={habitQuery} skeleton={<ListSkeleton />}>
        {() => <MissingHabit />}
      </QueryView>
    </EditorScreen>
  );
}
