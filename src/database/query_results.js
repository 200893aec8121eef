import {MARKERS, PRIORITIES} from '../format/markers';
import {compileQuery} from '../query/compile_query';
import {createConstantSql, sql} from '../query/sql_fragment';
import {INDEXED_BLOCK_COLUMNS, toIndexedBlock} from './indexed_blocks';
import {JSON_LIST} from './sql';

const MAX_SUGGESTION_COUNT = 20;

const RESULT_READERS = {
  blocks: {
    columns: createConstantSql(INDEXED_BLOCK_COLUMNS),
    joins: sql`CROSS JOIN blocks ON blocks.id = matches.id
      CROSS JOIN pages ON pages.id = blocks.pageId`,
    convertRow: toIndexedBlock,
  },
  pages: {
    columns: sql`matches.pageKey, coalesce(pages.title, pageNames.title) AS title, pages.format, (
      SELECT json_group_array(json_object('key', key, 'value', value)) FROM pageProperties
      WHERE pageId = pages.id AND referenceKey IS NULL) AS properties`,
    joins: sql`CROSS JOIN pageNames ON pageNames.pageKey = matches.id
      LEFT JOIN pages ON pages.pageKey = matches.id`,
    convertRow: ({pageKey, title, format, properties}) => ({
      key: pageKey,
      title,
      format,
      properties: JSON.parse(properties),
    }),
  },
};

/**
 * Evaluates a parsed query and returns `{kind, totalCount, items}` with the first `options.limit`
 * results: IndexedBlocks, or `{key, title, format, properties}` for pages. The other options are
 * those of `compileQuery`.
 */
export async function listQueryResults(database, query, options) {
  const {kind, matches, order} = compileQuery(query, options);
  const {columns, joins, convertRow} = RESULT_READERS[kind];
  const statement = sql`
    WITH allMatches AS MATERIALIZED (${matches})
    SELECT (SELECT count(*) FROM allMatches) AS totalCount, ${columns}
    FROM (SELECT * FROM allMatches AS matches ORDER BY ${order} LIMIT ${options.limit}) AS matches
    ${joins}
    ORDER BY ${order}`;
  const rows = await database.execute(statement.text, statement.parameters);
  return {kind, totalCount: rows[0]?.totalCount ?? 0, items: rows.map(convertRow)};
}

/** Returns the title of the page at `path`, or null when it is not indexed. */
export async function findPageTitleByPath(database, path) {
  const [row] = await database.execute('SELECT title FROM pages WHERE path = ?', [path]);
  return row?.title ?? null;
}

/**
 * Returns the titles most likely to be tags: the most referenced pages, less those that blocks
 * reference implicitly through a marker, a priority or a property key.
 */
export async function listMostReferencedTitles(database) {
  const implicitKeys = [...MARKERS, ...PRIORITIES].map(title => title.toLowerCase());
  const rows = await database.execute(
    `SELECT title FROM (SELECT targetKey, count(*) AS blockCount FROM pageReferences GROUP BY targetKey)
     CROSS JOIN pageNames ON pageNames.pageKey = targetKey
     WHERE targetKey NOT IN ${JSON_LIST}
       AND NOT EXISTS (SELECT 1 FROM blockProperties WHERE key = targetKey)
     ORDER BY blockCount DESC, targetKey LIMIT ?`,
    [JSON.stringify(implicitKeys), MAX_SUGGESTION_COUNT],
  );
  return rows.map(row => row.title);
}
