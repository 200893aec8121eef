import {catchNotFound} from './file_error';
import {deleteRecord, readRecord, writeRecord} from './private_records';

// The rename in progress is the file `renaming/plan.json` in app-private storage. It holds
// `{version, pages}`, with `{oldTitle, newTitle, oldPath, newPath}` for each renamed page.

const DIRECTORY = 'renaming';
const NAME = 'plan.json';
const FORMAT_VERSION = 1;

export function writeRenamePlan(privateFiles, pages) {
  return writeRecord(privateFiles, DIRECTORY, NAME, {version: FORMAT_VERSION, pages});
}

/** Resolves with the pages of an unfinished rename, or null when there is none. */
export async function readRenamePlan(privateFiles) {
  const plan = await catchNotFound(readRecord(privateFiles, DIRECTORY, NAME), null);
  return plan?.version === FORMAT_VERSION ? plan.pages : null;
}

export function deleteRenamePlan(privateFiles) {
  return deleteRecord(privateFiles, DIRECTORY, NAME);
}
