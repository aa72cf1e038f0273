import { matchesSearch, normalizeName } from '../text/names';

/** Splits typed text such as "#admin, Calls" into tags, spelled as in `knownTags` where they match one. */
export function parseTags(text: string, knownTags: string[]): string[] {
  return text
    .split(/,#?|(?:^|\s)#/)
    .map((tag) => tag.trim())
    .filter((tag) => tag !== '')
    .map((tag) => findTag(knownTags, tag) ?? tag);
}

/** Lists the `knownTags` that contain `text` and are not among `selectedTags`. */
export function listTagSuggestions(
  text: string,
  knownTags: string[],
  selectedTags: string[],
): string[] {
  return knownTags.filter((tag) => matchesSearch(`#${tag}`, text) && !findTag(selectedTags, tag));
}

function findTag(tags: string[], name: string): string | undefined {
  return tags.find((tag) => normalizeName(tag) === normalizeName(name));
}
