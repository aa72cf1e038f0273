import { CheckboxRow } from '@/components/lists/CheckboxRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { useLifeAreaColor } from '@/components/theme/ThemeProvider';
import type { TaskSummary } from '@/data/repositories/taskSummaries';
import { formatSeconds } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

import { TaskFocusButton } from '../../focus/buttons/TaskFocusButton';
import type { TaskForm } from './useTaskForm';

interface TaskProgressSectionProps {
  task: TaskSummary;
  taskForm: TaskForm;
}

export function TaskProgressSection({
  task,
  taskForm: { form, values },
}: TaskProgressSectionProps) {
  const tint = useLifeAreaColor(task.color);
  const isDone = values.status === 'done';
  return (
    <Section title={translate('tasks.editor.progress')}>
      <ListGroup>
        <ListRow
          icon="timer-outline"
          title={translate('tasks.editor.focusedSoFar')}
          subtitle={formatSeconds(task.focusedSec)}
          trailing={
            task.status === 'open' && <TaskFocusButton taskId={task.id} title={task.title} />
          }
        />
        <CheckboxRow
          title={translate('tasks.editor.markDone')}
          isChecked={isDone}
          tint={tint}
          onPress={() => form.setValue('status', isDone ? 'open' : 'done')}
        />
      </ListGroup>
    </Section>
  );
}
