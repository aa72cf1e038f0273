import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import type { HabitDay } from '@longarc/core/habits/habitDay';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { OptionList } from '@/components/forms/OptionList';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { SheetDescription } from '@/components/overlays/SheetDescription';
import type { HabitDayEdit } from '@/data/repositories/habitDayEdits';
import { formatRelativeDate } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useEditHabitDay } from '@/queries/habitLogs';
import { useToday } from '@/state/TodayContext';

import { HabitAmountForm } from './HabitAmountForm';

/** Logs, corrects or skips one day. A future day can only be skipped. */
export function HabitDaySheet({
  day: currentDay,
  onClose,
}: {
  day: HabitDay;
  onClose: () => void;
}) {
  // A list moves on to the next day at midnight, but what is being typed belongs to this one.
  const [day] = useState(currentDay);
  const { today } = useToday();
  const { mutate: editDay } = useEditHabitDay(day);
  const [isAmountEdited, setIsAmountEdited] = useState(false);
  const { habit } = day;
  const isFuture = day.date > today;
  const isSkipped = day.status === 'skipped';
  const canClear = habit.type === 'numeric' && day.source === 'manual' && !isSkipped;
  const notice = getNotice(day, today);

  function submitEdit(edit: HabitDayEdit) {
    onClose();
    editDay(edit);
  }

  return (
    <Sheet title={habit.name} hasUnsavedChanges={isAmountEdited} onClose={onClose}>
      <SheetDescription>{formatRelativeDate(day.date, today)}</SheetDescription>
      {notice && <Banner tone="neutral" icon="information-circle-outline" message={notice} />}
      {!isFuture && habit.type === 'numeric' && (
        <HabitAmountForm day={day} onEdit={() => setIsAmountEdited(true)} onSaved={onClose} />
      )}
      {!isFuture && habit.type === 'check' && (
        <OptionList
          options={[
            { value: 1, label: translate(`habits.progress.${habit.kind}.ticked`) },
            { value: 0, label: translate(`habits.progress.${habit.kind}.unticked`) },
          ]}
          selectedValue={isSkipped ? null : day.value}
          onSelect={(value) => submitEdit({ type: 'setValue', value: value ?? 0 })}
        />
      )}
      {(day.isScheduled || canClear) && (
        <ListGroup>
          {day.isScheduled && (
            <ListRow
              icon={isSkipped ? 'arrow-undo-outline' : 'play-skip-forward-outline'}
              title={translate(isSkipped ? 'habits.day.unskip' : 'habits.day.skip')}
              subtitle={isSkipped ? undefined : translate('habits.day.skipHint')}
              trailing={null}
              onPress={() => submitEdit({ type: isSkipped ? 'unskip' : 'skip' })}
            />
          )}
          {canClear && (
            <ListRow
              icon="backspace-outline"
              title={translate('habits.day.clear')}
              trailing={null}
              onPress={() => submitEdit({ type: 'clear' })}
            />
          )}
        </ListGroup>
      )}
    </Sheet>
  );
}

function getNotice({ habit, date, isScheduled }: HabitDay, today: CalendarDate): string | null {
  if (date < (habit.startDate ?? today)) return translate('habits.day.beforeStart');
  if (!isScheduled) return translate('habits.day.unscheduled');
  return date > today ? translate('habits.day.future') : null;
}
