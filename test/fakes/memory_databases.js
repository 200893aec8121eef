import {Database} from 'node-sqlite3-wasm';

/**
 * Returns the `databases` service over in-memory SQLite. A database keeps its rows when it is closed
 * and opened again, until it is deleted. `calls` records `{method, statements}` for each call.
 */
export function createMemoryDatabases() {
  const entryByName = new Map();
  const calls = [];
  let interceptCall = () => {};

  function createConnection(entry) {
    let isOpen = true;

    async function beginCall(method, statements) {
      calls.push({method, statements});
      await interceptCall({method, statements});
      if (!isOpen) {
        throw new Error('The database connection is closed');
      }
      if (entry.isCorrupt) {
        throw new Error('database disk image is malformed');
      }
    }

    return {
      async execute(sql, parameters = []) {
        await beginCall('execute', [[sql, parameters]]);
        return entry.database.all(sql, parameters);
      },
      async executeBatch(statements) {
        await beginCall('executeBatch', statements);
        entry.database.exec('BEGIN');
        try {
          statements.forEach(([sql, parameters = []]) => entry.database.run(sql, parameters));
          entry.database.exec('COMMIT');
        } catch (error) {
          entry.database.exec('ROLLBACK');
          throw error;
        }
      },
      async close() {
        isOpen = false;
      },
    };
  }

  return {
    async open(name) {
      if (!entryByName.has(name)) {
        entryByName.set(name, {database: new Database(), isCorrupt: false});
      }
      return createConnection(entryByName.get(name));
    },
    async delete(name) {
      entryByName.get(name)?.database.close();
      entryByName.delete(name);
    },

    calls,
    clearCalls() {
      calls.length = 0;
    },
    /** Makes every call on the existing databases fail as on a damaged file, until deletion. */
    corruptAll() {
      entryByName.forEach(entry => {
        entry.isCorrupt = true;
      });
    },
    /** Awaits `callback({method, statements})` before each call; it can delay the call or throw. */
    intercept(callback) {
      interceptCall = callback;
    },
  };
}
