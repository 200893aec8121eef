import {splitSearchTerms} from '../utils/search_text';
import {createBacklinkCountSql} from './backlink_counts';
import {createTermCondition} from './sql';

const ORDER_SQL_BY_SORT = {
  modified: 'pages.mtime DESC',
  title: 'pageNames.searchText',
  backlinks: `${createBacklinkCountSql('pages')} DESC, pageNames.searchText`,
};

/**
 * Returns `{pages, totalCount}` for the pages with a file whose title contains each term of
 * `filterText`: the first `limit` as `{title, pageKey, path, journalDate, mtime, backlinkCount}`.
 * `sort` is 'modified', 'title' or 'backlinks'.
 */
export async function listPages(database, {filterText, sort, includesJournals, limit}) {
  const terms = splitSearchTerms(filterText);
  const source = `pages JOIN pageNames ON pageNames.pageKey = pages.pageKey
    WHERE ${createTermCondition('pageNames.searchText', terms)}
    ${includesJournals ? '' : 'AND pages.journalDate IS NULL'}`;
  const [pages, [{totalCount}]] = await Promise.all([
    database.execute(
      `SELECT title, pageKey, path, journalDate, mtime,
         ${createBacklinkCountSql('listed')} AS backlinkCount
       FROM (
         SELECT pages.* FROM ${source} ORDER BY ${ORDER_SQL_BY_SORT[sort]}, pages.pageKey LIMIT ?
       ) AS listed`,
      [...terms, limit],
    ),
    database.execute(`SELECT count(*) AS totalCount FROM ${source}`, terms),
  ]);
  return {pages, totalCount};
}

/**
 * Returns rows as in `listPages` for `names`, `[{pageKey, title}]`, in that order. A page without a
 * file has a null `path` and `mtime`; `aliasOf` is the title of a page that has it as an alias.
 */
export function listNamedPages(database, names) {
  return database.execute(
    `SELECT title, pageKey, path, journalDate, mtime,
       ${createBacklinkCountSql('listed')} AS backlinkCount,
       (SELECT min(pages.title) FROM pageAliases JOIN pages ON pages.id = pageId
        WHERE aliasKey = listed.pageKey) AS aliasOf
     FROM (
       SELECT pages.id, pages.path, pages.journalDate, pages.mtime, name.key AS listIndex,
         name.value ->> 'pageKey' AS pageKey,
         coalesce(pages.title, pageNames.title, name.value ->> 'title') AS title
       FROM json_each(?) AS name
       LEFT JOIN pages ON pages.pageKey = name.value ->> 'pageKey'
       LEFT JOIN pageNames ON pageNames.pageKey = name.value ->> 'pageKey'
     ) AS listed ORDER BY listIndex`,
    [JSON.stringify(names)],
  );
}
