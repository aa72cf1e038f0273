import { parseDurationMin } from '@longarc/core/text/duration';
import { z } from 'zod';

import { translate } from '@/i18n/translate';

/** Creates the schema of a field in which a duration is typed. It yields minutes that satisfy `minutesSchema`. */
export function createDurationTextSchema(
  minutesSchema: z.ZodType<number, number>,
  defaultUnit: 'minutes' | 'hours' = 'minutes',
) {
  return z
    .string()
    .transform((text) => parseDurationMin(text, defaultUnit))
    .pipe(z.number(translate('common.duration.invalid')))
    .pipe(minutesSchema);
}
