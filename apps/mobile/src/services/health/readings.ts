import { addCalendarDays, type CalendarDate } from '@longarc/core/dates/calendarDate';
import { getInstantRange } from '@longarc/core/dates/timeZone';
import { calculateMindfulMinutes, calculateSleepHours } from '@longarc/core/health/intervals';
import type { HealthMetric } from '@longarc/core/rows/healthConsent';

import type { HealthReading } from '@/data/repositories/healthLinks';
import type { HealthSource } from '@/platform/healthSource';

/** Reads the total of each of `dates`. A day without samples is left out, never reported as 0. */
export async function readDailyTotals(
  source: HealthSource,
  metric: HealthMetric,
  dates: CalendarDate[],
  timeZone: string,
): Promise<HealthReading[]> {
  const readings = await Promise.all(
    dates.map(async (date) => ({
      date,
      value: await readDailyTotal(source, metric, date, timeZone),
    })),
  );
  return readings.filter(({ value }) => value > 0);
}

async function readDailyTotal(
  source: HealthSource,
  metric: HealthMetric,
  date: CalendarDate,
  timeZone: string,
): Promise<number> {
  const day = getInstantRange(date, date, timeZone);
  switch (metric) {
    case 'steps':
    case 'activeEnergy':
      return Math.round(await source.readTotal(metric, day));
    case 'mindfulMinutes':
      return Math.round(calculateMindfulMinutes(await source.readIntervals(metric, day), day));
    case 'sleepHours': {
      // The adjacent days show when a night began, and whether it went on past midnight.
      const range = getInstantRange(addCalendarDays(date, -1), addCalendarDays(date, 1), timeZone);
      const hours = calculateSleepHours(await source.readIntervals(metric, range), day);
      return Math.round(hours * 100) / 100;
    }
  }
}
