import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** Runs the app's services, as several devices, against the real server. */
export default defineConfig({
  resolve: { alias: { '@': resolvePath('src'), '@test': resolvePath('test') } },
  test: {
    include: ['integration/**/*.test.ts'],
    provide: { simulation: { seed: 1, historyCount: 10 } },
    // Each worker has a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
