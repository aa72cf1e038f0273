import { useLocalSearchParams } from 'expo-router';

import { BLANK_HABIT, HABIT_SUGGESTIONS } from '../suggestions';
import { HabitEditor } from './HabitEditor';

export function HabitCreateScreen() {
  const params = useLocalSearchParams<{ suggestion?: string }>();
  const suggestion = HABIT_SUGGESTIONS.find(({ key }) => key === params.suggestion);
  return <HabitEditor habitId={null} initialHabit={suggestion ?? BLANK_HABIT} />;
}
