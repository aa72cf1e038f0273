import {
  addCalendarDays,
  clampDate,
  getWeekStart,
  type CalendarDate,
} from '@longarc/core/dates/calendarDate';

import { translate } from '@/i18n/translate';

import { Chip, ChipGroup } from '../Chip';
import { DateTimeForm } from '../forms/DateTimeForm';
import { Sheet } from './Sheet';

interface DateShortcut {
  label: string;
  date: CalendarDate;
}

interface DateSheetProps {
  title: string;
  value: CalendarDate | null;
  today: CalendarDate;
  /** Defaults to today, tomorrow and next Monday. */
  shortcuts?: DateShortcut[];
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  /** Adds a "No date" choice. */
  onClear?: () => void;
  onClose: () => void;
}

export function DateSheet({
  title,
  value,
  today,
  shortcuts = listDefaultShortcuts(today),
  minimumDate,
  maximumDate,
  onSelect,
  onClear,
  onClose,
}: DateSheetProps) {
  function selectDate(date: CalendarDate | null) {
    onClose();
    if (date) onSelect(date);
    else onClear?.();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ChipGroup>
        {shortcuts.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === value}
            onPress={() => selectDate(date)}
          />
        ))}
        {onClear && (
          <Chip label={translate('common.dates.noDate')} onPress={() => selectDate(null)} />
        )}
      </ChipGroup>
      <DateTimeForm
        mode="date"
        label={title}
        initialValue={clampDate(value ?? today, minimumDate, maximumDate)}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onSubmit={selectDate}
      />
    </Sheet>
  );
}

function listDefaultShortcuts(today: CalendarDate): DateShortcut[] {
  return [
    { label: translate('common.dates.today'), date: today },
    { label: translate('common.dates.tomorrow'), date: addCalendarDays(today, 1) },
    { label: translate('common.dates.nextWeek'), date: addCalendarDays(getWeekStart(today), 7) },
  ];
}
