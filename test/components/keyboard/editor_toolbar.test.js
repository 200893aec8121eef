import {TextInput} from 'react-native';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {advanceTime} from '../../support/fake_timers';
import {
  getInput,
  pressBlock,
  renderJournal,
  sendSelection,
  sendText,
} from '../../support/render_journal';

const getButton = name => screen.getByRole('button', {name});
const pressButton = name => act(async () => fireEvent.press(getButton(name)));
const getInputText = () => getInput().props.value;

async function editBlock(text, blockIndex = 0) {
  const journal = await renderJournal(text);
  pressBlock(blockIndex);
  return journal;
}

async function selectBlocks(text, blockIndexes) {
  const journal = await renderJournal(text);
  const [{openDocument}] = journal.graph.journals.days;
  const blockKeys = blockIndexes.map(index => openDocument.document.blocks[index].key);
  act(() => journal.graph.editor.selectBlocks(openDocument, blockKeys));
  return journal;
}

/** Makes the next sheet close with `getResult(payload)`. */
function answerSheet(getResult) {
  jest
    .spyOn(SheetManager, 'show')
    .mockImplementationOnce(async (_, {payload}) => getResult(payload));
}

function chooseInBlockMenu(label) {
  answerSheet(({groups}) => groups.flat().find(action => action.label === label));
  return pressButton('Block menu');
}

describe('the toolbar', () => {
  test('dims a command that does not apply', async () => {
    await editBlock('- a\n- b\n', 1);
    expect(getButton('Outdent')).toBeDisabled();
  });

  test('enables a command once it applies', async () => {
    await editBlock('- a\n- b\n', 1);
    await pressButton('Indent');
    expect(getButton('Outdent')).toBeEnabled();
  });

  test('applies a command to text that is not saved yet', async () => {
    const {readJournal} = await editBlock('- a\n');
    sendText('ab');
    await pressButton('Task');
    expect(await readJournal()).toBe('- LATER ab\n');
  });

  test('steps through the priorities', async () => {
    await editBlock('- [#A] a\n');
    await pressButton('Priority');
    expect(getInputText()).toBe('[#B] a');
  });

  test('keeps a new last line for the next command', async () => {
    await editBlock('- a\n');
    await pressButton('Line break');
    await pressButton('Bold');
    expect(getInputText()).toBe('a\n****');
  });

  test('turns the selected text into a link', async () => {
    await editBlock('- a Kiln\n');
    sendSelection(2, 6);
    await pressButton('Link to page');
    expect(getInputText()).toBe('a [[Kiln]]');
  });

  test('writes the date chosen in the sheet', async () => {
    const {readJournal} = await editBlock('- a\n');
    answerSheet(() => ({timestamp: {date: '2025-03-14'}}));
    await pressButton('Deadline');
    expect(await readJournal()).toBe('- a\n  DEADLINE: <2025-03-14 Fri>\n');
  });

  test('focuses the input again after a sheet is dismissed', async () => {
    await editBlock('- a\n');
    const {focus} = TextInput.prototype;
    focus.mockClear();
    answerSheet(() => undefined);
    await pressButton('Schedule');
    expect(focus).toHaveBeenCalled();
  });
});

