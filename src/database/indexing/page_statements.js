import {JSON_LIST} from '../sql';
import {diffBlocks} from './block_placements';
import {addBlockRows, addPageRows, createIndexRows} from './index_rows';
import {
  createDeleteStatements,
  createMoveStatements,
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

/** Returns a Map from each of `pageIds` to the JSON of its blocks, which is parsed when needed. */
async function selectStoredBlocks(database, pageIds) {
  if (pageIds.length === 0) {
    return new Map();
  }
  const rows = await database.execute(
    `SELECT pageId, json_group_array(
       json_array(id, position, subtreeEnd, parentId, depth, source) ORDER BY position
     ) AS json
     FROM blocks WHERE pageId IN ${JSON_LIST} GROUP BY pageId`,
    [JSON.stringify(pageIds)],
  );
  return new Map(rows.map(row => [row.pageId, row.json]));
}

function parseStoredBlocks(json = '[]') {
  return JSON.parse(json).map(row => ({
    id: row[0],
    position: row[1],
    subtreeEnd: row[2],
    parentId: row[3],
    depth: row[4],
    source: row[5],
  }));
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
 * Returns the statements that index `records`: file records with a `document`, and with the `pageId`
 * of their stored page if it is kept. Rows are extracted only for blocks whose source is new.
 */
export async function createPageStatements(database, records, {config, yieldIfDue}) {
  const storedPageIds = records.map(record => record.pageId).filter(Boolean);
  const [lastIds, storedJsonByPageId] = await Promise.all([
    selectLastIds(database),
    selectStoredBlocks(database, storedPageIds),
  ]);
  const pages = records.map(record => createPage(record, record.pageId ?? ++lastIds.page));

  // Deleting a reference can delete its page's name, so every deletion precedes the insertions.
  const deletions = [
    ...createDeleteStatements('pageAliases', 'pageId', storedPageIds),
    ...createDeleteStatements('pageProperties', 'pageId', storedPageIds),
  ];
  const insertions = createUpsertStatements('pages', PAGE_COLUMNS, pages);
  let rows = createIndexRows();

  for (const page of pages) {
    const storedBlocks = parseStoredBlocks(storedJsonByPageId.get(page.id));
    await yieldIfDue();
    const {added, moved, deletedIds} = diffBlocks(storedBlocks, page.blocks, () => ++lastIds.block);
    await yieldIfDue();
    deletions.push(...createDeleteStatements('blocks', 'id', deletedIds));
    insertions.push(...createMoveStatements(moved));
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
  return [...deletions, ...insertions, ...createRowStatements(rows)];
}
