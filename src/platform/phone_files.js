import {Platform} from 'react-native';
import {catchNotFound, FileError} from '../storage/file_error';
import {decodeBase64Text, encodeBase64Text} from './base64_text';
import {
  decodeFileUri,
  encodePath,
  getParentPath,
  getTemporaryPath,
  validatePath,
} from './file_paths';
import * as fileSystem from './native_file_system';

/** Creates the `GraphFiles` of a phone, over the absolute path `rootDirectory`. */
export function createPhoneFiles(rootDirectory) {
  function resolvePath(path) {
    validatePath(path);
    return path ? `${rootDirectory}/${path}` : rootDirectory;
  }

  function hasEntry(path) {
    return fileSystem.hasEntry(resolvePath(path));
  }

  /** Calls `operation` with the absolute form of `path`, which should exist. */
  async function withExistingPath(path, operation) {
    const absolutePath = resolvePath(path);
    try {
      return await operation(absolutePath);
    } catch (cause) {
      // The libraries also report ENOENT for files that exist, so absence is checked separately.
      const code = fileSystem.findErrorCode(cause);
      throw new FileError(code ?? ((await hasEntry(path)) ? 'ioFailure' : 'notFound'), path, {
        cause,
      });
    }
  }

  /** Calls `operation` with the absolute form of `path`, which it creates or replaces. */
  async function withTargetPath(path, operation) {
    const absolutePath = resolvePath(path);
    try {
      await operation(absolutePath);
    } catch (cause) {
      throw new FileError(fileSystem.findErrorCode(cause) ?? 'ioFailure', path, {cause});
    }
  }

  /** A write would otherwise recreate the directories of a graph that the user has deleted. */
  async function requireParent(path) {
    validatePath(path);
    if (!(await hasEntry(getParentPath(path)))) {
      throw new FileError('notFound', path);
    }
  }

  async function requireUnusedPath(path) {
    await requireParent(path);
    if (await hasEntry(path)) {
      throw new FileError('alreadyExists', path);
    }
  }

  function writeThroughTemporaryFile(path, writeTemporaryFile) {
    const temporaryPath = resolvePath(getTemporaryPath(path));
    return withTargetPath(path, async absolutePath => {
      try {
        await writeTemporaryFile(temporaryPath);
        await fileSystem.moveEntry(temporaryPath, absolutePath);
      } catch (error) {
        await fileSystem.deleteEntry(temporaryPath).catch(() => {});
        throw error;
      }
    });
  }

  async function moveEntry(from, to) {
    await requireUnusedPath(to);
    await withExistingPath(from, sourcePath => fileSystem.moveEntry(sourcePath, resolvePath(to)));
  }

  /** Android's shared storage ignores letter case, so there `to` is the same entry as `from`. */
  async function changeLetterCase(from, to) {
    // A visible name: if the process ends between the two moves, the page is still in the graph.
    const intermediatePath = to.replace(/(\.\w+)?$/, ' renamed$1');
    await moveEntry(from, intermediatePath);
    try {
      await moveEntry(intermediatePath, to);
    } catch (error) {
      await moveEntry(intermediatePath, from);
      throw error;
    }
  }

  return {
    list: path => withExistingPath(path, fileSystem.listEntries),
    stat: path => catchNotFound(withExistingPath(path, fileSystem.readMetadata), null),

    async read(path) {
      const data = await withExistingPath(path, fileSystem.readBase64);
      try {
        return decodeBase64Text(data);
      } catch (cause) {
        throw new FileError('invalidEncoding', path, {cause});
      }
    },

    async writeAtomic(path, text) {
      const writeText = absolutePath =>
        fileSystem.writeBase64(absolutePath, encodeBase64Text(text));
      await requireParent(path);
      if (Platform.OS === 'ios' && (await hasEntry(path))) {
        await withTargetPath(path, writeText);
      } else {
        await writeThroughTemporaryFile(path, writeText);
      }
    },

    createDirectory: path => withTargetPath(path, fileSystem.createDirectories),

    rename(from, to) {
      const isCaseChange = from !== to && from.toLowerCase() === to.toLowerCase();
      return Platform.OS === 'android' && isCaseChange
        ? changeLetterCase(from, to)
        : moveEntry(from, to);
    },

    delete: path => withExistingPath(path, fileSystem.deleteEntry),

    async copyIn(sourceUri, path) {
      await requireUnusedPath(path);
      await writeThroughTemporaryFile(path, temporaryPath =>
        fileSystem.copyFile(decodeFileUri(sourceUri), temporaryPath),
      );
    },

    getUri: path => `file://${encodePath(resolvePath(path))}`,
  };
}
