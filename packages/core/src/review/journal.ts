import { z } from 'zod';

import { groupBy, sumBy } from '../collections';
import { getWeekEnd, type CalendarDate } from '../dates/calendarDate';
import { dateSchema } from '../rows/fields';
import { journalEntrySchema, type JournalEntry } from '../rows/journalEntry';
import { normalizeSearchText } from '../text/names';

const EXCERPT_LEAD_WORD_COUNT = 6;

export const RATING_FIELDS = ['energy', 'progress'] as const;

export type RatingField = (typeof RATING_FIELDS)[number];

type Ratings = Record<RatingField, number | null>;

export type DayRatings = Ratings & { date: CalendarDate };

/** The fields of an entry that its author fills in. */
export const entryValuesSchema = journalEntrySchema
  .pick({ date: true, energy: true, progress: true, text: true })
  .refine(hasEntryContent, { path: ['text'], error: 'Write a few words or choose a rating.' });

export type EntryValues = z.output<typeof entryValuesSchema>;

/** The fields that were changed and not saved yet. They may be invalid, as text over the limit is. */
export const entryDraftSchema = z
  .object({
    date: z.string(),
    energy: z.number().nullable(),
    progress: z.number().nullable(),
    text: z.string(),
  })
  .partial();

export type EntryDraft = z.output<typeof entryDraftSchema>;

export function hasEntryContent({ energy, progress, text }: EntryDraft): boolean {
  return Boolean(energy || progress || text?.trim());
}

/** Orders entries from the latest, with a weekly entry ahead of the days that it covers. */
export function sortJournalEntries(entries: JournalEntry[]): JournalEntry[] {
  const getSortTime = ({ type, date }: JournalEntry) =>
    type === 'weekly' ? Date.parse(getWeekEnd(date)) + 1 : Date.parse(date);
  return [...entries].sort((a, b) => getSortTime(b) - getSortTime(a));
}

/** Averages each rating over the items that have it. */
export function calculateAverageRatings(items: Ratings[]): Ratings {
  function calculateAverage(field: RatingField) {
    const ratings = items.map((item) => item[field]).filter((rating) => rating !== null);
    return ratings.length === 0 ? null : sumBy(ratings, (rating) => rating) / ratings.length;
  }
  return { energy: calculateAverage('energy'), progress: calculateAverage('progress') };
}

/** Merges the entries of each date, and leaves out the dates without a rating. */
export function listDayRatings(entries: DayRatings[]): DayRatings[] {
  const ratedEntries = entries.filter(
    ({ energy, progress }) => energy !== null || progress !== null,
  );
  return [...groupBy(ratedEntries, (entry) => entry.date)].map(([date, dayEntries]) => ({
    date,
    ...calculateAverageRatings(dayEntries),
  }));
}

/** Returns `text` on one line, starting a few words before the first match of `searchTerm`. */
export function getEntryExcerpt(text: string, searchTerm: string): string {
  const words = text.trim().split(/\s+/);
  const [searchWord = ''] = normalizeSearchText(searchTerm).split(' ');
  const matchIndex = words.findIndex((word) => normalizeSearchText(word).includes(searchWord));
  if (matchIndex <= 2 * EXCERPT_LEAD_WORD_COUNT) return words.join(' ');
  return `… ${words.slice(matchIndex - EXCERPT_LEAD_WORD_COUNT).join(' ')}`;
}

/** Returns a route parameter as a date, or null unless it is a valid date before `today`. */
export function parsePastDate(value: unknown, today: CalendarDate): CalendarDate | null {
  const { data: date } = dateSchema.safeParse(value);
  return date && date < today ? date : null;
}
