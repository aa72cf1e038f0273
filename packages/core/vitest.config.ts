import { defineConfig } from 'vitest/config';

/** No rule may depend on the zone of the process, so every test runs in each of these. */
const TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Auckland'];

export default defineConfig({
  test: {
    projects: TIME_ZONES.map((timeZone) => ({
      test: { name: timeZone, env: { TZ: timeZone }, isolate: false },
    })),
  },
});
