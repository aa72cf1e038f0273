import { expect, it } from 'vitest';

import { parseTypedNumber } from '../decimal';

it.each([
  ['4,5', 'en', 4.5],
  ['4.5', 'en', 4.5],
  ['4,5', 'de', 4.5],
  ['4.5', 'de', 4.5],
  ['8,000', 'en', 8_000],
  ['8.000', 'de', 8_000],
  ['8 000', 'en', 8_000],
  ['8.125', 'en', 8.125],
  ['8,125', 'de', 8.125],
  ['0,125', 'en', 0.125],
  ['1.234,5', 'en', 1_234.5],
  ['1,000,000', 'de', 1_000_000],
  [' 12 ', 'en', 12],
  ['.5', 'en', 0.5],
  ['5.', 'en', 5],
  ['１２', 'ja', 12],
])('reads "%s" in %s as %d', (text, locale, expected) => {
  expect(parseTypedNumber(text, locale)).toBe(expected);
});

it.each([
  '4,5,6',
  '',
  ' ',
  '.',
  '-3',
  '1e3',
  '0x10',
  '12 pages',
  '4 5',
  '1,23,4',
  '1,234,5',
  '1.2.3',
])('refuses "%s"', (text) => {
  expect(parseTypedNumber(text, 'en')).toBeNull();
});

it.each(['en', 'de', 'fr', 'es', 'de-CH', 'en-IN', 'ar-EG', 'fa', 'bn', 'mr'])(
  'reads back what %s formats',
  (locale) => {
    const values = [0, 7.25, 8_000, 12_500, 1_234_567.5];

    expect(values.map((value) => parseTypedNumber(value.toLocaleString(locale), locale))).toEqual(
      values,
    );
  },
);
