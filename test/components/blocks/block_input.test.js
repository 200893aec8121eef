import {TextInput} from 'react-native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from '../../support/fake_timers';
import {
  getInput,
  pressBlock,
  renderJournal,
  sendKey,
  sendSelection,
  sendText,
} from '../../support/render_journal';

const sendSubmit = () => fireEvent(getInput(), 'submitEditing');
const {setSelection} = TextInput.prototype;

test('tapping a block of only references edits it with the caret at the end', async () => {
  await renderJournal('- #clay [[Kiln]]\n');
  pressBlock(0);
  expect(getInput()).toHaveDisplayValue('#clay [[Kiln]]');
  expect(setSelection).toHaveBeenLastCalledWith(14, 14);
});

test('one input stays mounted across Enter, indent, undo and a tap on another block', async () => {
  const {services} = await renderJournal('- a\n- b\n');
  pressBlock(0);
  const getInstance = () => screen.UNSAFE_getByType(TextInput).instance;
  const instance = getInstance();
  sendSubmit();
  act(() => services.hardwareKeys.emit('tab'));
  for (let count = 0; count < 2; count += 1) {
    fireEvent.press(screen.getAllByLabelText('Undo')[0]);
    await advanceTime(0);
  }
  pressBlock(1);
  expect(getInput()).toHaveDisplayValue('b');
  expect(getInstance() === instance).toBe(true);
});

test('losing focus saves before the save delay has passed', async () => {
  const {readFile, path} = await renderJournal('- a\n');
  pressBlock(0);
  sendText('ab');
  fireEvent(getInput(), 'blur');
  await advanceTime(10);
  expect(readFile(path)).toBe('- ab\n');
});

describe('Enter', () => {
  test('as a submit event splits at the last reported caret', async () => {
    const {readJournal} = await renderJournal('- ab\n');
    pressBlock(0);
    sendSelection(1);
    sendSubmit();
    expect(await readJournal()).toBe('- a\n- b\n');
  });

  test('as an inserted newline splits once', async () => {
    const {readJournal} = await renderJournal('- ab\n');
    pressBlock(0);
    sendText('a\nb', 2);
    expect(await readJournal()).toBe('- a\n- b\n');
  });

  test('as an inserted newline is not followed by the caret of the unsplit text', async () => {
    const {graph} = await renderJournal('- abcd\n');
    pressBlock(0);
    sendText('a\nbcd', 2);
    expect(graph.editor.selection.start).toBe(0);
  });

  test('is followed by keystrokes that the input took before it was emptied', async () => {
    const {readJournal} = await renderJournal('- one\n');
    pressBlock(0);
    sendSubmit();
    sendText('onet');
    sendText('onetw');
    sendText('two');
    expect(await readJournal()).toBe('- one\n- two\n');
  });

  test('as an inserted newline is followed by late keystrokes, in mid-text', async () => {
    const {readJournal} = await renderJournal('- one two\n');
    pressBlock(0);
    sendSelection(4);
    sendText('one \ntwo', 5);
    sendText('one \n+two', 6);
    expect((await readJournal()).split('\n')[1]).toBe('- +two');
  });

  test('can be followed by a word that extends the previous block’s text', async () => {
    const {readJournal} = await renderJournal('- cat\n');
    pressBlock(0);
    sendSubmit();
    await advanceTime(400);
    sendText('cats');
    expect(await readJournal()).toBe('- cat\n- cats\n');
  });
});

describe('composition', () => {
  test('is echoed unchanged, and the caret is never set', async () => {
    await renderJournal('-\n');
    pressBlock(0);
    setSelection.mockClear();
    for (const text of ['y', 'や', 'やま', '山']) {
      sendText(text);
      expect(getInput()).toHaveDisplayValue(text);
    }
    await advanceTime(3000);
    expect(setSelection).not.toHaveBeenCalled();
  });

  test('confirmed with the Enter key creates no block', async () => {
    const {readJournal} = await renderJournal('-\n');
    pressBlock(0);
    sendText('やま');
    sendKey('Enter');
    sendText('山');
    expect(await readJournal()).toBe('- 山\n');
  });
});

describe('Backspace', () => {
  async function editSecondBlock(text, caretOffset) {
    const journal = await renderJournal(text);
    pressBlock(1);
    sendSelection(caretOffset);
    return async () => {
      await advanceTime(100);
      return journal.readJournal();
    };
  }

  test('at offset 0 merges with the block above', async () => {
    const readResult = await editSecondBlock('- a\n- b\n', 0);
    sendKey('Backspace');
    expect(await readResult()).toBe('- ab\n');
  });

  test('reported before it deletes the first character does not merge', async () => {
    const readResult = await editSecondBlock('- a\n- bc\n', 1);
    sendKey('Backspace');
    sendText('c', 0);
    expect(await readResult()).toBe('- a\n- c\n');
  });

  test('reported after it deletes the first character does not merge', async () => {
    const readResult = await editSecondBlock('- a\n- bc\n', 1);
    sendText('c', 0);
    sendKey('Backspace');
    expect(await readResult()).toBe('- a\n- c\n');
  });

  test('reported falsely as composition starts does not merge', async () => {
    const readResult = await editSecondBlock('- a\n- b\n', 0);
    sendKey('Backspace');
    sendText('やb', 1);
    expect(await readResult()).toBe('- a\n- やb\n');
  });
});

test('a keystroke that arrives before the paired brackets goes between them', async () => {
  await renderJournal('-\n');
  pressBlock(0);
  ['[', '[[', '[[K'].forEach(text => sendText(text));
  await advanceTime(100);
  expect(getInput()).toHaveDisplayValue('[[K]]');
});

test('a report of the unchanged text does not cancel a Backspace', async () => {
  const {readJournal} = await renderJournal('- a\n- b\n');
  pressBlock(1);
  sendSelection(0);
  sendKey('Backspace');
  sendText('b', 0);
  await advanceTime(100);
  expect(await readJournal()).toBe('- ab\n');
});

test('full-width parentheses are left as typed', async () => {
  await renderJournal('-\n');
  pressBlock(0);
  ['（', '（注', '（注）'].forEach(text => sendText(text));
  expect(getInput()).toHaveDisplayValue('（注）');
});

test('an inserted tab character indents and leaves the text', async () => {
  const {readJournal} = await renderJournal('- a\n- b\n');
  pressBlock(1);
  sendText('b\t');
  expect(await readJournal()).toBe('- a\n\t- b\n');
});
