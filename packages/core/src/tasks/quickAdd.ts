import type { CalendarDate } from '../dates/calendarDate';
import type { Task } from '../rows/task';
import {
  findDateTokens,
  findEstimateTokens,
  findMentionTokens,
  findTagTokens,
  type MentionTarget,
  type QuickAddToken,
} from './quickAddTokens';

interface QuickAddOptions {
  today: CalendarDate;
  mentionTargets: MentionTarget[];
  /** The `text` of each token that stays part of the title. */
  literalTexts: string[];
}

interface QuickAddResult {
  values: Pick<Task, 'title' | 'tags'> & Partial<Pick<Task, QuickAddToken['field']>>;
  /** The tokens that were taken out of the title, in input order. */
  tokens: QuickAddToken[];
}

/** Splits a line such as "Call the bank tomorrow 15m #admin" into a title and task fields. */
export function parseQuickAdd(
  input: string,
  { today, mentionTargets, literalTexts }: QuickAddOptions,
): QuickAddResult {
  const mentionTokens = findMentionTokens(input, mentionTargets);
  const hasAssignee = mentionTokens.some(
    ({ field, text }) => field === 'assigneeId' && !literalTexts.includes(text),
  );
  // A `plannedDate` is private to its writer, so an assignee would never see it.
  const bareDateField = hasAssignee ? 'dueDate' : 'plannedDate';
  const tokens = removeOverlappingTokens([
    ...mentionTokens,
    ...findTagTokens(input),
    ...findEstimateTokens(input),
    ...findDateTokens(input, today, bareDateField),
  ])
    .filter(({ text }) => !literalTexts.includes(text))
    .sort((a, b) => a.index - b.index);

  const tagTokens = tokens.filter(({ field }) => field === 'tags');
  // A field other than `tags` takes its last token, and the earlier ones stay in the title.
  const lastTokensByField = new Map(tokens.map((token) => [token.field, token]));
  const usedTokens = tokens.filter(
    (token) => token.field === 'tags' || token === lastTokensByField.get(token.field),
  );

  return {
    values: {
      ...Object.fromEntries(usedTokens.map(({ field, value }) => [field, value])),
      title: usedTokens.reduceRight(removeTokenText, input).replace(/\s+/g, ' ').trim(),
      tags: tagTokens.map(({ value }) => String(value)),
    },
    tokens: usedTokens,
  };
}

/** Of two tokens that share characters, keeps the one that comes first in `tokens`. */
function removeOverlappingTokens(tokens: QuickAddToken[]): QuickAddToken[] {
  return tokens.filter((token, tokenIndex) =>
    tokens
      .slice(0, tokenIndex)
      .every((other) => getEndIndex(other) <= token.index || getEndIndex(token) <= other.index),
  );
}

function removeTokenText(input: string, token: QuickAddToken): string {
  return input.slice(0, token.index).trimEnd().replace(/,$/, '') + input.slice(getEndIndex(token));
}

function getEndIndex({ index, text }: QuickAddToken): number {
  return index + text.length;
}
