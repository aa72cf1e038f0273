import type { SqliteConnection } from '@/platform/sqliteStorage';

import migrations from './migrations.json';

/** Applies the migrations after the file's `user_version`. The caller provides the transaction. */
export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const rows = await connection.executeStatement('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion >= migrations.length) return;

  for (const migration of migrations.slice(storedVersion))
    await connection.executeScript(migration);
  await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
}
