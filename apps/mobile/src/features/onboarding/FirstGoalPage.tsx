import { useForm, useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormError } from '@/components/forms/FormError';
import { confirmDiscard } from '@/components/overlays/dialogs';
import type { GoalValues } from '@/data/repositories/goals';
import type { LifeAreaDraft } from '@/data/repositories/onboarding';
import { translate } from '@/i18n/translate';
import { useFormSubmit } from '@/state/useFormSubmit';

import { GoalFields } from '../goals/editor/GoalFields';
import type { GoalForm } from '../goals/editor/useGoalForm';
import { OnboardingPage } from './OnboardingPage';

interface FirstGoalPageProps {
  form: GoalForm;
  lifeAreas: LifeAreaDraft[];
  onBack: () => void;
  onFinish: (goal: GoalValues | null) => Promise<void>;
}

export function FirstGoalPage({ form, lifeAreas, onBack, onFinish }: FirstGoalPageProps) {
  const { isSubmitting } = useFormState({ control: form.control });
  const submitGoal = useFormSubmit(form, onFinish);
  // Skipping submits a form without fields, so that the goal's fields are not validated.
  const skipForm = useForm();
  const submitWithoutGoal = useFormSubmit(skipForm, () => onFinish(null));

  function skipGoal() {
    const finishOnboarding = () => void submitWithoutGoal();
    if (form.getValues('title').trim() === '') finishOnboarding();
    else confirmDiscard(finishOnboarding);
  }

  return (
    <OnboardingPage
      name="goal"
      onBack={onBack}
      footer={
        <>
          <FormError control={skipForm.control} />
          <Button
            size="small"
            variant="plain"
            label={translate('onboarding.goal.skip')}
            isBusy={skipForm.formState.isSubmitting}
            onPress={skipGoal}
          />
          <Button
            label={translate('onboarding.goal.submit')}
            isBusy={isSubmitting}
            onPress={submitGoal}
          />
        </>
      }
    >
      <GoalFields form={form} lifeAreas={lifeAreas} />
    </OnboardingPage>
  );
}
