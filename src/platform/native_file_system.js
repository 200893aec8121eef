import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';

// Operations on absolute paths, each from the library that gets it right. On Android,
// react-native-fs parses a path as a URI when it transfers bytes, which breaks `%` and `#`, and
// blob-util's move deletes the target first. Each library's `stat` gives whole seconds on one platform.

function toMetadata(item) {
  return {isDirectory: item.isDirectory(), size: item.size, mtime: Number(item.mtime)};
}

async function readAndroidMetadata(path) {
  const {type, size, lastModified} = await BlobUtil.fs.stat(path);
  // `readDir` converts to seconds and back, which can lose a millisecond. The two must agree.
  return {isDirectory: type === 'directory', size, mtime: Math.trunc((lastModified / 1000) * 1000)};
}

export async function readMetadata(path) {
  return Platform.OS === 'android' ? readAndroidMetadata(path) : toMetadata(await RNFS.stat(path));
}

export async function listEntries(path) {
  const items = await RNFS.readDir(path);
  return items
    .filter(item => item.isFile() || item.isDirectory())
    .map(item => ({name: item.name, ...toMetadata(item)}));
}

export async function readBase64(path) {
  const data = await BlobUtil.fs.readFile(path, 'base64');
  if (typeof data !== 'string') {
    throw new Error('readFile resolved without data, as it does on iOS for an unreadable file');
  }
  return data;
}

/** Replaces an existing file atomically on iOS, but truncates it in place on Android. */
export async function writeBase64(path, data) {
  await BlobUtil.fs.writeFile(path, data, 'base64');
}

export async function copyFile(sourcePath, targetPath) {
  await BlobUtil.fs.cp(sourcePath, targetPath);
}

/** Replaces an existing target atomically on Android, and rejects for one on iOS. */
export function moveEntry(sourcePath, targetPath) {
  return RNFS.moveFile(sourcePath, targetPath);
}

export async function deleteEntry(path) {
  await RNFS.unlink(path);
  if (await RNFS.exists(path)) {
    throw new Error('unlink resolved but the path still exists, as it can on Android');
  }
}

export function createDirectories(path) {
  return RNFS.mkdir(path);
}

export function hasEntry(path) {
  return RNFS.exists(path);
}

// Android's errno names, and the codes of NSCocoaErrorDomain in both libraries' spellings.
const PATTERN_BY_CODE = {
  noSpace: /\b(ENOSPC|EDQUOT) \(|(COCOAERRORDOMAIN|Code=)640\b/,
  permissionDenied: /\b(EACCES|EPERM|EROFS) \(|(COCOAERRORDOMAIN|Code=)(257|513|642)\b/,
};

/** Returns the `FileError` code that a library's `error` states unambiguously, or undefined. */
export function findErrorCode(error) {
  const description = `${error.code} ${error.message}`;
  return Object.keys(PATTERN_BY_CODE).find(code => PATTERN_BY_CODE[code].test(description));
}
