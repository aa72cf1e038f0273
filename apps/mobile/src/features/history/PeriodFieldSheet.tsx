import { getZonedDate, getZonedTime } from '@longarc/core/dates/timeZone';
import {
  pausedMinSchema,
  setPeriodDate,
  setPeriodEnd,
  setPeriodStart,
  type SessionPeriod,
} from '@longarc/core/sessions/pastSessions';

import { DurationSheet } from '@/components/overlays/DurationSheet';
import { PastDateSheet } from '@/components/overlays/PastDateSheet';
import { TimeSheet } from '@/components/overlays/TimeSheet';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

export type PeriodFieldName = 'date' | 'started' | 'ended' | 'paused';

interface PeriodFieldSheetProps {
  name: PeriodFieldName;
  period: SessionPeriod;
  onChange: (period: SessionPeriod) => void;
  onClose: () => void;
}

export function PeriodFieldSheet({ name, period, onChange, onClose }: PeriodFieldSheetProps) {
  const { today, timeZone } = useToday();
  const sheetProps = { title: translate(`history.editor.${name}`), onClose };

  switch (name) {
    case 'date':
      return (
        <PastDateSheet
          {...sheetProps}
          value={getZonedDate(period.startedAt, timeZone)}
          today={today}
          onSelect={(date) => onChange(setPeriodDate(period, date, timeZone))}
        />
      );
    case 'started':
      return (
        <TimeSheet
          {...sheetProps}
          value={getZonedTime(period.startedAt, timeZone)}
          onSelect={(time) => onChange(setPeriodStart(period, time, timeZone))}
        />
      );
    case 'ended':
      return (
        <TimeSheet
          {...sheetProps}
          value={getZonedTime(period.endedAt, timeZone)}
          onSelect={(time) => onChange(setPeriodEnd(period, time, timeZone))}
        />
      );
    case 'paused':
      return (
        <DurationSheet
          {...sheetProps}
          valueMin={Math.floor(period.pausedTotalSec / 60)}
          suggestionsMin={[0, 5, 10, 15]}
          minutesSchema={pausedMinSchema}
          onSelect={(minutes) => onChange({ ...period, pausedTotalSec: minutes * 60 })}
        />
      );
  }
}
