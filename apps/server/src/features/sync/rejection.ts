import type { PushReply } from '@longarc/core/api/sync';
import { ZodError } from 'zod';

import { describeInvalidField } from '../../validationMessage';

export type Rejection = PushReply['rejected'][number];

/** Refuses one change of a push. The app shows `message` in its "Couldn't sync" list. */
export class ChangeRejectedError extends Error {
  constructor(
    readonly code: 'invalid_input' | 'invalid_reference' | 'not_found' | 'forbidden',
    message: string,
  ) {
    super(message);
  }
}

/** Converts an error that concerns only the change at `index`, and rethrows any other. */
export function toRejection(error: unknown, index: number): Rejection {
  if (error instanceof ChangeRejectedError)
    return { index, code: error.code, message: error.message };
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    return {
      index,
      code: 'invalid_input',
      message: describeInvalidField(issue?.path.join('.'), issue?.message),
    };
  }
  throw error;
}
