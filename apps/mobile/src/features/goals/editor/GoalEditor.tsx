import type { LifeArea } from '@longarc/core/rows/lifeArea';
import { useState } from 'react';

import { pickDirtyValues } from '@/components/forms/pickDirtyValues';
import { EditorScreen } from '@/components/screen/EditorScreen';
import { useDiscardGuard } from '@/components/screen/useDiscardGuard';
import type { GoalProgress } from '@/data/repositories/goalProgress';
import type { GoalValues } from '@/data/repositories/goals';
import { translate } from '@/i18n/translate';
import { useCreateGoal, useUpdateGoal } from '@/queries/goals';
import { useLifeAreas } from '@/queries/lifeAreas';
import { useFormSubmit } from '@/state/useFormSubmit';

import { LifeAreaFormSheet } from '../../lifeAreas/LifeAreaFormSheet';
import { filterSelectableLifeAreas } from '../../lifeAreas/lifeAreaOptions';
import { GoalFields } from './GoalFields';
import { useGoalForm } from './useGoalForm';

interface GoalEditorProps {
  /** The goal to edit. Without it the editor creates one. */
  goal?: GoalProgress;
  defaultLifeAreaId?: string;
}

export function GoalEditor({ goal, defaultLifeAreaId }: GoalEditorProps) {
  const { data: lifeAreas = [] } = useLifeAreas();
  const createGoal = useCreateGoal();
  const updateGoal = useUpdateGoal({ hasInlineError: true });
  const [isAddingLifeArea, setIsAddingLifeArea] = useState(false);
  const form = useGoalForm(goal ?? { lifeAreaId: defaultLifeAreaId });
  const { isDirty, dirtyFields, isSubmitting } = form.formState;
  const closeEditor = useDiscardGuard(isDirty);

  async function saveGoal(values: GoalValues) {
    if (goal) {
      await updateGoal.mutateAsync({ id: goal.id, ...pickDirtyValues(values, dirtyFields) });
    } else {
      await createGoal.mutateAsync(values);
    }
    closeEditor();
  }
  const submitForm = useFormSubmit(form, saveGoal);

  function selectLifeArea({ id }: LifeArea) {
    form.setValue('lifeAreaId', id, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <EditorScreen
      title={translate(goal ? 'goals.actions.edit' : 'goals.newGoal')}
      isSaving={isSubmitting}
      onSave={submitForm}
    >
      <GoalFields
        form={form}
        lifeAreas={filterSelectableLifeAreas(lifeAreas, goal?.lifeAreaId)}
        focusedSec={goal?.focusedSec}
        autoFocus={!goal}
        onAddLifeArea={() => setIsAddingLifeArea(true)}
      />
      {isAddingLifeArea && (
        <LifeAreaFormSheet
          allLifeAreas={lifeAreas}
          onCreated={selectLifeArea}
          onClose={() => setIsAddingLifeArea(false)}
        />
      )}
    </EditorScreen>
  );
}
