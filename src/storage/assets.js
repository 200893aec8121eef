import {
  ASSETS_DIRECTORY,
  createAssetPath,
  getAssetKind,
  listAssetPaths,
} from '../format/asset_links';
import {catchNotFound, FileError} from './file_error';

/**
 * Returns `{status: 'found', path, kind, size, uri}`, `{status: 'missing'}` or
 * `{status: 'outsideGraph'}` for the link `source` on the page `pagePath`.
 */
export async function findAsset(files, source, pagePath) {
  const paths = listAssetPaths(source, pagePath);
  if (paths.length === 0) {
    return {status: 'outsideGraph'};
  }
  for (const path of paths) {
    const entry = await files.stat(path).catch(() => null);
    if (entry && !entry.isDirectory) {
      return {
        status: 'found',
        path,
        kind: getAssetKind(path),
        size: entry.size,
        uri: files.getUri(path),
      };
    }
  }
  return {status: 'missing'};
}

async function findUnusedAssetPath(files, name) {
  const timestamp = Date.now();
  let index = 0;
  while (await files.stat(createAssetPath(name, timestamp, index))) {
    index += 1;
  }
  return createAssetPath(name, timestamp, index);
}

/** Copies the picked `file` into the assets directory and returns its path. A failure leaves no file. */
export async function copyAsset(files, {uri, name}) {
  if (!(await files.stat(''))) {
    throw new FileError('notFound', ASSETS_DIRECTORY);
  }
  await files.createDirectory(ASSETS_DIRECTORY);
  const path = await findUnusedAssetPath(files, name);
  try {
    await files.copyIn(uri, path);
  } catch (error) {
    // A file that was there first, such as one from a sync tool, is not a partial copy.
    if (error.code !== 'alreadyExists') {
      await catchNotFound(files.delete(path), null);
    }
    throw error;
  }
  return path;
}
