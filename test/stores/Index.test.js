import times from 'lodash/times';
import {autorun, when} from 'mobx';
import {parseDocument} from '../../src/format/document';
import {createGate, createPageFiles, searchSources} from '../support/index_helpers';
import {GRAPH_NAME, openTestGraph, startTestApp, stopTestApp} from '../support/open_test_graph';

function listReadPaths(graphFiles) {
  return graphFiles.listCalledPaths('read').filter(path => path.includes('/pages/'));
}

async function restartApp({app, services}) {
  await stopTestApp(app);
  services.graphFiles.clearCalls();
  const {graph} = await startTestApp(services);
  await graph.index.synchronize();
  return graph;
}

describe('synchronization', () => {
  test('counts the pages and blocks of both formats', async () => {
    const {graph} = await openTestGraph({
      files: {'pages/a.md': 'tags:: x\n\n- one\n\t- two\n', 'pages/b.org': '* three\n'},
    });
    expect(graph.index).toMatchObject({isComplete: true, pageCount: 2, blockCount: 3});
  });

  test('reads only the file that changed', async () => {
    const {graph, graphFiles, writeFile} = await openTestGraph({files: createPageFiles(2100)});
    writeFile('pages/p7.md', '- changed\n');
    graphFiles.clearCalls();
    await graph.index.synchronize();
    expect(listReadPaths(graphFiles)).toEqual([`${GRAPH_NAME}/pages/p7.md`]);
  });

  test('reads no page after a restart', async () => {
    const testGraph = await openTestGraph({files: createPageFiles(3)});
    const graph = await restartApp(testGraph);
    expect([graph.index.pageCount, listReadPaths(testGraph.graphFiles)]).toEqual([3, []]);
  });

  test('keeps its revision when nothing changed', async () => {
    const {graph} = await openTestGraph({files: createPageFiles(3)});
    const {revision} = graph.index;
    await graph.index.synchronize();
    expect(graph.index.revision).toBe(revision);
  });

  test('forgets a file that was deleted outside', async () => {
    const {graph, graphFiles} = await openTestGraph({files: {'pages/a.md': '- clay\n'}});
    graphFiles.remove(`${GRAPH_NAME}/pages/a.md`);
    await graph.index.synchronize();
    expect(await searchSources(graph, 'clay')).toEqual([]);
  });

  test('keeps the pages of a directory that cannot be listed', async () => {
    const {graph, graphFiles} = await openTestGraph({files: {'pages/a.md': '- clay\n'}});
    graphFiles.failCalls('list', {path: `${GRAPH_NAME}/pages`, code: 'ioFailure'});
    await graph.index.synchronize();
    expect(graph.index).toMatchObject({
      pageCount: 1,
      problems: [{path: 'pages', code: 'unreadable'}],
    });
  });

  test('reports progress during a build', async () => {
    const {graph} = await openTestGraph({files: createPageFiles(450)});
    const completedCounts = [];
    autorun(() => completedCounts.push(graph.index.progress?.completedCount ?? null));
    await graph.index.rebuild();
    expect(completedCounts).toEqual([null, 200, 400, null]);
  });

  test('resumes an interrupted build without reading the indexed files again', async () => {
    const testGraph = await openTestGraph({files: createPageFiles(650)});
    testGraph.graph.index.rebuild();
    await when(() => testGraph.graph.index.progress !== null);
    const graph = await restartApp(testGraph);
    expect(graph.index.pageCount).toBe(650);
    expect(listReadPaths(testGraph.graphFiles).length).toBeLessThanOrEqual(450);
  });

  test('today’s journal loads while the database is still opening', async () => {
    const {app, services} = await openTestGraph();
    await stopTestApp(app);
    const gate = createGate();
    services.databases.intercept(gate.wait);
    const {graph} = await startTestApp(services);
    graph.index.synchronize();
    await when(() => graph.journals.days[0]?.openDocument.state === 'ready');
    expect(graph.index.isComplete).toBe(false);
    gate.open();
  });
});

test('keeps SQLite’s temporary data in memory, since Android has no directory for it', async () => {
  const {graph} = await openTestGraph();
  const rows = await graph.index.read(database => database.execute('PRAGMA temp_store', []));
  expect(rows).toEqual([{temp_store: 2}]);
});