describe('suggestions', () => {
  const getSuggestion = name =>
    within(screen.getByLabelText('Suggestions')).getByRole('button', {name});

  test('open for a tag that the keyboard commits in one change', async () => {
    await editBlock('- a\n- #陶器\n');
    sendText('a #陶');
    await advanceTime(0);
    fireEvent.press(getSuggestion(/陶器/));
    expect(getInputText()).toBe('a #陶器 ');
  });

  async function typeAndPressEnter(text, caretOffset) {
    const journal = await editBlock('- a\n- #clay [[Kiln]]\n');
    sendText(text, caretOffset);
    await advanceTime(0);
    fireEvent(getInput(), 'submitEditing');
    return journal;
  }

  test('give their first page to Enter', async () => {
    await typeAndPressEnter('a [[ki]]', 6);
    expect(getInputText()).toBe('a [[Kiln]]');
  });

  test('give their first command to Enter', async () => {
    await typeAndPressEnter('a /task');
    expect(getInputText()).toBe('LATER a ');
  });

  test('do not give Enter a page that only an earlier query matched', async () => {
    await editBlock('- a\n- [[Kiln]]\n');
    sendText('a [[ki]]', 6);
    await advanceTime(0);
    sendText('a [[kit]]', 7);
    fireEvent(getInput(), 'submitEditing');
    expect(getInputText()).toBe('a [[kit]]');
  });

  test('leave a finished link as it is when Enter is pressed inside it', async () => {
    await typeAndPressEnter('a [[kitchen]]', 6);
    expect(getInputText()).toBe('a [[kitchen]]');
  });

  test('leave Enter after a tag to start a new block', async () => {
    const {readJournal} = await typeAndPressEnter('a #cl');
    expect(await readJournal()).toBe('- a #cl\n-\n- #clay [[Kiln]]\n');
  });

  test('list a command whose name matches before one whose keyword does', async () => {
    await typeAndPressEnter('a /tod');
    expect(getInputText()).toMatch(/^a \[\[.+\]\]$/);
  });

  test('open for full-width brackets', async () => {
    await editBlock('- a\n');
    sendText('a【');
    sendText('a【【');
    await advanceTime(0);
    expect(screen.getByLabelText('Suggestions')).toBeOnTheScreen();
  });

  test('stay closed for a slash that matches no command', async () => {
    await editBlock('- a\n');
    sendText('a /usr');
    await advanceTime(0);
    expect(screen.queryByLabelText('Suggestions')).toBeNull();
  });
});

describe('the selection bar', () => {
  test('indents several blocks as one undo step', async () => {
    const {readJournal} = await selectBlocks('- a\n- b\n- c\n', [1, 2]);
    await pressButton('Indent');
    expect(await readJournal()).toBe('- a\n\t- b\n\t- c\n');
    await pressButton('Undo');
    expect(await readJournal()).toBe('- a\n- b\n- c\n');
  });

  test('copies the blocks as an outline', async () => {
    const {services} = await selectBlocks('- a\n\t- b\n- c\n', [0]);
    await pressButton('Copy text');
    expect(services.clipboard.setString).toHaveBeenCalledWith('- a\n\t- b');
  });

  test('offers Undo after deleting', async () => {
    const {app, readJournal} = await selectBlocks('- a\n\t- b\n- c', [0]);
    await pressButton('Delete');
    expect(screen.getByText('Deleted 2 blocks')).toBeOnTheScreen();
    await act(() => app.notices.current.onAction());
    expect(await readJournal()).toBe('- a\n\t- b\n- c');
  });
});

describe('the block menu', () => {
  test('copies an embed of the id that it adds', async () => {
    const {services, readJournal} = await editBlock('- a\n');
    await chooseInBlockMenu('Copy embed');
    const [, id] = /id:: (.+)/.exec(await readJournal());
    expect(services.clipboard.setString).toHaveBeenCalledWith(`{{embed ((${id}))}}`);
  });

  test('deletes an empty block for keyboards that send no Backspace', async () => {
    const {readJournal} = await editBlock('- a\n-\n', 1);
    await chooseInBlockMenu('Delete');
    expect(await readJournal()).toBe('- a\n');
  });

  test('offers no reference to several blocks', async () => {
    await selectBlocks('- a\n- b\n', [0, 1]);
    const readPayload = jest.fn();
    answerSheet(readPayload);
    await pressButton('Block menu');
    const labels = readPayload.mock.lastCall[0].groups.flat().map(action => action.label);
    expect(labels).toEqual(['Copy text', 'Duplicate', 'Move to page', 'Delete']);
  });
});
