import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker has a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
