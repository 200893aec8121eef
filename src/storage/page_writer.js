import {FileError} from './file_error';
import {MAX_PAGE_BYTES, readPageText} from './page_reader';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function isTooLarge(text) {
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_PAGE_BYTES &&
    unescape(encodeURIComponent(text)).length > MAX_PAGE_BYTES
  );
}

/** Like `readPageText`, but rejects when the file has a problem or the graph no longer exists. */
export async function readWritablePage(files, path) {
  const file = await readPageText(files, path);
  if (file.problem) {
    throw new FileError(file.problem, path);
  }
  if (file.text === null && !(await files.stat(''))) {
    throw new FileError('graphNotFound', path);
  }
  return file;
}

async function createParentDirectory(files, path) {
  const separatorIndex = path.lastIndexOf('/');
  if (separatorIndex !== -1) {
    await files.createDirectory(path.slice(0, separatorIndex));
  }
}

/**
 * Replaces the file at `path` with `text` only if it still holds `expectedText`; null stands for no
 * file in both. Resolves with `{isWritten, file}`, where `file` is the `{text, mtime, size}` now on
 * disk. Rejects with a `FileError` whose code can also be a problem code or 'graphNotFound'.
 */
export async function compareAndWritePage(files, path, {expectedText, text}) {
  if (text !== null && isTooLarge(text)) {
    throw new FileError('tooLarge', path);
  }
  let file = await readWritablePage(files, path);
  if (file.text === null && expectedText === null && text !== null) {
    await createParentDirectory(files, path);
    // The last call before the write must be the one that sees the file.
    if (await files.stat(path)) {
      file = await readWritablePage(files, path);
    }
  }
  if (file.text === text || file.text !== expectedText) {
    return {isWritten: file.text === text, file};
  }
  if (text === null) {
    await files.delete(path);
    return {isWritten: true, file: {text}};
  }
  await files.writeAtomic(path, text);
  // The write stands without metadata: the next check then compares content.
  const metadata = await files.stat(path).catch(() => null);
  return {isWritten: true, file: {text, mtime: metadata?.mtime ?? 0, size: metadata?.size ?? 0}};
}
