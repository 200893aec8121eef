import {openTestGraph, startTestApp, stopTestApp} from '../support/open_test_graph';

async function typeInFirstBlock(graph, path, text) {
  const openDocument = graph.documents.acquire(path);
  await openDocument.whenLoaded();
  openDocument.setDraft(openDocument.document.blocks[0].key, text);
}

test('reopens the last graph at start', async () => {
  const {app, services} = await openTestGraph();
  await stopTestApp(app);
  expect((await startTestApp(services)).graph.name).toBe('Notes');
});

test('starts without a graph when the last one is gone', async () => {
  const {app, services, graphFiles} = await openTestGraph();
  await stopTestApp(app);
  graphFiles.remove('Notes');
  expect((await startTestApp(services)).graph).toBeNull();
});

test('saves pending edits before switching graphs', async () => {
  const {app, graph, graphFiles, readFile} = await openTestGraph({files: {'pages/a.md': '- a\n'}});
  graphFiles.setText('Work/pages/b.md', '- b\n');
  await typeInFirstBlock(graph, 'pages/a.md', 'edited');
  await app.openGraph('Work');
  expect(readFile('pages/a.md')).toBe('- edited\n');
});

test('saves pending edits when suspended', async () => {
  const {app, graph, readFile} = await openTestGraph({files: {'pages/a.md': '- a\n'}});
  await typeInFirstBlock(graph, 'pages/a.md', 'edited');
  await app.suspend();
  expect(readFile('pages/a.md')).toBe('- edited\n');
});

test('notices on resume that the graph directory is gone', async () => {
  const {app, graph, graphFiles} = await openTestGraph();
  graphFiles.remove('Notes');
  await app.resume();
  expect(graph.isMissing).toBe(true);
});
