import { defineConfig } from 'vitest/config';

import integrationConfig from './vitest.config.mjs';

const SEED_COUNT = 20;
const HISTORIES_PER_SEED = 100;
const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);

/** Runs the sync simulation at length, with a project for each seed so that they run in parallel. */
export default defineConfig({
  test: {
    maxWorkers: integrationConfig.test?.maxWorkers,
    projects: Array.from({ length: SEED_COUNT }, (_, index) => ({
      resolve: integrationConfig.resolve,
      test: {
        name: `seed-${firstSeed + index}`,
        include: ['integration/simulation/simulation.test.ts'],
        provide: { simulation: { seed: firstSeed + index, historyCount: HISTORIES_PER_SEED } },
        testTimeout: 0,
        hookTimeout: 60_000,
      },
    })),
  },
});
