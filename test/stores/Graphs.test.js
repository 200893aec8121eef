import {createServices} from '../fakes/create_services';
import {createMemoryFiles} from '../fakes/memory_files';
import {startTestApp} from '../support/open_test_graph';

async function startWithFiles(textByPath) {
  const graphFiles = createMemoryFiles(textByPath);
  const app = await startTestApp(createServices({graphFiles}));
  return {app, graphFiles};
}

test('lists directories by name, without files, hidden directories and the system inbox', async () => {
  const {app} = await startWithFiles({
    'work/': '',
    'Zoo/': '',
    '.Trash/': '',
    'Inbox/': '',
    'Read me.txt': 'x',
  });
  expect(app.graphs.names).toEqual(['work', 'Zoo']);
});

test('creates the directories of a new graph', async () => {
  const {app, graphFiles} = await startWithFiles({});
  await app.graphs.createGraph('Notes', 'markdown');
  const names = (await graphFiles.list('Notes')).map(({name}) => name);
  expect(names.sort()).toEqual(['assets', 'journals', 'logseq', 'pages']);
});

test('stores the chosen format in the config', async () => {
  const {app} = await startWithFiles({});
  await app.graphs.createGraph('Notes', 'org');
  await app.openGraph('Notes');
  expect(app.graph.config.preferredFormat).toBe('org');
});

test.each([
  ['', 'Enter a name for the graph'],
  ['CAFE\u0301', 'A graph with this name exists'],
  ['a/b', 'A name cannot contain / \\ : * ? " < > |'],
  ['..', 'A name cannot start or end with a dot'],
  ['inbox', 'This name is reserved by the system'],
  ['x'.repeat(61), 'This name is too long for a folder'],
])('refuses the name "%s"', async (name, expectedMessage) => {
  const {app} = await startWithFiles({'Café/': ''});
  expect(await app.graphs.createGraph(name, 'markdown')).toBe(expectedMessage);
});

test('reports a failed creation', async () => {
  const {app, graphFiles} = await startWithFiles({});
  graphFiles.failCalls('createDirectory', {code: 'noSpace'});
  expect(await app.graphs.createGraph('Notes', 'markdown')).toMatch('could not be created');
});
