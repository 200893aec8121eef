import groupBy from 'lodash/groupBy';
import {parseDocument} from '../../format/document';
import {compareDuplicateFiles, isBlankDocument} from '../../format/duplicate_titles';
import {getFileFormat} from '../../format/file_names';
import {getPageIdentity} from '../../format/page_identity';
import {getPathKey} from '../../storage/graph_paths';
import {JSON_LIST} from '../sql';

export const FILE_COLUMNS = [
  'path',
  'pathKey',
  'mtime',
  'size',
  'pageKey',
  'isBlank',
  'problemCode',
];

/** A file that cannot be read holds the title of its name, so that no second file is made for it. */
function getProblemPageKey({path, problem}, config) {
  if (problem === 'conflictCopy') {
    return null;
  }
  return getPageIdentity(path, parseDocument('', getFileFormat(path)), config).pageKey;
}

/** Returns the `files` row for a change with a `document` or a `problem`, with its page identity. */
export function createFileRecord(change, config) {
  const {path, mtime, size, document, problem} = change;
  const record = {path, pathKey: getPathKey(path), mtime, size};
  if (problem) {
    const pageKey = getProblemPageKey(change, config);
    return {...record, pageKey, isBlank: false, problemCode: problem};
  }
  const identity = getPageIdentity(path, document, config);
  const isBlank = isBlankDocument(document);
  return {...record, pageKey: identity.pageKey, isBlank, problemCode: null, identity, document};
}

/** Returns the stored files that are at `paths` or share a pageKey with those or with `records`. */
export function selectRelatedFiles(database, paths, records) {
  const pathList = JSON.stringify(paths);
  return database.execute(
    `SELECT files.*, pages.id AS pageId FROM files LEFT JOIN pages ON pages.path = files.path
     WHERE files.path IN ${JSON_LIST} OR files.pageKey IN (
       SELECT value FROM json_each(?)
       UNION SELECT pageKey FROM files WHERE path IN ${JSON_LIST}
     )`,
    [pathList, JSON.stringify(records.map(record => record.pageKey)), pathList],
  );
}

/** Returns `records` with 'duplicateTitle' on every readable file but the first of each pageKey. */
export function markDuplicateTitles(records) {
  const isReadable = ({problemCode}) => problemCode === null || problemCode === 'duplicateTitle';
  const groups = Object.values(groupBy(records.filter(isReadable), 'pageKey'));
  const firstRecords = new Set(groups.map(group => group.sort(compareDuplicateFiles)[0]));
  return records.map(record =>
    isReadable(record)
      ? {...record, problemCode: firstRecords.has(record) ? null : 'duplicateTitle'}
      : record,
  );
}
