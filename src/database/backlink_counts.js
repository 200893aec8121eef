/**
 * Returns an SQL expression for the number of blocks that reference a page or one of its aliases,
 * less those on the page itself. `table` names a row with `pageKey` and `id`, which is null for a
 * page without a file. Most pages have no alias, and their count is one index range.
 */
export function createBacklinkCountSql(table) {
  const declaringPageIds = `
    SELECT pageId FROM pageAliases WHERE pageId = ${table}.id OR aliasKey = ${table}.pageKey`;
  return `CASE WHEN EXISTS (${declaringPageIds})
    THEN (
      SELECT count(DISTINCT blockId) FROM pageReferences
      WHERE pageId IS NOT ${table}.id AND targetKey IN (
        SELECT aliasKey FROM pageAliases WHERE pageId IN (${declaringPageIds})
        UNION SELECT pageKey FROM pages AS declaring WHERE id IN (${declaringPageIds})
      )
    )
    ELSE (
      SELECT count(*) FROM pageReferences
      WHERE targetKey = ${table}.pageKey AND pageId IS NOT ${table}.id
    )
  END`;
}
