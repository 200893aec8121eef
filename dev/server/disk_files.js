import {isUtf8} from 'node:buffer';
import {lstatSync, realpathSync} from 'node:fs';
import fs from 'node:fs/promises';
import nodePath from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';

import {getTemporaryPath, validatePath} from '../../src/platform/file_paths';
import {catchNotFound, FileError} from '../../src/storage/file_error';

const CODE_BY_SYSTEM_CODE = {
  EACCES: 'permissionDenied',
  EDQUOT: 'noSpace',
  ENAMETOOLONG: 'invalidPath',
  ENOENT: 'notFound',
  ENOSPC: 'noSpace',
  ENOTDIR: 'notFound',
  EPERM: 'permissionDenied',
  EROFS: 'permissionDenied',
};

function toMetadata(stats) {
  return {isDirectory: stats.isDirectory(), size: stats.size, mtime: stats.mtimeMs};
}

/** Resolves the symbolic links of `absolutePath`, whose last segments need not exist. */
async function resolveLinks(absolutePath) {
  try {
    return await fs.realpath(absolutePath);
  } catch (error) {
    if (error.code !== 'ENOENT') {
      throw error;
    }
    const parentPath = await resolveLinks(nodePath.dirname(absolutePath));
    return nodePath.join(parentPath, nodePath.basename(absolutePath));
  }
}

/** Creates a `GraphFiles` over `rootDirectory`, which must exist, with Node's file system. */
export function createDiskFiles(rootDirectory) {
  const realRootDirectory = realpathSync(rootDirectory);

  /** Calls `operation` with the absolute form of `path`; rejects only with a `FileError`. */
  async function withAbsolutePath(path, operation) {
    validatePath(path);
    try {
      const absolutePath = await resolveLinks(nodePath.resolve(realRootDirectory, path));
      if (!(absolutePath + nodePath.sep).startsWith(realRootDirectory + nodePath.sep)) {
        throw new FileError('invalidPath', path);
      }
      return await operation(absolutePath);
    } catch (cause) {
      throw cause instanceof FileError
        ? cause
        : new FileError(CODE_BY_SYSTEM_CODE[cause.code] ?? 'ioFailure', path, {cause});
    }
  }

  function replaceFile(path, writeTemporaryFile) {
    return withAbsolutePath(path, absolutePath =>
      withAbsolutePath(getTemporaryPath(path), async temporaryPath => {
        try {
          await writeTemporaryFile(temporaryPath);
          await fs.rename(temporaryPath, absolutePath);
        } finally {
          await fs.rm(temporaryPath, {force: true});
        }
      }),
    );
  }

  function stat(path) {
    const metadata = withAbsolutePath(path, absolutePath => fs.stat(absolutePath).then(toMetadata));
    return catchNotFound(metadata, null);
  }

  async function requireUnusedPath(path) {
    if (await stat(path)) {
      throw new FileError('alreadyExists', path);
    }
  }

  async function listDirectory(directory) {
    const names = await fs.readdir(directory);
    return names.flatMap(name => {
      // Another program can delete the entry after `readdir`. A promise per entry would cost
      // several times as much as the system call.
      const stats = lstatSync(`${directory}${nodePath.sep}${name}`, {throwIfNoEntry: false});
      return stats?.isFile() || stats?.isDirectory() ? [{name, ...toMetadata(stats)}] : [];
    });
  }

  return {
    list: path => withAbsolutePath(path, listDirectory),
    stat,
    read: path =>
      withAbsolutePath(path, async absolutePath => {
        const bytes = await fs.readFile(absolutePath);
        if (!isUtf8(bytes)) {
          throw new FileError('invalidEncoding', path);
        }
        return bytes.toString();
      }),
    writeAtomic: (path, text) =>
      replaceFile(path, temporaryPath => fs.writeFile(temporaryPath, text)),
    createDirectory: path =>
      withAbsolutePath(path, async absolutePath => {
        await fs.mkdir(absolutePath, {recursive: true});
      }),
    async rename(from, to) {
      await requireUnusedPath(to);
      await withAbsolutePath(from, sourcePath =>
        withAbsolutePath(to, targetPath => fs.rename(sourcePath, targetPath)),
      );
    },
    delete: path =>
      withAbsolutePath(path, absolutePath => {
        if (absolutePath === realRootDirectory) {
          throw new FileError('invalidPath', path);
        }
        return fs.rm(absolutePath, {recursive: true});
      }),
    async copyIn(sourceUri, path) {
      await requireUnusedPath(path);
      await replaceFile(path, temporaryPath =>
        fs.copyFile(fileURLToPath(sourceUri), temporaryPath),
      );
    },
    getUri(path) {
      validatePath(path);
      return pathToFileURL(nodePath.join(realRootDirectory, path)).href;
    },
  };
}
