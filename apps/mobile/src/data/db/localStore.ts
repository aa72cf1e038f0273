import type { SyncedTable } from '@longarc/core/sync/tables';
import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Dependencies } from '@/platform/dependencies';
import type { SqlValue } from '@/platform/sqliteStorage';

import type { LocalTable } from './localTables';
import { migrateDatabase } from './migrateDatabase';

export type TableName = SyncedTable | LocalTable;

export interface ReadContext {
  db: SqliteRemoteDatabase;
  userId: string;
}

export interface Transaction extends ReadContext {
  /** The time of the user's action, with which every edit in the transaction is stamped. */
  now: Date;
  createId: () => string;
  /** The tables that subscribers are told about after the commit. */
  changedTables: Set<TableName>;
}

type ChangeListener = (changedTables: ReadonlySet<TableName>) => void;

/**
 * One account's SQLite file, on one connection behind a mutex. A callback must use only the handle
 * that it receives: calling `read` or `write` inside one would wait forever.
 */
export interface LocalStore {
  read<Result>(query: (context: ReadContext) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in one transaction. `occurredAt` replaces the clock's time for a queued command. */
  write<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
    occurredAt?: Date,
  ): Promise<Result>;
  /** Calls `listener` after each commit that changed a table. Returns a function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void;
  /** Announces the tables that several transactions have collected in a set of their own. */
  notifySubscribers(changedTables: ReadonlySet<TableName>): void;
  close(): Promise<void>;
}

export function getDatabaseFileName(userId: string): string {
  return `${userId}.db`;
}

export async function openLocalStore(
  { sqliteStorage, clock, createId }: Pick<Dependencies, 'sqliteStorage' | 'clock' | 'createId'>,
  userId: string,
): Promise<LocalStore> {
  const connection = await sqliteStorage.openDatabase(getDatabaseFileName(userId));
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  const db = drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.executeStatement(sql, parameters);
    // For `get`, drizzle expects the first row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });

  async function runTransaction<Result>(operation: () => Promise<Result>): Promise<Result> {
    await connection.executeScript('BEGIN IMMEDIATE');
    try {
      const result = await operation();
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has rolled back already, and ROLLBACK would hide that error.
      await connection.executeScript('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  function notifySubscribers(changedTables: ReadonlySet<TableName>): void {
    if (changedTables.size > 0) listeners.forEach((listener) => listener(changedTables));
  }

  await connection.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA busy_timeout = 5000',
  );
  await runTransaction(() => migrateDatabase(connection));

  return {
    read: (query) => mutex.runExclusive(() => query({ db, userId })),
    async write(operation, now = clock.now()) {
      const changedTables = new Set<TableName>();
      const transaction = { db, userId, now, createId, changedTables };
      const result = await mutex.runExclusive(() => runTransaction(() => operation(transaction)));
      notifySubscribers(changedTables);
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifySubscribers,
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
