import { addCalendarDays, getWeekStart, type CalendarDate } from '@longarc/core/dates/calendarDate';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { DateSheet } from '@/components/overlays/DateSheet';
import { Sheet } from '@/components/overlays/Sheet';
import type { TaskFilter } from '@/data/repositories/taskFilter';
import { formatRelativeDate } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

const BOUNDS = ['startDate', 'endDate'] as const;

type DateRange = Pick<TaskFilter, (typeof BOUNDS)[number]>;

interface DateRangeSheetProps {
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ onSelect, onClose }: DateRangeSheetProps) {
  const { today } = useToday();
  const [range, setRange] = useState<DateRange>({ startDate: null, endDate: null });
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);
  const isReversed =
    range.startDate !== null && range.endDate !== null && range.startDate > range.endDate;

  function selectRange({ startDate, endDate }: DateRange) {
    onClose();
    onSelect({ startDate, endDate });
  }

  return (
    <>
      <Sheet title={translate('tasks.filters.dates')} onClose={onClose}>
        <ChipGroup>
          {listRangeShortcuts(today).map((shortcut) => (
            <Chip
              key={shortcut.label}
              label={shortcut.label}
              onPress={() => selectRange(shortcut)}
            />
          ))}
        </ChipGroup>
        <ListGroup>
          {BOUNDS.map((bound) => {
            const date = range[bound];
            return (
              <ListRow
                key={bound}
                icon="calendar-outline"
                title={translate(`tasks.filters.${bound}`)}
                value={date ? formatRelativeDate(date, today) : translate('tasks.filters.anyDate')}
                onPress={() => setEditedBound(bound)}
              />
            );
          })}
        </ListGroup>
        <FieldMessage
          hint={translate('tasks.filters.datesHint')}
          error={isReversed ? translate('tasks.filters.reversedRange') : undefined}
        />
        <Button
          label={translate('tasks.filters.apply')}
          disabled={isReversed}
          onPress={() => selectRange(range)}
        />
      </Sheet>
      {editedBound && (
        <DateSheet
          title={translate(`tasks.filters.${editedBound}`)}
          value={range[editedBound]}
          today={today}
          onSelect={(date) => setRange({ ...range, [editedBound]: date })}
          onClear={() => setRange({ ...range, [editedBound]: null })}
          onClose={() => setEditedBound(null)}
        />
      )}
    </>
  );
}

function listRangeShortcuts(today: CalendarDate): (DateRange & { label: string })[] {
  const createShortcut = (label: string, startDate: CalendarDate, dayCount: number) => ({
    label,
    startDate,
    endDate: addCalendarDays(startDate, dayCount - 1),
  });
  const weekStart = getWeekStart(today);
  return [
    createShortcut(translate('common.dates.today'), today, 1),
    createShortcut(translate('tasks.filters.thisWeek'), weekStart, 7),
    createShortcut(translate('common.dates.nextWeek'), addCalendarDays(weekStart, 7), 7),
  ];
}
