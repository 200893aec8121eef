import {compileFilter} from '../query/compile_filter';
import {createConstantSql, createSqlList, joinSql, sql} from '../query/sql_fragment';
import {listAliasKeys} from './aliases';
import {listSubtreeExcerpts} from './block_excerpts';
import {INDEXED_BLOCK_COLUMNS, attachAncestors, toIndexedBlock} from './indexed_blocks';

const MAX_EXCERPT_ROW_COUNT = 12;
const MAX_FILTER_OPTION_COUNT = 500;

/** Journals first, latest at the top, then pages by title; file order within a page. */
export const REFERENCE_ORDER = 'pages.journalDate DESC, pages.pageKey, blocks.position';

/** Selects the `blockId` of each block outside the page that references one of `aliasKeys`. */
function selectReferencingBlocks(pageKey, aliasKeys) {
  return sql`SELECT DISTINCT blockId FROM pageReferences
    WHERE targetKey IN ${createSqlList(aliasKeys)}
      AND pageId IS NOT (SELECT id FROM pages WHERE pageKey = ${pageKey})`;
}

function compileFilters(filters, config) {
  const conditions = filters.map(({title, isIncluded}) => {
    const reference = {type: 'reference', title};
    return compileFilter(isIncluded ? reference : {type: 'not', operand: reference}, {config});
  });
  return joinSql([sql`1`, ...conditions], ' AND ');
}

/** Drops each entry whose block is already shown below an earlier entry's block. */
function removeNestedEntries(entries) {
  const shownIds = new Set();
  return entries.filter(({blocks}) => {
    const isNew = blocks.length > 0 && !shownIds.has(blocks[0].id);
    if (isNew) {
      blocks.forEach(block => shownIds.add(block.id));
    }
    return isNew;
  });
}

/**
 * Returns `{totalCount, hasMore, entries}` for the first `limit` blocks that `blockIdQuery` selects
 * and that pass the SQL `condition`. An entry is an excerpt of a block's subtree with its `ancestors`.
 */
async function listEntries(database, blockIdQuery, {condition = sql`1`, limit}) {
  const order = createConstantSql(REFERENCE_ORDER);
  // Only ids are sorted; the wide rows are read for the few that remain.
  const statement = sql`
    WITH matches AS MATERIALIZED (
      SELECT blocks.id, blocks.position, pages.journalDate, pages.pageKey
      FROM (${blockIdQuery})
      CROSS JOIN blocks ON blocks.id = blockId
      CROSS JOIN pages ON pages.id = blocks.pageId
      WHERE ${condition}
    )
    SELECT (SELECT count(*) FROM matches) AS totalCount, ${createConstantSql(INDEXED_BLOCK_COLUMNS)}
    FROM (SELECT id FROM matches ORDER BY journalDate DESC, pageKey, position LIMIT ${limit}) AS shown
    CROSS JOIN blocks ON blocks.id = shown.id
    CROSS JOIN pages ON pages.id = blocks.pageId
    ORDER BY ${order}`;
  const rows = await database.execute(statement.text, statement.parameters);
  const blocks = await attachAncestors(database, rows.map(toIndexedBlock));
  const excerpts = await listSubtreeExcerpts(database, blocks, MAX_EXCERPT_ROW_COUNT);
  const entries = excerpts.map((excerpt, index) => ({
    ...excerpt,
    ancestors: blocks[index].ancestors,
  }));
  const totalCount = rows[0]?.totalCount ?? 0;
  return {totalCount, hasMore: totalCount > limit, entries: removeNestedEntries(entries)};
}

/** Returns `listEntries` of the blocks that reference `pageKey` or an alias and pass `filters`. */
export async function listLinkedReferences(database, pageKey, {filters, config, limit}) {
  const aliasKeys = await listAliasKeys(database, pageKey);
  return listEntries(database, selectReferencingBlocks(pageKey, aliasKeys), {
    condition: compileFilters(filters, config),
    limit,
  });
}

/** Returns `listEntries` of the blocks that reference or embed the block with the id `uuid`. */
export function listBlockReferences(database, uuid, {limit}) {
  const blockIdQuery = sql`
    SELECT blockId FROM blockReferences WHERE targetUuid = ${uuid.toLowerCase()}`;
  return listEntries(database, blockIdQuery, {limit});
}

/**
 * Returns `{title, pageKey, count}` for the pages that the linked references of `pageKey` can be
 * filtered by: those they inherit a reference to. The most frequent come first.
 */
export async function listFilterOptions(database, pageKey) {
  const aliasKeys = await listAliasKeys(database, pageKey);
  const statement = sql`
    WITH RECURSIVE lineage (matchId, id) AS (
      SELECT blockId, blockId FROM (${selectReferencingBlocks(pageKey, aliasKeys)})
      UNION ALL
      SELECT matchId, parentId FROM lineage CROSS JOIN blocks USING (id) WHERE parentId IS NOT NULL
    ), inherited (matchId, pageKey) AS (
      SELECT matchId, targetKey FROM lineage CROSS JOIN pageReferences ON blockId = lineage.id
      UNION
      SELECT matchId, pageKey FROM lineage
      CROSS JOIN blocks ON blocks.id = lineage.id AND blocks.id = matchId
      CROSS JOIN pages ON pages.id = blocks.pageId
    )
    SELECT coalesce(pages.title, pageNames.title) AS title, pageKey, count(*) AS count
    FROM inherited CROSS JOIN pageNames USING (pageKey) LEFT JOIN pages USING (pageKey)
    WHERE pageKey NOT IN ${createSqlList(aliasKeys)}
    GROUP BY pageKey ORDER BY count DESC, pages.journalDate DESC NULLS FIRST, pageKey
    LIMIT ${MAX_FILTER_OPTION_COUNT}`;
  return database.execute(statement.text, statement.parameters);
}
