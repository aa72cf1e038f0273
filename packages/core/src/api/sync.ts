import { z } from 'zod';

import { idSchema, instantSchema } from '../rows/fields';
import { writableTableSchema } from '../sync/tables';
import { errorReplySchema } from './errors';

/** A row whose fields are validated afterwards, by the schema of its table. */
const unparsedRowSchema = z.looseObject({});

const cursorSchema = z.string().max(200);

export const pushChangeSchema = z.object({
  table: writableTableSchema,
  row: unparsedRowSchema,
  /** Absent: every field changed. Empty: insert the row if absent, outranking no edit. */
  changedFields: z.array(z.string()).max(100).nullish(),
  /** The `updatedAt` of the version that was edited. */
  previousUpdatedAt: instantSchema.nullish(),
  /** A device's copy of a row after a restore. Only the fields that differ count as changed. */
  isResent: z.boolean().optional(),
});

export type PushChange = z.output<typeof pushChangeSchema>;

export const pushRequestSchema = z.object({
  /** Each element is validated alone by `pushChangeSchema`, so that one cannot block the rest. */
  changes: z.array(z.unknown()),
  sentAt: instantSchema.optional(),
  /** The device's pull cursor. One of another epoch refuses the push, as it would a pull. */
  cursor: cursorSchema.nullish(),
});

export const pushReplySchema = z.object({
  rejected: z.array(errorReplySchema.extend({ index: z.int() })),
});

export type PushReply = z.output<typeof pushReplySchema>;

export const pullQuerySchema = z.object({ since: cursorSchema.optional() });

/** `table` is any string, because a newer server can have tables that the app does not know. */
export const pullReplySchema = z.object({
  changes: z.array(z.object({ table: z.string(), row: z.unknown() })),
  removed: z.array(z.object({ table: z.string(), id: idSchema })),
  cursor: z.string(),
  hasMore: z.boolean(),
});

export type PullReply = z.output<typeof pullReplySchema>;
