const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Returns the key by which life area names and tags are compared: trimmed, in lower case. */
export function normalizeName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Keeps the first spelling of each name. */
export function removeDuplicateNames(names: string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    const key = normalizeName(name);
    if (!namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}

/** Returns `text` without letter case, accents or repeated white space. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function matchesSearch(text: string, searchTerm: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(searchTerm));
}
