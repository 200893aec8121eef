import {getFileFormat} from '../format/file_names';
import {forEachInSlices} from '../utils/time_slicer';
import {catchNotFound} from './file_error';
import {getConflictOriginalPath, isIgnoredPath, isPageInDirectory} from './graph_paths';
import {getPlaceholderTargetName} from './page_reader';

const STALE_TEMPORARY_FILE_MILLISECONDS = 60000;

/** Whether `name` is the temporary file of one of the app's own atomic writes. */
function isTemporaryName(name) {
  const targetName = /^\.(?!syncthing\.)(.+)\.tmp$/.exec(name)?.[1];
  return Boolean(targetName) && (targetName === 'config.edn' || getFileFormat(targetName) !== null);
}

/** Returns the `{path, mtime, size, problem}` of a page file, where `problem` needs no read. */
export function createPageEntry(path, {mtime, size}) {
  return {path, mtime, size, problem: getConflictOriginalPath(path) ? 'conflictCopy' : null};
}

function addFile(scan, prefix, entry, config) {
  const path = prefix + entry.name;
  if (isPageInDirectory(path, entry.name, config)) {
    scan.entryByPath.set(path, createPageEntry(path, entry));
    return;
  }
  const targetName = getPlaceholderTargetName(entry.name);
  if (targetName) {
    const targetPath = prefix + targetName;
    if (isPageInDirectory(targetPath, targetName, config) && !scan.entryByPath.has(targetPath)) {
      const pageEntry = createPageEntry(targetPath, entry);
      scan.entryByPath.set(targetPath, {...pageEntry, problem: 'notDownloaded'});
    }
  } else if (isTemporaryName(entry.name)) {
    scan.temporaryFiles.push({path, mtime: entry.mtime});
  }
}

async function listSubdirectory(files, path, scan) {
  try {
    return await catchNotFound(files.list(path), []);
  } catch {
    scan.unreadableDirectories.push(path);
    return [];
  }
}

/**
 * Lists the graph with one `list` call per directory, and reads no file. Rejects when the root cannot
 * be listed. Resolves with:
 * - `entryByPath`: a Map of `{path, mtime, size, problem}` for each page file, where `problem` is null,
 *   'conflictCopy' or 'notDownloaded' (an iCloud placeholder, under the real file's path)
 * - `temporaryFiles`: `{path, mtime}` of each temporary file that an atomic write left
 * - `unreadableDirectories`: paths
 */
export async function scanGraph(files, config) {
  const scan = {entryByPath: new Map(), temporaryFiles: [], unreadableDirectories: []};

  async function addEntries(prefix, entries) {
    const directories = [];
    await forEachInSlices(entries, entry =>
      entry.isDirectory ? directories.push(entry) : addFile(scan, prefix, entry, config),
    );
    for (const directory of directories) {
      const path = prefix + directory.name;
      if (!isIgnoredPath(`${path}/`, config)) {
        await addEntries(`${path}/`, await listSubdirectory(files, path, scan));
      }
    }
  }

  await addEntries('', await files.list(''));
  return scan;
}

/** Deletes the `temporaryFiles` of a scan that are too old to belong to a write in progress. */
export async function deleteStaleTemporaryFiles(files, temporaryFiles) {
  const staleFiles = temporaryFiles.filter(
    ({mtime}) => Date.now() - mtime > STALE_TEMPORARY_FILE_MILLISECONDS,
  );
  // A file that cannot be deleted now is found again by the next scan.
  await Promise.allSettled(staleFiles.map(({path}) => files.delete(path)));
}
