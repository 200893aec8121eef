/** Increment when the tables or the extracted rows change; an index of another version is rebuilt. */
export const SCHEMA_VERSION = 2;

const TABLES = [
  // `signature` holds the schema version and the config values that the rows depend on.
  'CREATE TABLE metadata (signature TEXT NOT NULL)',

  // Every page file that was read, indexed or not. A null mtime forces another read.
  `CREATE TABLE files (
    path TEXT PRIMARY KEY,
    pathKey TEXT NOT NULL,
    mtime REAL,
    size INTEGER,
    pageKey TEXT,
    isBlank INTEGER NOT NULL,
    problemCode TEXT
  ) WITHOUT ROWID`,
  'CREATE INDEX filesByPageKey ON files (pageKey)',
  'CREATE INDEX filesWithProblems ON files (path) WHERE problemCode IS NOT NULL',

  // The files without a problem.
  `CREATE TABLE pages (
    id INTEGER PRIMARY KEY,
    path TEXT NOT NULL UNIQUE,
    pageKey TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    format TEXT NOT NULL,
    journalDate TEXT,
    mtime REAL NOT NULL,
    blockCount INTEGER NOT NULL
  )`,
  'CREATE INDEX pagesByJournalDate ON pages (journalDate) WHERE journalDate IS NOT NULL',
  'CREATE INDEX pagesByMtime ON pages (mtime)',

  // Every page that has a file, is referenced, or is a namespace parent of such a page.
  // `namespaceKey` is the pageKey of the direct parent.
  `CREATE TABLE pageNames (
    pageKey TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    searchText TEXT NOT NULL,
    namespaceKey TEXT
  ) WITHOUT ROWID`,
  'CREATE INDEX pageNamesByNamespace ON pageNames (namespaceKey) WHERE namespaceKey IS NOT NULL',

  `CREATE TABLE pageAliases (
    pageId INTEGER NOT NULL,
    aliasKey TEXT NOT NULL,
    PRIMARY KEY (pageId, aliasKey)
  ) WITHOUT ROWID`,
  'CREATE INDEX pageAliasesByKey ON pageAliases (aliasKey)',

  // A property has one row with its raw value and a null `referenceKey`, and one more row for each
  // page that the value references, with that page's title as written and its pageKey.
  `CREATE TABLE pageProperties (
    pageId INTEGER NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    referenceKey TEXT
  )`,
  'CREATE INDEX pagePropertiesByPage ON pageProperties (pageId, key)',
  'CREATE INDEX pagePropertiesByValue ON pageProperties (key, value, pageId)',

  // `position` is the index in `document.blocks`. A block's subtree is the blocks of its page with
  // `position` in [position, subtreeEnd). `warningDate` is the first day of a deadline's warning.
  `CREATE TABLE blocks (
    id INTEGER PRIMARY KEY,
    pageId INTEGER NOT NULL,
    position INTEGER NOT NULL,
    subtreeEnd INTEGER NOT NULL,
    parentId INTEGER,
    depth INTEGER NOT NULL,
    isPreamble INTEGER NOT NULL,
    uuid TEXT,
    marker TEXT,
    taskState TEXT,
    priority TEXT,
    scheduledDate TEXT,
    deadlineDate TEXT,
    warningDate TEXT,
    source TEXT NOT NULL
  )`,
  'CREATE INDEX blocksByPosition ON blocks (pageId, position)',
  'CREATE INDEX blocksByUuid ON blocks (uuid) WHERE uuid IS NOT NULL',
  'CREATE INDEX blocksByMarker ON blocks (marker) WHERE marker IS NOT NULL',
  'CREATE INDEX blocksByPriority ON blocks (priority) WHERE priority IS NOT NULL',
  `CREATE INDEX blocksByTaskState ON blocks (taskState, scheduledDate, deadlineDate, warningDate)
    WHERE taskState IS NOT NULL`,

  // Rows as in `pageProperties`. The preamble's properties are in both tables.
  `CREATE TABLE blockProperties (
    blockId INTEGER NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    referenceKey TEXT
  )`,
  'CREATE INDEX blockPropertiesByBlock ON blockProperties (blockId, key)',
  'CREATE INDEX blockPropertiesByValue ON blockProperties (key, value, blockId)',

  // A block's own references to pages, tags included. `pageId` is the referencing block's page.
  `CREATE TABLE pageReferences (
    targetKey TEXT NOT NULL,
    blockId INTEGER NOT NULL,
    pageId INTEGER NOT NULL,
    PRIMARY KEY (targetKey, blockId)
  ) WITHOUT ROWID`,
  'CREATE INDEX pageReferencesByBlock ON pageReferences (blockId)',

  `CREATE TABLE blockReferences (
    targetUuid TEXT NOT NULL,
    blockId INTEGER NOT NULL,
    PRIMARY KEY (targetUuid, blockId)
  ) WITHOUT ROWID`,
  'CREATE INDEX blockReferencesByBlock ON blockReferences (blockId)',

  // The visible text of each block after `normalizeSearchText`; match it with instr().
  `CREATE TABLE searchEntries (
    pageId INTEGER NOT NULL,
    blockId INTEGER NOT NULL,
    searchText TEXT NOT NULL,
    PRIMARY KEY (pageId, blockId)
  ) WITHOUT ROWID`,
  // Narrows the search for an exact text, at a fraction of the size of an index of the text.
  'CREATE INDEX searchEntriesByLength ON searchEntries (length(searchText))',
];

// '0' is the character after '/', so the range holds the pages inside the name's namespace.
const IS_NAME_UNUSED = `
  NOT EXISTS (SELECT 1 FROM pageReferences WHERE targetKey = pageNames.pageKey)
  AND NOT EXISTS (SELECT 1 FROM pages WHERE pages.pageKey = pageNames.pageKey)
  AND NOT EXISTS (SELECT 1 FROM pageAliases WHERE aliasKey = pageNames.pageKey)
  AND NOT EXISTS (
    SELECT 1 FROM pages
    WHERE pages.pageKey > pageNames.pageKey || '/' AND pages.pageKey < pageNames.pageKey || '0'
  )`;

// Deleting a page or a block deletes every row that was extracted from it.
const TRIGGERS = [
  `CREATE TRIGGER deletePageRows AFTER DELETE ON pages BEGIN
    DELETE FROM blocks WHERE pageId = old.id;
    DELETE FROM pageAliases WHERE pageId = old.id;
    DELETE FROM pageProperties WHERE pageId = old.id;
    DELETE FROM pageNames
    WHERE pageKey BETWEEN substr(old.pageKey, 1, instr(old.pageKey || '/', '/') - 1) AND old.pageKey
      AND ${IS_NAME_UNUSED};
  END`,
  `CREATE TRIGGER deleteBlockRows AFTER DELETE ON blocks BEGIN
    DELETE FROM blockProperties WHERE blockId = old.id;
    DELETE FROM pageReferences WHERE blockId = old.id;
    DELETE FROM blockReferences WHERE blockId = old.id;
    DELETE FROM searchEntries WHERE pageId = old.pageId AND blockId = old.id;
  END`,
  `CREATE TRIGGER deleteReferencedName AFTER DELETE ON pageReferences BEGIN
    DELETE FROM pageNames WHERE pageKey = old.targetKey AND ${IS_NAME_UNUSED};
  END`,
  `CREATE TRIGGER deleteAliasName AFTER DELETE ON pageAliases BEGIN
    DELETE FROM pageNames WHERE pageKey = old.aliasKey AND ${IS_NAME_UNUSED};
  END`,
];

export const SCHEMA_STATEMENTS = [...TABLES, ...TRIGGERS];
