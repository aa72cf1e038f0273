import { countries } from 'countries-list';

/** Lists ISO 3166-1 alpha-2 codes with their English names, sorted by name. */
export function listCountries(): { code: string; name: string }[] {
  const collator = new Intl.Collator('en');
  return Object.entries(countries)
    .map(([code, { name }]) => ({ code, name }))
    .sort((a, b) => collator.compare(a.name, b.name));
}

export function isCountryCode(code: string): boolean {
  return Object.hasOwn(countries, code);
}
