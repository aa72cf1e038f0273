import { zodResolver } from '@hookform/resolvers/zod';
import {
  addCalendarDays,
  countDaysBetween,
  type CalendarDate,
} from '@longarc/core/dates/calendarDate';
import { dateSchema } from '@longarc/core/rows/fields';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { DateSheet } from '@/components/overlays/DateSheet';
import { Sheet } from '@/components/overlays/Sheet';
import { formatRelativeDate } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useSkipHabitRange } from '@/queries/habitLogs';
import { useToday } from '@/state/TodayContext';
import { useFormSubmit } from '@/state/useFormSubmit';

const MAX_SKIP_DAY_COUNT = 90;
const DATE_FIELDS = ['startDate', 'endDate'] as const;

type DateField = (typeof DATE_FIELDS)[number];

const skipFormSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema, includesAllHabits: z.boolean() })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_SKIP_DAY_COUNT, {
    path: ['endDate'],
    error: translate('habits.skip.tooLong', { count: MAX_SKIP_DAY_COUNT }),
  });

export function SkipRangeSheet({ habitId, onClose }: { habitId: string; onClose: () => void }) {
  const { today } = useToday();
  const { mutateAsync: skipRange } = useSkipHabitRange();
  const [openField, setOpenField] = useState<DateField | null>(null);
  const form = useForm({
    resolver: zodResolver(skipFormSchema),
    defaultValues: {
      startDate: today,
      endDate: addCalendarDays(today, 6),
      includesAllHabits: false,
    },
  });
  const { errors } = form.formState;
  const [startDate, endDate, includesAllHabits] = useWatch({
    control: form.control,
    name: ['startDate', 'endDate', 'includesAllHabits'],
  });
  const dates = { startDate, endDate };

  const submitForm = useFormSubmit(form, async () => {
    await skipRange({ ...dates, habitId: includesAllHabits ? null : habitId, today });
    onClose();
  });

  /** A date beyond the other end of the range moves that end too. */
  function selectDate(field: DateField, date: CalendarDate) {
    if (field === 'startDate' || date < startDate) form.setValue('startDate', date);
    if (field === 'endDate' || date > endDate) form.setValue('endDate', date);
    void form.trigger();
  }

  return (
    <>
      <Sheet title={translate('habits.skip.title')} onClose={onClose}>
        <View>
          <ListGroup>
            {DATE_FIELDS.map((field) => (
              <ListRow
                key={field}
                icon="calendar-outline"
                title={translate(`habits.skip.${field}`)}
                value={formatRelativeDate(dates[field], today)}
                onPress={() => setOpenField(field)}
              />
            ))}
            <SwitchRow
              icon="leaf-outline"
              title={translate('habits.skip.allHabits')}
              isOn={includesAllHabits}
              onChange={(isOn) => form.setValue('includesAllHabits', isOn)}
            />
          </ListGroup>
          <FieldMessage
            error={(errors.startDate ?? errors.endDate)?.message}
            hint={translate('habits.skip.description')}
          />
        </View>
        <SubmitButton
          control={form.control}
          label={translate('habits.skip.submit', {
            count: countDaysBetween(startDate, endDate) + 1,
          })}
          onPress={submitForm}
        />
      </Sheet>
      {openField && (
        <DateSheet
          title={translate(`habits.skip.${openField}`)}
          value={dates[openField]}
          today={today}
          onSelect={(date) => selectDate(openField, date)}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
