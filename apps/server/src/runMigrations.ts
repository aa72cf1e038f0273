import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';

/** Resolves to the same directory from src/ and from dist/. */
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../prisma/migrations', import.meta.url));

/** Applies the pending SQL migrations and returns their names. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    log: () => {},
  });
  return migrations.map(({ name }) => name);
}
