import { useLocalSearchParams } from 'expo-router';

import { UnloadedEditorScreen } from '@/components/screen/UnloadedEditorScreen';
import { translate } from '@/i18n/translate';
import { useHabit } from '@/queries/habits';

import { MissingHabitState } from '../MissingHabitState';
import { HabitEditor } from './HabitEditor';

export function HabitEditScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const habitQuery = useHabit(id);

  if (habitQuery.data) return <HabitEditor habitId={id} initialHabit={habitQuery.data} />;
  return (
    <UnloadedEditorScreen title={translate('habits.form.editTitle')} query={habitQuery}>
      <MissingHabitState />
    </UnloadedEditorScreen>
  );
}
