import { getZonedDate, getZonedTime } from '@longarc/core/dates/timeZone';
import {
  pausedMinSchema,
  setPeriodDate,
  setPeriodEnd,
  setPeriodStart,
  type SessionPeriod,
} from '@longarc/core/sessions/pastSessions';
import { useState } from 'react';
import { View } from 'react-native';

import { FieldMessage } from '@/components/forms/FieldMessage';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { DurationSheet } from '@/components/overlays/DurationSheet';
import { PastDateSheet } from '@/components/overlays/PastDateSheet';
import { TimeSheet } from '@/components/overlays/TimeSheet';
import { formatInstantTime, formatRelativeDate } from '@/i18n/dates';
import { formatSessionLength } from '@/i18n/sessionText';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

type FieldName = 'date' | 'started' | 'ended' | 'paused';

interface PeriodFieldsProps {
  period: SessionPeriod;
  error?: string;
  hasPauses: boolean;
  onChange: (period: SessionPeriod) => void;
}

export function PeriodFields({ period, error, hasPauses, onChange }: PeriodFieldsProps) {
  const { today, timeZone } = useToday();
  const [openField, setOpenField] = useState<FieldName | null>(null);
  const startDate = getZonedDate(period.startedAt, timeZone);
  const endDate = getZonedDate(period.endedAt, timeZone);
  const endText = joinDetails([
    endDate !== startDate && formatRelativeDate(endDate, today),
    formatInstantTime(period.endedAt, timeZone),
  ]);

  function renderRow(name: FieldName, icon: IconName, value: string) {
    const title = translate(`history.editor.${name}`);
    return <ListRow icon={icon} title={title} value={value} onPress={() => setOpenField(name)} />;
  }

  return (
    <View>
      <ListGroup>
        {renderRow('date', 'calendar-outline', formatRelativeDate(startDate, today))}
        {renderRow('started', 'play-outline', formatInstantTime(period.startedAt, timeZone))}
        {renderRow('ended', 'stop-outline', endText)}
        {hasPauses &&
          renderRow('paused', 'pause-outline', formatSessionLength(period.pausedTotalSec))}
      </ListGroup>
      <FieldMessage error={error} />
      {openField && (
        <PeriodFieldSheet
          name={openField}
          period={period}
          onChange={onChange}
          onClose={() => setOpenField(null)}
        />
      )}
    </View>
  );
}

interface PeriodFieldSheetProps extends Pick<PeriodFieldsProps, 'period' | 'onChange'> {
  name: FieldName;
  onClose: () => void;
}

function PeriodFieldSheet({ name, period, onChange, onClose }: PeriodFieldSheetProps) {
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
