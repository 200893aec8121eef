import {createTimeSlicer} from '../../utils/time_slicer';
import {
  createFileRecord,
  FILE_COLUMNS,
  markDuplicateTitles,
  selectRelatedFiles,
} from './file_records';
import {createPageStatements} from './page_statements';
import {createDeleteStatements, createUpsertStatements} from './row_statements';

async function createFileRecords(changes, config) {
  const yieldIfDue = createTimeSlicer();
  const records = [];
  for (const change of changes.filter(({isRemoved}) => !isRemoved)) {
    records.push(createFileRecord(change, config));
    await yieldIfDue();
  }
  return records;
}

/**
 * Applies `changes` in one transaction. A change is `{path, mtime, size, document}`,
 * `{path, mtime, size, problem}` or `{path, isRemoved: true}`.
 *
 * Resolves with `promotedEntries`, the `{path, mtime, size}` of each duplicate that now defines its
 * page. The caller must read and write those too; until then their stored mtime is null. Also
 * resolves with `placementsByPageId`, which the next write can take as `knownPlacementsByPageId`.
 */
export async function writeChanges(database, changes, {config, knownPlacementsByPageId}) {
  const paths = changes.map(change => change.path);
  const changedRecords = await createFileRecords(changes, config);
  const storedRecords = await selectRelatedFiles(database, paths, changedRecords);
  const storedRecordByPath = new Map(storedRecords.map(record => [record.path, record]));

  const changedPaths = new Set(paths);
  const records = markDuplicateTitles([
    ...changedRecords,
    ...storedRecords.filter(record => !changedPaths.has(record.path)),
  ]).map(record => {
    const storedRecord = storedRecordByPath.get(record.path);
    const isSamePage = record.problemCode === null && storedRecord?.pageKey === record.pageKey;
    return {...record, pageId: isSamePage ? storedRecord.pageId : null};
  });

  const keptPageIds = new Set(records.map(record => record.pageId));
  const deletedPageIds = storedRecords
    .map(record => record.pageId)
    .filter(pageId => pageId !== null && !keptPageIds.has(pageId));
  const removedPaths = changes.filter(change => change.isRemoved).map(change => change.path);
  const isPromoted = record => !record.problemCode && !record.document && record.pageId === null;
  const fileRows = records.map(record => (isPromoted(record) ? {...record, mtime: null} : record));
  const pageRecords = records.filter(record => !record.problemCode && record.document);

  const {statements, placementsByPageId} = await createPageStatements(database, pageRecords, {
    config,
    knownPlacementsByPageId,
  });
  await database.executeBatch([
    ...createDeleteStatements('files', 'path', removedPaths),
    ...createUpsertStatements('files', FILE_COLUMNS, fileRows),
    ...createDeleteStatements('pages', 'id', deletedPageIds),
    ...statements,
  ]);
  // An mtime of 0 stands for one that an interrupted promotion lost; the next scan corrects it.
  const promotedEntries = records
    .filter(isPromoted)
    .map(({path, mtime, size}) => ({path, mtime: mtime ?? 0, size}));
  return {promotedEntries, placementsByPageId};
}
