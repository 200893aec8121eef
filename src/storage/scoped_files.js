/** Returns a GraphFiles whose paths are relative to `directoryPath` of `files`. */
export function createScopedFiles(files, directoryPath) {
  const resolvePath = path => (path === '' ? directoryPath : `${directoryPath}/${path}`);
  return {
    list: path => files.list(resolvePath(path)),
    stat: path => files.stat(resolvePath(path)),
    read: path => files.read(resolvePath(path)),
    writeAtomic: (path, text) => files.writeAtomic(resolvePath(path), text),
    createDirectory: path => files.createDirectory(resolvePath(path)),
    rename: (fromPath, toPath) => files.rename(resolvePath(fromPath), resolvePath(toPath)),
    delete: path => files.delete(resolvePath(path)),
    copyIn: (sourceUri, path) => files.copyIn(sourceUri, resolvePath(path)),
    getUri: path => files.getUri(resolvePath(path)),
  };
}
