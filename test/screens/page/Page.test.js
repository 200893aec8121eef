import {act, fireEvent, screen} from '@testing-library/react-native';
import {createGate, createPageFiles} from '../../support/index_helpers';
import {renderApp} from '../../support/render_app';

const JOURNAL = {'journals/2020_01_01.md': '- [[Rome]]\n'};

async function openRome(files) {
  const testGraph = await renderApp({files: {...JOURNAL, ...files}});
  fireEvent.press(await screen.findByRole('link', {name: 'Rome'}));
  await screen.findByText('Linked references · 1');
  return testGraph;
}

test('browsing an existing page writes nothing', async () => {
  const {graph, graphFiles} = await openRome({'pages/Rome.md': 'tags:: trip\n\n- a'});
  await act(() => graph.documents.flushAll());
  expect(graphFiles.listCalledPaths('writeAtomic')).toEqual([]);
});

test('page properties are in the card and not in the outline', async () => {
  await openRome({'pages/Rome.md': 'status:: planned\n\nIntro\n- a\n'});
  expect(screen.getAllByText(/planned/)).toHaveLength(1);
});

test('a page that cannot be created says so and can be tried again', async () => {
  const {graphFiles, readFile} = await renderApp({files: JOURNAL});
  const restoreWrites = graphFiles.failCalls('writeAtomic', {code: 'noSpace'});
  fireEvent.press(await screen.findByRole('link', {name: 'Rome'}));
  await screen.findByText('This page could not be opened');
  restoreWrites();
  fireEvent.press(screen.getByText('Try again'));
  await screen.findByText('Linked references · 1');
  expect(readFile('pages/Rome.md')).toBe('');
});

test('a page that is deleted outside the app is not created again', async () => {
  const {graph, graphFiles, readFile} = await openRome({'pages/Rome.md': '- a\n'});
  graphFiles.remove('Notes/pages/Rome.md');
  await act(() => graph.rescan());
  await act(() => graph.index.synchronize());
  expect(readFile('pages/Rome.md')).toBeNull();
});

test('a future journal shows the default template without writing it', async () => {
  const {graph, readFile} = await renderApp({
    files: {
      'logseq/config.edn': '{:default-templates {:journals "daily"}}',
      'pages/Templates.md': '- Morning plan\n  template:: daily\n',
      'journals/2020_01_01.md': '- [[2999-01-01]]\n',
    },
  });
  fireEvent.press(await screen.findByRole('link', {name: '2999-01-01'}));
  await screen.findByRole('heading', {name: 'Jan 1st, 2999'});
  await screen.findByText('Morning plan');
  await act(() => graph.documents.flushAll());
  expect(readFile('journals/2999_01_01.md')).toBeNull();
});

test('during the first build, a title without a file shows its references so far', async () => {
  const {graph, graphFiles} = await renderApp({files: {...createPageFiles(650), ...JOURNAL}});
  const link = await screen.findByRole('link', {name: 'Rome'});
  const gate = createGate();
  let readCount = 0;
  graphFiles.intercept(({method}) => (method === 'read' && ++readCount > 450 ? gate.wait() : null));
  await act(async () => {
    graph.index.rebuild();
    await gate.whenReached;
  });
  fireEvent.press(link);
  expect(await screen.findByText('Linked references so far · 1')).toBeOnTheScreen();
  gate.open();
  await act(() => graph.index.waitUntilSettled());
});
