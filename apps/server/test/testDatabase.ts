import { randomUUID } from 'node:crypto';

import { createDatabase, dropDatabase, getDevDatabaseUrl } from '@longarc/dev/database';

/** Creates a migrated database of its own on the PostgreSQL server at `DATABASE_URL`. */
export async function createTestDatabase() {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `longarc_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(url.href);
  return { url: url.href, drop: () => dropDatabase(url.href) };
}
