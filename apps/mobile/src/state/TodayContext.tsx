import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { getInstantRange, getZonedDate } from '@longarc/core/dates/timeZone';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { useDependencies } from './AppContext';

const TodayContext = createContext<{ today: CalendarDate; timeZone: string } | null>(null);

/** Returns the current date in the profile's time zone. It rolls over at midnight and on foreground. */
export function useToday() {
  return useRequiredContext(TodayContext, 'TodayContext');
}

export function TodayProvider({ timeZone, children }: { timeZone: string; children: ReactNode }) {
  const { clock, appLifecycle } = useDependencies();
  const [today, setToday] = useState(() => getZonedDate(clock.now(), timeZone));

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;
    function updateToday() {
      const now = clock.now();
      const date = getZonedDate(now, timeZone);
      setToday(date);
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(
        updateToday,
        Date.parse(getInstantRange(date, date, timeZone).end) - now.getTime(),
      );
    }
    updateToday();
    const unsubscribe = appLifecycle.subscribe(updateToday);
    return () => {
      clearTimeout(midnightTimer);
      unsubscribe();
    };
  }, [appLifecycle, clock, timeZone]);

  const value = useMemo(() => ({ today, timeZone }), [today, timeZone]);
  return <TodayContext value={value}>{children}</TodayContext>;
}
