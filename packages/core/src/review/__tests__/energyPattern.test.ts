import { expect, it } from 'vitest';

import { findEnergyPattern } from '../energyPattern';

function buildSessions(time, ratings) {
  return ratings.map((energy) => ({ startedAt: `2027-01-14T${time}:00.000Z`, energy }));
}

const mornings = buildSessions('09:00', [4, 5, 4, 4, 5, 4]);
const afternoons = buildSessions('14:00', [2, 3, 3, 2, 3]);

it('finds nothing until two parts of the day have five rated sessions', () => {
  expect(findEnergyPattern([...mornings, ...afternoons.slice(1)], 'UTC')).toBeNull();
});

it('names the part of the day with the highest average, with the counts', () => {
  expect(findEnergyPattern([...afternoons, ...mornings], 'UTC')).toEqual({
    highestDayPart: 'morning',
    dayParts: [
      { dayPart: 'morning', sessionCount: 6, averageEnergy: 4.3 },
      { dayPart: 'afternoon', sessionCount: 5, averageEnergy: 2.6 },
    ],
  });
});

it('ignores a part of the day with too few sessions', () => {
  const sessions = [...mornings, ...afternoons, ...buildSessions('20:00', [5])];

  expect(findEnergyPattern(sessions, 'UTC').highestDayPart).toBe('morning');
});

it('names no part of the day for a tie', () => {
  const sessions = [...afternoons, ...buildSessions('09:00', [3, 3, 3, 2, 2])];

  expect(findEnergyPattern(sessions, 'UTC').highestDayPart).toBeNull();
});

it('uses the local time', () => {
  expect(findEnergyPattern([...mornings, ...afternoons], 'Asia/Kolkata').highestDayPart).toBe(
    'afternoon',
  );
});
