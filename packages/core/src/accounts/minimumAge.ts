export const DEFAULT_MINIMUM_AGE = 13;

/** Countries whose minimum age for an account is above the default, from secondary sources. */
const HIGHER_MINIMUM_AGES = [
  { age: 14, countries: 'AT BG CA CL CN CO CY ES IT KR LT PE VE'.split(' ') },
  { age: 15, countries: 'AU CZ DK FR GR RS'.split(' ') },
  { age: 16, countries: 'DE HR HU IE LI LU NL PL RO SI SK SM VN'.split(' ') },
  { age: 18, countries: ['IN'] },
];

/** `country` is an upper-case ISO 3166-1 alpha-2 code. */
export function getMinimumAge(country: string): number {
  const entry = HIGHER_MINIMUM_AGES.find(({ countries }) => countries.includes(country));
  return entry?.age ?? DEFAULT_MINIMUM_AGE;
}
