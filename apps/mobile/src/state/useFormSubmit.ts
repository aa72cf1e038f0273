import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/data/api/errors';
import { getErrorMessage, isExpectedError } from '@/services/errorMessage';

import { useDependencies } from './AppContext';

interface FormSubmitOptions<Values extends FieldValues> {
  isRepeatable?: boolean;
  /** The field beside which a server error is shown, by the error's code. */
  errorFields?: Record<string, FieldPath<Values>>;
}

/**
 * Returns the submit handler of `form`. A failure of `saveValues` keeps what was typed and becomes
 * the form's root error, which `FormError` shows. After a success further calls are ignored, so a
 * double tap saves once, unless `isRepeatable`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
  { isRepeatable = false, errorFields }: FormSubmitOptions<Values> = {},
): () => Promise<void> {
  const { reportError } = useDependencies();
  const isLocked = useRef(false);

  async function saveOnce(values: Output) {
    if (isLocked.current) return;
    isLocked.current = true;
    try {
      await saveValues(values);
      isLocked.current = !isRepeatable;
    } catch (error) {
      isLocked.current = false;
      if (!isExpectedError(error)) reportError(error);
      const field = error instanceof ApiError ? errorFields?.[error.code] : undefined;
      form.setError(field ?? 'root', { message: getErrorMessage(error) });
    }
  }

  return async () => {
    if (!isLocked.current) await form.handleSubmit(saveOnce)();
  };
}
