import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { useState } from 'react';

import { useToday } from '@/state/TodayContext';

/** Holds the day on show. At midnight it returns to today, so that no check-in lands on an old day. */
export function useSelectedDate(): [CalendarDate, (date: CalendarDate) => void] {
  const { today } = useToday();
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  return [
    selection.selectedOn === today ? selection.date : today,
    (date) => setSelection({ date, selectedOn: today }),
  ];
}
