import { useLocalSearchParams } from 'expo-router';

import { HabitEditor } from './HabitEditor';
import { BLANK_HABIT, HABIT_SUGGESTIONS } from '../suggestions';

export function NewHabitScreen() {
  const params = useLocalSearchParams<{ suggestion?: string }>();
  const suggestion = HABIT_SUGGESTIONS.find(({ key }) => key === params.suggestion);
  return <HabitEditor habitId={null} initialHabit={suggestion ?? BLANK_HABIT} />;
}
