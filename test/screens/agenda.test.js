import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../support/render_app';
import {setCurrentTime} from '../support/set_current_time';

const TASK_LABEL = 'Renew passport, Priority A, Due yesterday, Travel';
const files = {'pages/Travel.md': '- TODO [#A] Renew passport\n  DEADLINE: <2025-03-11 Tue>\n'};

async function renderAgenda(options) {
  setCurrentTime();
  const testGraph = await renderApp(options);
  fireEvent.press(screen.getByLabelText('Agenda'));
  return testGraph;
}

test('an empty agenda says how to add a task', async () => {
  await renderAgenda();
  expect(await screen.findByText('Nothing is due')).toBeOnTheScreen();
});

test('pressing a task starts it', async () => {
  const {readFile} = await renderAgenda({files});
  fireEvent.press(await screen.findByLabelText(TASK_LABEL));
  await waitFor(() => expect(screen.getByLabelText(TASK_LABEL)).toBePartiallyChecked());
  expect(readFile('pages/Travel.md')).toMatch(/^- DOING /);
});

test('a screen reader action opens the date sheet without a swipe', async () => {
  await renderAgenda({files});
  fireEvent(await screen.findByLabelText(TASK_LABEL), 'accessibilityAction', {
    nativeEvent: {actionName: 'reschedule'},
  });
  expect(await screen.findByText('Clear date')).toBeOnTheScreen();
});
