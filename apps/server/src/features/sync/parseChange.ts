import { pushChangeSchema } from '@longarc/core/api/sync';
import { idSchema } from '@longarc/core/rows/fields';
import {
  getOwnerField,
  syncedTableSchema,
  type Row,
  type WritableTable,
} from '@longarc/core/sync/tables';
import { z } from 'zod';

import type { Edit } from './merge';
import { parseRow } from './parseRow';

export interface ParsedChange<Table extends WritableTable = WritableTable> extends Edit<
  Row<Table>
> {
  /** The position of the change in the request. */
  index: number;
  table: Table;
  previousUpdatedAt?: string | null;
  isResent: boolean;
}

/** The part of an invalid change that still identifies a row. */
export const changeTargetSchema = z.object({
  table: syncedTableSchema,
  row: z.object({ id: idSchema }),
});

/** Validates one element of a push and subtracts `clockLeadMs` from its timestamp. Throws a `ZodError`. */
export function parseChange(
  input: unknown,
  index: number,
  userId: string,
  clockLeadMs: number,
): ParsedChange {
  const {
    table,
    row: rowInput,
    changedFields,
    previousUpdatedAt,
    isResent = false,
  } = pushChangeSchema.parse(input);
  const owner = table === 'profile' ? {} : { [getOwnerField(table)]: userId };
  const row = parseRow(table, { ...rowInput, ...owner });
  // Time 0 is reserved for fields that were never written.
  row.updatedAt = new Date(Math.max(1, Date.parse(row.updatedAt) - clockLeadMs)).toISOString();
  return {
    index,
    table,
    row,
    previousUpdatedAt,
    isResent,
    changedFields: changedFields?.filter((field) => Object.hasOwn(row, field)) ?? null,
  };
}
