import { parseRow, type Row } from '@longarc/core/sync/tables';

/** Converts a Prisma record, whose instants are `Date` objects, to the row that the API sends. */
export function parseRecord<Table extends 'team' | 'invitation'>(
  table: Table,
  record: object,
): Row<Table> {
  return parseRow(table, JSON.parse(JSON.stringify(record)));
}
