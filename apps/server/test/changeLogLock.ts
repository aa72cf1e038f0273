import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Locks the change log, so that a push stops after writing its rows and before its commit. */
export async function lockChangeLog(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('BEGIN; LOCK TABLE "ChangeLog" IN EXCLUSIVE MODE');
  onTestFinished(() => client.end());

  async function countBlockedWriters() {
    const { rowCount } = await client.query(
      `SELECT FROM pg_locks WHERE relation = '"ChangeLog"'::regclass AND NOT granted`,
    );
    return rowCount;
  }

  return {
    waitForBlockedPush: async () => {
      await expect.poll(countBlockedWriters, { timeout: 15_000 }).toBe(1);
    },
    release: () => client.query('ROLLBACK'),
  };
}
