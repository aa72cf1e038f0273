import { countDaysBetween, type CalendarDate } from '@longarc/core/dates/calendarDate';
import { RATING_FIELDS, type RatingField } from '@longarc/core/review/journal';
import type { JournalEntry } from '@longarc/core/rows/journalEntry';

import { formatWeekRange } from '@/i18n/dateRanges';
import { formatDate, formatRelativeDate, isSameYear } from '@/i18n/dates';
import { formatNumber } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

/** Formats as "Yesterday", "Monday 11 January" or the range of a week. */
export function formatEntryDate(
  { type, date }: Pick<JournalEntry, 'type' | 'date'>,
  today: CalendarDate,
): string {
  if (type === 'weekly') return formatWeekRange(date, today);
  const isEarlierThisYear = countDaysBetween(date, today) > 1 && isSameYear(date, today);
  return isEarlierThisYear ? formatDate(date, 'full') : formatRelativeDate(date, today);
}

export function formatRating(field: RatingField, rating: number): string {
  return translate('journal.ratingValue', {
    label: translate(`journal.ratings.${field}`),
    rating: formatNumber(rating),
  });
}

/** Formats as "Energy 4 of 5, Progress 3 of 5", leaving out an absent rating. */
export function formatRatings(ratings: Pick<JournalEntry, RatingField>): string {
  return RATING_FIELDS.flatMap((field) => {
    const rating = ratings[field];
    return rating === null ? [] : formatRating(field, rating);
  }).join(', ');
}
