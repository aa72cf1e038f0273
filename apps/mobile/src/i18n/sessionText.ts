import type { FocusSession } from '@longarc/core/rows/focusSession';

import { formatInstantTime } from './dates';
import { formatSeconds } from './numbers';
import { translate } from './translate';

/** Formats as "09:00–09:50". */
export function formatSessionTimes({ startedAt, endedAt }: FocusSession, timeZone: string): string {
  return translate('history.timeRange', {
    start: formatInstantTime(startedAt, timeZone),
    end: formatInstantTime(endedAt ?? startedAt, timeZone),
  });
}

/** Formats as "52 min", or as "40 s" under a minute. */
export function formatSessionLength(focusedSec: number): string {
  return focusedSec < 60
    ? translate('history.seconds', { seconds: focusedSec })
    : formatSeconds(focusedSec);
}
