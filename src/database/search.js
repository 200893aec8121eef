import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import {splitSearchTerms} from '../utils/search_text';
import {attachAncestors, INDEXED_BLOCK_COLUMNS, toIndexedBlock} from './indexed_blocks';
import {createTermCondition} from './sql';

export const MAX_RESULT_COUNT = 200;

// When both kinds exceed the cap, pages leave the rest of it to blocks.
const GUARANTEED_PAGE_COUNT = 50;

/**
 * Returns `[sql, parameters]` that selects the page names containing every one of `terms`, best
 * first: exact matches, pages before journals, prefixes, pages with a file, shorter names. An alias
 * has the page that declares it in `aliasPageId`.
 */
export function createNameSearchSql(terms, limit) {
  const phrase = terms.join(' ');
  const sql = `
    SELECT pages.id, pageNames.pageKey, ifnull(pages.title, pageNames.title) AS title, pages.path,
      pages.journalDate,
      (SELECT min(pageId) FROM pageAliases WHERE aliasKey = pageNames.pageKey) AS aliasPageId
    FROM pageNames LEFT JOIN pages ON pages.pageKey = pageNames.pageKey
    WHERE ${createTermCondition('pageNames.searchText', terms)}
    ORDER BY pageNames.searchText = ? DESC, pages.journalDate IS NOT NULL,
      instr(pageNames.searchText, ?) = 1 DESC, pages.id IS NULL, length(pageNames.searchText),
      pageNames.pageKey
    LIMIT ?`;
  return [sql, [...terms, phrase, phrase, limit]];
}

async function searchPages(database, terms, limit) {
  const [nameSql, parameters] = createNameSearchSql(terms, limit);
  const rows = await database.execute(
    `SELECT name.*, declaring.title AS declaringTitle, declaring.pageKey AS declaringKey,
       declaring.path AS declaringPath
     FROM (${nameSql}) AS name
     LEFT JOIN pages AS declaring ON declaring.id = name.aliasPageId AND name.id IS NULL`,
    parameters,
  );
  const pages = rows.map(({title, pageKey, path, journalDate, ...row}) =>
    row.declaringPath
      ? {
          title: row.declaringTitle,
          pageKey: row.declaringKey,
          path: row.declaringPath,
          alias: title,
        }
      : {title, pageKey, path, journalDate},
  );
  return {pages: uniqBy(pages, 'pageKey'), isCapped: rows.length === limit};
}

function getMatchRank(searchText, phrase) {
  if (searchText === phrase) {
    return 0;
  }
  return searchText.includes(phrase) ? 1 : 2;
}

/** Visiting pages by mtime lets a common term stop early instead of sorting every match. */
function selectRecentMatches(database, terms, limit) {
  return database.execute(
    `SELECT ${INDEXED_BLOCK_COLUMNS}, matched.searchText
     FROM (
       SELECT searchEntries.blockId, searchEntries.searchText
       FROM pages INDEXED BY pagesByMtime
       CROSS JOIN searchEntries ON searchEntries.pageId = pages.id
       WHERE ${createTermCondition('searchEntries.searchText', terms)}
         AND searchEntries.searchText <> ''
       ORDER BY pages.mtime DESC LIMIT ?
     ) AS matched
     CROSS JOIN blocks ON blocks.id = matched.blockId
     CROSS JOIN pages ON pages.id = blocks.pageId
     ORDER BY pages.mtime DESC, pages.path, blocks.position`,
    [...terms, limit],
  );
}

function selectExactMatches(database, phrase, limit) {
  return database.execute(
    `SELECT ${INDEXED_BLOCK_COLUMNS}, searchText FROM searchEntries
     CROSS JOIN blocks ON blocks.id = searchEntries.blockId
     CROSS JOIN pages ON pages.id = blocks.pageId
     WHERE length(searchText) = length(?) AND searchText = ? AND searchText <> ''
     ORDER BY pages.mtime DESC, pages.path, blocks.position LIMIT ?`,
    [phrase, phrase, limit],
  );
}

/**
 * Returns at most `limit` blocks that contain every one of `terms`: first those whose whole text is
 * the phrase, then those of the most recently modified pages, with whole-phrase matches ahead.
 */
export async function searchBlocks(database, terms, limit) {
  const phrase = terms.join(' ');
  const recentRows = await selectRecentMatches(database, terms, limit);
  const isCapped = recentRows.length === limit;
  const exactRows = isCapped ? await selectExactMatches(database, phrase, limit) : [];
  const rows = uniqBy([...exactRows, ...recentRows], 'id').slice(0, limit);
  return sortBy(rows, row => getMatchRank(row.searchText, phrase)).map(toIndexedBlock);
}

/**
 * Returns `{terms, pages, blocks, isCapped}` with at most `MAX_RESULT_COUNT` results. A page is
 * `{title, pageKey, path, journalDate, alias}`, with a null `path` when it has no file and with the
 * `alias` that matched, if any. Blocks are IndexedBlocks with `ancestors`.
 */
export async function searchGraph(database, text) {
  const terms = splitSearchTerms(text);
  if (terms.length === 0) {
    return {terms, pages: [], blocks: [], isCapped: false};
  }
  const [{pages, isCapped}, blocks] = await Promise.all([
    searchPages(database, terms, MAX_RESULT_COUNT + 1),
    searchBlocks(database, terms, MAX_RESULT_COUNT + 1),
  ]);
  const maxPageCount = Math.max(GUARANTEED_PAGE_COUNT, MAX_RESULT_COUNT - blocks.length);
  const shownPages = pages.slice(0, maxPageCount);
  const shownBlocks = blocks.slice(0, MAX_RESULT_COUNT - shownPages.length);
  return {
    terms,
    pages: shownPages,
    blocks: await attachAncestors(database, shownBlocks),
    isCapped: isCapped || pages.length + blocks.length > MAX_RESULT_COUNT,
  };
}
