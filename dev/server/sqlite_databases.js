import fs from 'node:fs';
import path from 'node:path';
import {Database} from 'node-sqlite3-wasm';

import {createHashedName} from '../../src/platform/file_paths';

/** Creates the server side of the `databases` service: one SQLite file a name, in `directory`. */
export function createSqliteDatabases(directory) {
  const connectionByName = new Map();

  function getFilePath(name) {
    return path.join(directory, `${createHashedName(name)}.sqlite`);
  }

  function getConnection(name) {
    if (!connectionByName.has(name)) {
      // The library leaves its lock directory behind when the process is killed.
      fs.rmSync(`${getFilePath(name)}.lock`, {recursive: true, force: true});
      const connection = new Database(getFilePath(name));
      // The library has no shared memory, so it ignores `journal_mode = WAL` in any other mode.
      connection.exec('PRAGMA locking_mode = EXCLUSIVE');
      connectionByName.set(name, connection);
    }
    return connectionByName.get(name);
  }

  function close(name) {
    connectionByName.get(name)?.close();
    connectionByName.delete(name);
  }

  return {
    execute: (name, sql, parameters) => getConnection(name).all(sql, parameters ?? undefined),
    executeBatch(name, statements) {
      const connection = getConnection(name);
      connection.exec('BEGIN');
      try {
        statements.forEach(([sql, parameters]) => connection.run(sql, parameters ?? undefined));
        connection.exec('COMMIT');
      } finally {
        if (connection.inTransaction) {
          connection.exec('ROLLBACK');
        }
      }
    },
    close,
    closeAll: () => [...connectionByName.keys()].forEach(close),
    delete(name) {
      close(name);
      for (const suffix of ['', '-journal', '-wal']) {
        fs.rmSync(getFilePath(name) + suffix, {force: true});
      }
    },
  };
}
