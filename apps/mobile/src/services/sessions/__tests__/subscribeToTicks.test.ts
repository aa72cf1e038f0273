import { createTestDependencies } from '@test/testDependencies';

import { subscribeToTicks } from '../subscribeToTicks';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T09:10:00.000Z') }));
afterEach(() => jest.useRealTimers());

function startTicks(schedule = {}) {
  const { appLifecycle } = createTestDependencies({});
  const tickSeconds = [];
  const stopTicks = subscribeToTicks(
    { appLifecycle, clock: { now: () => new Date() } },
    { alignedTo: '2027-01-14T09:00:00.250Z', ...schedule },
    () => tickSeconds.push((Date.now() % 60_000) / 1_000),
  );
  return { appLifecycle, tickSeconds, stopTicks };
}

it('ticks on whole seconds from alignedTo', () => {
  const { tickSeconds } = startTicks();

  jest.advanceTimersByTime(3_000);

  expect(tickSeconds).toEqual([0.25, 1.25, 2.25]);
});

it('holds no timer in the background', () => {
  startTicks().appLifecycle.setForeground(false);

  expect(jest.getTimerCount()).toBe(0);
});

it('ticks at once on a return to the foreground', () => {
  const { appLifecycle, tickSeconds } = startTicks();
  appLifecycle.setForeground(false);
  jest.advanceTimersByTime(30_000);

  appLifecycle.setForeground(true);

  expect(tickSeconds).toEqual([30]);
});

it('stops after the tick that reaches endsAt', () => {
  const endsAt = '2027-01-14T09:10:01.500Z';
  const { tickSeconds } = startTicks({ alignedTo: endsAt, endsAt });

  jest.advanceTimersByTime(5_000);

  expect(tickSeconds).toEqual([0.5, 1.5]);
});

it('holds no timer after it is stopped', () => {
  startTicks().stopTicks();

  expect(jest.getTimerCount()).toBe(0);
});
