import { addCalendarDays, type CalendarDate } from '@longarc/core/dates/calendarDate';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { ListRow } from '@/components/lists/ListRow';
import { DateSheet } from '@/components/overlays/DateSheet';
import { formatRelativeDate } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

const SHORTCUT_WEEK_COUNTS = [4, 10, 26];

interface DueDateFieldProps {
  value: CalendarDate | null;
  error?: string;
  onChange: (dueDate: CalendarDate | null) => void;
}

export function DueDateField({ value, error, onChange }: DueDateFieldProps) {
  const { today } = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = translate('goals.form.dueDate');
  return (
    <FieldFrame error={error}>
      <ListRow
        icon="calendar-outline"
        title={label}
        value={value ? formatRelativeDate(value, today) : translate('common.optional')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.row}
      />
      {isPickerOpen && (
        <DateSheet
          title={label}
          value={value !== null && value >= today ? value : null}
          today={today}
          minimumDate={today}
          shortcuts={SHORTCUT_WEEK_COUNTS.map((weekCount) => ({
            label: translate('goals.form.inWeeks', { weekCount }),
            date: addCalendarDays(today, weekCount * 7),
          }))}
          onSelect={onChange}
          onClear={() => onChange(null)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ row: { flex: 1 } });
