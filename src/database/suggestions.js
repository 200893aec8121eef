import {formatListItem, isHiddenProperty, isListProperty} from '../format/properties';
import {normalizeSearchText, splitSearchTerms} from '../utils/search_text';
import {createBacklinkCountSql} from './backlink_counts';
import {createNameSearchSql, searchBlocks} from './search';

const MAX_SUGGESTION_COUNT = 20;
const MAX_CANDIDATE_COUNT = 2000;

const RECENT_PAGES_SQL = `
  SELECT id, pageKey, title, path, journalDate, NULL AS aliasPageId FROM pages
  WHERE journalDate IS NULL ORDER BY mtime DESC LIMIT ${MAX_SUGGESTION_COUNT}`;

/**
 * Returns `{title, pageKey, path, journalDate, backlinkCount, aliasOf}` for the page names that match
 * `text`, or for the recently modified pages when it is blank. `aliasOf` is a title or null.
 */
export function suggestPages(database, text) {
  const terms = splitSearchTerms(text);
  const [nameSql, parameters] =
    terms.length === 0 ? [RECENT_PAGES_SQL, []] : createNameSearchSql(terms, MAX_SUGGESTION_COUNT);
  return database.execute(
    `SELECT title, pageKey, path, journalDate, ${createBacklinkCountSql('name')} AS backlinkCount,
       (SELECT title FROM pages WHERE id = name.aliasPageId) AS aliasOf
     FROM (${nameSql}) AS name`,
    parameters,
  );
}

/** Returns the IndexedBlocks that match `text` and can be referenced. */
export async function suggestBlocks(database, text) {
  const blocks = await searchBlocks(database, splitSearchTerms(text), MAX_SUGGESTION_COUNT * 2);
  return blocks.filter(block => !block.isPreamble).slice(0, MAX_SUGGESTION_COUNT);
}

/** Keeps the `candidates` that contain `text`, those that start with it first. */
function filterCandidates(candidates, text) {
  const phrase = normalizeSearchText(text.trim());
  const matches = candidates
    .map(candidate => ({candidate, offset: normalizeSearchText(candidate).indexOf(phrase)}))
    .filter(({offset}) => offset !== -1);
  return [
    ...matches.filter(({offset}) => offset === 0),
    ...matches.filter(({offset}) => offset > 0),
  ]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({candidate}) => candidate);
}

/** Returns the visible property keys that contain `text`, most used first. */
export async function suggestPropertyKeys(database, text, config) {
  const rows = await database.execute(
    'SELECT key FROM blockProperties GROUP BY key ORDER BY count(*) DESC, key LIMIT ?',
    [MAX_CANDIDATE_COUNT],
  );
  const keys = rows.map(row => row.key).filter(key => !isHiddenProperty(key, config));
  return filterCandidates(keys, text);
}

/**
 * Returns the values of the property `key` that contain `text`, most used first. A value that
 * references pages is offered as one reference per page, in the syntax that `key` needs.
 */
export async function suggestPropertyValues(database, key, text, config) {
  const rows = await database.execute(
    `SELECT value, max(referenceKey IS NOT NULL) AS isReference FROM blockProperties AS property
     WHERE key = ? AND value <> '' AND (referenceKey IS NOT NULL OR NOT EXISTS (
       SELECT 1 FROM blockProperties
       WHERE blockId = property.blockId AND key = property.key AND referenceKey IS NOT NULL
     ))
     GROUP BY value ORDER BY instr(lower(value), lower(?)) > 0 DESC, count(*) DESC, value LIMIT ?`,
    [key, text.trim(), MAX_CANDIDATE_COUNT],
  );
  const formatReference = isListProperty(key, config) ? formatListItem : title => `[[${title}]]`;
  const isReferenceByValue = new Map(rows.map(row => [row.value, row.isReference]));
  return filterCandidates([...isReferenceByValue.keys()], text).map(value =>
    isReferenceByValue.get(value) ? formatReference(value) : value,
  );
}
