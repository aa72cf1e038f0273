import { describe, expect, it } from 'vitest';

import { TEST_NOW } from '../../../test/testClock';
import {
  getTimeZoneCity,
  haveSameOffsets,
  listTimeZoneChoices,
  searchTimeZoneChoices,
} from '../timeZoneChoices';

it('names a zone after the last part of its identifier', () => {
  expect(getTimeZoneCity('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});

it('lists a pinned zone first, also under a former name', () => {
  expect(listTimeZoneChoices(['Asia/Calcutta'])[0].timeZone).toBe('Asia/Kolkata');
});

it('lists each zone name under one choice only', () => {
  const aliases = listTimeZoneChoices([]).flatMap((choice) => choice.aliases);

  expect(aliases.filter((alias, index) => aliases.indexOf(alias) !== index)).toEqual([]);
});

it.each([
  [' new york', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['munich', 'Europe/Berlin'],
  ['JAPAN', 'Asia/Tokyo'],
  ['india', 'Asia/Kolkata'],
  ['Europe/Paris', 'Europe/Paris'],
  ['utc', 'UTC'],
])('finds "%s" as %s', (searchTerm, expectedTimeZone) => {
  const [firstChoice] = searchTimeZoneChoices(listTimeZoneChoices([]), searchTerm);

  expect(firstChoice.timeZone).toBe(expectedTimeZone);
});

describe('haveSameOffsets', () => {
  const now = new Date(TEST_NOW);

  it('holds for zones that agree all year', () => {
    expect(haveSameOffsets('Europe/Paris', 'Europe/Berlin', now)).toBe(true);
  });

  it('does not hold for zones that agree in winter only', () => {
    expect(haveSameOffsets('Europe/London', 'UTC', now)).toBe(false);
  });
});
