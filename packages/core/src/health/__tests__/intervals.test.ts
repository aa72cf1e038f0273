import { describe, expect, it } from 'vitest';

import { getInstantRange } from '../../dates/timeZone';
import { calculateMindfulMinutes, calculateSleepHours } from '../intervals';

const WEDNESDAY = getInstantRange('2027-01-13', '2027-01-13', 'UTC');
const THURSDAY = getInstantRange('2027-01-14', '2027-01-14', 'UTC');

/** `start` and `end` are `DDTHH:mm` in January 2027. */
const buildInterval = (start, end) => ({
  start: `2027-01-${start}:00Z`,
  end: `2027-01-${end}:00Z`,
});

describe('sleep', () => {
  const interruptedNight = [
    buildInterval('13T22:30', '13T23:30'),
    buildInterval('14T00:00', '14T06:00'),
  ];

  it('counts the overlap of two devices once', () => {
    const intervals = [
      buildInterval('13T23:30', '14T07:00'),
      buildInterval('13T23:00', '14T06:30'),
    ];

    expect(calculateSleepHours(intervals, THURSDAY)).toBe(8);
  });

  it('gives the whole of an interrupted night, less the time awake, to the day of waking', () => {
    expect(calculateSleepHours(interruptedNight, THURSDAY)).toBe(7);
  });

  it('gives none of a night to the day on which it began', () => {
    expect(calculateSleepHours(interruptedNight, WEDNESDAY)).toBe(0);
  });

  it('adds a nap', () => {
    const intervals = [...interruptedNight, buildInterval('14T14:00', '14T14:30')];

    expect(calculateSleepHours(intervals, THURSDAY)).toBe(7.5);
  });
});

describe('mindful minutes', () => {
  it('counts a session that two apps recorded once', () => {
    const intervals = [
      buildInterval('14T08:00', '14T08:10'),
      buildInterval('14T08:02', '14T08:08'),
    ];

    expect(calculateMindfulMinutes(intervals, THURSDAY)).toBe(10);
  });

  it('splits a session at midnight', () => {
    expect(calculateMindfulMinutes([buildInterval('13T23:50', '14T00:05')], THURSDAY)).toBe(5);
  });
});
