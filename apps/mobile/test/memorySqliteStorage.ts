import Database from 'libsql';

/** Real SQLite in memory. A closed database keeps its contents until it is deleted, as a file would. */
export function createMemorySqliteStorage() {
  const databases = new Map();
  return {
    listFileNames: () => [...databases.keys()],
    async openDatabase(fileName) {
      const database = databases.get(fileName) ?? new Database(':memory:');
      databases.set(fileName, database);
      return createConnection(database);
    },
    async deleteDatabase(fileName) {
      databases.get(fileName)?.close();
      databases.delete(fileName);
    },
  };
}

function createConnection(database) {
  let isClosed = false;
  function getOpenDatabase() {
    if (isClosed) throw new Error('The SQLite connection is closed');
    return database;
  }

  return {
    async executeScript(sql) {
      getOpenDatabase().exec(sql);
    },
    async executeStatement(sql, parameters) {
      const statement = getOpenDatabase().prepare(sql);
      if (statement.columns().length > 0) return statement.raw().all(parameters);
      statement.run(parameters);
      return [];
    },
    async close() {
      isClosed = true;
    },
  };
}
