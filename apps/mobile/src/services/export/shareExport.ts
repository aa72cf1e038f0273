import { getZonedDate } from '@longarc/core/dates/timeZone';

import { getProfile } from '@/data/repositories/profile';

import type { Account } from '../auth/account';
import { writeHabitLogsCsv, writeSessionsCsv, writeTasksCsv } from './csvExports';
import { writeJsonExport } from './jsonExport';

const EXPORTS = {
  everything: { name: 'export', type: 'json', writeContent: writeJsonExport },
  sessions: { name: 'sessions', type: 'csv', writeContent: writeSessionsCsv },
  tasks: { name: 'tasks', type: 'csv', writeContent: writeTasksCsv },
  habitLogs: { name: 'habit-logs', type: 'csv', writeContent: writeHabitLogsCsv },
} as const;

export type ExportKind = keyof typeof EXPORTS;

/** Writes a file from the local store, unsynced edits included, and opens the share sheet for it. */
export async function shareExport(
  { store, dependencies }: Account,
  kind: ExportKind,
): Promise<void> {
  const { name, type, writeContent } = EXPORTS[kind];
  const now = dependencies.clock.now();
  const { timezone: timeZone } = await store.read(getProfile);

  const file = dependencies.fileSharing.createFile(
    `longarc-${name}-${getZonedDate(now, timeZone)}`,
    type,
  );
  await writeContent({ store, now, timeZone, appendText: file.appendText });
  await file.share();
}
