import { CheckMark } from '@/components/forms/CheckMark';
import { playHaptic } from '@/components/haptics';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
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
      <ListRow
        role="checkbox"
        aria-checked={isDone}
        leading={<CheckMark isChecked={isDone} tint={tint} />}
        title={translate('focus.result.markTaskDone')}
        trailing={null}
        onPress={() => {
          playHaptic(isDone ? 'selection' : 'success');
          setTaskStatus.mutate({ id: taskId, status: isDone ? 'open' : 'done' });
        }}
      />
    </ListGroup>
  );
}
