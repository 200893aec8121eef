import uniq from 'lodash/uniq';
import {getFileExtension, getFileFormat} from '../format/file_names';
import {
  formatJournalFileName,
  parseJournalFileName,
  STANDARD_JOURNAL_PATTERNS,
} from '../format/journal_dates';
import {forEachInSlices} from '../utils/time_slicer';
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
 * Returns `{date, path, hasFile}` for the journal of `date`, without listing a directory, so that the
 * time does not depend on the size of the graph.
 */
export async function locateJournalFile(files, date, config) {
  const paths = listCandidatePaths(date, config);
  const entries = await Promise.all(paths.map(path => files.stat(path).catch(() => null)));
  const existingPath = paths.find((path, index) => entries[index] !== null);
  return {date, path: existingPath ?? paths[0], hasFile: existingPath !== undefined};
}

/**
 * Returns `{date, path}` for each date that a non-empty file of the journals directory is named
 * after, latest first.
 */
export async function listJournalFiles(files, config) {
  const entries = await catchNotFound(files.list(config.journalsDirectory), []);
  const pathByDate = new Map();
  await forEachInSlices(entries, ({name, isDirectory, size}) => {
    const isPage = !isDirectory && size > 0 && getFileFormat(name) !== null;
    const date = isPage ? parseJournalFileName(name, config) : null;
    if (date !== null && !pathByDate.has(date)) {
      pathByDate.set(date, `${config.journalsDirectory}/${name}`);
    }
  });
  const dates = [...pathByDate.keys()].sort().reverse();
  return dates.map(date => ({date, path: pathByDate.get(date)}));
}
