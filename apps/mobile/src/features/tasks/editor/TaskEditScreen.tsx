import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { EditorScreen } from '@/components/screen/EditorScreen';
import { navigateBack } from '@/components/screen/navigateBack';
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
    <EditorScreen title={translate('tasks.editor.title')}>
      <QueryView query={taskQuery} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon="trash-outline"
            title={translate('tasks.editor.missingTitle')}
            message={translate('tasks.editor.missingMessage')}
          >
            <Button size="small" label={translate('common.actions.close')} onPress={navigateBack} />
          </EmptyState>
        )}
      </QueryView>
    </EditorScreen>
  );
}
