import { randomUUID } from 'node:crypto';

import type { PushChange } from '@longarc/core/api/sync';
import { addCalendarDays } from '@longarc/core/dates/calendarDate';
import { getZonedDate } from '@longarc/core/dates/timeZone';
import type { RowInput, WritableTable } from '@longarc/core/sync/tables';

import type { SeedOptions } from './seedClient';

export const HISTORY_DAY_COUNT = 70;

export type SeedBatch = ReturnType<typeof createSeedBatch>;

/** Collects new rows for one push. */
export function createSeedBatch({ now, timeZone }: Pick<SeedOptions, 'now' | 'timeZone'>) {
  const changes: PushChange[] = [];
  const today = getZonedDate(now, timeZone);
  return {
    changes,
    now,
    timeZone,
    today,
    /** Returns the date `dayOffset` days after today. */
    getDate: (dayOffset: number) => addCalendarDays(today, dayOffset),
    /** Adds a row and returns its id. */
    addRow<Table extends WritableTable>(
      table: Table,
      values: Omit<RowInput<Table>, 'id' | 'ownerId' | 'userId' | 'updatedAt'>,
      id: string = randomUUID(),
    ): string {
      changes.push({ table, row: { ...values, id, updatedAt: now.toISOString() } });
      return id;
    },
  };
}
