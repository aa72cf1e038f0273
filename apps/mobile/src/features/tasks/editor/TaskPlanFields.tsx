import type { RepeatRule } from '@longarc/core/rows/task';
import { getFirstMatchingDate } from '@longarc/core/tasks/repeat';

import { ListGroup } from '@/components/lists/ListGroup';
import { Section } from '@/components/lists/Section';
import type { GoalProgress } from '@/data/repositories/goalProgress';
import { formatRepeatRule } from '@/i18n/taskText';
import { translate } from '@/i18n/translate';
import { useGoalProgress } from '@/queries/goalProgress';
import { useLifeAreas } from '@/queries/lifeAreas';
import { useToday } from '@/state/TodayContext';

import { GoalPickerSheet } from '../../goals/GoalPickerSheet';
import { LifeAreaPickerSheet } from '../../lifeAreas/LifeAreaPickerSheet';
import { RepeatSheet } from './RepeatSheet';
import { TaskDateRow } from './TaskDateRow';
import { TaskFieldRow } from './TaskFieldRow';
import type { TaskForm } from './useTaskForm';

/** The fields that are personal, also on a shared task. */
export function TaskPlanFields({ taskForm, isShared }: { taskForm: TaskForm; isShared: boolean }) {
  const { form, values } = taskForm;
  const { today } = useToday();
  const { data: goal } = useGoalProgress(values.goalId);
  const { data: lifeAreas = [] } = useLifeAreas();
  const lifeAreaId = values.lifeAreaId ?? goal?.lifeAreaId ?? null;
  const lifeArea = lifeAreas.find(({ id }) => id === lifeAreaId);
  const overridingAreaName = goal?.lifeAreaId === lifeAreaId ? null : goal?.lifeAreaName;
  const taskDate = values.dueDate ?? values.plannedDate;

  function selectGoal(selectedGoal: GoalProgress | null) {
    form.setValue('goalId', selectedGoal?.id ?? null);
    if (selectedGoal) form.setValue('lifeAreaId', selectedGoal.lifeAreaId);
  }

  function selectRepeatRule(rule: RepeatRule | null) {
    form.setValue('repeat', rule);
    if (rule && !taskDate) form.setValue('plannedDate', getFirstMatchingDate(rule, today));
  }

  return (
    <Section
      title={translate('tasks.editor.plan')}
      detail={isShared ? translate('tasks.editor.planIsPrivate') : undefined}
    >
      <ListGroup>
        <TaskDateRow taskForm={taskForm} field="plannedDate" />
        {(!isShared || values.repeat) && (
          <TaskFieldRow
            field="repeat"
            valueText={
              values.repeat ? formatRepeatRule(values.repeat) : translate('tasks.repeat.never')
            }
            error={isShared ? translate('tasks.errors.sharedRepeat') : undefined}
            renderPicker={(closePicker) => (
              <RepeatSheet
                rule={values.repeat}
                referenceDate={taskDate ?? today}
                onSelect={selectRepeatRule}
                onClose={closePicker}
              />
            )}
          />
        )}
        <TaskFieldRow
          field="lifeAreaId"
          valueText={lifeArea?.name}
          valueDotColor={lifeArea?.color}
          hint={
            overridingAreaName
              ? translate('tasks.editor.goalAreaHint', { name: overridingAreaName })
              : undefined
          }
          renderPicker={(closePicker) => (
            <LifeAreaPickerSheet
              selectedLifeAreaId={lifeAreaId}
              onSelect={(selectedId) => form.setValue('lifeAreaId', selectedId)}
              onClose={closePicker}
            />
          )}
        />
        <TaskFieldRow
          field="goalId"
          valueText={goal?.title}
          renderPicker={(closePicker) => (
            <GoalPickerSheet
              selectedGoalId={values.goalId}
              onSelect={selectGoal}
              onClose={closePicker}
            />
          )}
        />
      </ListGroup>
    </Section>
  );
}
