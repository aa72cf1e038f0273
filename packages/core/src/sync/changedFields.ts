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
