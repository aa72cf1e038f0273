import type { Row } from './tables';

/** The fields that hold typed text, with a row's name before its longer text. */
const TEXT_FIELDS = ['title', 'name', 'label', 'displayName', 'notes', 'note', 'text'];

/** Lists the texts that the user typed into `row`. */
export function listRowTexts(row: Row & Record<string, unknown>): string[] {
  return TEXT_FIELDS.map((field) => row[field])
    .filter((value) => typeof value === 'string')
    .filter((text) => text.trim() !== '');
}
