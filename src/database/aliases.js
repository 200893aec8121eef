/** Returns `pageKey` and its aliases. The relation is symmetric and includes sibling aliases. */
export async function listAliasKeys(database, pageKey) {
  const rows = await database.execute(
    `WITH declaringPages (id) AS (
       SELECT id FROM pages WHERE pageKey = ?
       UNION SELECT pageId FROM pageAliases WHERE aliasKey = ?
     )
     SELECT pageKey FROM pages WHERE id IN declaringPages
     UNION SELECT aliasKey FROM pageAliases WHERE pageId IN declaringPages`,
    [pageKey, pageKey],
  );
  return [...new Set([pageKey, ...rows.map(row => row.pageKey)])];
}
