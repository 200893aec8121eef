import {createGate, createPageFiles} from '../support/index_helpers';
import {GRAPH_NAME, openTestGraph, startTestApp, stopTestApp} from '../support/open_test_graph';

const LIST_OPTIONS = {filterText: '', sort: 'title', includesJournals: false, limit: 100};

async function resolveIn(files, title) {
  const {graph} = await openTestGraph({files});
  return graph.pages.resolvePage(title);
}

async function listIn(files, options) {
  const {graph} = await openTestGraph({files});
  return (await graph.pages.listPages({...LIST_OPTIONS, ...options})).pages;
}

describe('resolvePage', () => {
  test.each([
    ['another letter case', {'pages/Kiln.md': '- a\n'}, 'KILN'],
    ['a title property', {'notes/x.md': 'title:: Kiln\n'}, 'Kiln'],
    ['an Org title', {'pages/x.org': '#+title: Kiln\n'}, 'Kiln'],
    ['an alias', {'pages/Oven.md': 'alias:: Kiln\n'}, 'Kiln'],
    ['a decomposed file name', {'pages/Cafe\u0301.md': '- a\n'}, 'Café'],
    ['another spelling of a date', {'pages/2025-03-09.md': '- a\n'}, 'Mar 9th, 2025'],
  ])('finds the file through %s', async (description, files, title) => {
    expect(await resolveIn(files, title)).toMatchObject({
      path: Object.keys(files)[0],
      hasFile: true,
    });
  });

  test('prefers a page with content to an alias of that name', async () => {
    const files = {'pages/Oven.md': 'alias:: Kiln\n', 'pages/Kiln.md': '- a\n'};
    expect((await resolveIn(files, 'Kiln')).path).toBe('pages/Kiln.md');
  });

  test('gives a date without a file its journal path', async () => {
    expect(await resolveIn({}, '2025-03-09')).toMatchObject({
      title: 'Mar 9th, 2025',
      path: 'journals/2025_03_09.md',
      hasFile: false,
    });
  });

  test('opens a file that is not downloaded instead of naming a second one', async () => {
    expect(await resolveIn({'pages/.Kiln.org.icloud': ''}, 'kiln')).toMatchObject({
      path: 'pages/Kiln.org',
      hasFile: true,
    });
  });

  test('numbers the file when another page has its name in any letter case', async () => {
    expect(await resolveIn({'pages/kiln.md': 'title:: Oven\n'}, 'Kiln')).toMatchObject({
      path: 'pages/Kiln (2).md',
      initialText: expect.stringContaining('title:: Kiln'),
    });
  });

  test('finds a titled file that the first build has not reached', async () => {
    const files = {'pages/x.md': 'title:: Kiln\n', ...createPageFiles(450)};
    const {graph} = await openTestGraph({files});
    graph.index.rebuild();
    expect((await graph.pages.resolvePage('Kiln')).path).toBe('pages/x.md');
  });

  test('finds a file by its name without waiting for the first build', async () => {
    const {graph, graphFiles} = await openTestGraph({files: createPageFiles(650)});
    const gate = createGate();
    let readCount = 0;
    graphFiles.intercept(({method}) =>
      method === 'read' && ++readCount > 450 ? gate.wait() : null,
    );
    graph.index.rebuild();
    const pages = await Promise.all(['P0', 'P649'].map(graph.pages.resolvePage));
    gate.open();
    expect(pages.map(page => page.path)).toEqual(['pages/p0.md', 'pages/p649.md']);
  });

  test('finds a file with an older spelling of its name without waiting for the first build', async () => {
    const files = {'pages/Plan_ kiln.md': 'title:: Plan: kiln\n', ...createPageFiles(650)};
    const {graph} = await openTestGraph({files});
    graph.index.rebuild();
    await graph.pages.resolvePage('Plan: kiln');
    expect(graph.index.pageCount).toBeLessThan(650);
  });

  test('does not answer with a file that was renamed while the app was closed', async () => {
    const {app, services, graphFiles} = await openTestGraph({files: {'pages/Kiln.md': '- a\n'}});
    await stopTestApp(app);
    await graphFiles.rename(`${GRAPH_NAME}/pages/Kiln.md`, `${GRAPH_NAME}/Kiln.md`);
    const {graph} = await startTestApp(services);
    expect((await graph.pages.resolvePage('Kiln')).path).toBe('Kiln.md');
  });
});

