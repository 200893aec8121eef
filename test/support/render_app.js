import {act, render} from '@testing-library/react-native';
import {AppView} from '../../src/screens/App';
import {openTestGraph} from './open_test_graph';

/** Renders the whole app on the graph of `openTestGraph(options)`, and returns that result. */
export async function renderApp(options) {
  const testGraph = await openTestGraph(options);
  render(<AppView app={testGraph.app} />);
  await act(async () => {});
  return testGraph;
}
