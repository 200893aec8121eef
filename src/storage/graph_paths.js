import {getFileFormat} from '../format/file_names';
import {normalizeUnicode} from '../format/page_keys';

const IGNORED_DIRECTORY_PATHS = ['logseq/bak', 'logseq/version-files'];

const CONFLICT_COPY_PATTERNS = [
  // Syncthing: `Kiln.sync-conflict-20250312-101500-ABCDEFG.md`
  /\.sync-conflict-\d{8}-\d{6}(?:-[A-Z0-9]+)?(?=\.[^./]+$)/,
  // Dropbox and Nextcloud: `Kiln (Ana's conflicted copy 2025-03-12).md`
  / \([^()/]*conflicted copy \d{4}-\d\d-\d\d[^/]*\)(?=\.[^./]+$)/i,
];

/** Returns the form of `path` in which names that some file system would confuse are equal. */
export function getPathKey(path) {
  return normalizeUnicode(path).toLowerCase();
}

function isHiddenByConfig(path, {hidden}) {
  return hidden.length > 0 && hidden.some(prefix => path.startsWith(prefix));
}

/** Whether the file or directory at `path` is outside the graph's pages. */
export function isIgnoredPath(path, config) {
  return (
    /(?:^|\/)(?:\.|node_modules(?:\/|$))/.test(path) ||
    IGNORED_DIRECTORY_PATHS.some(directory => `${path}/`.startsWith(`${directory}/`)) ||
    isHiddenByConfig(path, config)
  );
}

export function isPagePath(path, config) {
  return getFileFormat(path) !== null && !isIgnoredPath(path, config);
}

/** A quicker `isPagePath`, for the file called `name` in a directory that is not ignored. */
export function isPageInDirectory(path, name, config) {
  return name[0] !== '.' && getFileFormat(name) !== null && !isHiddenByConfig(path, config);
}

/** Returns the path of the file that `path` is a sync conflict copy of, or null. */
export function getConflictOriginalPath(path) {
  // A scan asks this of every file, and the substring test is far quicker than the patterns.
  const pattern =
    path.toLowerCase().includes('conflict') &&
    CONFLICT_COPY_PATTERNS.find(candidate => candidate.test(path));
  if (!pattern) {
    return null;
  }
  const originalPath = path.replace(pattern, '');
  return getConflictOriginalPath(originalPath) ?? originalPath;
}
