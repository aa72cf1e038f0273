import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MissingState } from '@/components/screen/MissingState';
import { UnloadedEditorScreen } from '@/components/screen/UnloadedEditorScreen';
import { CardSkeleton, ListSkeleton } from '@/components/Skeleton';
import { translate } from '@/i18n/translate';
import { useTask } from '@/queries/tasks';

import { TaskEditor } from './TaskEditor';

export function TaskEditScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const taskQuery = useTask(id);
  // Keeps the editor, and what was typed in it, when the task is deleted on another device.
  const [lastLoadedTask, setLastLoadedTask] = useState(taskQuery.data);
  if (taskQuery.data && taskQuery.data !== lastLoadedTask) setLastLoadedTask(taskQuery.data);

  if (lastLoadedTask?.id === id)
    return <TaskEditor key={id} task={lastLoadedTask} isMissing={taskQuery.data === null} />;

  const skeleton = (
    <>
      <CardSkeleton height={92} />
      <ListSkeleton rowCount={4} />
    </>
  );
  return (
    <UnloadedEditorScreen
      title={translate('tasks.editor.title')}
      query={taskQuery}
      skeleton={skeleton}
    >
      <MissingState
        icon="trash-outline"
        title={translate('tasks.editor.missingTitle')}
        message={translate('tasks.editor.missingMessage')}
      />
    </UnloadedEditorScreen>
  );
}
