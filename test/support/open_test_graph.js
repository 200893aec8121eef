import mapKeys from 'lodash/mapKeys';
import {createAppStore} from '../../src/stores/App';
import {createServices} from '../fakes/create_services';
import {createMemoryFiles} from '../fakes/memory_files';

export const GRAPH_NAME = 'Notes';

const startedApps = new Set();

/** Starts the root store on `services`. It is stopped after the test. */
export async function startTestApp(services = createServices()) {
  const app = createAppStore(services);
  startedApps.add(app);
  await app.start();
  return app;
}

/** Stops `app` as an orderly exit does, so that another can start on the same services. */
export async function stopTestApp(app) {
  startedApps.delete(app);
  await app.stop();
}

/**
 * Opens a graph of `files` (text by graph-relative path) in the real stores, and waits for its
 * index. `graphFiles` is the fake, whose paths start with `Notes/`; `readFile` and `writeFile`
 * take graph-relative paths and bypass the app.
 */
export async function openTestGraph({files = {}, services: overrides} = {}) {
  const graphFiles = createMemoryFiles({
    [`${GRAPH_NAME}/`]: '',
    ...mapKeys(files, (text, path) => `${GRAPH_NAME}/${path}`),
  });
  const services = createServices({graphFiles, ...overrides});
  const app = await startTestApp(services);
  await app.openGraph(GRAPH_NAME);
  const {graph} = app;
  await graph.index.synchronize();
  await graph.journals.refresh();
  return {
    app,
    graph,
    services,
    graphFiles: services.graphFiles,
    readFile: path => services.graphFiles.getText(`${GRAPH_NAME}/${path}`),
    writeFile: (path, text) => services.graphFiles.setText(`${GRAPH_NAME}/${path}`, text),
  };
}

afterEach(async () => {
  await Promise.all([...startedApps].map(stopTestApp));
});
