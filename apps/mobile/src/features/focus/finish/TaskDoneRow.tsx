import { playHaptic } from '@/components/haptics';
import { CheckboxRow } from '@/components/lists/CheckboxRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { useLifeAreaColor } from '@/components/theme/ThemeProvider';
import { translate } from '@/i18n/translate';
import { useLinkedTask } from '@/queries/sessionSetup';
import { useSetTaskStatus } from '@/queries/taskStatus';

export function TaskDoneRow({ taskId, color }: { taskId: string; color: string | null }) {
  const tint = useLifeAreaColor(color);
  const { data: task } = useLinkedTask(taskId);
  const setTaskStatus = useSetTaskStatus();
  if (!task) return null;

  const isDone = task.status === 'done';
  return (
    <ListGroup>
      <CheckboxRow
        title={translate(
          task.repeat ? 'focus.result.markOccurrenceDone' : 'focus.result.markTaskDone',
        )}
        isChecked={isDone}
        tint={tint}
        onPress={() => {
          playHaptic(isDone ? 'selection' : 'success');
          setTaskStatus.mutate({ id: taskId, status: isDone ? 'open' : 'done' });
        }}
      />
    </ListGroup>
  );
}
