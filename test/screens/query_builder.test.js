import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../support/render_app';
import {setCurrentTime} from '../support/set_current_time';

const JOURNAL_PATH = 'journals/2025_03_12.md';

async function renderBuilder(queryText) {
  setCurrentTime();
  const testGraph = await renderApp({
    files: {[JOURNAL_PATH]: `- {{query ${queryText}}}\n`, 'pages/a.md': '- TODO Review #work\n'},
  });
  await screen.findByText('· 1 result');
  fireEvent.press(screen.getByLabelText('Edit query'));
  await screen.findByText('1 result');
  return testGraph;
}

test('removing a condition and saving rewrites the query', async () => {
  const {readFile} = await renderBuilder('(and (task TODO) #work)');
  fireEvent.press(screen.getByLabelText('Remove Task condition'));
  fireEvent.press(screen.getByLabelText('Save'));
  await waitFor(() => expect(readFile(JOURNAL_PATH)).toBe('- {{query #work}}\n'));
});

test('saving without a change keeps the spelling of the query', async () => {
  const {readFile} = await renderBuilder('(AND (todo [todo]))');
  fireEvent.press(screen.getByLabelText('Save'));
  await waitFor(() => expect(screen.queryByText('Query text')).toBeNull());
  expect(readFile(JOURNAL_PATH)).toBe('- {{query (AND (todo [todo]))}}\n');
});

test('invalid text cannot be saved', async () => {
  await renderBuilder('(and (or #work #home))');
  fireEvent.changeText(screen.getByLabelText('Query text'), '(and #work');
  expect(screen.getByLabelText('Save')).toBeDisabled();
});
