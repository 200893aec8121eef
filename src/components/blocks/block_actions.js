import {deleteBlocks} from '../../outline/delete_blocks';
import {duplicateBlocks} from '../../outline/duplicate_blocks';
import {indentBlocks} from '../../outline/indent_blocks';
import {moveBlocksDown} from '../../outline/move_blocks_down';
import {moveBlocksUp} from '../../outline/move_blocks_up';
import {outdentBlocks} from '../../outline/outdent_blocks';

const COMMANDS = {
  indent: indentBlocks,
  outdent: outdentBlocks,
  moveUp: moveBlocksUp,
  moveDown: moveBlocksDown,
  duplicate: duplicateBlocks,
  delete: deleteBlocks,
};

/** What a screen reader offers in place of a block's tap, swipe and drag. */
export const BLOCK_ACTIONS = [
  {name: 'edit', label: 'Edit'},
  {name: 'select', label: 'Select'},
  {name: 'indent', label: 'Indent'},
  {name: 'outdent', label: 'Outdent'},
  {name: 'moveUp', label: 'Move up'},
  {name: 'moveDown', label: 'Move down'},
  {name: 'duplicate', label: 'Duplicate'},
  {name: 'delete', label: 'Delete'},
];

/** Performs the action of BLOCK_ACTIONS named `actionName` on the block of `row`. */
export function performBlockAction(editor, {openDocument, block}, actionName) {
  if (actionName === 'edit') {
    editor.startEditing(openDocument, block.key);
  } else if (actionName === 'select') {
    editor.toggleBlockSelection(openDocument, block.key);
  } else {
    // The block stays selected, so that Undo is at hand in the header.
    editor.selectBlocks(openDocument, [block.key]);
    editor.runCommand(COMMANDS[actionName]);
  }
}
