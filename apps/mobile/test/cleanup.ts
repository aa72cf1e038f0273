const cleanupFunctions = [];

/** Registers `cleanUp` to run after the current Jest test. */
export function addCleanup(cleanUp) {
  cleanupFunctions.unshift(cleanUp);
}

afterEach(async () => {
  for (const cleanUp of cleanupFunctions.splice(0)) await cleanUp();
  jest.restoreAllMocks();
});
