import { defineConfig } from 'vitest/config';

/** Prebuilds once. Every `*.test.ts` in this directory then reads the result through `project.ts`. */
export default defineConfig({
  cacheDir: '../node_modules/.vite',
  test: { globalSetup: './runPrebuild.ts', testTimeout: 120_000 },
});
