import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: ['./src/data/db/syncedTables.ts', './src/data/db/localTables.ts'],
  out: './drizzle',
  breakpoints: false,
});
