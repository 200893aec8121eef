import {when} from 'mobx';
import {createServices} from '../fakes/create_services';
import {createMemoryDatabases} from '../fakes/memory_databases';
import {createMemoryFiles} from '../fakes/memory_files';
import {openTestGraph, startTestApp, stopTestApp} from '../support/open_test_graph';
import {setCurrentTime} from '../support/set_current_time';

const JOURNAL_PATH = 'journals/2025_03_12.md';

function createServicesWithLink(url, overrides) {
  const services = createServices(overrides);
  jest.spyOn(services.links, 'getInitialUrl').mockResolvedValueOnce(url);
  return services;
}

async function addNote(app, text) {
  app.capture.setText(text);
  await app.capture.addToJournal();
}

beforeEach(() => setCurrentTime('2025-03-12T10:00:00'));

describe('a link', () => {
  test('at launch waits for confirmation, even with no graph', async () => {
    const app = await startTestApp(createServicesWithLink('larch://capture?text=glaze'));
    expect(app.capture).toMatchObject({text: 'glaze', requestedDestination: 'capture'});
  });

  test('adds its text below a note that is waiting', async () => {
    const {app, services} = await openTestGraph();
    app.capture.setText('first');
    services.links.emit('larch://capture?text=second');
    await when(() => app.capture.requestedDestination);
    expect(app.capture.text).toBe('first\nsecond');
  });

  test('that is delivered twice gives one note', async () => {
    const services = createServicesWithLink('larch://capture?text=glaze');
    await stopTestApp(await startTestApp(services));
    services.links.getInitialUrl.mockResolvedValueOnce('larch://capture?text=glaze');
    expect((await startTestApp(services)).capture.text).toBe('glaze');
  });

  test('that is unknown gets a notice', async () => {
    const app = await startTestApp(createServicesWithLink('larch://unknown'));
    expect(app.notices.current.message).toBe('Larch does not recognize that link');
  });
});

describe('adding the note', () => {
  test('appends one block for several lines', async () => {
    const {app, readFile} = await openTestGraph({files: {[JOURNAL_PATH]: '- a\n\t- b\n'}});
    await addNote(app, 'two\nlines');
    expect(readFile(JOURNAL_PATH)).toBe('- a\n\t- b\n- two\n  lines\n');
  });

  test('creates an Org journal in an Org graph', async () => {
    const files = {'logseq/config.edn': '{:preferred-format "Org"}'};
    const {app, readFile} = await openTestGraph({files});
    await addNote(app, 'two\nlines');
    expect(readFile('journals/2025_03_12.org')).toBe('* two\nlines\n');
  });

  test('keeps a journal that arrived from outside', async () => {
    const {app, readFile, writeFile} = await openTestGraph();
    writeFile(JOURNAL_PATH, '- synced\n');
    await addNote(app, 'mine');
    expect(readFile(JOURNAL_PATH)).toBe('- synced\n- mine\n');
  });

  test('twice at once adds one block', async () => {
    const {app, readFile} = await openTestGraph();
    await Promise.all([addNote(app, 'glaze'), app.capture.addToJournal()]);
    expect(readFile(JOURNAL_PATH)).toBe('- glaze\n');
  });

  test('does not wait for the index', async () => {
    const databases = createMemoryDatabases();
    let releaseIndex;
    const indexBarrier = new Promise(resolve => (releaseIndex = resolve));
    databases.intercept(() => indexBarrier);
    const graphFiles = createMemoryFiles({'Notes/': ''});
    const app = await startTestApp(createServices({databases, graphFiles}));
    await app.openGraph('Notes');
    await addNote(app, 'glaze');
    releaseIndex();
    expect(graphFiles.getText(`Notes/${JOURNAL_PATH}`)).toBe('- glaze\n');
  });

  test('keeps the note when the journal is unreadable', async () => {
    const {app, graphFiles} = await openTestGraph();
    graphFiles.setInvalidEncoding(`Notes/${JOURNAL_PATH}`);
    await expect(addNote(app, 'glaze')).rejects.toMatchObject({code: 'invalidEncoding'});
    expect(app.capture.text).toBe('glaze');
  });

  test('reports a failed write, and the block is saved once on the retry', async () => {
    const {app, graph, graphFiles, readFile} = await openTestGraph();
    const restoreWrites = graphFiles.failCalls('writeAtomic', {code: 'noSpace'});
    app.capture.setText('glaze');
    expect(await app.capture.addToJournal()).toEqual({isSaved: false});
    restoreWrites();
    await graph.documents.flushAll();
    expect(readFile(JOURNAL_PATH)).toBe('- glaze\n');
  });

  test('leaves the text that a link delivers meanwhile', async () => {
    const {app, services} = await openTestGraph();
    const addition = addNote(app, 'first');
    services.links.emit('larch://capture?text=second');
    await addition;
    expect(app.capture.text).toBe('second');
  });
});

describe('after a relaunch', () => {
  async function relaunchApp({app, services}) {
    await stopTestApp(app);
    return (await startTestApp(services)).capture;
  }

  test('an unconfirmed note is shown again', async () => {
    const testGraph = await openTestGraph();
    testGraph.app.capture.setText('glaze');
    expect(await relaunchApp(testGraph)).toMatchObject({
      text: 'glaze',
      requestedDestination: 'capture',
    });
  });

  test('an added note is not shown again', async () => {
    const testGraph = await openTestGraph();
    await addNote(testGraph.app, 'glaze');
    expect(await relaunchApp(testGraph)).toMatchObject({text: '', requestedDestination: null});
  });
});
