import groupBy from 'lodash/groupBy';
import {INDEXED_BLOCK_COLUMNS, toIndexedBlock} from './indexed_blocks';
import {JSON_LIST} from './sql';

// An excerpt is `{blocks, omittedCount}`: the first rows of a subtree or a page, in file order.

function toExcerpt(rows) {
  return {blocks: rows.map(toIndexedBlock), omittedCount: (rows[0]?.blockCount ?? 0) - rows.length};
}

/** Returns the excerpt, of at most `rowLimit` blocks, of the subtree of each of `rootBlocks`. */
export async function listSubtreeExcerpts(database, rootBlocks, rowLimit) {
  const rows = await database.execute(
    `SELECT root.id AS rootId, root.subtreeEnd - root.position AS blockCount, ${INDEXED_BLOCK_COLUMNS}
     FROM blocks AS root
     CROSS JOIN blocks ON blocks.pageId = root.pageId AND blocks.position >= root.position
       AND blocks.position < min(root.subtreeEnd, root.position + ?)
     CROSS JOIN pages ON pages.id = root.pageId
     WHERE root.id IN ${JSON_LIST} ORDER BY blocks.position`,
    [rowLimit, JSON.stringify(rootBlocks.map(block => block.id))],
  );
  const rowsByRootId = groupBy(rows, 'rootId');
  return rootBlocks.map(block => toExcerpt(rowsByRootId[block.id] ?? []));
}

/** Returns the excerpt, of at most `rowLimit` blocks, of the page at `path`. */
export async function findPageExcerpt(database, path, rowLimit) {
  const rows = await database.execute(
    `SELECT (SELECT max(position) + 1 FROM blocks WHERE pageId = pages.id) AS blockCount,
       ${INDEXED_BLOCK_COLUMNS}
     FROM pages CROSS JOIN blocks ON blocks.pageId = pages.id
     WHERE pages.path = ? ORDER BY blocks.position LIMIT ?`,
    [path, rowLimit],
  );
  return toExcerpt(rows);
}
