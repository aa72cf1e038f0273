import { normalizeSearchText } from '@longarc/core/text/names';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Like drizzle's `inArray`, with one bound parameter however long `values` is. */
export function isAnyOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Matches a `searchText` column that contains every word of `searchTerm`, ignoring case and accents. */
export function containsSearchTerm(column: SQLWrapper, searchTerm: string): SQL | undefined {
  const words = normalizeSearchText(searchTerm).split(' ').filter(Boolean);
  return and(...words.map((word) => sql`instr(${column}, ${word}) > 0`));
}
