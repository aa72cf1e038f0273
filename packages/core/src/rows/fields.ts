import { z } from 'zod';

import { LIMITS } from '../limits';

/** NUL and lone surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const NORMALIZED_INSTANT = /\.\d{3}Z$/;
const SUPPORTED_YEAR = /^(19|2\d)\d\d-/;
const YEAR_MESSAGE = 'Choose a year between 1900 and 2999.';

/** Accepts null or an absent value, and yields null for both. */
export function allowNull<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

export function createTextSchema(maxLength: number, baseSchema = z.string()) {
  return baseSchema
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters.`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the unreadable character.');
}

/** Creates the schema of a required, trimmed text. `emptyMessage` is shown when it is blank. */
export function createNameSchema(emptyMessage: string, maxLength: number = LIMITS.nameLength) {
  return createTextSchema(maxLength, z.string(emptyMessage).trim().min(1, emptyMessage));
}

export function createIntegerSchema(min: number, max: number, message: string) {
  return z.int(message).min(min, message).max(max, message);
}

export const idSchema = z.uuid().toLowerCase();

/** An ISO 8601 instant, normalized to UTC milliseconds so that string order is time order. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((instant) =>
    NORMALIZED_INSTANT.test(instant) ? instant : new Date(instant).toISOString(),
  )
  .regex(SUPPORTED_YEAR, YEAR_MESSAGE);

export const dateSchema = z.iso.date('Choose a valid date.').regex(SUPPORTED_YEAR, YEAR_MESSAGE);

export const timeSchema = z.iso.time({ precision: -1, error: 'Choose a valid time.' });

/** 1 is Monday and 7 is Sunday. */
export const weekdaySchema = createIntegerSchema(1, 7, 'Choose a day of the week.');

export const weekdaysSchema = z
  .array(weekdaySchema)
  .min(1, 'Choose at least one day.')
  .overwrite((weekdays) => [...new Set(weekdays)].sort((a, b) => a - b));

export const ratingSchema = createIntegerSchema(1, 5, 'Choose a rating from 1 to 5.');

export const longTextSchema = createTextSchema(LIMITS.longTextLength);

export const syncedRowSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  deleted: z.boolean().default(false),
});

export const ownedRowSchema = syncedRowSchema.extend({ ownerId: idSchema });
