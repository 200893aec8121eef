import {GRAPH_NAME, openTestGraph, startTestApp, stopTestApp} from '../support/open_test_graph';

const KILN_GRAPH = {
  'pages/Kiln.md': '- fires [[Clay]]\n',
  'pages/Clay.md': '- needs a [[kiln]]\r\n- untouched\r\n',
  'journals/2025_03_10.org': '* lit the #Kiln\n',
};

function listPaths(graphFiles) {
  return Object.keys(graphFiles.getTextByPath()).map(path => path.slice(GRAPH_NAME.length + 1));
}

async function renameInGraph(files, title, newTitle) {
  const testGraph = await openTestGraph({files});
  return {...testGraph, result: await testGraph.graph.renaming.renamePage(title, newTitle)};
}

describe('renamePage', () => {
  test('moves the file and rewrites the references in both formats', async () => {
    const {graphFiles} = await renameInGraph(KILN_GRAPH, 'Kiln', 'Wood oven');

    expect(graphFiles.getTextByPath()).toEqual({
      'Notes/pages/Wood oven.md': '- fires [[Clay]]\n',
      'Notes/pages/Clay.md': '- needs a [[Wood oven]]\r\n- untouched\r\n',
      'Notes/journals/2025_03_10.org': '* lit the #[[Wood oven]]\n',
    });
  });

  test('keeps the directory and the extension, and updates the title property', async () => {
    const {readFile} = await renameInGraph(
      {'notes/k.org': '#+title: Kiln\n* a\n'},
      'Kiln',
      'Oven: 2',
    );

    expect(readFile('notes/Oven%3A 2.org')).toBe('#+title: Oven: 2\n* a\n');
  });

  test('renames the pages in the namespace and those whose title references the page', async () => {
    const files = {
      'pages/Kiln.md': '- a',
      'pages/Kiln___Log.md': '- b',
      'pages/About [[Kiln]].md': '- c',
    };
    const {graphFiles} = await renameInGraph(files, 'Kiln', 'Oven');

    expect(listPaths(graphFiles).sort()).toEqual([
      'pages/About [[Oven]].md',
      'pages/Oven%2FLog.md',
      'pages/Oven.md',
    ]);
  });

  test('rewrites a file that names the page only in a query', async () => {
    const files = {...KILN_GRAPH, 'pages/Open.md': '- {{query (and (task TODO) #kiln)}}\n'};
    const {readFile} = await renameInGraph(files, 'Kiln', 'Oven');

    expect(readFile('pages/Open.md')).toBe('- {{query (and (task TODO) #Oven)}}\n');
  });

  test('renames a tag that has no file', async () => {
    const {graphFiles} = await renameInGraph({'pages/a.md': '- #idea\n'}, 'idea', 'plan');

    expect(graphFiles.getTextByPath()).toEqual({'Notes/pages/a.md': '- #plan\n'});
  });

  test('changes only the case of a title', async () => {
    const {graphFiles} = await renameInGraph({'pages/kiln.md': '- [[kiln]]\n'}, 'kiln', 'Kiln');

    expect(graphFiles.getTextByPath()).toEqual({'Notes/pages/Kiln.md': '- [[Kiln]]\n'});
  });

  test('moves a page into its own namespace', async () => {
    const {readFile} = await renameInGraph(KILN_GRAPH, 'Kiln', 'Kiln/Old');

    expect(readFile('pages/Clay.md')).toBe('- needs a [[Kiln/Old]]\r\n- untouched\r\n');
  });

  test('updates the favorites and the home page in the config', async () => {
    const config = '{:favorites ["kiln" "clay"] ; mine\n :default-home {:page "Kiln"}}';
    const {readFile} = await renameInGraph(
      {...KILN_GRAPH, 'logseq/config.edn': config},
      'Kiln',
      'Oven',
    );

    expect(readFile('logseq/config.edn')).toBe(
      '{:favorites ["Oven" "clay"] ; mine\n :default-home {:page "Oven"}}',
    );
  });

  test('includes a file that arrived since the latest scan', async () => {
    const {graph, readFile, writeFile} = await openTestGraph({files: KILN_GRAPH});
    writeFile('pages/Synced.md', '- [[Kiln]]\n');

    await graph.renaming.renamePage('Kiln', 'Oven');

    expect(readFile('pages/Synced.md')).toBe('- [[Oven]]\n');
  });

  test('keeps the earlier text of a rewritten file in history', async () => {
    const {graph} = await renameInGraph(KILN_GRAPH, 'Kiln', 'Oven');

    const [version] = await graph.history.listVersions('pages/Clay.md');
    expect((await graph.history.readVersion(version.name)).text).toBe(KILN_GRAPH['pages/Clay.md']);
  });

  test('leaves the index with the references under the new title', async () => {
    const {graph} = await renameInGraph(KILN_GRAPH, 'Kiln', 'Oven');

    expect(await graph.index.listReferencingPaths(['oven'])).toEqual([
      'journals/2025_03_10.org',
      'pages/Clay.md',
    ]);
  });

  test.each([
    ['an existing title in another case', 'Kiln', 'CLAY', 'A page with this name exists'],
    ['the alias of another page', 'Kiln', 'Enamel', 'A page with this name exists'],
    [
      'a title taken by a namespace child',
      'Kiln',
      'Oven',
      '“Oven/Log”: A page with this name exists',
    ],
    ['a date', 'Kiln', '2025-03-01', 'A date is the name of a journal'],
    ['a journal', 'Mar 10th, 2025', 'Firing day', 'A journal cannot be renamed'],
    ['an empty title', 'Kiln', '', 'Enter a name'],
    [
      'a title that references the old one',
      'Kiln',
      'Old [[Kiln]] site',
      'This name depends on a page that is being renamed',
    ],
  ])('refuses %s and writes nothing', async (_, title, newTitle, error) => {
    const files = {
      ...KILN_GRAPH,
      'pages/Glaze.md': 'alias:: Enamel\n',
      'pages/Kiln___Log.md': '- a',
      'pages/Oven___Log.md': '- b',
    };
    const {graph, graphFiles} = await openTestGraph({files});
    const expectedTexts = graphFiles.getTextByPath();

    expect(await graph.renaming.renamePage(title, newTitle)).toEqual({error});
    expect(graphFiles.getTextByPath()).toEqual(expectedTexts);
  });
});