describe('recovery', () => {
  test('rebuilds a database that is corrupt at start', async () => {
    const testGraph = await openTestGraph({files: {'pages/a.md': '- clay\n'}});
    testGraph.services.databases.corruptAll();
    expect(await searchSources(await restartApp(testGraph), 'clay')).toEqual(['- clay\n']);
  });

  test('rebuilds a database that a query finds corrupt', async () => {
    const {graph, services} = await openTestGraph({files: {'pages/a.md': '- clay\n'}});
    services.databases.corruptAll();
    await graph.index.search('clay');
    await graph.index.waitUntilSettled();
    expect(await searchSources(graph, 'clay')).toEqual(['- clay\n']);
  });

  test('a settled read that finds the database corrupt answers from the rebuilt one', async () => {
    const {graph, services} = await openTestGraph({files: {'pages/a.md': '- #kiln\n'}});
    services.databases.corruptAll();
    expect(await graph.index.listReferencingPaths(['kiln'])).toEqual(['pages/a.md']);
  });

  test('rebuilds a database of another schema version', async () => {
    const testGraph = await openTestGraph({files: {'pages/a.md': '- clay\n'}});
    await testGraph.graph.index.read(database =>
      database.executeBatch([["UPDATE metadata SET signature = '[0]'"], ['DELETE FROM blocks']]),
    );
    expect(await searchSources(await restartApp(testGraph), 'clay')).toEqual(['- clay\n']);
  });

  test('rebuilds when the journal title format changes', async () => {
    const {graph} = await openTestGraph({files: {'journals/2025_03_09.md': '- clay\n'}});
    await graph.updateConfig('journal/page-title-format', 'yyyy-MM-dd');
    await graph.index.waitUntilSettled();
    expect((await graph.index.search('clay')).blocks[0].pageTitle).toBe('2025-03-09');
  });

  test('reads no page when the favorites change', async () => {
    const {graph, graphFiles} = await openTestGraph({files: createPageFiles(1)});
    graphFiles.clearCalls();
    await graph.pages.toggleFavorite('p0');
    await graph.index.synchronize();
    expect(listReadPaths(graphFiles)).toEqual([]);
  });

  test('a synchronization opens a database that could not be created before', async () => {
    const {graph, services} = await openTestGraph({files: {'pages/a.md': '- clay\n'}});
    services.databases.intercept(() => {
      throw new Error('database or disk is full');
    });
    await graph.index.rebuild();
    services.databases.intercept(() => {});
    await graph.index.synchronize();
    expect(graph.index).toMatchObject({isComplete: true, error: null, pageCount: 1});
  });

  test('a failed write leaves the index incomplete until the next synchronization', async () => {
    const {graph, services} = await openTestGraph();
    services.databases.intercept(({method}) => {
      if (method === 'executeBatch') {
        throw new Error('database or disk is full');
      }
    });
    await graph.documents.createFile('pages/a.md', '- clay\n');
    await when(() => graph.index.error !== null);
    expect(graph.index.isComplete).toBe(false);

    services.databases.intercept(() => {});
    await graph.index.synchronize();
    expect(graph.index).toMatchObject({isComplete: true, error: null, pageCount: 1});
  });
});

describe('saves', () => {
  test('a read sees a save that was not awaited', async () => {
    const {graph} = await openTestGraph();
    graph.index.updateFile('pages/a.md', parseDocument('- clay\n', 'markdown'), {
      mtime: 1,
      size: 7,
    });
    expect(await searchSources(graph, 'clay')).toEqual(['- clay\n']);
  });

  test('a scan does not remove a file that was saved after its directory was listed', async () => {
    const {graph, graphFiles} = await openTestGraph({files: {'pages/': '', 'zettel/': ''}});
    const gate = createGate();
    graphFiles.intercept(({method, path}) =>
      method === 'list' && path.endsWith('zettel') ? gate.wait() : undefined,
    );
    const synchronization = graph.index.synchronize();
    await gate.whenReached;
    await graph.documents.createFile('pages/a.md', '- clay\n');
    gate.open();
    await synchronization;
    expect(await searchSources(graph, 'clay')).toEqual(['- clay\n']);
  });

  test('a batch does not replace a save with the text that it read before', async () => {
    const {graph, services, writeFile} = await openTestGraph();
    writeFile('pages/a.md', '- old clay\n');
    const gate = createGate();
    services.databases.intercept(({method}) => (method === 'executeBatch' ? gate.wait() : null));
    const synchronization = graph.index.synchronize();
    await gate.whenReached;
    await graph.documents.rewriteFile('pages/a.md', () => '- new clay\n');
    gate.open();
    await synchronization;
    expect(await searchSources(graph, 'clay')).toEqual(['- new clay\n']);
  });

  test('editing one block of a long page sends only that block', async () => {
    const text = times(2500, index => `- note ${index} [[Kiln]]\n`).join('');
    const {graph, services} = await openTestGraph({files: {'pages/a.md': text}});
    services.databases.clearCalls();
    await graph.documents.rewriteFile('pages/a.md', () => text.replace('note 9 ', 'glaze '));
    await graph.index.search('');
    const batches = services.databases.calls.filter(({method}) => method === 'executeBatch');
    expect(JSON.stringify(batches).match(/note|glaze/g)).toEqual(['glaze', 'glaze']);
  });

  test('a repeated save of a page does not select its blocks again', async () => {
    const {graph, services} = await openTestGraph({files: createPageFiles(300)});
    await graph.documents.rewriteFile('pages/p0.md', () => '- clay\n');
    await graph.index.search('');
    services.databases.clearCalls();
    await graph.documents.rewriteFile('pages/p0.md', () => '- glaze\n');
    await graph.index.search('');
    expect(JSON.stringify(services.databases.calls)).not.toContain("'source', source");
  });

  test('simultaneous saves share one transaction and one revision', async () => {
    const {graph} = await openTestGraph();
    const {revision} = graph.index;
    const document = parseDocument('- clay\n', 'markdown');
    await Promise.all(
      times(50, index => graph.index.updateFile(`${index}.md`, document, {mtime: 1, size: 7})),
    );
    expect(graph.index).toMatchObject({pageCount: 50, revision: revision + 1});
  });

  test('consecutive saves in a batch share one revision', async () => {
    const {graph} = await openTestGraph();
    const {revision} = graph.index;
    await graph.index.batchUpdates(async () => {
      await graph.documents.createFile('a.md', '- clay\n');
      await graph.documents.createFile('b.md', '- clay\n');
    });
    await when(() => graph.index.pageCount === 2);
    expect(graph.index.revision).toBe(revision + 1);
  });

  test('a hidden file stays out of the index when it is saved', async () => {
    const {graph} = await openTestGraph({files: {'logseq/config.edn': '{:hidden ["old"]}'}});
    await graph.documents.createFile('old.md', '- clay\n');
    expect(await searchSources(graph, 'clay')).toEqual([]);
  });
});

