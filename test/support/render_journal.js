import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppView} from '../../src/screens/App';
import {formatLocalDate} from '../../src/utils/local_date';
import {advanceTime, startFakeTimers} from './fake_timers';
import {openTestGraph} from './open_test_graph';

export const getInput = () => screen.getByLabelText('Block text');

export const pressBlock = index => fireEvent.press(screen.getAllByTestId('block')[index]);

export const sendKey = key => fireEvent(getInput(), 'keyPress', {nativeEvent: {key}});

export const sendSelection = (start, end = start) =>
  fireEvent(getInput(), 'selectionChange', {nativeEvent: {selection: {start, end}}});

/** Sends the events of one native edit: the new text, then the caret. */
export function sendText(text, caretOffset = text.length) {
  fireEvent.changeText(getInput(), text);
  sendSelection(caretOffset);
}

/** Renders the app on Journals, with `text` as today's file. Timers are fake from then on. */
export async function renderJournal(text) {
  const path = `journals/${formatLocalDate(new Date()).replaceAll('-', '_')}.md`;
  const testGraph = await openTestGraph({files: {[path]: text}});
  startFakeTimers();
  render(<AppView app={testGraph.app} />);
  await advanceTime(100);
  return {
    ...testGraph,
    path,
    async readJournal() {
      await act(() => testGraph.graph.documents.flushAll());
      return testGraph.readFile(path);
    },
  };
}
