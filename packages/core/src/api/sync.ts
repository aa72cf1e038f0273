import { z } from 'zod';

import { idSchema, instantSchema } from '../rows/fields';
import { syncedTableSchema, writableTableSchema } from '../sync/tables';
import { errorReplySchema } from './errors';

/** A row whose fields are validated afterwards, by the schema of its table. */
const unparsedRowSchema = z.record(z.string(), z.unknown());

export const pushChangeSchema = z.object({
  table: writableTableSchema,
  row: unparsedRowSchema,
  /** Absent: every field changed. Empty: insert the row if absent, outranking no edit. */
  changedFields: z.array(z.string()).max(100).nullish(),
});

export type PushChange = z.output<typeof pushChangeSchema>;

export const pushRequestSchema = z.object({
  /** Each element is validated alone by `pushChangeSchema`, so that one cannot block the rest. */
  changes: z.array(z.unknown()),
  sentAt: instantSchema.optional(),
});

export const pushReplySchema = z.object({
  rejected: z.array(errorReplySchema.extend({ index: z.int() })),
});

export type PushReply = z.output<typeof pushReplySchema>;

export const pullQuerySchema = z.object({ since: z.string().max(200).optional() });

export const pullReplySchema = z.object({
  changes: z.array(z.object({ table: syncedTableSchema, row: z.unknown() })),
  removed: z.array(z.object({ table: syncedTableSchema, id: idSchema })),
  cursor: z.string(),
  hasMore: z.boolean(),
});

export type PullReply = z.output<typeof pullReplySchema>;
