import {JSON_LIST} from './sql';

/** The columns that `toIndexedBlock` needs, from `blocks JOIN pages ON pages.id = blocks.pageId`. */
export const INDEXED_BLOCK_COLUMNS = `
  blocks.id, blocks.parentId, blocks.position, blocks.subtreeEnd, blocks.depth, blocks.isPreamble,
  blocks.source, pages.path, pages.format, pages.pageKey, pages.title AS pageTitle, pages.journalDate`;

/**
 * Maps a row of `INDEXED_BLOCK_COLUMNS` to an IndexedBlock, which is both a Block and a Locator.
 * `id` and `key` last until the block's source changes.
 */
export function toIndexedBlock(row) {
  return {
    key: `indexed:${row.id}`,
    id: row.id,
    parentId: row.parentId,
    path: row.path,
    position: row.position,
    source: row.source,
    format: row.format,
    depth: row.depth,
    isPreamble: row.isPreamble === 1,
    pageKey: row.pageKey,
    pageTitle: row.pageTitle,
    journalDate: row.journalDate,
    hasChildren: row.subtreeEnd > row.position + 1,
  };
}

/** Returns the block with the `id` property `uuid`, or null. Of duplicates, the first by path wins. */
export async function findBlockById(database, uuid) {
  const [row] = await database.execute(
    `SELECT ${INDEXED_BLOCK_COLUMNS} FROM blocks JOIN pages ON pages.id = blocks.pageId
     WHERE blocks.uuid = ? ORDER BY pages.path, blocks.position LIMIT 1`,
    [uuid.toLowerCase()],
  );
  return row ? toIndexedBlock(row) : null;
}

/** Returns the block at `path` and `position` followed by its descendants, in file order. */
export async function listBlockSubtree(database, {path, position}) {
  const rows = await database.execute(
    `SELECT ${INDEXED_BLOCK_COLUMNS} FROM pages
     JOIN blocks AS root ON root.pageId = pages.id AND root.position = ?
     JOIN blocks ON blocks.pageId = pages.id
       AND blocks.position >= root.position AND blocks.position < root.subtreeEnd
     WHERE pages.path = ? ORDER BY blocks.position`,
    [position, path],
  );
  return rows.map(toIndexedBlock);
}

/** Returns copies of `indexedBlocks` with `ancestors`, outermost first, using at most one query. */
export async function attachAncestors(database, indexedBlocks) {
  const parentIds = indexedBlocks.map(block => block.parentId).filter(id => id !== null);
  const rows = parentIds.length === 0 ? [] : await selectLineages(database, parentIds);
  const blockById = new Map(rows.map(row => [row.id, toIndexedBlock(row)]));
  return indexedBlocks.map(block => {
    const ancestors = [];
    let ancestor = blockById.get(block.parentId);
    while (ancestor) {
      ancestors.unshift(ancestor);
      ancestor = blockById.get(ancestor.parentId);
    }
    return {...block, ancestors};
  });
}

function selectLineages(database, blockIds) {
  return database.execute(
    `WITH RECURSIVE lineage (id) AS (
       SELECT id FROM blocks WHERE id IN ${JSON_LIST}
       UNION SELECT blocks.parentId FROM lineage JOIN blocks ON blocks.id = lineage.id
     )
     SELECT ${INDEXED_BLOCK_COLUMNS} FROM lineage
     CROSS JOIN blocks ON blocks.id = lineage.id
     CROSS JOIN pages ON pages.id = blocks.pageId`,
    [JSON.stringify(blockIds)],
  );
}

/** Returns `[{name, block}]` for each block with a `template` property, by name. */
export async function listTemplates(database) {
  const rows = await database.execute(
    `SELECT blockProperties.value AS name, ${INDEXED_BLOCK_COLUMNS} FROM blockProperties
     JOIN blocks ON blocks.id = blockProperties.blockId
     JOIN pages ON pages.id = blocks.pageId
     WHERE blockProperties.key = 'template' AND blockProperties.referenceKey IS NULL
       AND blockProperties.value <> '' AND NOT blocks.isPreamble
     ORDER BY name COLLATE NOCASE, pages.path, blocks.position`,
    [],
  );
  return rows.map(row => ({name: row.name, block: toIndexedBlock(row)}));
}
