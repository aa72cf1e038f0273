/** A Thursday. */
export const TEST_NOW = '2027-01-14T09:00:00.000Z';

/** Creates a clock that moves only when the test moves it. */
export function createTestClock(initialTime = TEST_NOW) {
  let timeMs = Date.parse(initialTime);
  return {
    now: () => new Date(timeMs),
    setTime(instant: string) {
      timeMs = Date.parse(instant);
    },
    advanceSeconds(seconds: number) {
      timeMs += seconds * 1_000;
    },
  };
}
