import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { translate } from '@/i18n/translate';

import { Button } from '../Button';
import { FormError } from './FormError';

interface SubmitButtonProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label?: string;
  onPress: () => unknown;
}

/** The button that submits a form, under the error of the last attempt. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  label = translate('common.actions.save'),
  onPress,
}: SubmitButtonProps<Values, Output>) {
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      <FormError control={control} />
      <Button label={label} isBusy={isSubmitting} onPress={onPress} />
    </>
  );
}
