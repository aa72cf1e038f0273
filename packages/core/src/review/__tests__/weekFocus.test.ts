import { expect, it } from 'vitest';

import { buildLifeArea } from '../../../test/builders';
import { summarizeWeekFocus } from '../weekFocus';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const study = buildLifeArea();
const health = buildLifeArea({ name: 'Health' });

it('gives a minute made of leftover seconds to the day with the most of them', () => {
  const { days } = summarizeWeekFocus(MONDAY, [
    { date: MONDAY, lifeArea: study, focusedSec: 80 },
    { date: TUESDAY, lifeArea: study, focusedSec: 110 },
  ]);

  expect(days.map(({ minutes }) => minutes)).toEqual([1, 2, 0, 0, 0, 0, 0]);
});

it('stacks a day in the order of the whole week', () => {
  const { days } = summarizeWeekFocus(MONDAY, [
    { date: MONDAY, lifeArea: study, focusedSec: 1_200 },
    { date: MONDAY, lifeArea: health, focusedSec: 600 },
    { date: TUESDAY, lifeArea: health, focusedSec: 3_000 },
  ]);

  expect(days[0].lifeAreas.map(({ lifeArea }) => lifeArea)).toEqual([health, study]);
});

it('makes three equal shares add up to 100 percent', () => {
  const totals = [study, health, null].map((lifeArea) => ({
    date: MONDAY,
    lifeArea,
    focusedSec: 600,
  }));

  const { lifeAreas } = summarizeWeekFocus(MONDAY, totals);

  expect(lifeAreas.map(({ percent }) => percent)).toEqual([34, 33, 33]);
});
