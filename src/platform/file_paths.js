import {v5 as createNameUuid} from 'uuid';
import {FileError} from '../storage/file_error';

// Leaves room for a prefix and a suffix in a name of 255 bytes, at 3 bytes a UTF-16 code unit.
const MAX_STEM_LENGTH = 80;

/** Throws `invalidPath` unless `path` is relative and stays inside its root directory. */
export function validatePath(path) {
  if (path.startsWith('/') || path.includes('\0') || path.split('/').includes('..')) {
    throw new FileError('invalidPath', path);
  }
}

export function getParentPath(path) {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

/** Percent-encodes each segment of `path`, for use in a URL. */
export function encodePath(path) {
  return path.split('/').map(encodeURIComponent).join('/');
}

/** Returns the absolute path that the percent-encoded `file://` URI names. */
export function decodeFileUri(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Returns a short file name that is the same for the same `text`, whatever its characters. */
export function createHashedName(text) {
  return createNameUuid(text, createNameUuid.URL);
}

/** Returns the hidden sibling `.name.tmp` that is written first and then renamed to `path`. */
export function getTemporaryPath(path) {
  const nameOffset = path.lastIndexOf('/') + 1;
  const name = path.slice(nameOffset);
  const extension = /\.\w{1,8}$/.exec(name)?.[0] ?? '';
  const stem = name.length > MAX_STEM_LENGTH ? createHashedName(name) + extension : name;
  return `${path.slice(0, nameOffset)}.${stem}.tmp`;
}
