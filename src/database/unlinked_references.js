import {linkFirstMention} from '../format/markup/mentions';
import {createConstantSql, createSqlList, joinSql, sql} from '../query/sql_fragment';
import {normalizeSearchText} from '../utils/search_text';
import {listAliasKeys} from './aliases';
import {INDEXED_BLOCK_COLUMNS, attachAncestors, toIndexedBlock} from './indexed_blocks';
import {REFERENCE_ORDER} from './linked_references';

const WORD_EDGE = /[a-z0-9]/;

/** Rejects most partial words in SQL. `linkFirstMention` decides on the rows that remain. */
function compileMention(title) {
  const term = normalizeSearchText(title);
  const getBoundary = character => (WORD_EDGE.test(character) ? '[^a-z0-9]' : '');
  const literal = term.replace(/[*?[]/g, '[$&]');
  const pattern = `*${getBoundary(term.slice(0, 1))}${literal}${getBoundary(term.slice(-1))}*`;
  return sql`(instr(searchText, ${term}) > 0 AND ' ' || searchText || ' ' GLOB ${pattern})`;
}

/**
 * Returns `{titles, hasMore, entries}` for the blocks that mention `title` or one of its aliases
 * (together, `titles`) without referencing the page. At most `limit` blocks are examined. Entries
 * are as in `listLinkedReferences`, without descendants.
 */
export async function listUnlinkedReferences(database, {title, pageKey}, {limit}) {
  const aliasKeys = await listAliasKeys(database, pageKey);
  const titles = [title, ...aliasKeys.filter(aliasKey => aliasKey !== pageKey)];
  const statement = sql`
    SELECT ${createConstantSql(INDEXED_BLOCK_COLUMNS)} FROM searchEntries
    CROSS JOIN blocks ON blocks.id = searchEntries.blockId
    CROSS JOIN pages ON pages.id = blocks.pageId
    WHERE (${joinSql(titles.map(compileMention), ' OR ')}) AND pages.pageKey <> ${pageKey}
      AND blocks.id NOT IN (
        SELECT blockId FROM pageReferences WHERE targetKey IN ${createSqlList(aliasKeys)})
    ORDER BY ${createConstantSql(REFERENCE_ORDER)} LIMIT ${limit + 1}`;
  const rows = await database.execute(statement.text, statement.parameters);
  const mentioningBlocks = rows
    .slice(0, limit)
    .map(toIndexedBlock)
    .filter(block => linkFirstMention(block, titles) !== null);
  const blocks = await attachAncestors(database, mentioningBlocks);
  const entries = blocks.map(({ancestors, ...block}) => ({
    blocks: [block],
    omittedCount: 0,
    ancestors,
  }));
  return {titles, hasMore: rows.length > limit, entries};
}
