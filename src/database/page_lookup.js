import {getPathKey} from '../storage/graph_paths';
import {JSON_LIST} from './sql';

/**
 * Returns `{title, pageKey, path, journalDate, isAlias}` for the file that opens as `pageKey`, or
 * null. In order of preference that is the page's own file with content, a file that declares the
 * alias, its own blank file, or a file of that name with a problem, whose `title` is null.
 */
export async function findPageFile(database, pageKey) {
  const [row] = await database.execute(
    `SELECT pages.title, files.pageKey, files.path, pages.journalDate,
       CASE WHEN files.problemCode IS NOT NULL THEN 4 WHEN files.isBlank THEN 3 ELSE 1 END AS rank
     FROM files LEFT JOIN pages ON pages.path = files.path
     WHERE files.pageKey = ? AND files.problemCode IS NOT 'duplicateTitle'
     UNION ALL
     SELECT pages.title, pages.pageKey, pages.path, pages.journalDate, 2
     FROM pageAliases JOIN pages ON pages.id = pageAliases.pageId WHERE pageAliases.aliasKey = ?
     ORDER BY rank, 3 LIMIT 1`,
    [pageKey, pageKey],
  );
  if (!row) {
    return null;
  }
  const {title, path, journalDate} = row;
  return {title, pageKey: row.pageKey, path, journalDate, isAlias: row.pageKey !== pageKey};
}

/** Returns those of `pageKeys` that open an existing file. */
export async function listExistingPageKeys(database, pageKeys) {
  const rows = await database.execute(
    `SELECT value FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM files WHERE pageKey = value)
       OR EXISTS (SELECT 1 FROM pageAliases WHERE aliasKey = value)`,
    [JSON.stringify(pageKeys)],
  );
  return rows.map(row => row.value);
}

/** Whether a known file is at `path`, ignoring case and Unicode normalization. */
export async function isPathTaken(database, path) {
  const rows = await database.execute('SELECT 1 FROM files WHERE pathKey = ? LIMIT 1', [
    getPathKey(path),
  ]);
  return rows.length > 0;
}

/**
 * Returns `{date, path}` for the journals with content, latest first: all of them, or the first
 * `limit` up to and including `lastDate`.
 */
export function listJournals(database, {lastDate = '9999-12-31', limit = -1} = {}) {
  return database.execute(
    `SELECT pages.journalDate AS date, pages.path FROM pages JOIN files ON files.path = pages.path
     WHERE pages.journalDate <= ? AND NOT files.isBlank ORDER BY pages.journalDate DESC LIMIT ?`,
    [lastDate, limit],
  );
}

/** Returns the path of each page with a block that references one of `pageKeys`. */
export async function listReferencingPaths(database, pageKeys) {
  const rows = await database.execute(
    `SELECT path FROM pages
     WHERE id IN (SELECT pageId FROM pageReferences WHERE targetKey IN ${JSON_LIST}) ORDER BY path`,
    [JSON.stringify(pageKeys)],
  );
  return rows.map(row => row.path);
}

/** Returns `{title, pageKey, path}` for the pages at any depth below `pageKey`; `path` can be null. */
export function listNamespacePages(database, pageKey) {
  // '0' is the character after '/'.
  return database.execute(
    `SELECT ifnull(pages.title, pageNames.title) AS title, pageNames.pageKey, pages.path
     FROM pageNames LEFT JOIN pages ON pages.pageKey = pageNames.pageKey
     WHERE pageNames.pageKey > ? AND pageNames.pageKey < ? AND pageNames.namespaceKey IS NOT NULL
     ORDER BY pageNames.pageKey`,
    [`${pageKey}/`, `${pageKey}0`],
  );
}
