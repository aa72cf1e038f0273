import { defineConfig } from 'vitest/config';

/** Checks the output of `npm run build:bundles`. */
export default defineConfig({ cacheDir: '../node_modules/.vite' });
