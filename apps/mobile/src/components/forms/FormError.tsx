import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Banner } from '../Banner';

/** Shows why a form with valid fields could not be saved. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="error" message={message} /> : null;
}
