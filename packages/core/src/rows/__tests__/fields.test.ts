import { expect, it } from 'vitest';

import { dateSchema, instantSchema, longTextSchema } from '../fields';

it('normalizes an instant to UTC milliseconds', () => {
  expect(instantSchema.parse('2027-01-14T10:00:00+01:00')).toBe('2027-01-14T09:00:00.000Z');
});

it.each(['yesterday', '2027-02-30T00:00:00Z', '0001-01-01T00:00:00Z'])(
  'refuses the instant %s',
  (instant) => {
    expect(instantSchema.safeParse(instant).success).toBe(false);
  },
);

it('refuses an impossible date', () => {
  expect(dateSchema.safeParse('2027-02-29').success).toBe(false);
});

it.each(['a\0b', 'a\uD83Db'])('refuses the unstorable text %j', (text) => {
  expect(longTextSchema.safeParse(text).success).toBe(false);
});

it('accepts a surrogate pair', () => {
  expect(longTextSchema.parse('😀')).toBe('😀');
});
