import {act, fireEvent, screen} from '@testing-library/react-native';
import {createGate} from '../support/index_helpers';
import {renderApp} from '../support/render_app';

const FILES = {'pages/Kiln.md': '- clay\n'};

function failDatabaseCalls(services) {
  services.databases.intercept(() => {
    throw new Error('disk I/O error');
  });
}

async function openTab(name) {
  await act(async () => fireEvent.press(screen.getByLabelText(name)));
}

test.each(['Pages', 'Search'])('%s says that it is incomplete during a build', async tabName => {
  const {graph, graphFiles} = await renderApp({files: FILES});
  await openTab(tabName);
  const gate = createGate();
  graphFiles.intercept(gate.wait);
  await act(async () => {
    graph.index.rebuild();
  });
  expect(screen.getByText('Indexing. Results are incomplete.')).toBeTruthy();

  gate.open();
  await act(() => graph.index.waitUntilSettled());
  expect(screen.queryByText('Indexing. Results are incomplete.')).toBeNull();
});

test('a failed search is shown', async () => {
  const {services} = await renderApp({files: FILES});
  await openTab('Search');
  failDatabaseCalls(services);
  fireEvent.changeText(screen.getByLabelText('Search pages and blocks'), 'clay');
  expect(await screen.findByText('Search failed')).toBeTruthy();
});

test('re-indexing recovers a Pages list that failed to load', async () => {
  const {graph, services} = await renderApp({files: FILES});
  failDatabaseCalls(services);
  await openTab('Pages');
  services.databases.intercept(() => {});
  fireEvent.press(screen.getByText('Re-index graph'));
  await act(() => graph.index.waitUntilSettled());
  expect(await screen.findByText('Kiln')).toBeTruthy();
});
