import { ZodError } from 'zod';

import { UserError } from '@/data/userError';
import { translate } from '@/i18n/translate';

/** Whether `error` is a refusal with a message for the user, as opposed to a fault. */
export function isExpectedError(error: unknown): error is UserError | ZodError {
  return error instanceof UserError || error instanceof ZodError;
}

/** Returns a message that is fit to show. The text of an unexpected error is never shown. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (error instanceof ZodError && error.issues[0]) return error.issues[0].message;
  return translate('common.errors.unexpected');
}
