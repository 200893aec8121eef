import {v5 as createNameBasedUuid} from 'uuid';

import {catchNotFound} from './file_error';

// Page history and unsaved edits are JSON records in app-private storage, one file each.

/** Returns a fixed-length identifier of a page path, for use in a file name. */
export function getPathId(path) {
  return createNameBasedUuid(path, createNameBasedUuid.URL);
}

/** Lists the record files of `directory`, without temporary files. */
export async function listRecords(privateFiles, directory) {
  const entries = await catchNotFound(privateFiles.list(directory), []);
  return entries.filter(({name}) => name.endsWith('.json'));
}

export async function readRecord(privateFiles, directory, name) {
  return JSON.parse(await privateFiles.read(`${directory}/${name}`));
}

/** Writes `record` atomically, and creates `directory` on first use. */
export async function writeRecord(privateFiles, directory, name, record) {
  const writeRecordFile = () =>
    privateFiles.writeAtomic(`${directory}/${name}`, JSON.stringify(record));
  try {
    await writeRecordFile();
  } catch (error) {
    if (error.code !== 'notFound') {
      throw error;
    }
    await privateFiles.createDirectory(directory);
    await writeRecordFile();
  }
}

export function deleteRecord(privateFiles, directory, name) {
  return catchNotFound(privateFiles.delete(`${directory}/${name}`));
}
