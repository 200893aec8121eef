import {getPageKey} from '../format/page_identity';
import {splitSearchTerms} from '../utils/search_text';
import {listUnicodeForms} from '../utils/unicode_forms';
import {resolveBoundDate, resolveBoundTime} from './date_bounds';
import {createSqlList, joinSql, sql} from './sql_fragment';

const PAGE_LEVEL_TYPES = ['pageProperty', 'pageTags', 'allPageTags', 'namespace'];

export const BLOCK_PROPERTIES = {table: sql`blockProperties`, ownerColumn: sql`blockId`};
export const PAGE_PROPERTIES = {table: sql`pageProperties`, ownerColumn: sql`pageId`};

/** A block's source without its leading indent and bullet, or without its stars. */
export const BLOCK_TEXT = sql`CASE
  WHEN blocks.isPreamble THEN blocks.source
  WHEN pages.format = 'org' THEN ltrim(ltrim(blocks.source, '*'), ' ')
  ELSE ltrim(ltrim(ltrim(blocks.source, char(9, 32)), '-'), char(9, 32)) END`;

/** Returns 'blocks' when the syntax tree has a block-level condition, and otherwise 'pages'. */
export function getResultKind(node) {
  if (node.type === 'not') {
    return getResultKind(node.operand);
  }
  const isPageLevel = node.operands
    ? node.operands.every(operand => getResultKind(operand) === 'pages')
    : PAGE_LEVEL_TYPES.includes(node.type);
  return isPageLevel ? 'pages' : 'blocks';
}

// A value that references pages equals each of their titles, and no longer its own raw text.
function selectPropertyOwners({table, ownerColumn}, {key, value}) {
  const owners = sql`SELECT ${ownerColumn} FROM ${table} AS property WHERE key = ${key}`;
  if (value === null) {
    return owners;
  }
  return sql`${owners} AND value IN ${createSqlList(listUnicodeForms(value))}
    AND (referenceKey IS NOT NULL OR NOT EXISTS (
    SELECT 1 FROM ${table}
    WHERE ${ownerColumn} = property.${ownerColumn} AND key = property.key
      AND referenceKey IS NOT NULL))`;
}

// A block inherits the references of its ancestors and a reference to its own page.
function compileReference({title}, {config}) {
  const pageKey = getPageKey(title, config);
  return sql`blocks.id IN (
    SELECT descendant.id FROM pageReferences
    CROSS JOIN blocks AS root ON root.id = pageReferences.blockId
    CROSS JOIN blocks AS descendant ON descendant.pageId = root.pageId
      AND descendant.position >= root.position AND descendant.position < root.subtreeEnd
    WHERE pageReferences.targetKey = ${pageKey}
    UNION ALL
    SELECT id FROM blocks WHERE pageId = (SELECT id FROM pages WHERE pageKey = ${pageKey}))`;
}

function compileText({text}) {
  // The first test is cheap and rejects most blocks.
  const conditions = listUnicodeForms(text).map(
    form => sql`instr(blocks.source, ${form}) > 0 AND instr(${BLOCK_TEXT}, ${form}) > 0`,
  );
  return sql`(${joinSql(conditions, ' OR ')})`;
}

function compileSearch({text}) {
  const conditions = splitSearchTerms(text).map(term => sql`instr(searchText, ${term}) > 0`);
  const condition = conditions.length === 0 ? sql`0` : joinSql(conditions, ' AND ');
  return sql`blocks.id IN (SELECT blockId FROM searchEntries WHERE ${condition})`;
}

function compileJournalRange({bounds}, {now}) {
  const [startDate, endDate] = bounds.map(bound => resolveBoundDate(bound, now)).sort();
  return sql`pages.journalDate BETWEEN ${startDate} AND ${endDate}`;
}

function compileTimestampRange({key, bounds}, {now}) {
  const times = bounds.map(bound => resolveBoundTime(bound, now).getTime());
  return sql`blocks.id IN (
    SELECT blockId FROM blockProperties WHERE key = ${key}
      AND CAST(value AS INTEGER) >= ${Math.min(...times)}
      AND CAST(value AS INTEGER) < ${Math.max(...times)})`;
}

function compilePageTags({titles}, {config}) {
  const pageKeys = createSqlList(titles.map(title => getPageKey(title, config)));
  return sql`pages.id IN (
    SELECT pageId FROM pageProperties WHERE key = 'tags' AND referenceKey IN ${pageKeys})`;
}

function compileOperands({operands}, context, operator) {
  const conditions = operands.map(operand => compileFilter(operand, context));
  return sql`(${joinSql(conditions, ` ${operator} `)})`;
}

const COMPILERS = {
  and: (node, context) => compileOperands(node, context, 'AND'),
  or: (node, context) => compileOperands(node, context, 'OR'),
  // A comparison with a null column is null, which NOT would leave null.
  not: ({operand}, context) => sql`(${compileFilter(operand, context)}) IS NOT TRUE`,
  reference: compileReference,
  search: compileSearch,
  text: compileText,
  task: ({markers}) => sql`blocks.marker IN ${createSqlList(markers)}`,
  priority: ({priorities}) => sql`blocks.priority IN ${createSqlList(priorities)}`,
  property: node => sql`blocks.id IN (${selectPropertyOwners(BLOCK_PROPERTIES, node)})`,
  journalRange: compileJournalRange,
  timestampRange: compileTimestampRange,
  page: ({title}, {config}) => sql`pages.pageKey = ${getPageKey(title, config)}`,
  pageProperty: node => sql`pages.id IN (${selectPropertyOwners(PAGE_PROPERTIES, node)})`,
  pageTags: compilePageTags,
  allPageTags: (node, {pageKeyColumn}) => sql`${pageKeyColumn} IN (
    SELECT referenceKey FROM pageProperties WHERE key = 'tags' AND referenceKey IS NOT NULL)`,
  namespace: ({title}, {config, pageKeyColumn}) => sql`${pageKeyColumn} IN (
    SELECT pageKey FROM pageNames WHERE namespaceKey = ${getPageKey(title, config)})`,
};

/**
 * Returns the SQL condition of a syntax tree over the tables `blocks` and `pages`.
 * `context` is `{config, now, pageKeyColumn}`.
 */
export function compileFilter(node, context) {
  return COMPILERS[node.type](node, context);
}
