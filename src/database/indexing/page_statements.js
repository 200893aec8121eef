import chunk from 'lodash/chunk';
import {createTimeSlicer} from '../../utils/time_slicer';
import {JSON_LIST} from '../sql';
import {diffBlocks} from './block_placements';
import {addBlockRows, addPageRows, createIndexRows} from './index_rows';
import {
  createDeleteStatements,
  createMoveStatement,
  createRowStatements,
  createUpsertStatements,
} from './row_statements';

const PAGE_COLUMNS = [
  'id',
  'path',
  'pageKey',
  'title',
  'format',
  'journalDate',
  'mtime',
  'blockCount',
];
const BLOCKS_PER_STEP = 100;
const BLOCKS_PER_STATEMENT = 1000;

/** Returns a Map from each of `pageIds` to its stored placements, in file order. */
async function loadStoredBlocks(database, pageIds, knownPlacementsByPageId) {
  const blocksByPageId = new Map(
    pageIds.map(pageId => [pageId, knownPlacementsByPageId.get(pageId) ?? []]),
  );
  const unknownPageIds = pageIds.filter(pageId => !knownPlacementsByPageId.has(pageId));
  if (unknownPageIds.length === 0) {
    return blocksByPageId;
  }
  // JSON crosses from SQLite faster than rows do, and chunks of it parse within a time slice.
  const chunks = await database.execute(
    `SELECT pageId, json_group_array(json_object(
       'id', id, 'position', position, 'subtreeEnd', subtreeEnd, 'parentId', parentId,
       'depth', depth, 'source', source
     ) ORDER BY position) AS json
     FROM blocks WHERE pageId IN ${JSON_LIST}
     GROUP BY pageId, position / ${BLOCKS_PER_STATEMENT} ORDER BY pageId, min(position)`,
    [JSON.stringify(unknownPageIds)],
  );
  const yieldIfDue = createTimeSlicer();
  for (const {pageId, json} of chunks) {
    blocksByPageId.get(pageId).push(...JSON.parse(json));
    await yieldIfDue();
  }
  return blocksByPageId;
}

async function selectLastIds(database) {
  const [lastIds] = await database.execute(
    `SELECT (SELECT ifnull(max(id), 0) FROM pages) AS page,
            (SELECT ifnull(max(id), 0) FROM blocks) AS block`,
    [],
  );
  return lastIds;
}

function createPage({path, mtime, identity, document}, id) {
  const {format, blocks} = document;
  const blockCount = blocks.length - (blocks[0]?.isPreamble ? 1 : 0);
  return {...identity, id, path, mtime, format, blocks, blockCount};
}

/**
 * Resolves with the `statements` that index `records`: file records with a `document`, and with the
 * `pageId` of their stored page if it is kept. Rows are extracted only for blocks whose source is new.
 * `placementsByPageId` holds the pages as the statements leave them; the stored blocks of a page in
 * `knownPlacementsByPageId` are not selected.
 */
export async function createPageStatements(database, records, {config, knownPlacementsByPageId}) {
  const yieldIfDue = createTimeSlicer();
  const storedPageIds = records.map(record => record.pageId).filter(Boolean);
  const [lastIds, storedBlocksByPageId] = await Promise.all([
    selectLastIds(database),
    loadStoredBlocks(database, storedPageIds, knownPlacementsByPageId),
  ]);
  const pages = records.map(record => createPage(record, record.pageId ?? ++lastIds.page));

  // Deleting a reference can delete its page's name, so every deletion precedes the insertions.
  const deletions = [
    ...createDeleteStatements('pageAliases', 'pageId', storedPageIds),
    ...createDeleteStatements('pageProperties', 'pageId', storedPageIds),
  ];
  const insertions = createUpsertStatements('pages', PAGE_COLUMNS, pages);
  const placementsByPageId = new Map();
  const diffOptions = {createBlockId: () => ++lastIds.block, yieldIfDue};
  let rows = createIndexRows();

  for (const page of pages) {
    const storedBlocks = storedBlocksByPageId.get(page.id) ?? [];
    const {placements, added, moved, deletedIds} = await diffBlocks(
      storedBlocks,
      page.blocks,
      diffOptions,
    );
    placementsByPageId.set(page.id, placements);
    deletions.push(...createDeleteStatements('blocks', 'id', deletedIds));
    for (const movedChunk of chunk(moved, BLOCKS_PER_STATEMENT)) {
      insertions.push(createMoveStatement(movedChunk));
      await yieldIfDue();
    }
    addPageRows(rows, page, config);
    for (const placement of added) {
      addBlockRows(rows, page.blocks[placement.position], placement, page.id, config);
      if (rows.blocks.length % BLOCKS_PER_STEP === 0) {
        await yieldIfDue();
      }
      if (rows.blocks.length === BLOCKS_PER_STATEMENT) {
        insertions.push(...createRowStatements(rows));
        rows = createIndexRows();
      }
    }
  }
  const statements = [...deletions, ...insertions, ...createRowStatements(rows)];
  return {statements, placementsByPageId};
}
