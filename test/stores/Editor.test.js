import {parseDocument, printDocument} from '../../src/format/document';
import {deleteBlocks} from '../../src/outline/delete_blocks';
import {indentBlocks} from '../../src/outline/indent_blocks';
import {insertLineBreak} from '../../src/outline/insert_line_break';
import {openTestEditor} from '../support/open_test_editor';

const PATH = 'pages/a.md';
const openText = text => openTestEditor({[PATH]: text});

describe('typing', () => {
  test('is saved without changing the displayed document', async () => {
    const {page, editBlock, typeText, readSavedFile} = await openText('- a\n');
    const {document} = page;
    editBlock('a');
    typeText('bc');
    expect(await readSavedFile()).toBe('- abc\n');
    expect(page.document).toBe(document);
  });

  test('leaves the caret to the input', async () => {
    const {editor, editBlock, typeText} = await openText('- a\n');
    editBlock('a');
    const {caretRequestCount} = editor;
    typeText('（注）');
    expect(editor.caretRequestCount).toBe(caretRequestCount);
  });

  test('keeps hidden properties out of the input and in the file', async () => {
    const {editBlock, typeText, readSavedFile} = await openText('- a\n  collapsed:: true\n\t- b\n');
    editBlock('a');
    typeText('!');
    expect(await readSavedFile()).toBe('- a!\n  collapsed:: true\n\t- b\n');
  });

  test('pairs brackets around the caret', async () => {
    const {editor, editBlock, typeText} = await openText('- a\n');
    editBlock('a');
    typeText(' [[b');
    expect(editor.text).toBe('a [[b]]');
  });

  test('of a tab indents the block', async () => {
    const {editBlock, typeText, readSavedFile} = await openText('- a\n- b\n');
    editBlock('b');
    typeText('\t');
    expect(await readSavedFile()).toBe('- a\n\t- b\n');
  });

  test.each([
    [PATH, '- ab\n', '- a\n- cb\n'],
    ['pages/a.org', '* ab\n', '* a\n* cb\n'],
  ])('of Enter continues in the new block of %s', async (path, text, expectedText) => {
    const {editBlock, typeText, readSavedFile} = await openTestEditor({[path]: text});
    editBlock('ab', 1);
    typeText('\nc');
    expect(await readSavedFile()).toBe(expectedText);
  });

  test('of a correction together with Enter keeps the correction', async () => {
    const {editor, editBlock, typeText, readSavedFile} = await openText('- teh\n');
    editBlock('teh');
    editor.applyTypedChange({start: 1, end: 3, text: 'he\n'});
    typeText('end');
    expect(await readSavedFile()).toBe('- the\n- end\n');
  });
});

test('a command that only moves the caret adds no undo step', async () => {
  const {graph, editor, editBlock} = await openText('- a\n');
  editBlock('a');
  editor.runCommand(insertLineBreak);
  expect(editor.text).toBe('a\n');
  expect(graph.documents.canUndo).toBe(false);
});

test.each([
  ['pages/a.md', '- TODO a\n  SCHEDULED: <2025-03-14 Fri>\n  room:: 4\n'],
  ['pages/a.org', '* TODO a\nSCHEDULED: <2025-03-14 Fri>\n:PROPERTIES:\n:room: 4\n:END:\n'],
])('editing starts before the dates and properties in %s', async (path, text) => {
  const {editor, page, typeText, readSavedFile} = await openTestEditor({[path]: text});
  editor.startEditing(page, page.document.blocks[0].key);
  typeText('b');
  expect(await readSavedFile()).toBe(text.replace('TODO a', 'TODO ab'));
});

test.each([
  ['pages/a.md', '- p\n\t- ```\n\t  - x\n\t  k:: v\n\t  ```\n\t- b\n'],
  ['pages/a.org', '* p\n** c\n  #+BEGIN_SRC\n* x\n  #+END_SRC\n** b\n'],
])('repeated edits of its sibling leave the code block of %s as it is', async (path, text) => {
  const {editor, editBlock, typeText, readSavedFile} = await openTestEditor({[path]: text});
  for (const blockText of ['b', 'b!', 'b!!']) {
    editBlock(blockText);
    typeText('!');
    editor.stopEditing();
  }
  expect(await readSavedFile()).toBe(text.replace(' b\n', ' b!!!\n'));
});

