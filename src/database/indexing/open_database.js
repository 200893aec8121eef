import omit from 'lodash/omit';
import {SCHEMA_STATEMENTS, SCHEMA_VERSION} from '../schema';

// Any other config value can change what is indexed.
const UNINDEXED_CONFIG_KEYS = [
  'favorites',
  'indentUnit',
  'journalTemplate',
  'macros',
  'pagesDirectory',
  'preferredFormat',
  'weekStartsOn',
  'workflow',
];

const PRAGMAS = [
  // With these two, a commit does not wait for the disk, and a power loss still corrupts nothing.
  'journal_mode = WAL',
  'synchronous = NORMAL',
  // Android has no directory for SQLite's temporary files, which a large statement or sort needs.
  'temp_store = MEMORY',
  'cache_size = -16000',
];

// The messages of SQLITE_CORRUPT and SQLITE_NOTADB, and of a file that was emptied or deleted.
const CORRUPTION_PATTERN = /malformed|not a database|no such table|readonly database/i;

/** Returns a string that differs whenever the same files would give different rows. */
export function getIndexSignature(config) {
  return JSON.stringify([SCHEMA_VERSION, omit(config, UNINDEXED_CONFIG_KEYS)]);
}

export function isCorruptionError(error) {
  return CORRUPTION_PATTERN.test(error.message);
}

async function openIfCurrent(databases, name, signature) {
  let database;
  try {
    database = await databases.open(name);
    const [metadata] = await database.execute('SELECT signature FROM metadata', []);
    if (metadata?.signature === signature) {
      return database;
    }
  } catch {
    // A new or damaged file has no readable signature, and is replaced like an outdated one.
  }
  await database?.close();
  return null;
}

async function createTables(database, signature) {
  await database.executeBatch([
    ...SCHEMA_STATEMENTS.map(sql => [sql, []]),
    ['INSERT INTO metadata (signature) VALUES (?)', [signature]],
  ]);
}

async function openEmpty(databases, name) {
  await databases.delete(name);
  return databases.open(name);
}

/** Opens the index `name`. It starts empty if it is missing, damaged or outdated, or `isRebuild`. */
export async function openIndexDatabase(databases, {name, config, isRebuild}) {
  const signature = getIndexSignature(config);
  const currentDatabase = isRebuild ? null : await openIfCurrent(databases, name, signature);
  const database = currentDatabase ?? (await openEmpty(databases, name));
  try {
    for (const pragma of PRAGMAS) {
      await database.execute(`PRAGMA ${pragma}`, []);
    }
    if (!currentDatabase) {
      await createTables(database, signature);
    }
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
