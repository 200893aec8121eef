// Each result is compared in a task of its own.
const FILES_PER_QUERY = 2000;
const MAX_BATCH_FILE_COUNT = 200;
const MAX_BATCH_BYTES = 256 * 1024;

// Problems that a file can gain or lose while its mtime and size stay the same.
const TRANSIENT_PROBLEM_CODES = ['unreadable', 'notDownloaded'];

async function selectStoredFiles(database, afterPath) {
  const [{json}] = await database.execute(
    `SELECT json_group_array(json_object(
       'path', path, 'mtime', mtime, 'size', size, 'problemCode', problemCode
     ) ORDER BY path) AS json
     FROM (SELECT * FROM files WHERE path > ? ORDER BY path LIMIT ?)`,
    [afterPath, FILES_PER_QUERY],
  );
  return JSON.parse(json);
}

function isUnchanged(entry, {mtime, size, problemCode}) {
  const hasSameProblem = entry.problem
    ? entry.problem === problemCode
    : !TRANSIENT_PROBLEM_CODES.includes(problemCode);
  return entry.mtime === mtime && entry.size === size && hasSameProblem;
}

/**
 * Compares `scan` with the stored files. Returns `{path, isRemoved}` for each file that is gone,
 * followed by the entry of each new or changed file, newest first. What is stored about an unreadable
 * directory is kept.
 */
export async function findChangedFiles(database, {entryByPath, unreadableDirectories}) {
  const unchangedPaths = new Set();
  const removals = [];
  let storedFiles = [];
  do {
    storedFiles = await selectStoredFiles(database, storedFiles.at(-1)?.path ?? '');
    for (const storedFile of storedFiles) {
      const {path} = storedFile;
      const entry = entryByPath.get(path);
      if (entry && isUnchanged(entry, storedFile)) {
        unchangedPaths.add(path);
      } else if (!entry && !unreadableDirectories.some(parent => path.startsWith(`${parent}/`))) {
        removals.push({path, size: 0, isRemoved: true});
      }
    }
  } while (storedFiles.length === FILES_PER_QUERY);
  const changedEntries = Array.from(entryByPath.values()).filter(
    ({path}) => !unchangedPaths.has(path),
  );
  return removals.concat(changedEntries.sort((first, second) => second.mtime - first.mtime));
}

/** Removes and returns the leading `entries` that make one transaction; at least one. */
export function takeBatch(entries) {
  let count = 1;
  let byteCount = entries[0].size;
  while (count < Math.min(entries.length, MAX_BATCH_FILE_COUNT)) {
    byteCount += entries[count].size;
    if (byteCount > MAX_BATCH_BYTES) {
      break;
    }
    count += 1;
  }
  return entries.splice(0, count);
}
