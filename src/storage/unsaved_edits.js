import {deleteRecord, getPathId, listRecords, readRecord, writeRecord} from './private_records';

// Edits that could not be written, kept across restarts. A record is
// `{version, path, baseText, restoredTexts, text, moves}`, and a move is
// `{destinationPath, beforeText, afterText}`. A null text stands for no file.

const DIRECTORY = 'unsaved';
const FORMAT_VERSION = 1;

function getRecordName(path) {
  return `${getPathId(path)}.json`;
}

export function writeUnsavedEdit(privateFiles, unsavedEdit) {
  const record = {version: FORMAT_VERSION, ...unsavedEdit};
  return writeRecord(privateFiles, DIRECTORY, getRecordName(unsavedEdit.path), record);
}

export function deleteUnsavedEdit(privateFiles, path) {
  return deleteRecord(privateFiles, DIRECTORY, getRecordName(path));
}

/**
 * Reads every stored edit. Never rejects: an unreadable record stays on disk for the next start,
 * and its text is in page history too.
 */
export async function readUnsavedEdits(privateFiles) {
  const entries = await listRecords(privateFiles, DIRECTORY).catch(() => []);
  const records = await Promise.all(
    entries.map(({name}) => readRecord(privateFiles, DIRECTORY, name).catch(() => null)),
  );
  return records.filter(record => record?.version === FORMAT_VERSION);
}
