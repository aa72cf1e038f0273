import { runMigrations } from '@longarc/server/runMigrations';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgresql://postgres:postgres@localhost:5432/longarc';

export class DatabaseUnreachableError extends Error {}

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Creates the database that `databaseUrl` names unless it exists, and migrates it. */
export async function createDatabase(databaseUrl: string): Promise<void> {
  await runAsAdministrator(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
  });
  await runMigrations(databaseUrl);
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runAsAdministrator(databaseUrl, async (client, name) => {
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
  });
}

/** Runs `operation` on the maintenance database of the server in `databaseUrl`. */
async function runAsAdministrator(
  databaseUrl: string,
  operation: (client: pg.Client, databaseName: string) => Promise<void>,
) {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';

  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    const reason = error instanceof pg.DatabaseError ? error.message : 'no answer';
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL at ${url.host} (${reason}). Start it, or set DATABASE_URL.`,
    );
  }
  try {
    await operation(client, databaseName);
  } finally {
    await client.end();
  }
}
