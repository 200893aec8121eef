/** Returns `{title, path}` for each page whose title has a reference that starts with `pageKey`. */
export function listPagesWithNestedTitle(database, pageKey) {
  return database.execute(
    `SELECT ifnull(pages.title, pageNames.title) AS title, pages.path
     FROM pageNames LEFT JOIN pages ON pages.pageKey = pageNames.pageKey
     WHERE instr(pageNames.pageKey, ?) > 0`,
    [`[[${pageKey}`],
  );
}

/**
 * Returns `{path, format, source, isPreamble}` for each block that can name a page where the index
 * records no reference: in the arguments of a macro, such as a query, or in a `filters` property.
 */
export async function listBlocksWithUnindexedNames(database) {
  const rows = await database.execute(
    `SELECT pages.path, pages.format, blocks.source, blocks.isPreamble
     FROM blocks JOIN pages ON pages.id = blocks.pageId
     WHERE instr(blocks.source, '{{') > 0
       OR blocks.id IN (SELECT blockId FROM blockProperties WHERE key = 'filters')`,
    [],
  );
  return rows.map(row => ({...row, isPreamble: Boolean(row.isPreamble)}));
}
