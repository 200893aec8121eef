import {parseDocumentInSlices} from '../format/document';
import {getFileFormat} from '../format/file_names';
import {catchNotFound} from './file_error';

export const MAX_PAGE_BYTES = 10 * 1024 * 1024;
export const MAX_NESTING_LEVELS = 200;

/**
 * A problem code is one of 'invalidEncoding', 'unreadable', 'tooLarge', 'tooDeep' and
 * 'notDownloaded'. A file with a problem is never shown as empty and never written.
 */

/** Returns `Kiln.md` for the iCloud placeholder name `.Kiln.md.icloud`, and null for others. */
export function getPlaceholderTargetName(name) {
  return /^\.(.+)\.icloud$/.exec(name)?.[1] ?? null;
}

function getPlaceholderPath(path) {
  return path.replace(/[^/]+$/, name => `.${name}.icloud`);
}

function getProblemCode(error) {
  return error.code === 'invalidEncoding' ? 'invalidEncoding' : 'unreadable';
}

async function readListedText(files, {path, size}) {
  if (size > MAX_PAGE_BYTES) {
    return {problem: 'tooLarge'};
  }
  try {
    return {text: await catchNotFound(files.read(path), null)};
  } catch (error) {
    return {problem: getProblemCode(error)};
  }
}

/** Returns 'tooDeep' when `document` exceeds the nesting limit, and null otherwise. */
export function findDocumentProblem(document) {
  return document.blocks.some(block => block.depth >= MAX_NESTING_LEVELS) ? 'tooDeep' : null;
}

/**
 * Reads and parses a listed page file, `{path, size}`, with one `read` call. Never rejects.
 * Resolves with `{text, document}`, with `{problem}`, or with null when the file no longer exists.
 */
export async function readListedPage(files, entry) {
  const {text, problem} = await readListedText(files, entry);
  if (problem) {
    return {problem};
  }
  if (text === null) {
    return null;
  }
  const document = await parseDocumentInSlices(text, getFileFormat(entry.path));
  const documentProblem = findDocumentProblem(document);
  return documentProblem ? {problem: documentProblem} : {text, document};
}

/**
 * Reads the page file at `path` without parsing it. Never rejects. Resolves with
 * `{text, mtime, size}`, with `{text: null}` when there is no file, or with `{problem}`.
 */
export async function readPageText(files, path) {
  try {
    const metadata = await files.stat(path);
    if (metadata) {
      const {mtime, size} = metadata;
      return {mtime, size, ...(await readListedText(files, {path, size}))};
    }
    return (await files.stat(getPlaceholderPath(path))) ? {problem: 'notDownloaded'} : {text: null};
  } catch (error) {
    return {problem: getProblemCode(error)};
  }
}