describe('problems', () => {
  const DUPLICATE_FILES = {'pages/Kiln.md': '- clay 1\n', 'pages/old/kiln.org': '* clay 2\n'};

  test('lists the second file of a duplicate title and indexes only the first', async () => {
    const {graph} = await openTestGraph({files: DUPLICATE_FILES});
    expect(graph.index.problems).toEqual([
      {path: 'pages/old/kiln.org', code: 'duplicateTitle', otherPath: 'pages/Kiln.md'},
    ]);
    expect(await searchSources(graph, 'clay')).toEqual(['- clay 1\n']);
  });

  test('the second file of a duplicate title takes over when the first is deleted', async () => {
    const {graph} = await openTestGraph({files: DUPLICATE_FILES});
    await graph.pages.deletePage('pages/Kiln.md');
    expect(await searchSources(graph, 'clay')).toEqual(['* clay 2\n']);
  });

  test('a blank file does not displace a page with content', async () => {
    const {graph} = await openTestGraph({files: {...DUPLICATE_FILES, 'pages/Kiln.md': '\n'}});
    expect(await searchSources(graph, 'clay')).toEqual(['* clay 2\n']);
  });

  test('lists a conflict copy instead of indexing it', async () => {
    const path = 'pages/Kiln.sync-conflict-20250312-101500-ABCDEFG.md';
    const {graph} = await openTestGraph({files: {[path]: '- clay\n'}});
    expect(graph.index).toMatchObject({
      blockCount: 0,
      problems: [{path, code: 'conflictCopy', originalPath: 'pages/Kiln.md'}],
    });
  });

  test('lists a file that is not UTF-8', async () => {
    const {graph, graphFiles} = await openTestGraph({files: {'pages/a.md': '- x\n'}});
    graphFiles.setInvalidEncoding(`${GRAPH_NAME}/pages/a.md`);
    await graph.index.synchronize();
    expect(graph.index.problems).toEqual([{path: 'pages/a.md', code: 'invalidEncoding'}]);
  });

  test('reads an unreadable file again although it has not changed', async () => {
    const {graph, graphFiles, writeFile} = await openTestGraph();
    writeFile('pages/a.md', '- clay\n');
    const restoreReads = graphFiles.failCalls('read', {code: 'ioFailure'});
    await graph.index.synchronize();
    restoreReads();
    await graph.index.synchronize();
    expect(graph.index).toMatchObject({blockCount: 1, problems: []});
  });
});

describe('hasPage', () => {
  test('becomes false for a page without a file and true once it has one', async () => {
    const {graph} = await openTestGraph({files: {'pages/a.md': '- [[Kiln]]\n'}});
    await when(() => !graph.index.hasPage('Kiln'));
    await graph.pages.createPage('kiln');
    await when(() => graph.index.hasPage('Kiln'));
    expect(graph.index.hasPage('Kiln')).toBe(true);
  });

  test('answers for many titles with one query', async () => {
    const {graph, services} = await openTestGraph({files: {'pages/a.md': 'alias:: b\n'}});
    services.databases.clearCalls();
    await when(() => ['a', 'b', 'c'].filter(graph.index.hasPage).join() === 'a,b');
    expect(services.databases.calls).toHaveLength(1);
  });
});
