import { addCalendarDays } from '@longarc/core/dates/calendarDate';
import type { ComponentProps } from 'react';

import { translate } from '@/i18n/translate';

import { DateSheet } from './DateSheet';

/** Picks `today` or an earlier date. */
export function PastDateSheet(
  props: Omit<ComponentProps<typeof DateSheet>, 'maximumDate' | 'shortcuts'>,
) {
  const { today } = props;
  const shortcuts = [
    { label: translate('common.dates.today'), date: today },
    { label: translate('common.dates.yesterday'), date: addCalendarDays(today, -1) },
  ];
  return <DateSheet {...props} maximumDate={today} shortcuts={shortcuts} />;
}
