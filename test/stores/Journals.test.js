import range from 'lodash/range';
import {when} from 'mobx';
import {printDocument} from '../../src/format/document';
import {GRAPH_NAME, openTestGraph, startTestApp, stopTestApp} from '../support/open_test_graph';
import {setCurrentTime} from '../support/set_current_time';

const CONFIG_PATH = 'logseq/config.edn';

const listPaths = graph => graph.journals.days.map(({path}) => path);

beforeEach(() => setCurrentTime('2025-03-12T10:00'));

test('shows today without writing its file', async () => {
  const {graph, graphFiles} = await openTestGraph();
  await graph.documents.flushAll();
  expect(listPaths(graph)).toEqual(['journals/2025_03_12.md']);
  expect(graphFiles.getTextByPath()).toEqual({});
});

test("names today's file by the config", async () => {
  const config =
    '{:preferred-format :org :journals-directory "days" :journal/file-name-format "yyyy-MM-dd"}';
  const {graph} = await openTestGraph({files: {[CONFIG_PATH]: config}});
  expect(listPaths(graph)).toEqual(['days/2025-03-12.org']);
});

test.each(['journals/2025-03-12.org', 'pages/Mar 12th, 2025.md'])(
  'uses the existing file %s for today',
  async path => {
    const {graph} = await openTestGraph({files: {[path]: '* a\n'}});
    expect(listPaths(graph)).toEqual([path]);
  },
);

test('lists earlier days in reverse order and omits later ones', async () => {
  const files = {
    'journals/2025_03_01.md': '- a',
    'journals/2025-03-10.org': '* b',
    'journals/2025_03_20.md': '- c',
  };
  const {graph} = await openTestGraph({files});
  expect(graph.journals.days.map(({date}) => date)).toEqual([
    '2025-03-12',
    '2025-03-10',
    '2025-03-01',
  ]);
});

test('loads earlier days on request', async () => {
  const files = Object.fromEntries(range(10, 20).map(day => [`journals/2025_01_${day}.md`, '- a']));
  const {graph} = await openTestGraph({files});
  const initialDayCount = graph.journals.days.length;
  graph.journals.loadEarlierDays();
  expect([initialDayCount, graph.journals.days.length]).toEqual([8, 11]);
});

test('reaches the oldest of more journals than it prefetches', async () => {
  const paths = range(1925, 2025).map(year => `journals/${year}_01_01.md`);
  const {graph} = await openTestGraph({
    files: Object.fromEntries(paths.map(path => [path, '- a'])),
  });
  while (graph.journals.days.length <= paths.length) {
    await when(() => graph.journals.hasEarlierDays);
    graph.journals.loadEarlierDays();
  }
  expect(listPaths(graph).at(-1)).toBe(paths[0]);
});

test('shows earlier days from their file names before there is an index', async () => {
  const {app, services} = await openTestGraph({files: {'journals/2025_03_11.md': '- a'}});
  await stopTestApp(app);
  await services.databases.delete(`index/${GRAPH_NAME}`);
  const {graph} = await startTestApp(services);
  await when(() => graph.journals.days.length === 2);
  expect(graph.index.isComplete).toBe(false);
});

test('shows earlier days from an existing index without listing the directory', async () => {
  const {app, services, graphFiles} = await openTestGraph({
    files: {'journals/2025_03_11.md': '- a'},
  });
  await stopTestApp(app);
  graphFiles.clearCalls();
  const {graph} = await startTestApp(services);
  await when(() => graph.journals.days.length === 2);
  expect(graphFiles.listCalledPaths('list')).not.toContain(`${GRAPH_NAME}/journals`);
});

test('shows a journal that the app saved without locating today again', async () => {
  const {graph, graphFiles} = await openTestGraph();
  graphFiles.clearCalls();
  await graph.documents.createFile('journals/2025_03_11.md', '- a');
  await when(() => graph.journals.days.length === 2);
  expect(graphFiles.listCalledPaths('stat').filter(path => path.includes('03_12'))).toEqual([]);
});

test('lists the dates of earlier and later journals for the calendar', async () => {
  const files = {'journals/2025_03_01.md': '- a', 'journals/2025_03_20.md': '- b'};
  const {graph} = await openTestGraph({files});
  expect(await graph.journals.listJournalDates()).toEqual(['2025-03-20', '2025-03-01']);
});

test('starts a new day on resume after midnight', async () => {
  const {app, graph} = await openTestGraph({files: {'journals/2025_03_12.md': '- a'}});
  setCurrentTime('2025-03-13T07:00');
  await app.resume();
  expect(listPaths(graph)).toEqual(['journals/2025_03_13.md', 'journals/2025_03_12.md']);
});

test('shows a journal that arrived from outside after a rescan', async () => {
  const {graph, writeFile} = await openTestGraph();
  writeFile('journals/2025_03_11.md', '- a');
  await graph.rescan();
  expect(listPaths(graph)).toContain('journals/2025_03_11.md');
});

test('still finds existing journals after the pattern changes', async () => {
  const {graph} = await openTestGraph({files: {'journals/2025_03_11.md': '- a'}});
  await graph.updateConfig('journal/file-name-format', 'dd.MM.yyyy');
  await graph.rescan();
  expect(listPaths(graph)).toEqual(['journals/12.03.2025.md', 'journals/2025_03_11.md']);
});

test('gives a journal of a custom pattern a title that holds its date', async () => {
  const {graph} = await openTestGraph({
    files: {[CONFIG_PATH]: '{:journal/file-name-format "yyyyMMdd"}'},
  });
  expect(graph.journals.days[0].openDocument.initialText).toMatch(/^title:: Mar 12th, 2025/);
});

describe('default template', () => {
  const TEMPLATE_FILES = {
    [CONFIG_PATH]: '{:default-templates {:journals "Daily"}}',
    'pages/Templates.md':
      '- Day\n  template:: daily\n  template-including-parent:: false\n\t- Plan for <% today %>\n',
  };
  const TODAY_PATH = 'journals/2025_03_12.md';

  async function openWithTemplate() {
    const testGraph = await openTestGraph({files: TEMPLATE_FILES});
    const {openDocument} = testGraph.graph.journals.days[0];
    await when(() => openDocument.isProvisional);
    return {...testGraph, openDocument};
  }

  test('is shown with its variables replaced', async () => {
    const {openDocument} = await openWithTemplate();
    expect(printDocument(openDocument.document)).toBe('- Plan for [[Mar 12th, 2025]]\n');
  });

  test('is not written before the first edit', async () => {
    const {app, readFile} = await openWithTemplate();
    await app.suspend();
    expect(readFile(TODAY_PATH)).toBeNull();
  });

  test('is written with the first edit', async () => {
    const {app, graph, openDocument, readFile} = await openWithTemplate();
    graph.editor.addBlock(openDocument);
    graph.editor.replaceText(0, 0, 'mine');
    await app.suspend();
    expect(readFile(TODAY_PATH)).toBe('- Plan for [[Mar 12th, 2025]]\n- mine\n');
  });

  test('gives way to a journal that arrives from outside', async () => {
    const {app, openDocument, writeFile} = await openWithTemplate();
    writeFile(TODAY_PATH, '- buy twine');
    await app.resume();
    expect(printDocument(openDocument.document)).toBe('- buy twine');
  });
});
