import {BLOCK_ACTIONS} from '../keyboard/block_actions';
import {BLOCK_MENU_ACTION} from '../keyboard/block_menu_action';
import {isActionEnabled} from '../keyboard/use_action_context';

const SELECTION_ACTIONS = {
  indent: BLOCK_ACTIONS.indent,
  outdent: BLOCK_ACTIONS.outdent,
  moveUp: BLOCK_ACTIONS.moveUp,
  moveDown: BLOCK_ACTIONS.moveDown,
  delete: BLOCK_ACTIONS.delete,
  menu: BLOCK_MENU_ACTION,
};

/** What a screen reader offers instead of a block's tap, swipe and drag. */
export const ACCESSIBILITY_ACTIONS = [
  {name: 'edit', label: 'Edit'},
  {name: 'select', label: 'Select'},
  ...Object.entries(SELECTION_ACTIONS).map(([name, {label}]) => ({name, label})),
];

/** Performs the action of ACCESSIBILITY_ACTIONS named `actionName` on the block of `row`. */
export function performRowAction(actionContext, {openDocument, block}, actionName) {
  const {graph, editor} = actionContext;
  if (actionName === 'edit') {
    editor.startEditing(openDocument, block.key);
  } else if (actionName === 'select') {
    editor.toggleBlockSelection(openDocument, block.key);
  } else {
    // The block stays selected, so that Undo is at hand in the header.
    editor.selectBlocks(openDocument, [block.key]);
    const action = SELECTION_ACTIONS[actionName];
    if (editor.mode !== null && isActionEnabled(action, graph)) {
      action.perform(actionContext);
    }
  }
}
