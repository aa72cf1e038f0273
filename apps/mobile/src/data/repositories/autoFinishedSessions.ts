import { addCalendarDays, type CalendarDate } from '@longarc/core/dates/calendarDate';
import { and, eq, gte, not } from 'drizzle-orm';
import { z } from 'zod';

import { isAnyOf } from '../db/conditions';
import type { ReadContext, Transaction } from '../db/localStore';
import { focusSessions } from '../db/syncedTables';
import { IS_ENDED_SESSION, selectSessionSummaries, type SessionSummary } from './sessionSummaries';
import { readSetting, writeSetting } from './settings';

/** Older sessions are only marked in the history, so that a new device does not announce them all. */
const NOTICE_DAY_COUNT = 14;

const ACKNOWLEDGED_IDS_SETTING = {
  key: 'focus.acknowledgedAutoFinishIds',
  schema: z.array(z.string()).default([]),
};

/** Returns the latest session that the server finished and this device has not told the user about. */
export async function findUnacknowledgedAutoFinish(
  context: ReadContext,
  today: CalendarDate,
): Promise<SessionSummary | null> {
  const acknowledgedIds = await readSetting(context, ACKNOWLEDGED_IDS_SETTING);
  const condition = and(
    IS_ENDED_SESSION,
    gte(focusSessions.startedAt, addCalendarDays(today, -NOTICE_DAY_COUNT)),
    eq(focusSessions.autoFinished, true),
    not(isAnyOf(focusSessions.id, acknowledgedIds)),
  );
  return (await selectSessionSummaries(context, condition).get()) ?? null;
}

export async function acknowledgeAutoFinish(transaction: Transaction, id: string): Promise<void> {
  const acknowledgedIds = await readSetting(transaction, ACKNOWLEDGED_IDS_SETTING);
  await writeSetting(transaction, ACKNOWLEDGED_IDS_SETTING, [...acknowledgedIds, id]);
}