test('editing starts before the line that closes a quote', async () => {
  const {editor, page, typeText, readSavedFile} = await openTestEditor({
    'pages/a.md': '- #+BEGIN_QUOTE\n  a\n  #+END_QUOTE\n',
  });
  editor.startEditing(page, page.document.blocks[0].key);
  typeText('b');
  expect(await readSavedFile()).toBe('- #+BEGIN_QUOTE\n  ab\n  #+END_QUOTE\n');
});

describe('Backspace that joins nothing', () => {
  test('says so when both blocks have a value for one property', async () => {
    const {app, editor, editBlock} = await openTestEditor({
      'pages/a.md': '- a\n  room:: 1\n- b\n  room:: 2\n',
    });
    editBlock('b\nroom:: 2', 0);
    editor.mergeWithPrevious();
    expect(app.notices.current.message).toMatch(/^Joining these blocks would lose/);
  });

  test('is silent in the first block', async () => {
    const {app, editor, editBlock} = await openTestEditor({'pages/a.md': '- a\n'});
    editBlock('a', 0);
    editor.mergeWithPrevious();
    expect(app.notices.current).toBeNull();
  });
});

describe('an added block', () => {
  test('disappears unwritten when nothing is typed', async () => {
    const {editor, page, graphFiles} = await openText('- a');
    editor.addBlock(page);
    editor.stopEditing();
    await page.flush();
    expect(page.document.blocks).toHaveLength(1);
    expect(graphFiles.listCalledPaths('writeAtomic')).toEqual([]);
  });

  test('keeps an unwritten template when nothing is typed', async () => {
    const {editor, page} = await openText('');
    page.showProvisionalEdit(parseDocument('- Plan\n', 'markdown'));
    editor.addBlock(page);
    editor.stopEditing();
    expect(printDocument(page.document)).toBe('- Plan\n');
  });

  test('is the last block when that is already empty', async () => {
    const {editor, page, typeText, readSavedFile} = await openText('-\n');
    editor.addBlock(page);
    typeText('a');
    expect(await readSavedFile()).toBe('- a\n');
  });

  test('goes under the zoomed block', async () => {
    const {editor, page, findKey, typeText, readSavedFile} = await openText('- a\n- b\n');
    editor.addBlock(page, findKey('a'));
    typeText('c');
    expect(await readSavedFile()).toBe('- a\n\t- c\n- b\n');
  });
});

describe('an outside change', () => {
  async function reloadWhileEditing(outsideText) {
    const {editor, page, editBlock, writeFile} = await openText('- a\n- b\n');
    editBlock('b');
    writeFile(PATH, outsideText);
    await page.checkOutsideChange();
    return editor;
  }

  test('to the edited block appears in the input', async () => {
    expect((await reloadWhileEditing('- a\n- b again\n')).text).toBe('b again');
  });

  test('to another block leaves the input alone', async () => {
    const editor = await reloadWhileEditing('- new\n- a\n- b\n');
    expect(editor).toMatchObject({text: 'b', caretRequestCount: 1});
  });

  test('that deletes the edited block ends editing', async () => {
    expect((await reloadWhileEditing('- a\n')).mode).toBeNull();
  });
});

describe('collapsing', () => {
  test('an ancestor of the edited block saves the text and ends editing', async () => {
    const {editor, page, findKey, editBlock, typeText, readSavedFile} =
      await openText('- a\n\t- b\n');
    editBlock('b');
    typeText('c');
    editor.toggleCollapse(page, findKey('a'));
    expect(editor.mode).toBeNull();
    expect(await readSavedFile()).toBe('- a\n  collapsed:: true\n\t- bc\n');
  });

  test('another block keeps editing', async () => {
    const {editor, page, findKey, editBlock} = await openText('- a\n\t- b\n- c\n');
    editBlock('c');
    editor.toggleCollapse(page, findKey('a'));
    expect(editor.blockKey).toBe(findKey('c'));
  });
});

