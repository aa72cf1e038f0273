import { useActiveSession } from '@/queries/activeSession';

import { PlayButton } from './PlayButton';

/** The play button of a task. */
export function TaskFocusButton({ taskId, title }: { taskId: string; title: string }) {
  const { data: session } = useActiveSession();
  return <PlayButton title={title} selection={{ taskId }} isInFocus={session?.taskId === taskId} />;
}
