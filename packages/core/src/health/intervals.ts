import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { sumBy } from '../collections';
import type { InstantRange } from '../dates/timeZone';

/** Sleep that resumes within this gap is the same night. */
const MAX_AWAKE_GAP_MS = 2 * millisecondsInHour;

interface Span {
  startMs: number;
  endMs: number;
}

/** Returns the minutes of `intervals` that lie inside `day`. Overlapping time counts once. */
export function calculateMindfulMinutes(intervals: InstantRange[], day: InstantRange): number {
  return sumOverlapMs(mergeSpans(intervals.map(toSpan), 0), toSpan(day)) / millisecondsInMinute;
}

/** Returns the hours asleep in the nights and naps that end inside `day`. Overlapping time counts once. */
export function calculateSleepHours(intervals: InstantRange[], day: InstantRange): number {
  const { startMs, endMs } = toSpan(day);
  const asleepSpans = mergeSpans(intervals.map(toSpan), 0);
  const sleepPeriods = mergeSpans(asleepSpans, MAX_AWAKE_GAP_MS).filter(
    (period) => period.endMs >= startMs && period.endMs < endMs,
  );
  return sumBy(sleepPeriods, (period) => sumOverlapMs(asleepSpans, period)) / millisecondsInHour;
}

function toSpan({ start, end }: InstantRange): Span {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

/** Joins the spans that overlap or are at most `maxGapMs` apart. */
function mergeSpans(spans: Span[], maxGapMs: number): Span[] {
  const mergedSpans: Span[] = [];
  for (const span of [...spans].sort((a, b) => a.startMs - b.startMs)) {
    const lastSpan = mergedSpans.at(-1);
    if (lastSpan && span.startMs - lastSpan.endMs <= maxGapMs) {
      lastSpan.endMs = Math.max(lastSpan.endMs, span.endMs);
    } else {
      mergedSpans.push({ ...span });
    }
  }
  return mergedSpans;
}

function sumOverlapMs(spans: Span[], bounds: Span): number {
  return sumBy(spans, ({ startMs, endMs }) =>
    Math.max(0, Math.min(endMs, bounds.endMs) - Math.max(startMs, bounds.startMs)),
  );
}
