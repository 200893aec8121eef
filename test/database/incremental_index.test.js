import fc from 'fast-check';
import {GRAPH_NAME, openTestGraph, stopTestApp} from '../support/open_test_graph';

const UUID = '65000000-0000-4000-8000-000000000001';

// Several of these give the same title, so that duplicates come and go.
const PATHS = [
  'pages/a.md',
  'pages/b.md',
  'pages/a.org',
  'pages/x%2Fy%2Fz.md',
  'pages/2025-03-09.org',
  'journals/2025_03_09.md',
  'pages/b.sync-conflict-20250312-101500-ABCDEFG.md',
];

const MARKDOWN_LINES = [
  '- one',
  '- [[a]] #tag',
  '\t- TODO [#A] [[x/y]]',
  '\t\t- [[2025-03-09]]',
  `\t- ((${UUID}))`,
  '-',
  '  DEADLINE: <2025-03-24 Mon -14d>',
  `  id:: ${UUID}`,
  'title:: b',
  'alias:: c, d/e',
  'tags:: tag',
  '',
];

const ORG_LINES = [
  '* one',
  '* [[b]] :tag:',
  '** DOING [[x/w]]',
  '*** #c',
  'SCHEDULED: <2025-03-10 Mon>',
  ':PROPERTIES:\n:glaze: [[a]]\n:END:',
  '#+title: b',
  '#+alias: c',
];

const BLOCK_JOIN = 'JOIN blocks ON blocks.id = blockId JOIN pages ON pages.id = blocks.pageId';

// Ids differ between builds, so each row names its page by path and its block by position. A name
// without a file takes the spelling of its latest reference, so its title is not compared.
const DUMP_QUERIES = [
  'SELECT * FROM files',
  'SELECT path, pageKey, title, format, journalDate, mtime, blockCount FROM pages',
  'SELECT pageKey, searchText, namespaceKey FROM pageNames',
  'SELECT path, aliasKey FROM pageAliases LEFT JOIN pages ON id = pageId',
  'SELECT path, key, value, referenceKey FROM pageProperties LEFT JOIN pages ON id = pageId',
  `SELECT path, position, subtreeEnd, depth, isPreamble, uuid, marker, taskState, priority,
     scheduledDate, deadlineDate, warningDate, source,
     (SELECT position FROM blocks AS parent WHERE parent.id = blocks.parentId) AS parentPosition
   FROM blocks LEFT JOIN pages ON pages.id = pageId`,
  ...[
    'key, value, referenceKey FROM blockProperties',
    'targetKey, pageReferences.pageId = pages.id FROM pageReferences',
    'targetUuid FROM blockReferences',
    'searchText, searchEntries.pageId = pages.id FROM searchEntries',
  ].map(source => `SELECT path, position, ${source} ${BLOCK_JOIN.replaceAll('JOIN', 'LEFT JOIN')}`),
];

async function dumpTables(database) {
  const tables = await Promise.all(DUMP_QUERIES.map(sql => database.execute(sql, [])));
  return tables.map(rows => rows.map(row => JSON.stringify(row)).sort());
}

function spliceLines(text, path, {offset, deleteCount, lineIndexes}) {
  const choices = path.endsWith('.org') ? ORG_LINES : MARKDOWN_LINES;
  const lines = text.split('\n');
  const insertedLines = lineIndexes.map(index => choices[index % choices.length]);
  lines.splice(offset % lines.length, deleteCount, ...insertedLines);
  return lines.join('\n');
}

async function applyOperation({graph, graphFiles, readFile, writeFile}, operation) {
  const {kind, path, isOutside} = operation;
  const text = readFile(path) ?? null;
  const targetPath = PATHS.find(
    candidate => candidate.slice(-3) === path.slice(-3) && (readFile(candidate) ?? null) === null,
  );
  if (kind === 'synchronize') {
    await graph.index.synchronize();
  } else if (text === null) {
    const newText = spliceLines('', path, operation);
    await (isOutside ? writeFile(path, newText) : graph.documents.createFile(path, newText));
  } else if (kind === 'edit') {
    const newText = spliceLines(text, path, operation);
    await (isOutside ? writeFile(path, newText) : graph.documents.rewriteFile(path, () => newText));
  } else if (kind === 'rename' && targetPath) {
    await (isOutside
      ? graphFiles.rename(`${GRAPH_NAME}/${path}`, `${GRAPH_NAME}/${targetPath}`)
      : graph.documents.renameFile(path, targetPath));
  } else {
    await (isOutside ? graphFiles.remove(`${GRAPH_NAME}/${path}`) : graph.pages.deletePage(path));
  }
}

const operationArbitrary = fc.record({
  kind: fc.constantFrom('edit', 'edit', 'edit', 'rename', 'delete', 'synchronize'),
  path: fc.constantFrom(...PATHS),
  isOutside: fc.boolean(),
  offset: fc.nat(20),
  deleteCount: fc.nat(2),
  lineIndexes: fc.array(fc.nat(23), {maxLength: 5}),
});

test('an incrementally updated index equals a rebuilt one', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, {maxLength: 40, size: 'max'}),
      async operations => {
        const testGraph = await openTestGraph({files: {'pages/': '', 'journals/': ''}});
        const {index} = testGraph.graph;
        for (const operation of operations) {
          await applyOperation(testGraph, operation);
        }
        await index.synchronize();
        const updatedTables = await index.read(dumpTables);
        await index.rebuild();
        expect(updatedTables).toEqual(await index.read(dumpTables));
        await stopTestApp(testGraph.app);
      },
    ),
    {numRuns: 30},
  );
});
