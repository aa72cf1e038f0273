import { groupBy, sumBy } from '../collections';
import { getWeekEnd, listDates, type CalendarDate } from '../dates/calendarDate';
import type { LifeArea } from '../rows/lifeArea';
import { sumFocusedSec } from '../sessions/totals';

/** The focus time of one life area on one date. */
interface FocusTotal {
  date: CalendarDate;
  /** Null stands for "No life area". */
  lifeArea: Pick<LifeArea, 'id' | 'name' | 'color'> | null;
  focusedSec: number;
}

export interface LifeAreaFocus extends Omit<FocusTotal, 'date'> {
  minutes: number;
  percent: number;
}

interface FocusBreakdown {
  minutes: number;
  /** Ordered by their time in the whole week, the most first, so that every bar stacks alike. */
  lifeAreas: LifeAreaFocus[];
}

export interface DayFocus extends FocusBreakdown {
  date: CalendarDate;
}

export interface WeekFocus extends FocusBreakdown {
  days: DayFocus[];
}

/** Rounds the week's total down to minutes once, and splits it so that every breakdown adds up to it. */
export function summarizeWeekFocus(weekStart: CalendarDate, totals: FocusTotal[]): WeekFocus {
  const minutes = Math.floor(sumFocusedSec(totals) / 60);
  const rankedTotals = groupByLifeArea(totals)
    .sort((a, b) => sumFocusedSec(b) - sumFocusedSec(a))
    .flat();
  const days = listDates(weekStart, getWeekEnd(weekStart)).map((date) => ({
    date,
    dayTotals: rankedTotals.filter((total) => total.date === date),
  }));
  const minutesByDay = apportionTotal(
    minutes,
    days.map(({ dayTotals }) => sumFocusedSec(dayTotals) / 60),
  );

  return {
    ...buildBreakdown(rankedTotals, minutes),
    days: days.map(({ date, dayTotals }, index) => ({
      date,
      ...buildBreakdown(dayTotals, minutesByDay[index] ?? 0),
    })),
  };
}

function buildBreakdown(totals: FocusTotal[], minutes: number): FocusBreakdown {
  const totalSec = sumFocusedSec(totals);
  const groups = groupByLifeArea(totals);
  const minuteShares = apportionTotal(
    minutes,
    groups.map((group) => sumFocusedSec(group) / 60),
  );
  const percentShares = apportionTotal(
    100,
    groups.map((group) => (sumFocusedSec(group) * 100) / totalSec),
  );
  const lifeAreas = groups.map((group, index) => ({
    lifeArea: group[0]?.lifeArea ?? null,
    focusedSec: sumFocusedSec(group),
    minutes: minuteShares[index] ?? 0,
    percent: percentShares[index] ?? 0,
  }));
  return { minutes, lifeAreas };
}

/** Rounds `shares` to integers that sum to `total`, by the largest remainder method. */
function apportionTotal(total: number, shares: number[]): number[] {
  const roundedUpIndexes = shares
    .map((share, index) => ({ index, remainder: share % 1 }))
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, total - sumBy(shares, Math.floor))
    .map(({ index }) => index);
  return shares.map((share, index) => Math.floor(share) + Number(roundedUpIndexes.includes(index)));
}

function groupByLifeArea(totals: FocusTotal[]): FocusTotal[][] {
  return [...groupBy(totals, ({ lifeArea }) => lifeArea?.id).values()];
}
