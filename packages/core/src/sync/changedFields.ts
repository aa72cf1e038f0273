import { isTimingField, TIMING_FIELDS } from '../sessions/timing';
import type { SyncedTable } from './tables';

type Fields = Record<string, unknown>;

/** Lists the fields of `next` that differ from `previous`. A session's timing fields change as one. */
export function listChangedFields(table: SyncedTable, previous: Fields, next: Fields): string[] {
  const fields = Object.keys(next).filter(
    (field) => JSON.stringify(previous[field]) !== JSON.stringify(next[field]),
  );
  const changesTiming = table === 'focusSession' && fields.some(isTimingField);
  return changesTiming ? [...new Set([...fields, ...TIMING_FIELDS])] : fields;
}

/** Returns the entries of `next` that differ from `previous`, so that an editor saves only those. */
export function pickChangedValues<Values extends object>(
  previous: NoInfer<Values>,
  next: Values,
): Partial<Values> {
  const entries = Object.entries(next).filter(
    ([field, value]) => JSON.stringify(previous[field as keyof Values]) !== JSON.stringify(value),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