describe('a block selection', () => {
  test('ends when its last block is deselected', async () => {
    const {editor, page, findKey} = await openText('- a\n');
    editor.toggleBlockSelection(page, findKey('a'));
    editor.toggleBlockSelection(page, findKey('a'));
    expect(editor.mode).toBeNull();
  });

  test('is indented as one undo step', async () => {
    const text = '- a\n- b\n- c\n- d\n';
    const {editor, page, findKey, readSavedFile} = await openText(text);
    editor.selectBlocks(page, ['d', 'b', 'c'].map(findKey));
    editor.runCommand(indentBlocks);
    expect(await readSavedFile()).toBe('- a\n\t- b\n\t- c\n\t- d\n');
    await editor.undo();
    expect(await readSavedFile()).toBe(text);
  });

  test('that moves to another page is written there first', async () => {
    const {editor, pages, findKey, graphFiles, readSavedFile} = await openTestEditor({
      [PATH]: '- a\n- b\n',
      'pages/b.md': '- c\n',
    });
    editor.selectBlocks(pages[0], [findKey('a')]);
    editor.moveSelectionTo(pages[1], {afterKey: null, depth: 0});
    await readSavedFile();
    expect(graphFiles.listCalledPaths('writeAtomic')).toEqual([
      'Notes/pages/b.md',
      `Notes/${PATH}`,
    ]);
  });
});

describe('undo', () => {
  test('of typing puts the caret where the text was typed', async () => {
    const {editor, editBlock, typeText} = await openText('- ad\n');
    editBlock('ad', 1);
    typeText('bc');
    await editor.undo();
    expect(editor).toMatchObject({text: 'ad', selection: {start: 1, end: 1}});
  });

  test('of Enter returns to the split, and redo to the new block', async () => {
    const {editor, editBlock, typeText} = await openText('- ab\n');
    editBlock('ab', 1);
    typeText('\n');
    await editor.undo();
    expect(editor).toMatchObject({text: 'ab', selection: {start: 1}});
    await editor.redo();
    expect(editor).toMatchObject({text: 'b', selection: {start: 0}});
  });

  test('of the only block keeps an empty block to type in', async () => {
    const {editor, page, typeText, readSavedFile} = await openText('');
    editor.addBlock(page);
    typeText('a');
    await editor.undo();
    expect(editor).toMatchObject({mode: 'text', text: ''});
    expect(await readSavedFile()).toBe('');
  });

  test('of a step on a page that is not displayed says so', async () => {
    const {app, editor, pages, editBlock, typeText} = await openTestEditor({
      [PATH]: '- a\n',
      'pages/b.md': '- b\n',
    });
    editBlock('a');
    typeText('!');
    editor.setDisplayedOutline([pages[1]]);
    editor.startEditing(pages[1], pages[1].document.blocks[0].key);
    await editor.undo();
    expect(app.notices.current.message).toBe('Undid a change on another page');
  });

  test('of a deletion and of a move across pages restores both files', async () => {
    const files = {[PATH]: '- a\r\n  - child\r\n- b\r\n- c', 'pages/b.org': '* d'};
    const {editor, pages, findKey, readSavedFile} = await openTestEditor(files);
    editor.selectBlocks(pages[0], [findKey('a')]);
    editor.runCommand(deleteBlocks);
    editor.selectBlocks(pages[0], [findKey('c')]);
    editor.moveSelectionTo(pages[1], {afterKey: null, depth: 0});
    await readSavedFile();
    await editor.undo();
    await editor.undo();
    expect([await readSavedFile(), await readSavedFile('pages/b.org')]).toEqual(
      Object.values(files),
    );
  });
});
