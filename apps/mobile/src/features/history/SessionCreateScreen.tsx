import { useLocalSearchParams } from 'expo-router';

import { SessionEditor } from './SessionEditor';

export function SessionCreateScreen() {
  const { goalId } = useLocalSearchParams<{ goalId?: string }>();
  return <SessionEditor session={null} initialGoalId={goalId} />;
}
