import fc from 'fast-check';
import {parseDocument} from '../../src/format/document';
import {deleteBlocks} from '../../src/outline/delete_blocks';
import {duplicateBlocks} from '../../src/outline/duplicate_blocks';
import {indentBlocks} from '../../src/outline/indent_blocks';
import {mergeWithPrevious} from '../../src/outline/merge_with_previous';
import {moveBlocksDown} from '../../src/outline/move_blocks_down';
import {moveBlocksUp} from '../../src/outline/move_blocks_up';
import {outdentBlocks} from '../../src/outline/outdent_blocks';
import {toggleCollapse} from '../../src/outline/toggle_collapse';
import {openTestEditor} from '../support/open_test_editor';

const FILES = {
  'pages/a.md':
    '\uFEFFtags:: x\r\n\r\n- a\r\n  id:: 65f0a1b2-0000-4000-8000-000000000001\r\n    - b\r\n\r\n    - TODO c\r\n- ```\r\n  - code\r\n  ```\r\n- d',
  'pages/b.org': '#+tags: y\n\n* e\n:PROPERTIES:\n:collapsed: true\n:END:\n*** f\nbody\n\n\n* g\n',
};
const COMMANDS = [
  deleteBlocks,
  duplicateBlocks,
  indentBlocks,
  mergeWithPrevious,
  moveBlocksDown,
  moveBlocksUp,
  outdentBlocks,
  toggleCollapse,
];

const steps = fc.array(
  fc.record({
    pageIndex: fc.nat(1),
    blockIndex: fc.nat(20),
    offset: fc.nat(4),
    action: fc.oneof(
      fc.record({command: fc.constantFrom(...COMMANDS)}),
      fc.record({keystrokes: fc.constantFrom('x', '\n', 'y\nz', '\t', '[[', '- ', '```')}),
      fc.record({pastedText: fc.constantFrom('- p\n\t- q', 'r\ns')}),
      fc.record({isMovedAcross: fc.constant(true)}),
    ),
  }),
  {minLength: 1, maxLength: 12},
);

function performStep({editor, pages, typeText}, {pageIndex, blockIndex, offset, action}) {
  const page = pages[pageIndex];
  const {blocks} = page.document;
  if (blocks.length === 0) {
    editor.addBlock(page);
  } else {
    editor.startEditing(page, blocks[blockIndex % blocks.length].key, offset);
  }
  if (editor.mode === null) {
    return;
  }
  if (action.command) {
    editor.runCommand(action.command);
  } else if (action.keystrokes) {
    typeText(action.keystrokes);
  } else if (action.pastedText) {
    editor.applyTypedChange({...editor.selection, text: action.pastedText});
  } else {
    editor.moveSelectionTo(pages[1 - pageIndex], {afterKey: null, depth: 0});
  }
}

async function performSteps(stepList) {
  const testEditor = await openTestEditor(FILES);
  stepList.forEach(step => performStep(testEditor, step));
  testEditor.editor.stopEditing();
  await testEditor.readSavedFile();
  return testEditor;
}

const listDepths = ({blocks}) => blocks.filter(block => !block.isPreamble).map(({depth}) => depth);

test('undoing any sequence of edits restores the original bytes', async () => {
  const property = fc.asyncProperty(steps, async stepList => {
    const {graph, editor, readSavedFile} = await performSteps(stepList);
    while (graph.documents.canUndo) {
      await editor.undo();
    }
    for (const [path, text] of Object.entries(FILES)) {
      expect(await readSavedFile(path)).toBe(text);
    }
  });
  await fc.assert(property, {numRuns: 60});
});

test('after any sequence of edits the files parse to the displayed tree', async () => {
  const property = fc.asyncProperty(steps, async stepList => {
    const {pages, readFile} = await performSteps(stepList);
    for (const {path, document} of pages) {
      expect(listDepths(parseDocument(readFile(path), document.format))).toEqual(
        listDepths(document),
      );
    }
  });
  await fc.assert(property, {numRuns: 60});
});
