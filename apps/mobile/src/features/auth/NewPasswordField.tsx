import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { PASSWORD_INPUT_PROPS } from '@/components/forms/inputPresets';
import { FormTextField } from '@/components/forms/TextField';
import { translate } from '@/i18n/translate';

interface NewPasswordFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  onSubmitEditing: () => unknown;
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: NewPasswordFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      {...props}
      {...PASSWORD_INPUT_PROPS}
      label={translate('auth.newPassword')}
      hint={translate('auth.signUp.passwordHint')}
      autoComplete="new-password"
      enterKeyHint="done"
    />
  );
}
