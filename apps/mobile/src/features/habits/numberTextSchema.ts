import { parseTypedNumber } from '@longarc/core/text/decimal';
import { z } from 'zod';

import { translate } from '@/i18n/translate';

/** Creates the schema of a field in which a number is typed. It yields a value of `numberSchema`. */
export function createNumberTextSchema(numberSchema: z.ZodType<number, number>) {
  return z
    .string()
    .transform((text) => parseTypedNumber(text))
    .pipe(z.number(translate('habits.day.invalidNumber')))
    .pipe(numberSchema);
}
