import { useActiveSession } from '@/queries/activeSession';

import { PlayButton } from './PlayButton';

/** The play button of a goal. */
export function GoalFocusButton({ goalId, title }: { goalId: string; title: string }) {
  const { data: session } = useActiveSession();
  const isInFocus = session?.resolvedGoalId === goalId;
  return <PlayButton title={title} selection={{ goalId }} isInFocus={isInFocus} />;
}
