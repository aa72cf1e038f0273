import { Prisma } from '../generated/client';

/**
 * Returns `ids` as a SQL `uuid[]`. One JSON parameter in a subquery spares Prisma and the query
 * planner their work for each element of an array parameter.
 */
export function toIdArray(ids: string[]): Prisma.Sql {
  return Prisma.sql`ARRAY(SELECT json_array_elements_text(${JSON.stringify(ids)}::json)::uuid)`;
}
