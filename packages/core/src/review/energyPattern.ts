import { groupBy, sumBy } from '../collections';
import { getZonedTime } from '../dates/timeZone';

const MIN_SESSION_COUNT = 5;

export type DayPart = 'morning' | 'afternoon' | 'evening';

interface DayPartEnergy {
  dayPart: DayPart;
  sessionCount: number;
  /** Rounded to one decimal. */
  averageEnergy: number;
}

export interface EnergyPattern {
  /** Null when the two highest averages are equal. */
  highestDayPart: DayPart | null;
  /** The parts of the day with enough rated sessions, the highest energy first. */
  dayParts: DayPartEnergy[];
}

/** Returns null until two parts of the day each have five rated sessions. */
export function findEnergyPattern(
  ratedSessions: { startedAt: string; energy: number }[],
  timeZone: string,
): EnergyPattern | null {
  const groups = groupBy(ratedSessions, ({ startedAt }) =>
    getDayPart(getZonedTime(startedAt, timeZone)),
  );
  const dayParts = [...groups]
    .filter(([, sessions]) => sessions.length >= MIN_SESSION_COUNT)
    .map(([dayPart, sessions]) => ({
      dayPart,
      sessionCount: sessions.length,
      averageEnergy:
        Math.round((sumBy(sessions, ({ energy }) => energy) * 10) / sessions.length) / 10,
    }))
    .sort((a, b) => b.averageEnergy - a.averageEnergy);

  const [first, second] = dayParts;
  if (!first || !second) return null;
  return {
    highestDayPart: first.averageEnergy > second.averageEnergy ? first.dayPart : null,
    dayParts,
  };
}

function getDayPart(time: string): DayPart {
  if (time < '04:00' || time >= '17:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}
