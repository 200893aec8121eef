import {createPreamble, setBlockProperty} from './block_edits';
import {parseDocument} from './document';
import {decodeFileName, getFileFormat, splitPagePath} from './file_names';
import {getPageKey} from './page_keys';

/**
 * Returns the initial text of a new file at `path`: empty when desktop Logseq reads the file name
 * as `title`, otherwise a title property.
 */
export function createPageText(title, path, config) {
  const titleFromName = decodeFileName(splitPagePath(path).name, config);
  if (getPageKey(titleFromName, config) === getPageKey(title, config)) {
    return '';
  }
  const emptyDocument = parseDocument('', getFileFormat(path));
  return setBlockProperty(createPreamble(emptyDocument), 'title', title, emptyDocument).source;
}
