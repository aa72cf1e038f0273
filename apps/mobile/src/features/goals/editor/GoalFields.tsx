import type { LifeArea } from '@longarc/core/rows/lifeArea';
import { useController } from 'react-hook-form';

import { Chip, ChipGroup } from '@/components/Chip';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { FormError } from '@/components/forms/FormError';
import { FormTextField } from '@/components/forms/TextField';
import { Section } from '@/components/lists/Section';
import { translate } from '@/i18n/translate';

import { DueDateField } from './DueDateField';
import { PacePreview } from './PacePreview';
import type { GoalForm } from './useGoalForm';

interface GoalFieldsProps {
  form: GoalForm;
  lifeAreas: Pick<LifeArea, 'id' | 'name' | 'color'>[];
  /** The time that the goal has already. */
  focusedSec?: number;
  autoFocus?: boolean;
  onAddLifeArea?: () => void;
}

export function GoalFields({
  form,
  lifeAreas,
  focusedSec = 0,
  autoFocus,
  onAddLifeArea,
}: GoalFieldsProps) {
  const { control } = form;
  const lifeAreaId = useController({ control, name: 'lifeAreaId' });
  const dueDate = useController({ control, name: 'dueDate' });
  return (
    <>
      <FormError control={control} />
      <FormTextField
        control={control}
        name="title"
        label={translate('goals.form.title')}
        placeholder={translate('goals.form.titlePlaceholder')}
        autoFocus={autoFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('targetMinutes')}
      />
      <FormTextField
        control={control}
        name="targetMinutes"
        label={translate('goals.form.target')}
        hint={translate('goals.form.targetHint')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <DueDateField
        value={dueDate.field.value ?? null}
        error={dueDate.fieldState.error?.message}
        onChange={dueDate.field.onChange}
      />
      <PacePreview form={form} focusedSec={focusedSec} />
      <Section title={translate('lifeAreas.pickerTitle')}>
        <ChipGroup>
          {lifeAreas.map(({ id, name, color }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              dotColor={color}
              isSelected={id === lifeAreaId.field.value}
              trailingIcon={id === lifeAreaId.field.value ? 'checkmark' : undefined}
              onPress={() => lifeAreaId.field.onChange(id)}
            />
          ))}
          {onAddLifeArea && (
            <Chip icon="add" label={translate('lifeAreas.newLifeArea')} onPress={onAddLifeArea} />
          )}
        </ChipGroup>
        <FieldMessage error={lifeAreaId.fieldState.error?.message} />
      </Section>
    </>
  );
}