describe('createPage', () => {
  test('a title with reserved characters keeps its one file after a rebuild', async () => {
    const {graph} = await openTestGraph();
    await graph.pages.createPage('Plan: 50% #2?');
    await graph.index.rebuild();
    expect((await graph.pages.listPages(LIST_OPTIONS)).pages).toMatchObject([
      {title: 'Plan: 50% #2?', path: 'pages/Plan%3A 50%25 %232%3F.md'},
    ]);
  });

  test('a title that is too long for a file name resolves to its file again', async () => {
    const title = '陶器'.repeat(60);
    const {graph} = await openTestGraph();
    await graph.pages.createPage(title);
    expect(await graph.pages.resolvePage(title)).toMatchObject({
      path: `pages/${title.slice(0, 20)}.md`,
      hasFile: true,
    });
  });

  test('two simultaneous calls write one file', async () => {
    const {graph} = await openTestGraph();
    const pages = await Promise.all(['Kiln', 'kiln'].map(graph.pages.createPage));
    expect(pages.map(page => page.path)).toEqual(['pages/Kiln.md', 'pages/Kiln.md']);
  });

  test('writes no second file for a page that arrived after the latest scan', async () => {
    const {graph, writeFile} = await openTestGraph();
    writeFile('pages/x.org', '#+title: Kiln\n');
    expect((await graph.pages.createPage('Kiln')).path).toBe('pages/x.org');
  });
});

describe('findNewTitleError', () => {
  const FILES = {'pages/Kiln.md': 'alias:: Oven\n'};

  test.each([
    ['kiln', {}, 'A page with this name exists'],
    ['Oven', {}, 'A page with this name exists: it is an alias of “Kiln”'],
    ['KILN', {ownPath: 'pages/Kiln.md'}, null],
    ['Glaze', {}, null],
    ['', {}, 'Enter a name'],
  ])('for %j with %j is %j', async (title, options, expected) => {
    const {graph} = await openTestGraph({files: FILES});
    expect(await graph.pages.findNewTitleError(title, options)).toBe(expected);
  });
});

describe('listPages', () => {
  test('counts blocks that reference a page or its alias, except its own', async () => {
    const files = {
      'pages/Kiln.md': 'alias:: Oven\n\n- [[Kiln]]\n',
      'pages/a.md': '- [[Kiln]] #Oven\n- [[oven]]\n',
    };
    expect(await listIn(files, {sort: 'backlinks'})).toMatchObject([
      {title: 'Kiln', backlinkCount: 2},
      {title: 'a', backlinkCount: 0},
    ]);
  });

  test('sorts titles without regard to case and diacritics', async () => {
    const pages = await listIn({'Zinc.md': '- a', 'émail.md': '- a', 'ash.md': '- a'});
    expect(pages.map(page => page.title)).toEqual(['ash', 'émail', 'Zinc']);
  });

  test('filters by every term', async () => {
    const pages = await listIn({'Café plan.md': '- a', 'Café.md': '- a'}, {filterText: 'pl cafe'});
    expect(pages.map(page => page.title)).toEqual(['Café plan']);
  });

  test.each([
    [false, 0],
    [true, 1],
  ])('with includesJournals %s lists %i journals', async (includesJournals, count) => {
    const files = {'journals/2025_03_09.md': '- a\n'};
    expect(await listIn(files, {includesJournals})).toHaveLength(count);
  });
});

describe('favorites', () => {
  test('toggling removes a favorite in any letter case and keeps the others', async () => {
    const files = {'logseq/config.edn': '{:favorites ["kiln" "Glaze"]}'};
    const {graph, readFile} = await openTestGraph({files});
    await graph.pages.toggleFavorite('Kiln');
    expect(readFile('logseq/config.edn')).toBe('{:favorites ["Glaze"]}');
  });

  test('are listed in the config’s order, with or without a file', async () => {
    const files = {'logseq/config.edn': '{:favorites ["kiln" "Glaze"]}', 'Kiln.md': '- #Glaze'};
    const {graph} = await openTestGraph({files});
    expect(await graph.pages.listFavorites()).toMatchObject([
      {title: 'Kiln', path: 'Kiln.md'},
      {title: 'Glaze', path: null, backlinkCount: 1},
    ]);
  });
});
