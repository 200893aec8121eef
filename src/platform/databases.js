import {open} from '@op-engineering/op-sqlite';
import pLimit from 'p-limit';
import {createHashedName} from './file_paths';
import {deleteEntry, hasEntry} from './native_file_system';

const FILE_SUFFIXES = ['', '-journal', '-shm', '-wal'];

function getFileName(name) {
  return `${createHashedName(name)}.sqlite`;
}

/** Creates the `databases` service: one SQLite file a name, in the absolute path `directory`. */
export function createDatabases(directory) {
  return {
    async open(name) {
      const connection = open({name: getFileName(name), location: directory});
      // The library defers a batch, so that a later statement or `close` could overtake it.
      const runInOrder = pLimit(1);
      return {
        execute: (sql, parameters) =>
          runInOrder(async () => (await connection.execute(sql, parameters)).rows),
        executeBatch: statements =>
          runInOrder(async () => {
            // The library rejects an empty batch.
            if (statements.length > 0) {
              await connection.executeBatch(statements);
            }
          }),
        close: () => runInOrder(() => connection.close()),
      };
    },

    /** Deletes the files directly: the library needs a connection, which a damaged file can refuse. */
    async delete(name) {
      for (const suffix of FILE_SUFFIXES) {
        const path = `${directory}/${getFileName(name)}${suffix}`;
        if (await hasEntry(path)) {
          await deleteEntry(path);
        }
      }
    },
  };
}
