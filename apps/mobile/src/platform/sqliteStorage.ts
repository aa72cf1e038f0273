export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqliteStorage {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  deleteDatabase(fileName: string): Promise<void>;
}
