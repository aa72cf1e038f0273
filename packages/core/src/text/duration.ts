const NUMBER = String.raw`\d+(?:[.,]\d{1,2})?`;
const BARE_NUMBER_PATTERN = new RegExp(`^${NUMBER}$`);
const CLOCK_PATTERN = /^(\d+):([0-5]\d)$/;
const UNITS_PATTERN = new RegExp(
  `^(?:(${NUMBER}) ?(?:h|hrs?|hours?))? ?(?:(\\d+) ?(?:m|mins?|minutes?)?)?$`,
);

/**
 * Parses a typed duration such as "45", "1.5h", "1 h 30" or "1:30" into whole minutes, reading a
 * number without a unit as `defaultUnit`. Returns null for anything else, the ambiguous "1,000" included.
 */
export function parseDurationMin(
  text: string,
  defaultUnit: 'minutes' | 'hours' = 'minutes',
): number | null {
  const input = text.trim().toLowerCase().replace(/\s+/g, ' ');
  if (input === '') return null;
  if (BARE_NUMBER_PATTERN.test(input)) {
    return Math.round(parseDecimal(input) * (defaultUnit === 'hours' ? 60 : 1));
  }
  const match = CLOCK_PATTERN.exec(input) ?? UNITS_PATTERN.exec(input);
  return match && Math.round(parseDecimal(match[1]) * 60 + parseDecimal(match[2]));
}

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}
