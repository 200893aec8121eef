import fs from 'node:fs';
import {open} from '@op-engineering/op-sqlite';
import {createDatabases} from '../../src/platform/databases';
import {RNFS, writeDeviceFile} from '../fakes/native_file_libraries';

jest.mock('react-native-fs', () => require('../fakes/native_file_libraries').RNFS);
jest.mock('react-native-blob-util', () => require('../fakes/native_file_libraries').BlobUtil);
jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));

const DIRECTORY = RNFS.CachesDirectoryPath;
const databases = createDatabases(DIRECTORY);

/** Like the library, it starts a batch later, rejects an empty one, and closes at once. */
function createConnection({name, location}) {
  const executedSql = [];
  let isClosed = false;
  ['', '-wal', '-shm'].forEach(suffix => writeDeviceFile(location, name + suffix, ''));
  return {
    execute: async () => ({rowsAffected: 0, rows: executedSql.map(sql => ({sql}))}),
    async executeBatch(statements) {
      await new Promise(resolve => setTimeout(resolve));
      if (isClosed || statements.length === 0) {
        throw new Error(isClosed ? 'database is closed' : 'No SQL commands provided');
      }
      executedSql.push(...statements.map(([sql]) => sql));
    },
    close() {
      isClosed = true;
    },
  };
}

beforeEach(() => open.mockImplementation(createConnection));

test('a statement sees the batch that was started before it', async () => {
  const database = await databases.open('Notes');
  const [, rows] = await Promise.all([
    database.executeBatch([['INSERT']]),
    database.execute('SELECT'),
  ]);
  expect(rows).toEqual([{sql: 'INSERT'}]);
});

test('close waits for a pending batch', async () => {
  const database = await databases.open('Notes');
  const batch = database.executeBatch([['INSERT']]);
  await database.close();
  await expect(batch).resolves.toBeUndefined();
});

test('an empty batch succeeds', async () => {
  const database = await databases.open('Notes');
  await expect(database.executeBatch([])).resolves.toBeUndefined();
});

test('open rejects when the library throws', async () => {
  open.mockImplementation(() => {
    throw new Error('could not open database');
  });
  await expect(databases.open('Notes')).rejects.toThrow('could not open database');
});

test('delete removes the database with its log, whatever the name', async () => {
  const name = `../${'陶'.repeat(100)}`;
  await databases.open(name);
  await databases.delete(name);
  expect(fs.readdirSync(DIRECTORY)).toEqual([]);
});
