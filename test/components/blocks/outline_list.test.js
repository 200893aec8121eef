import {FlatList} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {fireEvent, screen} from '@testing-library/react-native';
import {MIN_ROW_HEIGHT} from '../../../src/components/blocks/row_geometry';
import {advanceTime} from '../../support/fake_timers';
import {pressBlock, renderJournal, sendText} from '../../support/render_journal';

const createLongText = blockCount =>
  Array.from({length: blockCount}, (_, index) => `- row ${index}\n`).join('');

// Nothing is measured here, so every row, the day's heading included, has the estimated height.
const getBlockOffset = index => (index + 1.5) * MIN_ROW_HEIGHT;

async function sendGesture(testId, events) {
  fireGestureHandler(getByGestureTestId(testId), events);
  await advanceTime(200);
}

function performAction(index, actionName) {
  const bullet = screen.getAllByLabelText('Zoom into block')[index];
  fireEvent(bullet, 'accessibilityAction', {nativeEvent: {actionName}});
}

test('a collapsed block hides its children until it is expanded', async () => {
  await renderJournal('- a\n  collapsed:: true\n\t- b\n');
  expect(screen.queryByText('b')).toBeNull();
  fireEvent.press(screen.getByLabelText('Expand'));
  expect(screen.getByText('b')).toBeOnTheScreen();
});

test('a 30,000-line page mounts only its first rows', async () => {
  await renderJournal(createLongText(30000));
  expect(screen.getAllByTestId('block').length).toBeLessThan(50);
});

test('a keystroke does not render the list', async () => {
  await renderJournal('- a\n- b\n');
  pressBlock(0);
  const {data} = screen.getByTestId('outline').props;
  sendText('ab');
  await advanceTime(600);
  expect(screen.getByTestId('outline').props.data === data).toBe(true);
});

test('a block behind the keyboard is scrolled above it', async () => {
  const keyboardState = {isVisible: true, height: 300};
  useKeyboardState.mockImplementation(select => select(keyboardState));
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await renderJournal(createLongText(18));
  const layout = {width: 390, height: 700};
  fireEvent(screen.getByTestId('outline-frame'), 'layout', {nativeEvent: {layout}});
  pressBlock(16);
  const [{offset}] = scrollToOffset.mock.lastCall;
  keyboardState.isVisible = false;
  expect(offset).toBeGreaterThan(100);
});

test('a long-press drag moves a block under the row above the drop', async () => {
  const {readJournal} = await renderJournal('- a\n- b\n- c\n');
  const drop = {y: getBlockOffset(0) + 10, translationX: 25};
  await sendGesture('block-drag', [
    {state: State.BEGAN, y: getBlockOffset(2)},
    {state: State.ACTIVE, y: getBlockOffset(2)},
    {state: State.ACTIVE, ...drop},
    {state: State.END, ...drop},
  ]);
  expect(await readJournal()).toBe('- a\n\t- c\n- b\n');
});

test('a swipe selects a block, and taps then select more', async () => {
  const {readJournal} = await renderJournal('- a\n- b\n- c\n- d\n');
  const y = getBlockOffset(1);
  await sendGesture('block-swipe', [
    {state: State.BEGAN, y},
    {state: State.ACTIVE, y},
  ]);
  pressBlock(2);
  pressBlock(3);
  fireEvent.press(screen.getByLabelText('Indent'));
  expect(await readJournal()).toBe('- a\n\t- b\n\t- c\n\t- d\n');
});

test('Undo after deleting a subtree restores its bytes', async () => {
  const text = '- a\r\n- b\r\n   - child\r\n\r\n- c';
  const {readJournal} = await renderJournal(text);
  performAction(1, 'delete');
  expect(await readJournal()).toBe('- a\r\n- c');
  fireEvent.press(screen.getByText('Undo'));
  await advanceTime(100);
  expect(await readJournal()).toBe(text);
});

test.each([
  ['indent', '- a\n\t- b\n'],
  ['moveUp', '- b\n- a\n'],
  ['delete', '- a\n'],
])('a screen reader can perform %s', async (actionName, expectedText) => {
  const {readJournal} = await renderJournal('- a\n- b\n');
  performAction(1, actionName);
  expect(await readJournal()).toBe(expectedText);
});
