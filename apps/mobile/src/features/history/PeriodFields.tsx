import { getZonedDate } from '@longarc/core/dates/timeZone';
import type { SessionPeriod } from '@longarc/core/sessions/pastSessions';
import { useState } from 'react';
import { View } from 'react-native';

import { FieldMessage } from '@/components/forms/FieldMessage';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { formatInstantTime, formatRelativeDate } from '@/i18n/dates';
import { formatSessionLength } from '@/i18n/sessionText';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { PeriodFieldSheet, type PeriodFieldName } from './PeriodFieldSheet';

interface PeriodFieldsProps {
  period: SessionPeriod;
  error?: string;
  hasPauses: boolean;
  onChange: (period: SessionPeriod) => void;
}

export function PeriodFields({ period, error, hasPauses, onChange }: PeriodFieldsProps) {
  const { today, timeZone } = useToday();
  const [openField, setOpenField] = useState<PeriodFieldName | null>(null);
  const startDate = getZonedDate(period.startedAt, timeZone);
  const endDate = getZonedDate(period.endedAt, timeZone);
  const endText = joinDetails([
    endDate !== startDate && formatRelativeDate(endDate, today),
    formatInstantTime(period.endedAt, timeZone),
  ]);

  function renderRow(name: PeriodFieldName, icon: IconName, value: string) {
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
