import {Buffer} from 'buffer';
import {posix} from 'path';

import {FileError} from '../../src/storage/file_error';

const FIRST_MTIME = Date.UTC(2025, 0, 1);

function getParentPath(path) {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

function isSameOrInside(path, ancestorPath) {
  return path === ancestorPath || path.startsWith(`${ancestorPath}/`);
}

/**
 * Creates a `GraphFiles` in a Map. A key of `initialTextByPath` that ends in `/` is a directory.
 * The synchronous methods are test controls: they act as another program, and are not logged.
 */
export function createMemoryFiles(initialTextByPath = {}) {
  const entries = new Map([['', {isDirectory: true, size: 0, mtime: FIRST_MTIME}]]);
  const interceptors = new Set();
  const calls = [];
  let lastMtime = FIRST_MTIME;

  function addDirectory(path) {
    if (!entries.has(path)) {
      addDirectory(getParentPath(path));
      entries.set(path, {isDirectory: true, size: 0, mtime: lastMtime});
    }
  }

  function setText(path, text, {mtime = ++lastMtime, size = Buffer.byteLength(text)} = {}) {
    addDirectory(getParentPath(path));
    entries.set(path, {isDirectory: false, text, size, mtime});
  }

  function listPathsUnder(path) {
    return [...entries.keys()].filter(candidate => isSameOrInside(candidate, path));
  }

  function removeEntry(path) {
    listPathsUnder(path).forEach(removedPath => entries.delete(removedPath));
  }

  function getEntry(path) {
    if (!entries.has(path)) {
      throw new FileError('notFound', path);
    }
    return entries.get(path);
  }

  function getMetadata(path) {
    const {isDirectory, size, mtime} = getEntry(path);
    return {isDirectory, size, mtime};
  }

  function writeAtomic(path, text) {
    if (!getEntry(getParentPath(path)).isDirectory || entries.get(path)?.isDirectory) {
      throw new FileError('ioFailure', path);
    }
    setText(path, text);
  }

  function validatePath(path) {
    if (path.startsWith('/') || path.split('/').includes('..')) {
      throw new FileError('invalidPath', path);
    }
  }

  const operations = {
    list(path) {
      getEntry(path);
      return [...entries.keys()]
        .filter(candidate => candidate !== '' && getParentPath(candidate) === path)
        .map(childPath => ({name: posix.basename(childPath), ...getMetadata(childPath)}));
    },
    stat: path => (entries.has(path) ? getMetadata(path) : null),
    read(path) {
      const {isDirectory, hasInvalidEncoding, text} = getEntry(path);
      if (isDirectory || hasInvalidEncoding) {
        throw new FileError(isDirectory ? 'ioFailure' : 'invalidEncoding', path);
      }
      return text;
    },
    writeAtomic,
    createDirectory: addDirectory,
    rename(from, to) {
      validatePath(to);
      getEntry(from);
      getEntry(getParentPath(to));
      if (entries.has(to)) {
        throw new FileError('alreadyExists', to);
      }
      for (const path of listPathsUnder(from)) {
        entries.set(to + path.slice(from.length), entries.get(path));
        entries.delete(path);
      }
    },
    delete(path) {
      getEntry(path);
      removeEntry(path);
    },
    copyIn(sourceUri, path) {
      if (entries.has(path)) {
        throw new FileError('alreadyExists', path);
      }
      writeAtomic(path, `Copy of ${sourceUri}`);
    },
  };

  async function runOperation(method, args) {
    const call = {method, path: method === 'copyIn' ? args[1] : args[0]};
    calls.push(call);
    validatePath(call.path);
    for (const interceptor of [...interceptors]) {
      await interceptor(call);
    }
    return operations[method](...args);
  }

  function addInterceptor(interceptor) {
    interceptors.add(interceptor);
    return () => interceptors.delete(interceptor);
  }

  for (const [path, text] of Object.entries(initialTextByPath)) {
    if (path.endsWith('/')) {
      addDirectory(path.slice(0, -1));
    } else {
      setText(path, text);
    }
  }

  return {
    ...Object.fromEntries(
      Object.keys(operations).map(method => [method, (...args) => runOperation(method, args)]),
    ),
    getUri: path => `file:///${path.split('/').map(encodeURIComponent).join('/')}`,

    /** Every `GraphFiles` call so far, as `{method, path}`. */
    calls,
    listCalledPaths: method => calls.filter(call => call.method === method).map(call => call.path),
    clearCalls: () => calls.splice(0),

    /** Returns the text of the file at `path`, or null when there is none. */
    getText: path => entries.get(path)?.text ?? null,
    getTextByPath: () =>
      Object.fromEntries(
        [...entries]
          .filter(([, entry]) => !entry.isDirectory)
          .map(([path, {text}]) => [path, text]),
      ),
    /** Writes a file and its parents. The third argument can override `{mtime, size}`. */
    setText,
    setInvalidEncoding(path) {
      setText(path, '\uFFFD');
      entries.get(path).hasInvalidEncoding = true;
    },
    remove: removeEntry,

    /** Awaits `interceptor({method, path})` before each call. Returns a function that ends this. */
    intercept: addInterceptor,
    /** Rejects calls of `method`, for `path` if given. Returns a function that ends this. */
    failCalls: (method, {path, code = 'ioFailure'} = {}) =>
      addInterceptor(call => {
        if (call.method === method && (path === undefined || isSameOrInside(call.path, path))) {
          throw new FileError(code, call.path);
        }
      }),
  };
}
