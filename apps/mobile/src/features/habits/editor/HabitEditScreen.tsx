import { useLocalSearchParams } from 'expo-router';

import { QueryView } from '@/components/QueryView';
import { EditorScreen } from '@/components/screen/EditorScreen';
import { ListSkeleton } from '@/components/Skeleton';
import { translate } from '@/i18n/translate';
import { useHabit } from '@/queries/habits';

import { MissingHabitState } from '../MissingHabitState';
import { HabitEditor } from './HabitEditor';

export function HabitEditScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const habitQuery = useHabit(id);

  if (habitQuery.data) return <HabitEditor habitId={id} initialHabit={habitQuery.data} />;
  return (
    <EditorScreen title={translate('habits.form.editTitle')}>
      <QueryView query={habitQuery} skeleton={<ListSkeleton />}>
        {() => <MissingHabitState />}
      </QueryView>
    </EditorScreen>
  );
}
