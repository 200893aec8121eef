import {NavigationContext} from '@react-navigation/native';
import {act, renderHook} from '@testing-library/react-native';
import {observable, runInAction} from 'mobx';
import {GraphContext} from '../../../src/components/app_context';
import {useIndexQuery} from '../../../src/components/hooks/use_index_query';
import {createGate} from '../../support/index_helpers';

async function renderQuery(loadResult, navigation) {
  const graph = {index: observable({revision: 0})};
  const GraphProvider = ({children}) => (
    <GraphContext value={graph}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </GraphContext>
  );
  const hook = renderHook(text => useIndexQuery(() => loadResult(text), [text]), {
    wrapper: GraphProvider,
    initialProps: 'a',
  });
  await act(async () => {});
  return {
    result: hook.result,
    setText: text => act(async () => hook.rerender(text)),
    changeIndex: () => act(async () => runInAction(() => graph.index.revision++)),
  };
}

test('loads again when the index changes', async () => {
  let loadCount = 0;
  const {result, changeIndex} = await renderQuery(() => ++loadCount);
  await changeIndex();
  expect(result.current).toMatchObject({data: 2, isLoading: false});
});

test('keeps the previous result while new dependencies load', async () => {
  const {result, setText} = await renderQuery(text => (text === 'a' ? text : createGate().wait()));
  await setText('b');
  expect(result.current).toMatchObject({data: 'a', isLoading: true});
});

test('skips the loads that became obsolete while one was running', async () => {
  const gate = createGate();
  const loadResult = jest.fn(gate.wait);
  const {setText} = await renderQuery(loadResult);
  await setText('ab');
  await setText('abc');
  await act(async () => gate.open());
  expect(loadResult.mock.calls).toEqual([['a'], ['abc']]);
});

test('a screen that is not focused reloads only when it is focused again', async () => {
  const navigation = {isFocused: () => false, addListener: jest.fn()};
  let loadCount = 0;
  const {result, changeIndex} = await renderQuery(() => ++loadCount, navigation);
  await changeIndex();
  await changeIndex();
  navigation.isFocused = () => true;
  const [, onFocus] = navigation.addListener.mock.lastCall;
  await act(async () => onFocus());
  expect(result.current.data).toBe(2);
});

test('returns the error of a failed load', async () => {
  const error = new Error('disk I/O error');
  const {result} = await renderQuery(() => Promise.reject(error));
  expect(result.current).toMatchObject({data: undefined, isLoading: false, error});
});
