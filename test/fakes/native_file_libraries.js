// Doubles of react-native-fs and react-native-blob-util over a temporary directory. They reproduce
// what each library's native code does on the current platform, including its errors.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {Platform} from 'react-native';

const isAndroid = Platform.OS === 'android';
const deviceDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'larch-device-'));

export function createNativeError(code, message) {
  return Object.assign(new Error(message), {code});
}

/** Android's shared storage ignores letter case. */
function findOnDisk(filePath) {
  const directory = path.dirname(filePath);
  if (!isAndroid || !fs.existsSync(directory)) {
    return filePath;
  }
  const lowerCaseName = path.basename(filePath).toLowerCase();
  const name = fs.readdirSync(directory).find(other => other.toLowerCase() === lowerCaseName);
  return name ? path.join(directory, name) : filePath;
}

function statOrThrow(filePath) {
  if (!fs.existsSync(findOnDisk(filePath))) {
    throw isAndroid
      ? createNativeError('EUNSPECIFIED', 'File does not exist')
      : createNativeError('ENSCOCOAERRORDOMAIN260', 'The file couldn’t be opened.');
  }
  return (isAndroid ? fs.statSync : fs.lstatSync)(findOnDisk(filePath));
}

function toItem(stats, mtimeInSeconds) {
  return {
    size: stats.size,
    mtime: new Date(mtimeInSeconds * 1000),
    isFile: () => stats.isFile(),
    isDirectory: () => stats.isDirectory(),
  };
}

function refuseExistingTargetOnIos(targetPath) {
  if (!isAndroid && fs.existsSync(targetPath)) {
    throw createNativeError('ENSCOCOAERRORDOMAIN516', 'An item with the same name already exists.');
  }
}

export const RNFS = {
  DocumentDirectoryPath: path.join(deviceDirectory, 'Documents'),
  LibraryDirectoryPath: isAndroid ? undefined : path.join(deviceDirectory, 'Library'),
  CachesDirectoryPath: path.join(deviceDirectory, 'Caches'),
  TemporaryDirectoryPath: path.join(deviceDirectory, isAndroid ? 'Caches' : 'tmp'),
  exists: async filePath => fs.existsSync(findOnDisk(filePath)),
  async mkdir(directory) {
    fs.mkdirSync(directory, {recursive: true});
  },
  async stat(filePath) {
    const stats = statOrThrow(filePath);
    return toItem(stats, isAndroid ? Math.floor(stats.mtimeMs / 1000) : stats.mtimeMs / 1000);
  },
  async readDir(directory) {
    statOrThrow(directory);
    return fs.readdirSync(directory).map(name => {
      const stats = statOrThrow(path.join(directory, name));
      return {
        name,
        ...toItem(stats, (isAndroid ? Math.floor(stats.mtimeMs) : stats.mtimeMs) / 1000),
      };
    });
  },
  async moveFile(sourcePath, targetPath) {
    statOrThrow(sourcePath);
    refuseExistingTargetOnIos(targetPath);
    fs.renameSync(findOnDisk(sourcePath), findOnDisk(targetPath));
  },
  async unlink(filePath) {
    statOrThrow(filePath);
    fs.rmSync(findOnDisk(filePath), {recursive: true});
  },
};

export const BlobUtil = {
  fs: {
    async stat(filePath) {
      const stats = statOrThrow(filePath);
      return {
        type: stats.isDirectory() ? 'directory' : 'file',
        size: stats.size,
        lastModified: isAndroid
          ? Math.floor(stats.mtimeMs)
          : Math.floor(stats.mtimeMs / 1000) * 1000,
      };
    },
    async readFile(filePath, encoding) {
      if (!fs.existsSync(findOnDisk(filePath))) {
        throw createNativeError('ENOENT', `No such file '${filePath}'`);
      }
      if (!statOrThrow(filePath).isDirectory()) {
        return fs.readFileSync(findOnDisk(filePath), encoding);
      }
      if (isAndroid) {
        throw createNativeError('EISDIR', `Expecting a file but '${filePath}' is a directory`);
      }
      return undefined;
    },
    async writeFile(filePath, data, encoding) {
      fs.mkdirSync(path.dirname(filePath), {recursive: true});
      fs.writeFileSync(findOnDisk(filePath), data, encoding);
    },
    async cp(sourcePath, targetPath) {
      refuseExistingTargetOnIos(targetPath);
      fs.copyFileSync(sourcePath, findOnDisk(targetPath));
    },
  },
};

/** Makes the next `writeFile` run out of space, leaving what the platform leaves. */
export function failNextWriteForSpace() {
  jest.spyOn(BlobUtil.fs, 'writeFile').mockImplementationOnce(async filePath => {
    // Android has truncated the file by then. iOS has only created it, if it was missing.
    fs.writeFileSync(filePath, '', {flag: isAndroid ? 'w' : 'a'});
    throw createNativeError(
      'EUNSPECIFIED',
      isAndroid
        ? 'write failed: ENOSPC (No space left on device)'
        : `File '${filePath}' could not be written; error: Error Domain=NSCocoaErrorDomain Code=640`,
    );
  });
}

/** Writes a file as another program would, and returns its absolute path. */
export function writeDeviceFile(directory, relativePath, content) {
  const filePath = path.join(directory, relativePath);
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(filePath, content);
  return filePath;
}

beforeEach(() => fs.mkdirSync(RNFS.DocumentDirectoryPath, {recursive: true}));

afterEach(() => fs.rmSync(deviceDirectory, {recursive: true}));
