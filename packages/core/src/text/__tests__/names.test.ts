import { expect, it } from 'vitest';

import { matchesSearch, removeDuplicateNames } from '../names';

it('treats names that differ in case or surrounding spaces as duplicates', () => {
  expect(removeDuplicateNames(['Health', 'health ', 'Work'])).toEqual(['Health', 'Work']);
});

it('searches without case, accents or repeated spaces', () => {
  expect(matchesSearch('Update my Résumé', ' MY  resume')).toBe(true);
});
