import uniq from 'lodash/uniq';
import {getFileExtension, getFileFormat} from '../format/file_names';
import {
  formatJournalFileName,
  parseJournalFileName,
  STANDARD_JOURNAL_PATTERNS,
} from '../format/journal_dates';
import {catchNotFound} from './file_error';

const FORMATS = ['markdown', 'org'];

/** Returns the usual paths of the journal of `date`. The first is where a new file goes. */
function listCandidatePaths(date, config) {
  const patterns = uniq([config.journalFileNameFormat, ...STANDARD_JOURNAL_PATTERNS]);
  const extensions = uniq([config.preferredFormat, ...FORMATS]).map(getFileExtension);
  return patterns.flatMap(pattern =>
    extensions.map(
      extension =>
        `${config.journalsDirectory}/${formatJournalFileName(date, pattern)}${extension}`,
    ),
  );
}

/**
 * Returns `{path, hasFile}` for the journal of `date`, without listing a directory, so that the
 * time does not depend on the size of the graph.
 */
export async function locateJournalFile(files, date, config) {
  const paths = listCandidatePaths(date, config);
  const entries = await Promise.all(paths.map(path => files.stat(path).catch(() => null)));
  const existingPath = paths.find((path, index) => entries[index] !== null);
  return {path: existingPath ?? paths[0], hasFile: existingPath !== undefined};
}

/** Returns `{date, path}` for each non-empty file of the journals directory named after a date. */
export async function listJournalFiles(files, config) {
  const entries = await catchNotFound(files.list(config.journalsDirectory), []);
  return entries
    .filter(({name, isDirectory, size}) => !isDirectory && size > 0 && getFileFormat(name))
    .map(({name}) => ({
      date: parseJournalFileName(name, config),
      path: `${config.journalsDirectory}/${name}`,
    }))
    .filter(({date}) => date !== null);
}
