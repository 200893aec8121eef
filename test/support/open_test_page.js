import {appendBlock} from '../../src/outline/append_block';
import {GRAPH_NAME, openTestGraph, startTestApp, stopTestApp} from './open_test_graph';

export const PAGE_PATH = 'pages/Kiln.md';

/** Holds the document of `path` for the rest of the test. */
export async function loadDocument(graph, path, options) {
  const openDocument = graph.documents.acquire(path, options);
  await openDocument.whenLoaded();
  return openDocument;
}

/** Resolves with the texts in the history of `path`, newest first. */
export async function readHistoryTexts({history}, path = PAGE_PATH) {
  const versions = await history.listVersions(path);
  return Promise.all(versions.map(async ({name}) => (await history.readVersion(name)).text));
}

/** Stops `app`, calls `whileStopped`, and starts another on the same storage. Resolves with its graph. */
export async function restartApp({app, services}, whileStopped) {
  await stopTestApp(app);
  whileStopped?.();
  const {graph} = await startTestApp(services);
  await graph.documents.start();
  return graph;
}

/** Opens a graph whose page at `PAGE_PATH` holds `text`, or has no file when `text` is null. */
export async function openTestPage(text, otherFiles = {}) {
  const files = text === null ? otherFiles : {[PAGE_PATH]: text, ...otherFiles};
  const testGraph = await openTestGraph({files});
  const {graph, graphFiles} = testGraph;
  const page = await loadDocument(graph, PAGE_PATH);
  graphFiles.clearCalls();
  return {
    ...testGraph,
    page,
    documents: graph.documents,
    typeInBlock: (index, draftText) => page.setDraft(page.document.blocks[index].key, draftText),
    addBlock(blockText) {
      const {document} = appendBlock(page.document, null, {text: blockText});
      return graph.documents.applyEdit([{openDocument: page, document}]);
    },
    readPage: () => testGraph.readFile(PAGE_PATH),
    writePage: pageText => testGraph.writeFile(PAGE_PATH, pageText),
    removePage: () => graphFiles.remove(`${GRAPH_NAME}/${PAGE_PATH}`),
    failWrites: (path = PAGE_PATH) =>
      graphFiles.failCalls('writeAtomic', {path: `${GRAPH_NAME}/${path}`, code: 'noSpace'}),
    listWrittenPaths: () => graphFiles.listCalledPaths('writeAtomic'),
  };
}

/** Stops timers, as Android does in the background. Microtasks still run. */
export function stopTimers(options) {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask'], ...options});
}
