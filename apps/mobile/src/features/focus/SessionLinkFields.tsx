import { useState } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { showToast } from '@/components/overlays/toasts';
import type { SessionLinks } from '@/data/repositories/sessionLinks';
import type { TaskSummary } from '@/data/repositories/taskSummaries';
import { translate } from '@/i18n/translate';
import { useSessionLinkDetails } from '@/queries/sessionSetup';

import { GoalPickerSheet } from '../goals/GoalPickerSheet';
import { TaskPickerSheet } from './TaskPickerSheet';

interface SessionLinkFieldsProps {
  links: SessionLinks;
  onChange: (links: SessionLinks) => void;
}

/** The Task and Goal rows of a session or Saved Start, with their pickers. */
export function SessionLinkFields({ links: { taskId, goalId }, onChange }: SessionLinkFieldsProps) {
  const { data: details } = useSessionLinkDetails({ taskId, goalId });
  const { data: taskDetails } = useSessionLinkDetails({ taskId, goalId: null });
  const [openPicker, setOpenPicker] = useState<'task' | 'goal' | null>(null);
  const closePicker = () => setOpenPicker(null);

  function selectTask(task: TaskSummary | null) {
    // A task that has a goal brings it along, in place of one that was chosen before.
    onChange({ taskId: task?.id ?? null, goalId: task?.goalTitle ? null : goalId });
  }

  function selectGoal(goal: { id: string } | null) {
    if (!goal && taskDetails?.goalTitle) {
      showToast(translate('focus.links.followsTask', { goal: taskDetails.goalTitle }));
    }
    onChange({ taskId, goalId: goal?.id ?? null });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="checkbox-outline"
          title={translate('focus.links.task')}
          value={details?.taskTitle ?? translate('common.none')}
          onPress={() => setOpenPicker('task')}
        />
        <ListRow
          icon="flag-outline"
          title={translate('focus.links.goal')}
          value={details?.goalTitle ?? translate('common.none')}
          valueDotColor={details?.goalTitle ? details.color : undefined}
          onPress={() => setOpenPicker('goal')}
        />
      </ListGroup>
      {openPicker === 'task' && (
        <TaskPickerSheet selectedTaskId={taskId} onSelect={selectTask} onClose={closePicker} />
      )}
      {openPicker === 'goal' && (
        <GoalPickerSheet
          selectedGoalId={details?.resolvedGoalId ?? null}
          onSelect={selectGoal}
          onClose={closePicker}
        />
      )}
    </>
  );
}
