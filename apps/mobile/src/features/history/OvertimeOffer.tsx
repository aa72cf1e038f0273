import { getZonedTime } from '@longarc/core/dates/timeZone';
import { calculateOvertimeSec, trimToPlannedLength } from '@longarc/core/sessions/overtime';
import {
  createEndedTiming,
  setPeriodEnd,
  type SessionPeriod,
} from '@longarc/core/sessions/pastSessions';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { TimeSheet } from '@/components/overlays/TimeSheet';
import { formatMinutes, formatSeconds } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

interface OvertimeOfferProps {
  period: SessionPeriod;
  plannedMin: number;
  onKeep: () => void;
  onChange: (period: SessionPeriod) => void;
}

/** Offers to trim a session whose timer may have been forgotten. */
export function OvertimeOffer({ period, plannedMin, onKeep, onChange }: OvertimeOfferProps) {
  const { timeZone } = useToday();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const overtimeSec = calculateOvertimeSec({ ...createEndedTiming(period), plannedMin });
  const trimmedPeriod = trimToPlannedLength(period, plannedMin);

  return (
    <>
      <Banner
        icon="hourglass-outline"
        title={translate('history.overtime.title', { length: formatSeconds(overtimeSec) })}
        message={translate('history.overtime.message')}
        actions={[
          { label: translate('history.overtime.keep'), onPress: onKeep },
          {
            label: translate('history.overtime.trim', { length: formatMinutes(plannedMin) }),
            onPress: () => onChange(trimmedPeriod),
          },
          { label: translate('history.overtime.setEnd'), onPress: () => setIsTimeSheetOpen(true) },
        ]}
      />
      {isTimeSheetOpen && (
        <TimeSheet
          title={translate('history.editor.ended')}
          value={getZonedTime(trimmedPeriod.endedAt, timeZone)}
          onSelect={(time) => onChange(setPeriodEnd(period, time, timeZone))}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </>
  );
}
