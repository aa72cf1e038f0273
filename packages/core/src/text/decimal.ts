/** The code points of zero in the Arabic, Persian, Devanagari and Bengali scripts. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

const UNGROUPED_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three digits, or the Indian groups of two before the last, with one separator throughout. */
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([., '])(?:(?:\d{3}\2)*|(?:\d{2}\2)+)\d{3})(?:(?!\2)[.,](\d*))?$/;

/**
 * Parses a typed non-negative number, or returns null. Both "4,5" and "4.5" are 4.5 everywhere.
 * `locale` (the device's by default) decides only text that reads both ways, such as "8,000".
 */
export function parseTypedNumber(text: string, locale?: string): number | null {
  const input = normalizeNumerals(text.trim());
  const decimalSeparator = normalizeNumerals((1.5).toLocaleString(locale)).charAt(1);
  const groupedMatch = GROUPED_PATTERN.exec(input);

  if (UNGROUPED_PATTERN.test(input) && (!groupedMatch || input.includes(decimalSeparator))) {
    return Number(input.replace(',', '.'));
  }
  if (!groupedMatch) return null;
  const [, integerPart = '', , fractionDigits = ''] = groupedMatch;
  return Number(`${integerPart.replace(/\D/g, '')}.${fractionDigits}`);
}

/** Replaces the digits and separators of other scripts with their ASCII equivalents. */
function normalizeNumerals(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\u066b/g, '.')
    .replace(/[\u066c’]/g, "'")
    .replace(/\D/g, (character) => {
      const offsets = ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero);
      return String(offsets.find((offset) => offset >= 0 && offset <= 9) ?? character);
    });
}
