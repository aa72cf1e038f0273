import { casual as englishDateParser } from 'chrono-node/en';
import { formatISO } from 'date-fns/formatISO';

import type { CalendarDate } from '../dates/calendarDate';
import { parseDurationMin } from '../text/duration';
import { normalizeSearchText } from '../text/names';

/** A goal, project or team member that `@name` can refer to. */
export interface MentionTarget {
  field: 'goalId' | 'projectId' | 'assigneeId';
  id: string;
  name: string;
}

/** The substring `text` of the input, starting at `index`, that sets a task field. */
export type QuickAddToken = { text: string; index: number } & (
  | { field: 'plannedDate' | 'dueDate' | 'tags' | MentionTarget['field']; value: string }
  | { field: 'estimateMin'; value: number }
);

const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
const SHORT_WEEKDAY = '(?:mon|tues?|wed|thu(?:rs?)?|fri|sat|sun)';
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th)?`;

/** The phrases that are passed to chrono-node, which by itself also reads "sun", "now" and "1/2". */
const DATE_PHRASES = [
  'today|tonight|tomorrow|tmrw?',
  `(?:this |next )?${WEEKDAY}`,
  `(?:this|next) (?:${SHORT_WEEKDAY}|weekend)`,
  String.raw`(?<=\b(?:on|by|due) )${SHORT_WEEKDAY}`,
  'next (?:week|month)',
  String.raw`in (?:\d{1,3}|a|one|two|three) (?:day|week|month)s?`,
  String.raw`(?:${DAY} (?:of )?${MONTH}|${MONTH} ${DAY})(?:,? 20\d\d)?`,
  String.raw`20\d\d-\d\d-\d\d`,
];

const DATE_PATTERN = createPhrasePattern(
  `(?:(due on|due by|due|by) |on |for )?(${DATE_PHRASES.join('|')})`,
);
const MINUTES = String.raw`\d+(?:m|\s?mins?|\s?minutes?)`;
const HOURS = String.raw`\d+(?:[.,]\d{1,2})?\s?(?:h|hrs?|hours?)(?:\s?${MINUTES}|\d\d)?`;
const ESTIMATE_PATTERN = createPhrasePattern(
  String.raw`(?<!\b(?:in|at|every) )(?:for )?(${HOURS}|${MINUTES})`,
);
const TAG_PATTERN = createPhrasePattern(String.raw`#(\d*\p{L}[\p{L}\p{M}\d_-]*)`);
const MENTION_START_PATTERN = /(?<=^|\s)@(?=\S)/g;
const WORD_END_PATTERN = /[^\s.,;:!?](?=[.,;:!?]*(?:\s|$))/g;

/** Matches `source` as whole words, and each of its spaces as any run of white space. */
function createPhrasePattern(source: string): RegExp {
  const phrase = source.replaceAll(' ', String.raw`\s+`);
  return new RegExp(String.raw`(?<=^|\s)${phrase}[.,;]?(?=[!?]*(?:\s|$))`, 'giu');
}

export function findTagTokens(input: string): QuickAddToken[] {
  return [...input.matchAll(TAG_PATTERN)].map((match) => {
    const [text, value = ''] = match;
    return { field: 'tags', value, text, index: match.index };
  });
}

export function findEstimateTokens(input: string): QuickAddToken[] {
  return [...input.matchAll(ESTIMATE_PATTERN)].flatMap((match) => {
    const [text, duration = ''] = match;
    const value = parseDurationMin(duration);
    return value ? { field: 'estimateMin', value, text, index: match.index } : [];
  });
}

/** A date after "due" or "by" is the `dueDate`, and any other sets `bareDateField`. */
export function findDateTokens(
  input: string,
  today: CalendarDate,
  bareDateField: 'plannedDate' | 'dueDate',
): QuickAddToken[] {
  // Parsing and formatting both use the process time zone, so the result does not depend on it.
  const referenceTime = new Date(`${today}T12:00:00`);
  return [...input.matchAll(DATE_PATTERN)].flatMap((match) => {
    const [text, duePrefix, phrase = ''] = match;
    // The date pickers offer "Next week" as its Monday, whereas chrono-node adds seven days.
    const exactPhrase = phrase.replace(/^next\s+week$/i, 'Monday next week');
    const date = englishDateParser.parseDate(exactPhrase, referenceTime, { forwardDate: true });
    if (!date) return [];
    const value = formatISO(date, { representation: 'date' });
    return { field: duePrefix ? 'dueDate' : bareDateField, value, text, index: match.index };
  });
}

/** After each `@`, takes the longest run of words that identifies one of `targets`. */
export function findMentionTokens(input: string, targets: MentionTarget[]): QuickAddToken[] {
  return [...input.matchAll(MENTION_START_PATTERN)].flatMap(({ index }) => {
    const remainder = input.slice(index + 1);
    const candidates = [...remainder.matchAll(WORD_END_PATTERN)].flatMap((wordEnd) => {
      const phrase = remainder.slice(0, wordEnd.index + 1);
      const target = findMentionTarget(phrase, targets);
      return target ? { field: target.field, value: target.id, text: `@${phrase}`, index } : [];
    });
    return candidates.slice(-1);
  });
}

/** Returns the target that is named `phrase`, else the only one whose name starts with it. */
function findMentionTarget(phrase: string, targets: MentionTarget[]): MentionTarget | undefined {
  const prefix = normalizeSearchText(phrase);
  const matches = targets.filter(({ name }) => normalizeSearchText(name).startsWith(prefix));
  if (matches.length === 1) return matches[0];
  return matches.find(({ name }) => normalizeSearchText(name) === prefix);
}