test('describeRename counts the files with references and finds the namespace', async () => {
  const {graph} = await openTestGraph({files: {...KILN_GRAPH, 'pages/Kiln___Log.md': '- a'}});

  expect(await graph.renaming.describeRename('kiln')).toMatchObject({
    page: {title: 'Kiln', path: 'pages/Kiln.md'},
    relatedPages: [{title: 'Kiln/Log'}],
    fileCount: 2,
  });
});

describe('a rename with a file that cannot be written', () => {
  async function renameWithFailure() {
    const testGraph = await openTestGraph({files: KILN_GRAPH});
    const restoreWrites = testGraph.graphFiles.failCalls('writeAtomic', {
      path: 'Notes/pages/Clay.md',
      code: 'noSpace',
    });
    await testGraph.graph.renaming.renamePage('Kiln', 'Oven');
    restoreWrites();
    return testGraph;
  }

  test('names that file and rewrites the others', async () => {
    const {graph, readFile} = await renameWithFailure();

    expect(graph.renaming.failures).toEqual([{path: 'pages/Clay.md', code: 'noSpace'}]);
    expect(readFile('journals/2025_03_10.org')).toBe('* lit the #Oven\n');
  });

  test('is completed by finishRename', async () => {
    const {graph, readFile} = await renameWithFailure();

    expect(await graph.renaming.finishRename()).toBe(true);
    expect(readFile('pages/Clay.md')).toContain('[[Oven]]');
  });

  test('no longer blocks another rename once it is abandoned', async () => {
    const {graph} = await renameWithFailure();

    await graph.renaming.abandonRename();

    expect(await graph.renaming.renamePage('Clay', 'Mud')).toMatchObject({isComplete: true});
  });
});

describe.each(['Oven', 'KILN', 'Kiln/Old'])('a rename to %s that stops at a write', newTitle => {
  const files = {
    ...KILN_GRAPH,
    'pages/Kiln___Log.md': 'title:: Kiln/Log\n\n- [[Kiln/Log]]\n',
    'logseq/config.edn': '{:file/name-format :triple-lowbar :favorites ["Kiln"]}',
  };

  /** Makes every write fail after `writeCount` of them. Resolves with the files after a restart. */
  async function renameAndRestart(writeCount) {
    const {app, graph, graphFiles, services} = await openTestGraph({files});
    let remainingCount = writeCount;
    const stopFailing = graphFiles.intercept(({method}) => {
      if (['writeAtomic', 'rename'].includes(method) && remainingCount-- <= 0) {
        throw new Error(`${method} failed after ${writeCount} writes`);
      }
    });
    const {isComplete} = await graph.renaming.renamePage('Kiln', newTitle);
    await stopTestApp(app);
    stopFailing();

    const nextApp = await startTestApp(services);
    await nextApp.graph.renaming.finishRename();
    return {wasInterrupted: !isComplete, texts: graphFiles.getTextByPath()};
  }

  test('gives the same files after the next start as one that did not stop', async () => {
    const {texts: expectedTexts} = await renameAndRestart(Infinity);
    let writeCount = 0;
    let outcome;
    do {
      outcome = await renameAndRestart(writeCount);
      expect(outcome.texts).toEqual(expectedTexts);
      writeCount += 1;
    } while (outcome.wasInterrupted);
    expect(writeCount).toBeGreaterThan(5);
  });
});
